import type Sqlite from 'better-sqlite3';

import type { DatabaseConnection, SqlValue } from '@/ports/databaseConnection';

export function createNodeSqliteConnection(sqlite: Sqlite.Database): DatabaseConnection {
  return {
    async executeScript(sql) {
      sqlite.exec(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
  };
}
