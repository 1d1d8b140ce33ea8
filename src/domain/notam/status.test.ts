import { addHoursToNow, buildNotam, NOW } from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import { getNotamStatus, isCurrentStatus } from './status';

describe('getNotamStatus', () => {
  it('is active from the first instant of the validity until its end', () => {
    const notam = buildNotam({ effectiveStart: NOW, effectiveEnd: addHoursToNow(3) });
    expect(getNotamStatus(notam, NOW)).toEqual({
      kind: 'active',
      nextStartAt: null,
      activeUntil: addHoursToNow(3),
    });
  });

  it('is expired from the instant of a fixed end', () => {
    expect(getNotamStatus(buildNotam({ effectiveEnd: NOW }), NOW).kind).toBe('expired');
  });

  it('stays active after an estimated end', () => {
    const notam = buildNotam({ effectiveEnd: addHoursToNow(-2), isEstimatedEnd: true });
    expect(getNotamStatus(notam, NOW)).toMatchObject({ kind: 'active', activeUntil: null });
  });

  it('gives a future NOTAM the start of its first period', () => {
    const notam = buildScheduledNotam('1400-1500', { effectiveStart: addHoursToNow(1) });
    expect(getNotamStatus(notam, NOW)).toMatchObject({ kind: 'future', nextStartAt: addHoursToNow(5) });
  });

  it('finds the next period when it is weeks away', () => {
    const notam = buildScheduledNotam('APR 20 1400-1500', { effectiveEnd: Date.parse('2027-04-21') });
    expect(getNotamStatus(notam, NOW)).toMatchObject({
      kind: 'betweenPeriods',
      nextStartAt: Date.parse('2027-04-20T14:00Z'),
    });
  });

  it('has no next start after the last period', () => {
    const notam = buildScheduledNotam('0600-0700', { effectiveEnd: addHoursToNow(3) });
    expect(getNotamStatus(notam, NOW)).toMatchObject({ kind: 'betweenPeriods', nextStartAt: null });
  });

  it('is active until the end of adjoining periods', () => {
    expect(getNotamStatus(buildScheduledNotam('MON-FRI 0000-2359'), NOW).activeUntil).toBe(
      Date.parse('2027-03-06'),
    );
  });

  it('keeps a daily schedule running after an estimated end', () => {
    const notam = buildScheduledNotam('0800-1000', { effectiveEnd: addHoursToNow(-2), isEstimatedEnd: true });
    expect(getNotamStatus(notam, NOW)).toMatchObject({ kind: 'active', activeUntil: addHoursToNow(1) });
  });

  it.each([
    ['an unreadable schedule', buildScheduledNotam('AS ADVISED')],
    ['an unreadable start', buildNotam({ hasUnreadableStart: true, effectiveStart: addHoursToNow(5) })],
    ['an end before its start', buildNotam({ effectiveEnd: addHoursToNow(-100) })],
    ['a malformed record', buildNotam({ isDecoded: false, effectiveEnd: addHoursToNow(-1) })],
    [
      'listed dates and a past estimated end',
      buildScheduledNotam('FEB 28 1400-1500', { effectiveEnd: addHoursToNow(-18), isEstimatedEnd: true }),
    ],
  ])('may be active with %s', (_, notam) => {
    expect(getNotamStatus(notam, NOW).kind).toBe('possiblyActive');
  });

  it('expires with an unreadable schedule', () => {
    expect(getNotamStatus(buildScheduledNotam('AS ADVISED', { effectiveEnd: NOW }), NOW).kind).toBe(
      'expired',
    );
  });

  it('never shows a cancellation message as active', () => {
    expect(getNotamStatus(buildNotam({ messageType: 'cancellation' }), NOW).kind).toBe('cancelled');
  });

  it.each(['cancelled', 'replaced'] as const)('is %s once it is withdrawn for that reason', (reason) => {
    const notam = buildNotam({ withdrawal: { reason, withdrawnAt: NOW, byNotamId: null } });
    expect(getNotamStatus(notam, NOW).kind).toBe(reason);
  });
});

describe('isCurrentStatus', () => {
  it('counts a NOTAM that may be active', () => {
    expect(isCurrentStatus(getNotamStatus(buildScheduledNotam('AS ADVISED'), NOW))).toBe(true);
  });

  it('does not count a NOTAM between periods', () => {
    expect(isCurrentStatus(getNotamStatus(buildScheduledNotam('1400-1500'), NOW))).toBe(false);
  });
});
