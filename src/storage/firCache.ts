import type { Fir } from '@/domain/airport/airport';

import { getFirs } from './airportRepository';
import type { Database } from './database';

export interface FirCache {
  /** Takes the database lock, so it must not be called inside `read` or `write`. */
  getFirs(): Promise<Fir[]>;
}

/** Parses the boundaries on first use, and again after the airport database is replaced. */
export function createFirCache(database: Database): FirCache {
  let cachedFirs: Fir[] | null = null;
  database.addChangeListener((topics) => {
    if (topics.includes('airports')) cachedFirs = null;
  });
  return { getFirs: () => database.read(async (orm) => (cachedFirs ??= await getFirs(orm))) };
}
