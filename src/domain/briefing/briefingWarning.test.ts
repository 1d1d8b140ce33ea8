import { addHoursToNow, buildBriefingLocation, NOW } from '@tests/support/factories';

import { getBriefingWarning } from './briefingWarning';

const ONLINE = { isSourceConfigured: true, isOnline: true, now: NOW };
const CURRENT = buildBriefingLocation({ code: 'EGLL' });
const STALE = buildBriefingLocation({ code: 'EGKK', fetchedAt: addHoursToNow(-30) });
const FAILED = buildBriefingLocation({ code: 'LSZH', fetchedAt: addHoursToNow(-3), failure: 'unavailable' });
const UNLOADED = buildBriefingLocation({ code: 'KJFK', fetchedAt: null });

it('has no warning when every location is current', () => {
  expect(getBriefingWarning([CURRENT], ONLINE)).toBeNull();
});

it.each([
  [
    "Couldn't update LSZH. The NOTAM source is down. Showing NOTAMs from 06:00Z (3 h ago).",
    [CURRENT, FAILED],
  ],
  ['LSZH not loaded. The NOTAM source is down.', [CURRENT, { ...FAILED, fetchedAt: null }]],
  [
    "Couldn't update LSZH. The NOTAM source is down. KJFK not loaded. Showing NOTAMs from 06:00Z (3 h ago).",
    [FAILED, UNLOADED],
  ],
  ['KJFK not loaded yet.', [CURRENT, UNLOADED]],
  ['May be out of date. Last updated 28 Feb 03:00Z (30 h ago).', [CURRENT, STALE]],
])('warns online: %s', (expected, locations) => {
  expect(getBriefingWarning(locations, ONLINE)?.message).toBe(expected);
});

it.each([
  ['a failed location', FAILED],
  ['a location that is not loaded', UNLOADED],
])('still gives the age of a stale location beside %s', (_description, location) => {
  const warning = getBriefingWarning([STALE, location], ONLINE);

  expect(warning?.message).toContain('30 h ago');
  expect(warning?.shortMessage).toContain('30 h ago');
});

it.each([
  ['Offline – showing data from 28 Feb 03:00Z', [CURRENT, STALE]],
  ['Offline – showing data from 1 Mar 09:00Z. KJFK not loaded.', [CURRENT, UNLOADED]],
  ['Offline – NOTAMs not loaded yet', [UNLOADED]],
])('warns offline: %s', (expected, locations) => {
  expect(getBriefingWarning(locations, { ...ONLINE, isOnline: false })?.message).toBe(expected);
});

it('says that the build has no source', () => {
  expect(getBriefingWarning([UNLOADED], { ...ONLINE, isSourceConfigured: false })?.message).toBe(
    'This build has no NOTAM source set up.',
  );
});
