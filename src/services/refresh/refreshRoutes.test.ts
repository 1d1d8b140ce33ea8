import { delay } from 'es-toolkit';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/time';
import type { SourceFailure } from '@/ports/notamSource';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { saveRoute } from '@/services/routes/saveRoute';
import { buildFlightPath, buildNotamRecord, buildRouteDraft, NOW } from '@tests/support/factories';
import {
  createLoadedRoute,
  getSortedIds,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { createTestContext } from '@tests/support/testPorts';

import { refreshRoutes } from './refreshRoutes';

/** The test database answers in microtasks, so after one macrotask a refresh is waiting on the source. */
const waitForQueue = () => delay(0);

describe('requests', () => {
  it('fetches a location once when two routes share it', async () => {
    const context = await createTestContext();
    await saveListRoute(context, ['EGLL', 'EGKK']);
    await saveListRoute(context, ['EGLL']);

    await refreshRoutes(context);

    expect(context.notamSource.requestedCodes).toEqual(['EGLL', 'EGKK', 'EGTT']);
  });

  it('shares each fetch between overlapping refreshes', async () => {
    const context = await createTestContext();
    const { id } = await saveListRoute(context, ['EGLL', 'EGKK']);
    const resumeResponses = context.notamSource.pauseResponses();
    const refreshes = [refreshRoutes(context), refreshRoutes(context, { routeIds: [id] })];
    await waitForQueue();

    resumeResponses();
    await Promise.all(refreshes);

    expect(context.notamSource.requestedCodes).toEqual(['EGLL', 'EGKK', 'EGTT']);
  });

  it("moves an opened route's departure and arrival ahead of all waiting locations", async () => {
    const context = await createTestContext();
    await saveListRoute(context, ['KJFK', 'KBOS', 'KIAD', 'KPHL']);
    const { id } = await saveRoute(context, { draft: buildRouteDraft({ geometry: buildFlightPath() }) });
    const resumeResponses = context.notamSource.pauseResponses();
    const fullRefresh = refreshRoutes(context);
    await waitForQueue();

    const routeRefresh = refreshRoutes(context, { routeIds: [id], isStaleOnly: true });
    await waitForQueue();
    resumeResponses();
    await Promise.all([fullRefresh, routeRefresh]);

    expect(context.notamSource.requestedCodes.slice(0, 4)).toEqual(['KJFK', 'KBOS', 'EGLL', 'LSZH']);
  });

  it('lists a small US airfield, requested by its FAA identifier, under its own code', async () => {
    const { loadBriefing } = await createLoadedRoute([buildNotamRecord({ location: 'W63' })], ['KW63']);

    expect((await loadBriefing()).items).toMatchObject([{ location: { code: 'KW63' } }]);
  });

  it("lists the NOTAM of an airport inside a drawn area, which its FIR's response lacks", async () => {
    const context = await createTestContext({ records: [RUNWAY_RECORD] });
    const draft = buildRouteDraft({
      geometry: { type: 'mapArea', pathCoords: [{ lat: 51.5, lon: -0.5 }], radiusNm: 10 },
    });
    const { id } = await saveRoute(context, { draft });

    await refreshRoutes(context);

    expect((await loadRouteBriefing(context, id))?.items).toMatchObject([
      { notam: { closure: 'runway' }, location: { code: 'EGLL', role: 'nearby' } },
    ]);
  });

  it('shows a location while a later one is still in flight', async () => {
    const context = await createTestContext({ records: [TAXIWAY_RECORD] });
    const { id } = await saveListRoute(context, ['EGLL']);
    jest
      .spyOn(context.notamSource, 'fetchNotams')
      .mockImplementation(async (code) => (code === 'EGLL' ? [TAXIWAY_RECORD] : new Promise(() => {})));

    void refreshRoutes(context);
    await new Promise(context.database.addChangeListener);

    expect(await loadRouteBriefing(context, id)).toMatchObject({
      items: [{ notam: { notamId: 'A0101/27' } }],
      locations: [{ fetchedAt: NOW }, { fetchedAt: null }],
    });
  });
});

describe('isStaleOnly', () => {
  it('fetches only the failed location while the others are current', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    context.notamSource.setFailure('timeout', ['EGTT']);
    await refreshRoutes(context);
    context.notamSource.requestedCodes.length = 0;

    await refreshRoutes(context, { isStaleOnly: true });

    expect(context.notamSource.requestedCodes).toEqual(['EGTT']);
  });

  it('fetches locations that have become stale', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    context.clock.advanceBy(MS_PER_HOUR);
    context.notamSource.requestedCodes.length = 0;

    await refreshRoutes(context, { isStaleOnly: true });

    expect(context.notamSource.requestedCodes).toEqual(['EGLL', 'EGTT']);
  });
});

