import type { AirportDatabaseMeta } from './airport';

/** `updatedAt` decides between two builds of the same source data, which can differ in their boundaries. */
export function isNewerDatabase(candidate: AirportDatabaseMeta, stored: AirportDatabaseMeta | null): boolean {
  if (!stored) return true;
  if (candidate.version !== stored.version) return candidate.version > stored.version;
  return Date.parse(candidate.updatedAt) > Date.parse(stored.updatedAt);
}
