import type { RouteSummary } from '@/domain/briefing/routeSummary';
import { type FetchState, NEVER_FETCHED } from '@/domain/location/location';
import { addHoursToNow, buildRoute, NOW } from '@tests/support/factories';

import { getRouteStatus } from './routeStatus';

const CURRENT: FetchState = { fetchedAt: NOW, failure: null };
const STALE: FetchState = { fetchedAt: addHoursToNow(-3), failure: null };
const ONLINE = { now: NOW, isOnline: true, progress: null };
const OFFLINE = { ...ONLINE, isOnline: false };

function buildSummary(
  airportState: FetchState,
  firState: FetchState,
  overrides: Partial<RouteSummary> = {},
): RouteSummary {
  return {
    route: buildRoute({ lastViewedAt: NOW }),
    locations: [
      { kind: 'airport', code: 'EGLL', ...airportState },
      { kind: 'fir', code: 'EGTT', ...firState },
    ],
    notamCount: 0,
    newCount: 0,
    closureCount: 0,
    ...overrides,
  };
}

function getBadgeLabels(...parameters: Parameters<typeof getRouteStatus>): string[] {
  return getRouteStatus(...parameters).badges.map(({ label }) => label);
}

describe('count', () => {
  it('is 0 only when every location has loaded', () => {
    expect(getRouteStatus(buildSummary(CURRENT, CURRENT), ONLINE).countLabel).toBe('0');
  });

  it.each([
    ['no location', NEVER_FETCHED],
    ['only an empty location', CURRENT],
  ])('is "Not loaded" when %s has loaded', (_, firState) => {
    expect(getRouteStatus(buildSummary(NEVER_FETCHED, firState), ONLINE)).toMatchObject({
      countLabel: null,
      countCaption: 'Not loaded',
    });
  });

  it('is a lower bound while a location is missing', () => {
    expect(
      getRouteStatus(buildSummary(NEVER_FETCHED, CURRENT, { notamCount: 1084 }), ONLINE).countLabel,
    ).toBe('1,084+');
  });
});

describe('age', () => {
  it('is that of the oldest location', () => {
    expect(getRouteStatus(buildSummary(CURRENT, STALE), ONLINE).ageLabel).toBe('3 h ago');
  });
});

describe('badges', () => {
  it('count new NOTAMs and closures', () => {
    expect(getBadgeLabels(buildSummary(CURRENT, CURRENT, { newCount: 7, closureCount: 1 }), ONLINE)).toEqual([
      '7 new',
      '1 closure',
    ]);
  });

  it.each<[string, FetchState]>([
    ['Nothing new', CURRENT],
    ['Needs refresh', STALE],
    ['EGLL not updated', { ...CURRENT, failure: 'timeout' }],
    ['EGLL not loaded', { ...NEVER_FETCHED, failure: 'timeout' }],
  ])('say only "%s" for the state %j', (expectedLabel, airportState) => {
    expect(getBadgeLabels(buildSummary(airportState, CURRENT), ONLINE)).toEqual([expectedLabel]);
  });

  it('do not say "Nothing new" for a route that was never opened', () => {
    expect(getBadgeLabels(buildSummary(CURRENT, CURRENT, { route: buildRoute() }), ONLINE)).toEqual([
      'Not read yet',
    ]);
  });

  it('explain a failure for lack of a connection with "Offline" alone', () => {
    expect(getBadgeLabels(buildSummary({ ...STALE, failure: 'offline' }, STALE), OFFLINE)).toEqual([
      'Offline',
    ]);
  });

  it('still name a missing location while offline', () => {
    expect(getBadgeLabels(buildSummary(NEVER_FETCHED, CURRENT), OFFLINE)).toEqual([
      'Offline',
      'EGLL not loaded',
    ]);
  });

  it('show the progress of a refresh', () => {
    const conditions = { ...ONLINE, progress: { completedCount: 1, totalCount: 2 } };

    expect(getBadgeLabels(buildSummary(CURRENT, STALE), conditions)).toEqual(['1 of 2']);
  });
});
