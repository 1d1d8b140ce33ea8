import { loadBookmarks } from '@/services/bookmarks/loadBookmarks';
import { toggleBookmark } from '@/services/bookmarks/toggleBookmark';
import { loadRouteSummaries } from '@/services/briefing/loadRouteSummaries';
import { createLoadedRoute, RUNWAY_RECORD, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { startTestContext, type TestContext } from '@tests/support/testPorts';

/** Simulates the rows of an earlier decoder that missed closures. */
function downgradeStoredDecoding({ sqlite }: TestContext): void {
  const outdatedNotam = "json_set(notam, '$.summary', 'Outdated', '$.closure', NULL)";
  sqlite.exec(`
    UPDATE notams SET notam = ${outdatedNotam};
    UPDATE locations SET decoder_version = 0;
    UPDATE bookmarks SET notam = ${outdatedNotam}, decoder_version = 0`);
}

it('decodes the stored records again at launch, without a connection', async () => {
  const { context } = await createLoadedRoute([RUNWAY_RECORD]);
  downgradeStoredDecoding(context);
  context.network.setAirplaneMode(true);

  const restartedContext = await startTestContext(context);

  expect(await loadRouteSummaries(restartedContext)).toMatchObject([{ closureCount: 1, newCount: 0 }]);
});

it('decodes a bookmark again and keeps its cancellation', async () => {
  const { context, loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);
  await toggleBookmark(context, (await loadBriefing()).items[0]!.notam);
  await refreshWith([TAXIWAY_RECORD]);
  downgradeStoredDecoding(context);

  const restartedContext = await startTestContext(context);

  expect(await loadBookmarks(restartedContext)).toMatchObject([
    { notam: { closure: 'runway', withdrawal: { reason: 'cancelled' } } },
  ]);
});

it('launches with the earlier decoding when the write fails', async () => {
  const { context, loadBriefing } = await createLoadedRoute([RUNWAY_RECORD]);
  downgradeStoredDecoding(context);
  context.sqlite.pragma('query_only = ON');

  await startTestContext(context);

  expect((await loadBriefing()).items).toMatchObject([{ notam: { summary: 'Outdated' } }]);
});
