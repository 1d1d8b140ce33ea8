import type { Briefing } from '@/domain/briefing/briefing';
import { MS_PER_MINUTE } from '@/domain/time/time';
import { clearCachedNotams } from '@/services/refresh/notamCache';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { markRouteViewed } from '@/services/routes/routeActions';
import { buildNotamRecord } from '@tests/support/factories';
import {
  CRANE_RECORD,
  createLoadedRoute,
  getSortedIds,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { createTestContext } from '@tests/support/testPorts';

import { loadLocationBriefing } from './loadLocationBriefing';
import { loadRouteBriefing } from './loadRouteBriefing';

const FIR_COPY_RECORD = { ...CRANE_RECORD, location: 'EGTT', icaoLocation: 'EGTT' };

function getNewIds(briefing: Briefing | null): string[] {
  return getSortedIds(briefing!.items.filter(({ isNew }) => isNew));
}

it('returns null for a deleted route', async () => {
  expect(await loadRouteBriefing(await createTestContext(), 'unknown-id')).toBeNull();
});

describe('new NOTAMs', () => {
  it('marks only those that arrive after the first load', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);

    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    expect(getNewIds(await loadBriefing())).toEqual(['A0102/27']);
  });

  it('clears the marks of the viewed route only', async () => {
    const { context, route, loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    const otherRoute = await saveListRoute(context, ['EGLL']);
    await refreshWith([TAXIWAY_RECORD]);
    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    await markRouteViewed(context, route.id);

    expect(getNewIds(await loadBriefing())).toEqual([]);
    expect(getNewIds(await loadRouteBriefing(context, otherRoute.id))).toEqual(['A0102/27']);
  });

  it("marks nothing in a later route's first load of a shared location", async () => {
    const { context, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    const { id } = await saveListRoute(context, ['EGLL']);

    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    expect(getNewIds(await loadRouteBriefing(context, id))).toEqual([]);
  });

  it('marks nothing in the first load after the cache was cleared', async () => {
    const { context, loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    await clearCachedNotams(context);

    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    expect(getNewIds(await loadBriefing())).toEqual([]);
  });

  it('takes the stored NOTAMs as the baseline of a route that is created offline', async () => {
    const { context, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    context.network.setAirplaneMode(true);
    const { id } = await saveListRoute(context, ['EGLL']);
    await refreshRoutes(context, { routeIds: [id] });
    context.network.setAirplaneMode(false);

    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    expect(getNewIds(await loadRouteBriefing(context, id))).toEqual(['A0102/27']);
  });

  it('takes the stored NOTAMs as the baseline when they are too recent to fetch again', async () => {
    const { context, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    const { id } = await saveListRoute(context, ['EGLL']);
    await refreshRoutes(context, { routeIds: [id], isStaleOnly: true });

    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    expect(getNewIds(await loadRouteBriefing(context, id))).toEqual(['A0102/27']);
  });

  it('does not mark a further copy of a known notice', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([FIR_COPY_RECORD]);

    await refreshWith([CRANE_RECORD]);

    expect(getNewIds(await loadBriefing())).toEqual([]);
  });
});

describe('copies', () => {
  it('lists a notice of two locations once, under the first', async () => {
    const { loadBriefing } = await createLoadedRoute([CRANE_RECORD, FIR_COPY_RECORD]);

    expect(await loadBriefing()).toMatchObject({
      items: [{ location: { code: 'EGLL' }, copies: [{ location: 'EGTT' }] }],
      locations: [{ mergedNotamCount: 0 }, { mergedNotamCount: 1 }],
    });
  });

  it.each([
    ['number', { number: 'A0999/27' }],
    ['end', { effectiveEnd: 'PERM' }],
    ['text', { text: 'CRANE ERECTED 250FT AGL' }],
  ])('lists two notices that differ in their %s separately', async (_field, difference) => {
    const { loadBriefing } = await createLoadedRoute([CRANE_RECORD, { ...FIR_COPY_RECORD, ...difference }]);

    expect((await loadBriefing()).items).toHaveLength(2);
  });
});

describe('a code that names an airport and a FIR', () => {
  const records = [
    buildNotamRecord({ location: 'UAAA', number: 'A0001/27', scope: 'A' }),
    buildNotamRecord({ location: 'UAAA', number: 'A0002/27', scope: 'W', text: 'DANGER AREA ACT' }),
  ];

  async function createAlmatyRoute() {
    const context = await createTestContext({ records });
    const { id } = await saveListRoute(context, ['UAAA'], { addedFirIds: ['UAAA'] });
    await refreshRoutes(context);
    return { context, id };
  }

  it('is requested once', async () => {
    const { context } = await createAlmatyRoute();

    expect(context.notamSource.requestedCodes.filter((code) => code === 'UAAA')).toHaveLength(1);
  });

  it('lists each NOTAM by its scope', async () => {
    const { context, id } = await createAlmatyRoute();

    const { items } = (await loadRouteBriefing(context, id))!;

    expect(items.map(({ notam, location }) => [notam.notamId, location.kind]).sort()).toEqual([
      ['A0001/27', 'airport'],
      ['A0002/27', 'fir'],
    ]);
  });

  it.each(['airport', 'fir'] as const)('lists every NOTAM when only the %s is requested', async (kind) => {
    const { context } = await createAlmatyRoute();

    const { items } = await loadLocationBriefing(context, [{ kind, code: 'UAAA' }]);

    expect(getSortedIds(items)).toEqual(['A0001/27', 'A0002/27']);
  });
});

describe('withdrawnItems', () => {
  it('is empty once the route has been viewed again', async () => {
    const { context, route, loadBriefing, refreshWith } = await createLoadedRoute([
      TAXIWAY_RECORD,
      RUNWAY_RECORD,
    ]);
    await refreshWith([TAXIWAY_RECORD]);
    await markRouteViewed(context, route.id);

    await refreshWith([TAXIWAY_RECORD]);

    expect((await loadBriefing()).withdrawnItems).toEqual([]);
  });

  it('has a NOTAM that arrived before the last view and was cancelled after it', async () => {
    const { context, route, loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);
    context.clock.advanceBy(MS_PER_MINUTE);
    await markRouteViewed(context, route.id);

    await refreshWith([TAXIWAY_RECORD]);

    expect(getSortedIds((await loadBriefing()).withdrawnItems)).toEqual(['A0102/27']);
  });

  it('omits a NOTAM that arrived and left between two views', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    await refreshWith([TAXIWAY_RECORD]);

    expect((await loadBriefing()).withdrawnItems).toEqual([]);
  });

  it('omits a notice that another location still lists', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([
      TAXIWAY_RECORD,
      CRANE_RECORD,
      FIR_COPY_RECORD,
    ]);

    await refreshWith([TAXIWAY_RECORD]);

    expect((await loadBriefing()).withdrawnItems).toEqual([]);
  });
});
