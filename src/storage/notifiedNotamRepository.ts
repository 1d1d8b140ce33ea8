import { and, eq, lt, notInArray, sql } from 'drizzle-orm';

import type { Timestamp } from '@/domain/time/time';

import type { Orm } from './database';
import { selectJsonValues } from './jsonValues';
import { notams, notifiedNotams } from './schema/notams';

export async function getNotifiedKeys(orm: Orm, routeId: string): Promise<Set<string>> {
  const rows = await orm
    .select({ key: notifiedNotams.notamKey })
    .from(notifiedNotams)
    .where(eq(notifiedNotams.routeId, routeId));
  return new Set(rows.map(({ key }) => key));
}

export async function saveNotifiedKeys(
  orm: Orm,
  routeId: string,
  { keys, now }: { keys: readonly string[]; now: Timestamp },
): Promise<void> {
  await orm.run(sql`
    INSERT INTO ${notifiedNotams} (route_id, notam_key, notified_at)
    SELECT ${routeId}, value, ${now} FROM ${selectJsonValues(keys)}`);
}

/** Keeps the keys of NOTAMs that are still stored. */
export async function deleteOldNotifiedKeys(orm: Orm, notifiedBefore: Timestamp): Promise<void> {
  const storedKeys = orm.select({ key: notams.key }).from(notams);
  await orm
    .delete(notifiedNotams)
    .where(
      and(lt(notifiedNotams.notifiedAt, notifiedBefore), notInArray(notifiedNotams.notamKey, storedKeys)),
    );
}
