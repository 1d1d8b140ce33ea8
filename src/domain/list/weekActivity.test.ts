import type { Notam } from '@/domain/notam/notam';
import { addHoursToNow, buildNotam, NOW } from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import { describeDayActivity, getWeekActivity } from './weekActivity';

function describeWeek(overrides: Partial<Notam>): string[] | undefined {
  return getWeekActivity(buildNotam(overrides), NOW)?.map(describeDayActivity);
}

describe('getWeekActivity', () => {
  it('covers seven days and stops at the end of the validity', () => {
    expect(describeWeek({ effectiveEnd: addHoursToNow(24) })).toEqual([
      'All day',
      '00:00–09:00Z',
      ...Array(5).fill('Not active'),
    ]);
  });

  it('splits an overnight period at midnight', () => {
    expect(describeWeek(buildScheduledNotam('MON 2200-0500'))?.slice(0, 3)).toEqual([
      '22:00–24:00Z',
      '00:00–05:00Z',
      'Not active',
    ]);
  });

  it.each([{ schedule: 'WHEN LIT' }, { hasUnreadableStart: true }, { isDecoded: false }])(
    'returns null for %j',
    (overrides) => {
      expect(getWeekActivity(buildNotam(overrides), NOW)).toBeNull();
    },
  );
});
