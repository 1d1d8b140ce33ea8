import { union } from 'es-toolkit';

import type { Airport, Fir } from '@/domain/airport/airport';
import {
  airportDatabaseFileSchema,
  convertToAirportTuple,
  convertToFirs,
  DATABASE_FORMAT_VERSION,
  type AirportDatabaseFile,
  type FirCollection,
} from '@/domain/airport/databaseFile';
import { findFirIds } from '@/domain/route/findFirs';

import type { AirportWithoutFirs } from './airports/readAirports';
import { parseWithSchema } from './parseWithSchema';

/** The error of the country borders, which can put an airport such as Geneva or Eilat on the wrong side. */
const BORDER_TOLERANCE_NM = 3;
const MAX_REPORTED_AIRPORT_COUNT = 20;

/** Airports that a FIR's authority serves although they lie outside its boundary. */
const DELEGATIONS = [
  // Western Sahara lies in the Canarias FIR.
  { firId: 'GMMM', icaos: ['GMMA', 'GMMH', 'GMML'] },
  // New York's approach control extends under Boston Center.
  { firId: 'KZNY', icaos: ['KBDR', 'KDXR', 'KHVN', 'KISP', 'KPOU', 'KSWF'] },
  // Yonaguni lies in the Taipei FIR.
  { firId: 'RJJJ', icaos: ['ROYN'] },
];

function assignFirs(airport: AirportWithoutFirs, firs: Fir[]): Airport {
  const firIds = findFirIds(firs, {
    shape: { paths: [[airport]], bufferNm: 0 },
    namedAirports: [],
    toleranceNm: BORDER_TOLERANCE_NM,
  });
  const delegatedFirIds = DELEGATIONS.filter(({ icaos }) => icaos.includes(airport.icao)).map(
    ({ firId }) => firId,
  );
  return { ...airport, firIds: union(firIds, delegatedFirIds) };
}

function assertFirCoverage(airports: Airport[]): void {
  const icaos = airports.filter((airport) => airport.firIds.length === 0).map((airport) => airport.icao);
  if (icaos.length > 0) {
    throw new Error(
      `No FIR contains ${icaos.length} of the airports: ${icaos.slice(0, MAX_REPORTED_AIRPORT_COUNT).join(', ')}`,
    );
  }
}

export function createDatabaseFile(
  version: string,
  sourceAirports: AirportWithoutFirs[],
  firCollection: FirCollection,
): AirportDatabaseFile {
  const firs = convertToFirs(firCollection);
  const airports = sourceAirports.map((airport) => assignFirs(airport, firs));
  assertFirCoverage(airports);

  const file: AirportDatabaseFile = {
    formatVersion: DATABASE_FORMAT_VERSION,
    // Not the time of the build, so the same input gives the same bytes.
    meta: { version, updatedAt: new Date(version).toISOString(), recordCount: airports.length },
    airports: airports.map(convertToAirportTuple),
    firs: firCollection,
  };
  return parseWithSchema(airportDatabaseFileSchema, file, 'The generated database');
}
