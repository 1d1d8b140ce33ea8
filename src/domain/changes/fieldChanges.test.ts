import { addHoursToNow, buildNotam, NOW } from '@tests/support/factories';

import { findFieldChanges } from './fieldChanges';

describe('findFieldChanges', () => {
  it('lists only the fields that differ', () => {
    const current = buildNotam({ effectiveEnd: addHoursToNow(264), schedule: 'DAILY 0800-1600' });

    expect(findFieldChanges(buildNotam(), current, { now: NOW })).toEqual([
      { label: 'End', previousValue: '11 Mar 09:00Z', currentValue: '12 Mar 09:00Z' },
      { label: 'Schedule', previousValue: 'None', currentValue: 'DAILY 0800-1600' },
    ]);
  });
});
