import { noop } from 'es-toolkit';

import type { DatabaseConnection } from '@/ports/databaseConnection';

export async function runTransaction<Result>(
  connection: DatabaseConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite can have rolled back already, and ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(noop);
    throw error;
  }
}
