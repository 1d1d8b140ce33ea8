import { buildNotam, NOW } from '@tests/support/factories';

import { formatValidity } from './validity';

describe('formatValidity', () => {
  it.each([
    ['28 Feb 09:00Z – 11 Mar 09:00Z', {}],
    ['28 Feb 09:00Z – 11 Mar 09:00Z EST', { isEstimatedEnd: true }],
    ['28 Feb 09:00Z – 13 Jan 2028 23:59Z', { effectiveEnd: Date.parse('2028-01-13T23:59Z') }],
    ['28 Feb 09:00Z – PERM', { effectiveEnd: null, isPermanent: true }],
    ['Start unreadable – End unknown', { hasUnreadableStart: true, effectiveEnd: null }],
  ])('formats %s', (expected, overrides) => {
    expect(formatValidity(buildNotam(overrides), { now: NOW })).toBe(expected);
  });

  it('labels local times', () => {
    expect(formatValidity(buildNotam(), { now: NOW, timeZone: 'Asia/Tokyo' })).toBe(
      '28 Feb 18:00 local – 11 Mar 18:00 local',
    );
  });

  it('falls back to UTC for an unknown zone', () => {
    expect(formatValidity(buildNotam(), { now: NOW, timeZone: 'Invalid/Zone' })).toBe(
      '28 Feb 09:00Z – 11 Mar 09:00Z',
    );
  });
});
