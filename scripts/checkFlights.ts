// Usage: tsx scripts/checkFlights.ts REFERENCE_DIRECTORY
// Checks the FIR derivation, without its tolerance, against flights.json on firs.geojson and airports.json. The
// three files are read from REFERENCE_DIRECTORY/firs.
import { difference } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Fir } from '@/domain/airport/airport';
import { convertToAirportDatabase, convertToFirs, firCollectionSchema } from '@/domain/airport/databaseFile';
import { findFirIds } from '@/domain/route/findFirs';
import { createRouteShape } from '@/domain/route/routeShape';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';

const airportSchema = z.object({
  icao: z.string(),
  lat: z.number(),
  lon: z.number(),
  firIds: z.array(z.string()),
});
type ReferenceAirport = z.infer<typeof airportSchema>;

const flightSchema = z.object({
  departure: z.string(),
  arrival: z.string(),
  corridorNm: z.number(),
  required: z.array(z.string()),
  allowed: z.array(z.string()),
});
type Flight = z.infer<typeof flightSchema>;

/** Returns one message for each missing or unexpected FIR. */
function checkFlight(flight: Flight, firs: Fir[], airportsByIcao: Map<string, ReferenceAirport>): string[] {
  const shape = createRouteShape(
    {
      type: 'flightpath',
      departureIcao: flight.departure,
      arrivalIcao: flight.arrival,
      alternateIcaos: [],
      corridorNm: flight.corridorNm,
      includeEnRouteAirports: false,
    },
    airportsByIcao,
  );
  const namedAirports = [flight.departure, flight.arrival].flatMap((icao) => airportsByIcao.get(icao) ?? []);
  const firIds = findFirIds(firs, { shape, namedAirports, toleranceNm: 0 });
  const label = `${flight.departure}-${flight.arrival}`;
  return [
    ...difference(flight.required, firIds).map((firId) => `${label}: missing FIR ${firId}`),
    ...difference(firIds, flight.allowed).map((firId) => `${label}: unexpected FIR ${firId}`),
  ];
}

function checkFlights(referenceDirectory: string): boolean {
  const readJson = (fileName: string): unknown =>
    JSON.parse(readFileSync(path.join(referenceDirectory, 'firs', fileName), 'utf8'));
  const firs = convertToFirs(firCollectionSchema.parse(readJson('firs.geojson')));
  const airports = z.array(airportSchema).parse(readJson('airports.json'));
  const flights = z.array(flightSchema).min(1).parse(readJson('flights.json'));
  // airports.json has only large and medium airports, so the bundled database locates the others.
  const bundledAirports = convertToAirportDatabase(loadBundledDatabaseFile()).airports;
  const airportsByIcao = new Map([...bundledAirports, ...airports].map((airport) => [airport.icao, airport]));

  const messagesByFlight = flights.map((flight) => checkFlight(flight, firs, airportsByIcao));
  const passedCount = messagesByFlight.filter((messages) => messages.length === 0).length;
  messagesByFlight.flat().forEach((message) => console.error(message));
  console.log(`${passedCount} of ${flights.length} flights have the expected FIRs`);
  return passedCount === flights.length;
}

const [referenceDirectory] = process.argv.slice(2);
if (referenceDirectory) {
  process.exitCode = checkFlights(referenceDirectory) ? 0 : 1;
} else {
  console.error('Usage: tsx scripts/checkFlights.ts REFERENCE_DIRECTORY');
  process.exitCode = 2;
}
