import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

export type CsvRow = Record<string, string>;

const AIRPORT_ROW: CsvRow = {
  id: '1',
  ident: 'EGLL',
  type: 'large_airport',
  name: 'Example Airport',
  latitude_deg: '51.5',
  longitude_deg: '-0.5',
  elevation_ft: '80',
  iso_country: 'GB',
  municipality: 'London',
  scheduled_service: 'no',
  icao_code: 'EGLL',
  iata_code: 'LHR',
  gps_code: '',
  local_code: '',
  keywords: '',
};
const RUNWAY_ROW: CsvRow = {
  airport_ref: '1',
  length_ft: '12000',
  closed: '0',
  le_ident: '09L',
  he_ident: '27R',
};

function formatCsv(defaultRow: CsvRow, overrides: CsvRow[]): string {
  const rows = overrides.map((override) => Object.values({ ...defaultRow, ...override }));
  return [Object.keys(defaultRow), ...rows].map((cells) => `"${cells.join('","')}"\n`).join('');
}

/** Writes airports.csv and runways.csv. Each row overrides the columns of a valid default row. */
export function writeOurAirportsFiles(
  directory: string,
  airports: CsvRow[] = [{}],
  runways: CsvRow[] = [{}],
): void {
  writeFileSync(join(directory, 'airports.csv'), formatCsv(AIRPORT_ROW, airports));
  writeFileSync(join(directory, 'runways.csv'), formatCsv(RUNWAY_ROW, runways));
}
