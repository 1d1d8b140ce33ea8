import type { FetchState } from '@/domain/location/location';
import { buildAlertRule } from '@tests/support/alertFixtures';
import { addHoursToNow, buildBriefingLocation, buildNotam, NOW } from '@tests/support/factories';

import { describeNextAlert, formatUpcomingTime, getUpcomingNotams, type RuleOverview } from './alertOverview';

function buildOverview(startHours: number[], overrides: Partial<RuleOverview> = {}): RuleOverview {
  const notams = startHours.map((hours) =>
    buildNotam({ notamId: `A${hours}/27`, effectiveStart: addHoursToNow(hours) }),
  );
  return { rule: buildAlertRule(), location: buildBriefingLocation(), notams, alerts: [], ...overrides };
}

it.each([
  [14, 'today 23:00Z'],
  [15, 'Tue 00:00Z'],
  [158, 'Sun 23:00Z'],
  [159, '8 Mar 00:00Z'],
])('formats the time in %d h as "%s"', (hourCount, expected) => {
  expect(formatUpcomingTime(addHoursToNow(hourCount), NOW)).toBe(expected);
});

describe('describeNextAlert', () => {
  it.each([
    [[9, 1, 5], 'next today 12:00Z'],
    [[1], 'no later alerts'],
    [[-1], 'nothing coming up'],
  ])('describes starts in %j h as "%s"', (startHours, expected) => {
    expect(describeNextAlert(buildOverview(startHours), NOW)).toBe(expected);
  });

  it.each<[FetchState, string]>([
    [{ fetchedAt: null, failure: null }, 'next alert unknown'],
    [{ fetchedAt: NOW, failure: 'timeout' }, 'next alert unknown'],
    [{ fetchedAt: addHoursToNow(-3), failure: null }, 'none as of 06:00Z'],
  ])('describes no alerts with fetch state %j as "%s"', (state, expected) => {
    expect(describeNextAlert(buildOverview([], { location: buildBriefingLocation(state) }), NOW)).toBe(
      expected,
    );
  });
});

describe('getUpcomingNotams', () => {
  it('lists each future NOTAM once, soonest first', () => {
    const notams = getUpcomingNotams([buildOverview([5, -1, 1]), buildOverview([5])], NOW);

    expect(notams.map(({ notamId }) => notamId)).toEqual(['A1/27', 'A5/27']);
  });

  it('omits the NOTAMs of a disabled rule', () => {
    expect(
      getUpcomingNotams([buildOverview([5], { rule: buildAlertRule({ enabled: false }) })], NOW),
    ).toEqual([]);
  });
});
