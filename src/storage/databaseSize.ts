import { sql } from 'drizzle-orm';

import type { Orm } from './database';

export async function getDatabaseSizeBytes(orm: Orm): Promise<number> {
  const [row] = await orm.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
  );
  return row?.[0] ?? 0;
}
