import Sqlite from 'better-sqlite3';

import type { AirportDatabaseMeta } from '@/domain/airport/airport';
import { getAirportDatabaseMeta, replaceAirportDatabase } from '@/storage/airportRepository';
import { BUNDLED_META, loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';
import { type Database, openDatabase } from '@/storage/database';
import { buildAirport } from '@tests/support/factories';
import { createNodeSqliteConnection } from '@tests/support/nodeSqliteConnection';

import { installBundledAirportDatabase } from './installBundledAirportDatabase';

jest.mock('@/storage/bundledAirportDatabase', () => {
  const actualModule = jest.requireActual('@/storage/bundledAirportDatabase');
  return { ...actualModule, loadBundledDatabaseFile: jest.fn(actualModule.loadBundledDatabaseFile) };
});

let sqlite: Sqlite.Database;
let database: Database;

beforeEach(async () => {
  jest.clearAllMocks();
  sqlite = new Sqlite(':memory:');
  database = await openDatabase(createNodeSqliteConnection(sqlite));
});

function storeDatabase(metaOverrides: Partial<AirportDatabaseMeta>): Promise<void> {
  const meta = { ...BUNDLED_META, ...metaOverrides };
  return database.write(['airports'], (orm) =>
    replaceAirportDatabase(orm, { meta, airports: [buildAirport()], firs: [] }),
  );
}

function limitDatabaseSize(): void {
  sqlite.pragma('max_page_count = 100');
}

it('installs every airport on the first launch', async () => {
  await installBundledAirportDatabase(database);

  expect(sqlite.prepare('SELECT count(*) FROM airports').pluck().get()).toBe(BUNDLED_META.recordCount);
});

it.each([{}, { version: '2999-01-01' }])(
  'does not load the snapshot over a database with %j',
  async (meta) => {
    await storeDatabase(meta);

    await installBundledAirportDatabase(database);

    expect(loadBundledDatabaseFile).not.toHaveBeenCalled();
  },
);

it.each([{ version: '2020-01-01' }, { updatedAt: '2020-01-01T00:00:00Z' }])(
  'replaces a database with %j',
  async (meta) => {
    await storeDatabase(meta);

    await installBundledAirportDatabase(database);

    expect(await database.read(getAirportDatabaseMeta)).toEqual(BUNDLED_META);
  },
);

it('keeps the stored database when an upgrade fills the disk', async () => {
  await storeDatabase({ version: '2020-01-01' });
  limitDatabaseSize();

  await installBundledAirportDatabase(database);

  expect(sqlite.prepare('SELECT icao FROM airports').pluck().all()).toEqual(['EGLL']);
});

it('rejects when the first install fills the disk', async () => {
  limitDatabaseSize();

  await expect(installBundledAirportDatabase(database)).rejects.toMatchObject({
    cause: { code: 'SQLITE_FULL' },
  });
});
