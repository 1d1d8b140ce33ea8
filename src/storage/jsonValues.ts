import { type SQL, sql } from 'drizzle-orm';

/** A subquery with one `value` row for each element. It binds one parameter, however long `values` is. */
export function selectJsonValues(values: readonly unknown[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
