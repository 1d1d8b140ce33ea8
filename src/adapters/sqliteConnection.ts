import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '@/ports/databaseConnection';

export async function openSqliteConnection(databaseName: string): Promise<DatabaseConnection> {
  // By default a retry shares the failed attempt's native connection, and Android closes that connection when
  // the failed attempt's object is garbage-collected.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
