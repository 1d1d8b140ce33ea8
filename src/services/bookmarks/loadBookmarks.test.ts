import { MS_PER_DAY } from '@/domain/time/time';
import { loadNotamDetail } from '@/services/briefing/loadNotamDetail';
import { clearCachedNotams } from '@/services/refresh/notamCache';
import { deleteRoute } from '@/services/routes/routeActions';
import { buildNotam } from '@tests/support/factories';
import {
  buildSuccessorRecord,
  createLoadedRoute,
  RUNWAY_RECORD,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';

import { loadBookmarks } from './loadBookmarks';
import { toggleBookmark } from './toggleBookmark';

async function createBookmarkedClosure() {
  const loadedRoute = await createLoadedRoute([RUNWAY_RECORD]);
  const { notam } = (await loadedRoute.loadBriefing()).items[0]!;
  await toggleBookmark(loadedRoute.context, notam);
  const loadSnapshots = async () =>
    (await loadBookmarks(loadedRoute.context)).map((bookmark) => bookmark.notam);
  return { ...loadedRoute, notam, loadSnapshots };
}

it('lists the newest bookmark first', async () => {
  const { context, loadSnapshots } = await createBookmarkedClosure();

  await toggleBookmark(context, buildNotam({ notamId: 'A0200/27' }));

  expect(await loadSnapshots()).toMatchObject([{ notamId: 'A0200/27' }, { notamId: 'A0102/27' }]);
});

it('removes a bookmark that is toggled again', async () => {
  const { context, notam, loadSnapshots } = await createBookmarkedClosure();

  await toggleBookmark(context, notam);

  expect(await loadSnapshots()).toEqual([]);
});

it('opens the snapshot after its route is deleted and the cache is cleared', async () => {
  const { context, route, notam } = await createBookmarkedClosure();

  await deleteRoute(context, route.id);
  await clearCachedNotams(context);

  expect(await loadNotamDetail(context, notam.key)).toMatchObject({ notam, location: { code: 'EGLL' } });
});

it('keeps the snapshot unchanged after the NOTAM expires and is dropped', async () => {
  const { context, notam, refreshWith, loadSnapshots } = await createBookmarkedClosure();
  context.clock.advanceBy(20 * MS_PER_DAY);

  await refreshWith([]);

  expect(await loadSnapshots()).toEqual([notam]);
});

it('records a cancellation when no route has its location', async () => {
  const { context, route, refreshWith, loadSnapshots } = await createBookmarkedClosure();
  await deleteRoute(context, route.id);

  await refreshWith([TAXIWAY_RECORD]);

  expect(await loadSnapshots()).toMatchObject([{ withdrawal: { reason: 'cancelled' } }]);
});

it('records a replacement after the cache was cleared', async () => {
  const { context, refreshWith, loadSnapshots } = await createBookmarkedClosure();
  await clearCachedNotams(context);

  await refreshWith([buildSuccessorRecord(RUNWAY_RECORD, 'R', 'A0110/27')]);

  expect(await loadSnapshots()).toMatchObject([
    { withdrawal: { reason: 'replaced', byNotamId: 'A0110/27' } },
  ]);
});

it('is not cancelled by one empty response after the cache was cleared', async () => {
  const { context, refreshWith, loadSnapshots } = await createBookmarkedClosure();
  await clearCachedNotams(context);

  await refreshWith([]);

  expect(await loadSnapshots()).toMatchObject([{ withdrawal: null }]);
});

it('is live again when the NOTAM reappears', async () => {
  const { refreshWith, loadSnapshots } = await createBookmarkedClosure();
  await refreshWith([TAXIWAY_RECORD]);

  await refreshWith([RUNWAY_RECORD]);

  expect(await loadSnapshots()).toMatchObject([{ withdrawal: null }]);
});

it('follows an amendment of the end time', async () => {
  const { refreshWith, loadSnapshots } = await createBookmarkedClosure();

  await refreshWith([{ ...RUNWAY_RECORD, effectiveEnd: 'PERM' }]);

  expect(await loadSnapshots()).toMatchObject([{ isPermanent: true }]);
});
