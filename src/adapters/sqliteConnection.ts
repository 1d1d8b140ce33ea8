import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '@/ports/databaseConnection';

export async function openSqliteConnection(databaseName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(databaseName);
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
