import type { Notam } from '@/domain/notam/notam';
import { addHoursToNow, buildBriefingItem, NOW } from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import { applyFilter, describeFilter, findAlreadyInForce } from './applyFilter';
import { DEFAULT_FILTER, type Filter } from './filter';

const ACTIVE = { effectiveStart: addHoursToNow(-2) };
const FUTURE = { effectiveStart: addHoursToNow(3) };
const EXPIRED = { effectiveEnd: addHoursToNow(-1) };
const BETWEEN_PERIODS = buildScheduledNotam('DAILY 2200-0500');

function isKept(notam: Partial<Notam>, filter: Partial<Filter>): boolean {
  return applyFilter([buildBriefingItem(notam)], { ...DEFAULT_FILTER, ...filter }, NOW).length === 1;
}

describe('applyFilter', () => {
  it.each([ACTIVE, FUTURE, EXPIRED])('keeps %j by default', (notam) => {
    expect(isKept(notam, {})).toBe(true);
  });

  it.each([
    ['runway', true],
    ['navaid', true],
    ['taxiway', false],
  ] as const)('with runway and navaid selected, keeps %s: %s', (category, expected) => {
    expect(isKept({ category }, { categories: ['runway', 'navaid'] })).toBe(expected);
  });

  it.each([
    ['an active NOTAM', ['active'], ACTIVE],
    ['a future NOTAM', ['future'], FUTURE],
    ['a NOTAM between its periods', ['future'], BETWEEN_PERIODS],
    ['an unreadable schedule', ['active', 'future'], { schedule: 'WHEN LIT' }],
    ['an expired NOTAM', [], EXPIRED],
  ])('lists %s under the statuses %j', (_, expectedStatuses, notam) => {
    const statuses = (['active', 'future'] as const).filter((status) => isKept(notam, { status }));

    expect(statuses).toEqual(expectedStatuses);
  });

  it('hides an expired NOTAM with hideExpired', () => {
    expect(isKept(EXPIRED, { hideExpired: true })).toBe(false);
  });

  it('keeps a NOTAM past its estimated end with hideExpired', () => {
    expect(isKept({ ...EXPIRED, isEstimatedEnd: true }, { hideExpired: true })).toBe(true);
  });

  it.each([
    [-0.1, false],
    [0, true],
    [24, true],
    [24.1, false],
  ])('with a 24 h window, keeps a start in %d h: %s', (startHours, expected) => {
    expect(isKept({ effectiveStart: addHoursToNow(startHours) }, { windowHours: 24 })).toBe(expected);
  });

  it.each([
    [47, false],
    [50, true],
    [73, false],
  ])('with a custom window from 48 to 72 h, keeps a start in %d h: %s', (startHours, expected) => {
    const filter = { windowStartAt: addHoursToNow(48), windowEndAt: addHoursToNow(72) };

    expect(isKept({ effectiveStart: addHoursToNow(startHours) }, filter)).toBe(expected);
  });

  it('keeps a NOTAM that started before the window with includeInForce', () => {
    expect(isKept(ACTIVE, { windowHours: 6, includeInForce: true })).toBe(true);
  });

  it('keeps an unreadable start in any window', () => {
    expect(isKept({ hasUnreadableStart: true }, { windowHours: 6 })).toBe(true);
  });

  it('keeps an undecoded NOTAM whatever its category and times', () => {
    expect(isKept({ ...EXPIRED, isDecoded: false }, { categories: ['runway'], windowHours: 6 })).toBe(true);
  });

  it('hides a NOTAM that lacks the search text', () => {
    expect(isKept({ text: 'TWY A CLSD' }, { text: 'crane' })).toBe(false);
  });
});

describe('findAlreadyInForce', () => {
  const filter: Filter = { ...DEFAULT_FILTER, windowHours: 24 };

  it('returns the NOTAMs that started earlier and have not expired', () => {
    const items = [ACTIVE, BETWEEN_PERIODS, FUTURE, EXPIRED].map((notam) => buildBriefingItem(notam));

    expect(findAlreadyInForce(items, filter, NOW)).toEqual(items.slice(0, 2));
  });

  it('omits a NOTAM that another criterion hides', () => {
    expect(
      findAlreadyInForce([buildBriefingItem(ACTIVE)], { ...filter, categories: ['runway'] }, NOW),
    ).toEqual([]);
  });

  it('returns a future NOTAM that starts before a custom window', () => {
    const items = [buildBriefingItem(FUTURE)];
    const customFilter = {
      ...DEFAULT_FILTER,
      windowStartAt: addHoursToNow(48),
      windowEndAt: addHoursToNow(72),
    };

    expect(findAlreadyInForce(items, customFilter, NOW)).toEqual(items);
  });
});

describe('describeFilter', () => {
  it('returns null for the default filter', () => {
    expect(describeFilter(DEFAULT_FILTER)).toBeNull();
  });

  it('names every criterion', () => {
    const filter: Filter = {
      ...DEFAULT_FILTER,
      categories: ['runway', 'navaid'],
      status: 'future',
      windowHours: 24,
      hideExpired: true,
      text: ' ils ',
    };

    expect(describeFilter(filter)).toBe(
      'Runway, Navaid · Future · Starting in the next 24 h · Not expired · “ils”',
    );
  });
});
