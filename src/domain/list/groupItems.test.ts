import type { Notam } from '@/domain/notam/notam';
import { addHoursToNow, buildBriefingItem, buildBriefingLocation, NOW } from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import { groupByLocation, sortBySeverity } from './groupItems';

describe('sortBySeverity', () => {
  it.each<[string, Partial<Notam>, Partial<Notam>]>([
    ['critical before caution', { severity: 'critical' }, { severity: 'caution', closure: 'runway' }],
    ['caution before information', { severity: 'caution' }, { severity: 'information' }],
    ['an aerodrome closure before a runway closure', { closure: 'aerodrome' }, { closure: 'runway' }],
    [
      'a future closure before another active NOTAM',
      { closure: 'runway', effectiveStart: addHoursToNow(99) },
      {},
    ],
    ['active before future', { effectiveStart: addHoursToNow(-50) }, { effectiveStart: addHoursToNow(1) }],
    [
      'the sooner of two future NOTAMs first',
      { effectiveStart: addHoursToNow(1) },
      { effectiveStart: addHoursToNow(2) },
    ],
    [
      'the next scheduled period before a later start',
      buildScheduledNotam('DAILY 2200-0500', { effectiveStart: addHoursToNow(-500) }),
      { effectiveStart: addHoursToNow(20) },
    ],
    ['expired last', { severity: 'information' }, { severity: 'critical', effectiveEnd: addHoursToNow(-1) }],
  ])('lists %s', (_, firstNotam, secondNotam) => {
    const [first, second] = [buildBriefingItem(firstNotam), buildBriefingItem(secondNotam)];

    expect(sortBySeverity([second, first], NOW)).toEqual([first, second]);
  });
});

describe('groupByLocation', () => {
  const airport = buildBriefingLocation({ code: 'UAAA' });
  const fir = buildBriefingLocation({ kind: 'fir', code: 'UAAA' });
  const firItem = buildBriefingItem({}, { location: fir });

  it('keeps an airport apart from a FIR with the same code', () => {
    expect(groupByLocation([airport, fir], [firItem], NOW)).toEqual([
      { location: airport, items: [] },
      { location: fir, items: [firItem] },
    ]);
  });

  it('throws instead of dropping an item of an unlisted location', () => {
    expect(() => groupByLocation([airport], [firItem], NOW)).toThrow('locations lacks fir:UAAA');
  });
});
