import { inArray, or, sql } from 'drizzle-orm';

import type {
  Airport,
  AirportDatabase,
  AirportDatabaseMeta,
  AirportSize,
  Fir,
} from '@/domain/airport/airport';
import { createSearchEntries } from '@/domain/airport/searchEntries';
import type { BoundingBox } from '@/domain/geo/boundingBox';
import type { AirportPoint } from '@/domain/route/nearbyAirports';

import type { Orm } from './database';
import { insertRows } from './insertRows';
import { airportDatabaseMeta, airports, firs, searchEntries } from './schema/airports';

/** Returns the airports in the order of `icaos`, without those that the database lacks. */
export async function getAirports(orm: Orm, icaos: readonly string[]): Promise<Airport[]> {
  if (icaos.length === 0) return [];
  const rows = await orm.select().from(airports).where(inArray(airports.icao, icaos));
  const airportsByIcao = new Map(rows.map((airport) => [airport.icao, airport]));
  return icaos.flatMap((icao) => airportsByIcao.get(icao) ?? []);
}

/** Returns the airports whose ICAO code, IATA code or FAA identifier is one of the uppercase `codes`. */
export async function findAirportsByCodes(orm: Orm, codes: readonly string[]): Promise<Airport[]> {
  const codeColumns = [airports.icao, airports.iata, airports.faaId];
  return orm
    .select()
    .from(airports)
    .where(or(...codeColumns.map((column) => inArray(column, codes))));
}

export async function findAirportPoints(orm: Orm, boxes: BoundingBox[]): Promise<AirportPoint[]> {
  // MATERIALIZED reads each box once, and CROSS JOIN makes the boxes the outer loop over the position index.
  const rows = await orm.values<[string, number, number, AirportSize]>(sql`
    WITH boxes AS MATERIALIZED (
      SELECT value ->> 'south' AS south, value ->> 'north' AS north,
        value ->> 'west' AS west, value ->> 'east' AS east
      FROM json_each(${JSON.stringify(boxes)})
    )
    SELECT DISTINCT icao, lat, lon, size FROM boxes CROSS JOIN ${airports}
    WHERE lat BETWEEN south AND north AND lon BETWEEN west AND east`);
  return rows.map((row) => ({ icao: row[0], lat: row[1], lon: row[2], size: row[3] }));
}

/** Parses every boundary. Services read the result through `FirCache`. */
export async function getFirs(orm: Orm): Promise<Fir[]> {
  return orm.select().from(firs);
}

export async function getFirNames(orm: Orm, firIds: readonly string[]): Promise<Map<string, string>> {
  if (firIds.length === 0) return new Map();
  const rows = await orm.select({ id: firs.id, name: firs.name }).from(firs).where(inArray(firs.id, firIds));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function getAirportDatabaseMeta(orm: Orm): Promise<AirportDatabaseMeta | null> {
  const [meta] = await orm.select().from(airportDatabaseMeta);
  return meta ?? null;
}

/** The caller's transaction makes the replacement atomic. */
export async function replaceAirportDatabase(orm: Orm, airportDatabase: AirportDatabase): Promise<void> {
  for (const table of [airportDatabaseMeta, airports, firs, searchEntries]) await orm.delete(table);
  await insertRows(orm, airports, airportDatabase.airports);
  await insertRows(orm, firs, airportDatabase.firs);
  await insertRows(orm, searchEntries, createSearchEntries(airportDatabase));
  await orm.insert(airportDatabaseMeta).values(airportDatabase.meta);
}
