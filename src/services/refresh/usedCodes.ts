import { uniq } from 'es-toolkit';

import { getRouteCodes } from '@/domain/refresh/routeCodes';
import { isLiveNotam } from '@/domain/refresh/withdrawal';
import type { Timestamp } from '@/domain/time/time';
import { getAlertRules } from '@/storage/alertRepository';
import { getBookmarks } from '@/storage/bookmarkRepository';
import type { Orm } from '@/storage/database';
import { getRoutes } from '@/storage/routeRepository';

/** The codes of every route in the user's order, then those of enabled alert rules and of live bookmarks. */
export async function getUsedCodes(orm: Orm, now: Timestamp): Promise<string[]> {
  const routes = await getRoutes(orm);
  const rules = (await getAlertRules(orm)).filter(({ enabled }) => enabled);
  const bookmarks = (await getBookmarks(orm)).filter(({ notam }) => isLiveNotam(notam, now));
  return uniq([
    ...routes.flatMap(getRouteCodes),
    ...rules.map(({ targetId }) => targetId),
    ...bookmarks.map(({ notam }) => notam.location),
  ]);
}
