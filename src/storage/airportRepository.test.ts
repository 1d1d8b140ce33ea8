import Sqlite from 'better-sqlite3';

import type { AirportDatabase, Fir } from '@/domain/airport/airport';
import { buildAirport } from '@tests/support/factories';
import { createNodeSqliteConnection } from '@tests/support/nodeSqliteConnection';

import { findAirportPoints, getAirports, replaceAirportDatabase } from './airportRepository';
import { type Database, openDatabase } from './database';
import { createFirCache } from './firCache';

const META = { version: '2027-01-01', updatedAt: '2027-01-01T00:00:00Z', recordCount: 1 };
const FIR: Fir = {
  id: 'EGTT',
  name: 'London',
  boundary: {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [0, 1],
        [0, 0],
      ],
    ],
  },
};

let database: Database;

beforeEach(async () => {
  database = await openDatabase(createNodeSqliteConnection(new Sqlite(':memory:')));
});

function storeDatabase(content: Partial<AirportDatabase>): Promise<void> {
  return database.write(['airports'], (orm) =>
    replaceAirportDatabase(orm, { meta: META, airports: [], firs: [], ...content }),
  );
}

describe('replaceAirportDatabase', () => {
  it('preserves nulls, numeric codes and text that resembles JSON or SQL', async () => {
    const airport = buildAirport({
      icao: '1E10',
      iata: null,
      elevationFt: null,
      name: `["Łódź'); --\\`,
      city: '007',
    });

    await storeDatabase({ airports: [airport] });

    expect(await database.read((orm) => getAirports(orm, ['1E10']))).toEqual([airport]);
  });

  it('removes the previous airports', async () => {
    await storeDatabase({ airports: [buildAirport({ icao: 'EGLL' })] });

    await storeDatabase({ airports: [buildAirport({ icao: 'EGKK' })] });

    expect(await database.read((orm) => getAirports(orm, ['EGLL', 'EGKK']))).toMatchObject([
      { icao: 'EGKK' },
    ]);
  });
});

describe('findAirportPoints', () => {
  it('returns only the airports inside the boxes, each once', async () => {
    await storeDatabase({
      airports: [
        buildAirport({ icao: 'NEAR', lat: 1, lon: 1 }),
        buildAirport({ icao: 'AWAY', lat: 1, lon: 3 }),
      ],
    });
    const box = { south: 0, north: 2, west: 0, east: 2 };

    expect(await database.read((orm) => findAirportPoints(orm, [box, box]))).toMatchObject([
      { icao: 'NEAR' },
    ]);
  });
});

describe('FirCache', () => {
  it('parses the boundaries once', async () => {
    await storeDatabase({ firs: [FIR] });
    const firCache = createFirCache(database);

    expect(await firCache.getFirs()).toBe(await firCache.getFirs());
  });

  it('reloads after the database is replaced', async () => {
    const firCache = createFirCache(database);
    await firCache.getFirs();

    await storeDatabase({ firs: [FIR] });

    expect(await firCache.getFirs()).toEqual([FIR]);
  });
});
