import { eq, inArray, lt, ne, type SQL, sql } from 'drizzle-orm';

import { type FetchFailure, type FetchState, NEVER_FETCHED } from '@/domain/location/location';
import { DECODER_VERSION } from '@/domain/notam/decodeNotam';
import type { Timestamp } from '@/domain/time/time';

import type { Orm } from './database';
import { selectJsonValues } from './jsonValues';
import { locations, routeBaselines } from './schema/locations';
import { routes } from './schema/routes';

export async function getFetchStates(orm: Orm): Promise<Map<string, FetchState>> {
  const rows = await orm.values<[string, Timestamp | null, FetchFailure | null]>(
    sql`SELECT ${locations.code}, ${locations.fetchedAt}, ${locations.failure} FROM ${locations}`,
  );
  return new Map(rows.map(([code, fetchedAt, failure]) => [code, { fetchedAt, failure }]));
}

export function addFetchStates<Location extends { code: string }>(
  locationList: readonly Location[],
  statesByCode: ReadonlyMap<string, FetchState>,
): (Location & FetchState)[] {
  return locationList.map((location) => ({
    ...location,
    ...(statesByCode.get(location.code) ?? NEVER_FETCHED),
  }));
}

/** Records the outcome of a fetch of `codes`. A null `failure` is a success. */
export async function saveFetchOutcome(
  orm: Orm,
  codes: readonly string[],
  { failure, now }: { failure: FetchFailure | null; now: Timestamp },
): Promise<void> {
  const changes = { failure, attemptedAt: now, fetchedAt: failure === null ? now : undefined };
  await orm
    .insert(locations)
    .values(codes.map((code) => ({ code, decoderVersion: DECODER_VERSION, ...changes })))
    .onConflictDoUpdate({ target: locations.code, set: changes });
}

/**
 * Makes what is stored for `codes` the baseline of each route that has none there, and deletes the baselines of
 * locations that have left their route. A location without data gets no baseline.
 */
export async function saveBaselines(orm: Orm, codes: readonly string[], loadedAt: Timestamp): Promise<void> {
  const memberships = sql`
    SELECT code.value AS location, ${routes.id} AS route_id FROM ${routes}, json_each(${routes.airportIcaos}) AS code
    UNION SELECT code.value, ${routes.id} FROM ${routes}, json_each(${routes.firIds}) AS code`;
  await orm.run(sql`
    DELETE FROM ${routeBaselines} WHERE (location, route_id) IN (
      SELECT location, route_id FROM ${routeBaselines} EXCEPT SELECT * FROM (${memberships})
    )`);
  await orm.run(sql`
    INSERT OR IGNORE INTO ${routeBaselines} (location, route_id, loaded_at)
    SELECT location, route_id, ${loadedAt} FROM (${memberships}) JOIN ${locations} ON ${locations.code} = location
    WHERE ${locations.fetchedAt} IS NOT NULL AND location IN ${selectJsonValues(codes)}`);
}

async function selectCodes(orm: Orm, condition: SQL): Promise<string[]> {
  const rows = await orm.select({ code: locations.code }).from(locations).where(condition);
  return rows.map(({ code }) => code);
}

export function getCodesAttemptedBefore(orm: Orm, time: Timestamp): Promise<string[]> {
  return selectCodes(orm, lt(locations.attemptedAt, time));
}

export function getCodesWithOutdatedDecoding(orm: Orm): Promise<string[]> {
  return selectCodes(orm, ne(locations.decoderVersion, DECODER_VERSION));
}

export async function markDecodingCurrent(orm: Orm, code: string): Promise<void> {
  await orm.update(locations).set({ decoderVersion: DECODER_VERSION }).where(eq(locations.code, code));
}

export async function deleteLocations(orm: Orm, codes: string[]): Promise<void> {
  await orm.delete(locations).where(inArray(locations.code, codes));
}

export async function deleteAllLocations(orm: Orm): Promise<void> {
  await orm.delete(locations);
}
