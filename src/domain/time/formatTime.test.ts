import { addHoursToNow, NOW } from '@tests/support/factories';

import { formatAge, formatDuration, formatShortUtcDateTime } from './formatTime';
import { MS_PER_MINUTE } from './time';

it.each([
  ['2027-03-01T23:59Z', '23:59Z'],
  ['2027-02-28T09:08Z', '28 Feb 09:08Z'],
  ['2026-03-01T09:08Z', '1 Mar 2026 09:08Z'],
])('formats %s as %s', (isoTime, expected) => {
  expect(formatShortUtcDateTime(Date.parse(isoTime), NOW)).toBe(expected);
});

it.each([
  [48, '48 min'],
  [120, '2 h'],
  [768, '12 h 48 min'],
  [4570, '3 d 4 h'],
])('formats a duration of %d minutes as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * MS_PER_MINUTE)).toBe(expected);
});

it.each([
  [0, 'just now'],
  [0.5, '30 min ago'],
  [30, '30 h ago'],
  [80, '3 d ago'],
])('formats an age of %d hours as %s', (hourCount, expected) => {
  expect(formatAge(addHoursToNow(-hourCount), NOW)).toBe(expected);
});
