import { groupBy } from 'es-toolkit';

import type { Bookmark } from '@/domain/bookmark/bookmark';
import { selectNotamLocation } from '@/domain/location/locationKind';
import { loadCodeLocations } from '@/services/briefing/loadCodeLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { getBookmarks } from '@/storage/bookmarkRepository';

/** Newest first. */
export async function loadBookmarks(context: ServiceContext): Promise<Bookmark[]> {
  const bookmarks = await context.database.read(getBookmarks);
  const codes = bookmarks.map(({ notam }) => notam.location);
  const locationsByCode = groupBy(await loadCodeLocations(context, codes), ({ code }) => code);
  return bookmarks.map((bookmark) => ({
    ...bookmark,
    location: selectNotamLocation(bookmark.notam, locationsByCode[bookmark.notam.location]),
  }));
}
