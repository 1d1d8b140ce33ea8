import type { Notam } from '@/domain/notam/notam';
import type { ServiceContext } from '@/services/serviceContext';
import { deleteBookmark, getBookmarkedNotam, insertBookmark } from '@/storage/bookmarkRepository';
import { getNotam } from '@/storage/notamQueries';
import { getRecord } from '@/storage/notamRepository';

export function toggleBookmark({ database, clock }: ServiceContext, displayedNotam: Notam): Promise<void> {
  const { key } = displayedNotam;
  return database.write(['bookmarks'], async (orm) => {
    if (await getBookmarkedNotam(orm, key)) return deleteBookmark(orm, key);
    // A refresh can have changed the NOTAM since it was rendered.
    const notam = (await getNotam(orm, key)) ?? displayedNotam;
    return insertBookmark(orm, { notam, record: await getRecord(orm, key) }, clock.getNow());
  });
}
