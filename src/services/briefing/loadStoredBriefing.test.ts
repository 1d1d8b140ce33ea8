import { clearCachedNotams } from '@/services/refresh/notamCache';
import { refreshLocations } from '@/services/refresh/refreshLocations';
import { buildNotamRecord } from '@tests/support/factories';
import { createLoadedRoute, getSortedIds, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';

import { loadStoredBriefing } from './loadStoredBriefing';

it('includes a looked-up location that is in no route', async () => {
  const zurichRecord = buildNotamRecord({ location: 'LSZH', number: 'A0200/27' });
  const { context } = await createLoadedRoute([TAXIWAY_RECORD, zurichRecord]);

  await refreshLocations(context, [{ kind: 'airport', code: 'LSZH' }]);

  expect(getSortedIds((await loadStoredBriefing(context)).items)).toEqual(['A0101/27', 'A0200/27']);
});

it("reports a route's locations as not loaded after the cache was cleared", async () => {
  const { context } = await createLoadedRoute([TAXIWAY_RECORD]);

  await clearCachedNotams(context);

  expect((await loadStoredBriefing(context)).locations).toMatchObject([
    { code: 'EGLL', fetchedAt: null },
    { code: 'EGTT', fetchedAt: null },
  ]);
});
