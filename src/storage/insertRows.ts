import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Orm } from './database';

/** Bounds the size of the JSON parameter and the time for which its serialization blocks the UI. */
const BATCH_ROW_COUNT = 2000;

/**
 * Inserts `rows` through one JSON parameter for each batch. Drizzle's `values()` binds every field separately,
 * which is too slow for thousands of rows without a JIT.
 */
export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const fields = Object.keys(getTableColumns(table)).map((key) => sql`record ->> ${`$.${key}`}`);
  for (const batch of chunk(rows, BATCH_ROW_COUNT)) {
    // Materializing each record as JSONB parses it once instead of once for each column.
    await orm.insert(table).select(sql`
      WITH records AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(${JSON.stringify(batch)}))
      SELECT ${sql.join(fields, sql`, `)} FROM records`);
  }
}
