import type { DatabaseConnection } from '@/ports/databaseConnection';

import { runTransaction } from './runTransaction';

/** Applies each script of `migrations` past `PRAGMA user_version`, in its own transaction. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new RangeError(`user_version ${storedVersion} exceeds the supported version ${migrations.length}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    const script = `${migrations[version - 1]}; PRAGMA user_version = ${version}`;
    await runTransaction(connection, () => connection.executeScript(script));
  }
}
