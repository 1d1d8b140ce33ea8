import type { NotamDetail } from '@/domain/briefing/briefing';
import { selectNotamLocation } from '@/domain/location/locationKind';
import type { ServiceContext } from '@/services/serviceContext';
import { getBookmarkedNotam } from '@/storage/bookmarkRepository';
import { getNotam, getReplacedNotam, getReplacingNotam } from '@/storage/notamQueries';

import { loadCodeLocations } from './loadCodeLocations';

/** Falls back to the bookmark's snapshot. Null when `key` is neither cached nor bookmarked. */
export async function loadNotamDetail(context: ServiceContext, key: string): Promise<NotamDetail | null> {
  const { database } = context;
  const notam = await database.read(
    async (orm) => (await getNotam(orm, key)) ?? getBookmarkedNotam(orm, key),
  );
  if (!notam) return null;

  return {
    notam,
    location: selectNotamLocation(notam, await loadCodeLocations(context, [notam.location])),
    replaces: await database.read((orm) => getReplacedNotam(orm, notam)),
    replacedBy: await database.read((orm) => getReplacingNotam(orm, notam)),
  };
}
