export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access to it. */
export interface DatabaseConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement. Each returned row is an array of values in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
