import { compact, groupBy, round, sortBy, uniq, uniqBy } from 'es-toolkit';
import { join } from 'node:path';

import type { Airport, AirportSize } from '@/domain/airport/airport';

import { getAirportCodes, isMajorAirport, type AirportCodes } from './airportCodes';
import { airportRowSchema, runwayRowSchema, type AirportRow, type RunwayRow } from './csvRows';
import { findTimezone } from './findTimezone';
import { readCsvFile } from './readCsvFile';

export type AirportWithoutFirs = Omit<Airport, 'firIds'>;

/** About 10 m. */
const POSITION_DECIMAL_COUNT = 4;

const SIZES_BY_TYPE: Partial<Record<AirportRow['type'], AirportSize>> = {
  large_airport: 'large',
  medium_airport: 'medium',
  small_airport: 'small',
};

const UNPADDED_RUNWAY_END = /^\d[LCR]?$/; // 9L
const LATIN_TEXT = /^[\p{Script=Latin}\p{Script=Common}]+$/u; // München

function formatRunway(runway: RunwayRow): string {
  return uniq(compact([runway.le_ident, runway.he_ident]))
    .map((end) => (UNPADDED_RUNWAY_END.test(end) ? `0${end}` : end))
    .join('/');
}

function getKeywords(row: AirportRow): string {
  const keywords = row.keywords.split(',').map((keyword) => keyword.trim());
  return keywords.filter((keyword) => LATIN_TEXT.test(keyword)).join(', ');
}

function createAirport(row: AirportRow, codes: AirportCodes, runways: RunwayRow[]): AirportWithoutFirs {
  const position = {
    lat: round(row.latitude_deg, POSITION_DECIMAL_COUNT),
    lon: round(row.longitude_deg, POSITION_DECIMAL_COUNT),
  };
  return {
    ...codes,
    ...position,
    name: row.name,
    city: row.municipality,
    countryCode: row.iso_country,
    elevationFt: row.elevation_ft,
    timezone: findTimezone(codes.icao, position),
    size: SIZES_BY_TYPE[row.type] ?? 'other',
    runways: uniq(compact(runways.map(formatRunway))).sort(),
    keywords: isMajorAirport(row) ? getKeywords(row) : '',
    longestRunwayFt: Math.max(0, ...runways.map((runway) => runway.length_ft ?? 0)),
  };
}

/** Reads OurAirports' airports.csv and runways.csv. The result is sorted by code. */
export function readAirports(csvDirectory: string): AirportWithoutFirs[] {
  const rows = readCsvFile(join(csvDirectory, 'airports.csv'), airportRowSchema);
  const runways = readCsvFile(join(csvDirectory, 'runways.csv'), runwayRowSchema);
  const openRunwaysByAirportId = groupBy(
    runways.filter((runway) => !runway.closed),
    (runway) => runway.airport_ref,
  );

  // Of two rows with one code, the row that has it as `icao_code` comes first and is kept.
  const airports = sortBy(rows, [(row) => (row.icao_code ? 0 : 1)]).flatMap((row) => {
    const codes = getAirportCodes(row);
    return codes ? [createAirport(row, codes, openRunwaysByAirportId[row.id] ?? [])] : [];
  });
  return sortBy(
    uniqBy(airports, (airport) => airport.icao),
    ['icao'],
  );
}
