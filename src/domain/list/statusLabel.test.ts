import type { Notam } from '@/domain/notam/notam';
import { getNotamStatus } from '@/domain/notam/status';
import { addHoursToNow, buildNotam, NOW } from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import { describeStatus, describeWithdrawal } from './statusLabel';

describe('describeStatus', () => {
  it.each<[string, Partial<Notam>]>([
    ['In force', {}],
    ['Active until 16:00Z', buildScheduledNotam('DAILY 0800-1600')],
    ['Next in 13 h', buildScheduledNotam('DAILY 2200-0500')],
    ['May be active', { schedule: 'WHEN LIT' }],
    ['Starts in 3 h', { effectiveStart: addHoursToNow(3) }],
    ['Starts in 1 min', { effectiveStart: NOW + 5000 }],
    ['Expired', { effectiveEnd: addHoursToNow(-1) }],
    ['Replaced', { withdrawal: { reason: 'replaced', withdrawnAt: NOW, byNotamId: 'A0200/27' } }],
  ])('returns "%s"', (expected, overrides) => {
    const notam = buildNotam(overrides);

    expect(describeStatus(notam, getNotamStatus(notam, NOW), NOW)).toBe(expected);
  });
});

describe('describeWithdrawal', () => {
  it.each([
    ['Replaced by A0200/27.', 'replaced', 'A0200/27'],
    ['Cancelled by A0200/27.', 'cancelled', 'A0200/27'],
    ['Cancelled: the source no longer lists this NOTAM.', 'cancelled', null],
  ] as const)('returns "%s"', (expected, reason, byNotamId) => {
    expect(describeWithdrawal(buildNotam({ withdrawal: { reason, byNotamId, withdrawnAt: NOW } }))).toBe(
      expected,
    );
  });
});