describe('failures', () => {
  it.each<SourceFailure>(['timeout', 'unavailable', 'throttled', 'refused', 'invalidResponse'])(
    'keeps the NOTAMs and their fetch time after "%s"',
    async (failure) => {
      const { context, loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
      context.notamSource.setFailure(failure, ['EGLL']);

      expect(await refreshWith([RUNWAY_RECORD])).toEqual([{ code: 'EGLL', failure }]);
      expect(await loadBriefing()).toMatchObject({
        items: [{ notam: { notamId: 'A0101/27' } }],
        locations: [{ fetchedAt: NOW, failure }, { failure: null }],
      });
    },
  );

  it('clears the failure on the next success', async () => {
    const { context, loadBriefing } = await createLoadedRoute([TAXIWAY_RECORD]);
    context.notamSource.setFailure('unavailable');
    await refreshRoutes(context);
    context.notamSource.setFailure(null);

    await refreshRoutes(context);

    expect((await loadBriefing()).locations).toMatchObject([{ failure: null }, { failure: null }]);
  });

  it('reports every location as offline without a request', async () => {
    const context = await createTestContext();
    await saveListRoute(context, ['EGLL']);
    context.network.setAirplaneMode(true);

    expect(await refreshRoutes(context)).toEqual([
      { code: 'EGLL', failure: 'offline' },
      { code: 'EGTT', failure: 'offline' },
    ]);
    expect(context.notamSource.requestedCodes).toEqual([]);
  });

  it('rolls the whole location back when a write fails', async () => {
    const { context, loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    context.sqlite.exec(
      "CREATE TRIGGER fail_update BEFORE UPDATE ON notams BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    await refreshWith([RUNWAY_RECORD]);

    expect(await loadBriefing()).toMatchObject({
      items: [{ notam: { notamId: 'A0101/27' }, location: { fetchedAt: NOW, failure: 'storage' } }],
    });
  });
});

describe('an empty response', () => {
  it('erases nothing and reads as a failure until it is confirmed', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);

    await refreshWith([]);

    expect((await loadBriefing()).items).toMatchObject([
      { notam: { withdrawal: null }, location: { fetchedAt: NOW, failure: 'unconfirmedEmpty' } },
    ]);
  });

  it('cancels the NOTAMs when the next refresh confirms it', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);
    await refreshWith([]);

    expect(await refreshWith([])).toEqual([]);
    expect(getSortedIds((await loadBriefing()).withdrawnItems)).toEqual(['A0102/27']);
  });

  it.each([
    [5, ['A0102/27']],
    [6, []],
  ])('after an automatic refresh %d minutes later leaves %j', async (minuteCount, expectedIds) => {
    const { context, loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);
    await refreshWith([]);
    context.clock.advanceBy(minuteCount * MS_PER_MINUTE);

    await refreshRoutes(context, { isStaleOnly: true });

    expect(getSortedIds((await loadBriefing()).items)).toEqual(expectedIds);
  });

  it('needs a new confirmation after a response with NOTAMs', async () => {
    const { refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);
    await refreshWith([]);
    await refreshWith([RUNWAY_RECORD]);

    expect(await refreshWith([])).toEqual([{ code: 'EGLL', failure: 'unconfirmedEmpty' }]);
  });

  it('succeeds at once when every stored NOTAM has expired', async () => {
    const { refreshWith } = await createLoadedRoute([buildNotamRecord({ endHours: -1 })]);

    expect(await refreshWith([])).toEqual([]);
  });
});
