import { addHoursToNow, NOW } from '@tests/support/factories';

import { type FetchState, NEVER_FETCHED } from './location';
import { describeFreshness, getLocationStatus } from './locationStatus';

const CURRENT: FetchState = { fetchedAt: addHoursToNow(-0.5), failure: null };
const STALE: FetchState = { fetchedAt: addHoursToNow(-30), failure: null };
const FAILED: FetchState = { fetchedAt: NOW, failure: 'timeout' };

describe('getLocationStatus', () => {
  it.each([
    ['a fetch 30 minutes ago', CURRENT, 'current'],
    ['a fetch 36 minutes ago', { fetchedAt: addHoursToNow(-0.6), failure: null }, 'stale'],
    ['a fetch time in the future', { fetchedAt: addHoursToNow(5), failure: null }, 'stale'],
    ['a recent fetch followed by a failure', FAILED, 'failed'],
    ['no fetch', NEVER_FETCHED, 'neverLoaded'],
  ])('classifies %s', (_description, state, expected) => {
    expect(getLocationStatus(state, NOW)).toBe(expected);
  });
});

describe('describeFreshness', () => {
  it.each([
    ['2 of 2 up to date · 08:30Z', [CURRENT, CURRENT]],
    ['2 of 3 up to date · 08:30Z', [CURRENT, CURRENT, FAILED]],
    ['1 of 3 up to date · 28 Feb 03:00Z', [CURRENT, STALE, NEVER_FETCHED]],
    ['Updated 28 Feb 03:00Z', [STALE, STALE]],
    ['Updated 08:30Z', [CURRENT]],
    ['Not loaded', [NEVER_FETCHED, NEVER_FETCHED]],
  ])('reads "%s"', (expected, states) => {
    expect(describeFreshness(states, NOW)).toBe(expected);
  });
});
