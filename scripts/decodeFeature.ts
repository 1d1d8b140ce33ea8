import { parseFeature } from '@/adapters/faa/parseFeature';
import { convertToAirportDatabase } from '@/domain/airport/databaseFile';
import { decodeNotam } from '@/domain/notam/decodeNotam';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';

const { airports } = convertToAirportDatabase(loadBundledDatabaseFile());
const airportsByCode = new Map(
  airports.flatMap((airport) => [airport.icao, airport.faaId].map((code) => [code, airport] as const)),
);

/** Decodes an NMS Feature as the app does when it has requested the feature's own location. */
export function decodeFeature(feature: unknown, fetchedAt: Timestamp): Notam {
  const record = parseFeature(feature);
  const code = record.icaoLocation ?? record.location ?? '';
  const airport = airportsByCode.get(code) ?? null;
  return decodeNotam(record, { location: airport?.icao ?? code, fetchedAt, airportPosition: airport });
}
