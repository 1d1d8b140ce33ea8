import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '@/ports/databaseConnection';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export type Orm = SqliteRemoteDatabase;

/** The kinds of stored data that a write can change and a query can depend on. */
export type Topic = 'airports' | 'routes' | 'notams' | 'bookmarks' | 'alerts';

/**
 * Serializes access to one connection, so that no query joins another caller's transaction. The lock is not
 * reentrant: a callback uses the `orm` it receives and must not call `read` or `write`.
 */
export interface Database {
  read<Result>(callback: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Runs `callback` in one transaction, and reports `topics` to the change listeners after the commit. */
  write<Result>(topics: Topic[], callback: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Returns free pages to the file system. */
  vacuum(): Promise<void>;
  /** Returns the function that removes the listener. */
  addChangeListener(listener: (topics: Topic[]) => void): () => void;
}

function createOrm(connection: DatabaseConnection): Orm {
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(sql, parameters);
    // For `get`, Drizzle expects the first row itself or undefined, which its callback type does not express.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

export async function openDatabase(connection: DatabaseConnection): Promise<Database> {
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateDatabase(connection, MIGRATIONS);

  const orm = createOrm(connection);
  const mutex = new Mutex();
  const listeners = new Set<(topics: Topic[]) => void>();

  return {
    read: (callback) => mutex.runExclusive(() => callback(orm)),
    async write(topics, callback) {
      const result = await mutex.runExclusive(() => runTransaction(connection, () => callback(orm)));
      listeners.forEach((listener) => listener(topics));
      return result;
    },
    vacuum: () =>
      mutex.runExclusive(() => connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
