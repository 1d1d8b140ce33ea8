import { partition, uniqBy } from 'es-toolkit';

import { filterByCode } from '@/domain/airport/airportCodes';
import { createInfixPattern, createPrefixPattern, MAX_QUERY_LENGTH } from '@/domain/airport/searchEntries';
import type { LocationId, LocationKind, NamedLocation } from '@/domain/location/location';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';
import type { ServiceContext } from '@/services/serviceContext';
import { findAirportsByCodes } from '@/storage/airportRepository';
import type { Orm } from '@/storage/database';
import { findLocationIds } from '@/storage/searchRepository';

import { loadNamedLocations } from './loadNamedLocations';

export const MAX_RESULT_COUNT = 30;

export interface LocationSearch {
  query: string;
  kinds: readonly LocationKind[];
}

async function findCodeMatches(orm: Orm, code: string): Promise<LocationId[]> {
  const airports = filterByCode(await findAirportsByCodes(orm, [code]), code);
  return airports.map(({ icao }) => ({ kind: 'airport', code: icao }));
}

async function findTextMatches(
  orm: Orm,
  normalizedQuery: string,
  kinds: readonly LocationKind[],
): Promise<LocationId[]> {
  const options = { kinds, maxCount: MAX_RESULT_COUNT };
  const prefixMatches = await findLocationIds(orm, { ...options, ...createPrefixPattern(normalizedQuery) });
  if (prefixMatches.length > 0) return prefixMatches;
  return findLocationIds(orm, { ...options, ...createInfixPattern(normalizedQuery) });
}

/** Searches codes, names and cities. An exact code ranks first, then larger airports. */
export async function searchLocations(
  context: Pick<ServiceContext, 'database'>,
  { query, kinds }: LocationSearch,
): Promise<NamedLocation[]> {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const code = normalizedQuery.replaceAll(' ', '').toUpperCase();

  const matches = await context.database.read(async (orm) => {
    const codeMatches = kinds.includes('airport') ? await findCodeMatches(orm, code) : [];
    const textMatches = await findTextMatches(orm, normalizedQuery, kinds);
    const [exactMatches, otherMatches] = partition(textMatches, (match) => match.code === code);
    return [...codeMatches, ...exactMatches, ...otherMatches];
  });
  const distinctMatches = uniqBy(matches, (match) => `${match.kind} ${match.code}`);
  return loadNamedLocations(context, distinctMatches.slice(0, MAX_RESULT_COUNT));
}
