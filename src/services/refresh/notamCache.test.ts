import { delay, range } from 'es-toolkit';

import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/time/time';
import { deleteRoute } from '@/services/routes/routeActions';
import { buildNotamRecord } from '@tests/support/factories';
import { createLoadedRoute, RUNWAY_RECORD, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';

import { clearCachedNotams, loadStorageUsage } from './notamCache';
import { refreshRoutes } from './refreshRoutes';
import { saveResponse } from './saveResponse';

describe('clearCachedNotams', () => {
  it('leaves every location not loaded', async () => {
    const { context, loadBriefing } = await createLoadedRoute([TAXIWAY_RECORD]);

    await clearCachedNotams(context);

    expect(await loadBriefing()).toMatchObject({
      items: [],
      locations: [{ fetchedAt: null }, { fetchedAt: null }],
    });
  });

  it('frees the space', async () => {
    const records = range(1000, 1300).map((serial) => buildNotamRecord({ number: `A${serial}/27` }));
    const { context } = await createLoadedRoute(records);
    const usageBefore = await loadStorageUsage(context);

    await clearCachedNotams(context);

    const usageAfter = await loadStorageUsage(context);
    expect([usageBefore.notamCount, usageAfter.notamCount]).toEqual([300, 0]);
    expect(usageBefore.totalBytes - usageAfter.totalBytes).toBeGreaterThan(JSON.stringify(records).length);
  });

  it('leaves no partial list when a response is being decoded', async () => {
    const { context, loadBriefing } = await createLoadedRoute([RUNWAY_RECORD]);
    const records = [RUNWAY_RECORD, TAXIWAY_RECORD];

    await Promise.all([
      saveResponse(context, { location: 'EGLL', airportPosition: null, records }),
      delay(0).then(() => clearCachedNotams(context)),
    ]);

    expect((await loadBriefing()).items).toEqual([]);
  });
});

describe('a location that nothing uses', () => {
  async function createUnusedLocation(ageMs: number) {
    const { context, route } = await createLoadedRoute([TAXIWAY_RECORD]);
    await deleteRoute(context, route.id);
    context.clock.advanceBy(ageMs);
    return context;
  }

  it.each([
    ['is kept for two days', 2 * MS_PER_DAY, 1],
    ['is deleted after two days', 2 * MS_PER_DAY + MS_PER_MINUTE, 0],
  ])('%s', async (_description, ageMs, expectedCount) => {
    const context = await createUnusedLocation(ageMs);

    await refreshRoutes(context);

    expect((await loadStorageUsage(context)).notamCount).toBe(expectedCount);
  });

  it('is kept while the device is offline', async () => {
    const context = await createUnusedLocation(5 * MS_PER_DAY);
    context.network.setAirplaneMode(true);

    await refreshRoutes(context);

    expect((await loadStorageUsage(context)).notamCount).toBe(1);
  });
});
