import { airportDatabaseFileSchema, convertToAirportDatabase } from '@/domain/airport/databaseFile';

import { loadBundledDatabaseFile } from './bundledAirportDatabase';

const file = loadBundledDatabaseFile();
const { airports } = convertToAirportDatabase(file);

describe('the bundled airport database', () => {
  it('passes the validation that a downloaded file gets', () => {
    expect(airportDatabaseFileSchema.safeParse(file).error).toBeUndefined();
  });

  it('has FIR boundaries of less than 1 MB', () => {
    expect(JSON.stringify(file.firs).length).toBeLessThan(1_000_000);
  });

  it.each([
    ['EGLL', 'EGTT'],
    ['LSZH', 'LSAS'],
    ['KJFK', 'KZNY'],
    ['EGJJ', 'LFRR'],
    ['EKRN', 'ESAA'],
    ['SOCA', 'SOOO'],
    ['UHMA', 'UHMM'],
    ['UMKK', 'UMKK'],
    ['NZAA', 'NZZC'],
  ])('puts %s in %s', (icao, expectedFirId) => {
    expect(airports.find((airport) => airport.icao === icao)?.firIds).toEqual([expectedFirId]);
  });
});
