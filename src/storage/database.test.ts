import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';

import { createNodeSqliteConnection } from '@tests/support/nodeSqliteConnection';

import { openDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';

const CREATE_ITEMS = 'CREATE TABLE items (name TEXT)';

async function openItemDatabase() {
  const sqlite = new Sqlite(':memory:').exec(CREATE_ITEMS);
  return openDatabase(createNodeSqliteConnection(sqlite));
}

function readItems(database) {
  return database.read((orm) => orm.values(sql`SELECT name FROM items`));
}

function writeItemThenFail(database) {
  return database
    .write(['routes'], async (orm) => {
      await orm.run(sql`INSERT INTO items VALUES ('uncommitted')`);
      await delay(0);
      throw new Error('write failure');
    })
    .catch(() => {});
}

describe('openDatabase', () => {
  it('rolls back a write whose callback rejects', async () => {
    const database = await openItemDatabase();

    await writeItemThenFail(database);

    expect(await readItems(database)).toEqual([]);
  });

  it('keeps a concurrent read out of an open transaction', async () => {
    const database = await openItemDatabase();

    const [, items] = await Promise.all([writeItemThenFail(database), readItems(database)]);

    expect(items).toEqual([]);
  });

  it('reports the topics of committed writes only', async () => {
    const database = await openItemDatabase();
    const listener = jest.fn();
    database.addChangeListener(listener);

    await writeItemThenFail(database);
    await database.write(['bookmarks'], async () => {});

    expect(listener.mock.calls).toEqual([[['bookmarks']]]);
  });
});

describe('migrateDatabase', () => {
  async function createVersionOneDatabase() {
    const sqlite = new Sqlite(':memory:');
    const connection = createNodeSqliteConnection(sqlite);
    await migrateDatabase(connection, [CREATE_ITEMS]);
    sqlite.exec("INSERT INTO items VALUES ('kept')");
    return { sqlite, connection };
  }

  it('applies only the scripts past the stored version', async () => {
    const { sqlite, connection } = await createVersionOneDatabase();

    await migrateDatabase(connection, [CREATE_ITEMS, 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1']);

    expect(sqlite.prepare('SELECT * FROM items').all()).toEqual([{ name: 'kept', size: 1 }]);
  });

  it('keeps the data and the version when a script fails', async () => {
    const { sqlite, connection } = await createVersionOneDatabase();

    await migrateDatabase(connection, [CREATE_ITEMS, 'DELETE FROM items; INVALID']).catch(() => {});

    expect(sqlite.prepare('SELECT * FROM items, pragma_user_version').all()).toEqual([
      { name: 'kept', user_version: 1 },
    ]);
  });

  it('refuses a database of a later release', async () => {
    const { connection } = await createVersionOneDatabase();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('user_version 1 exceeds');
  });
});
