import fc from 'fast-check';

import type { Notam } from '@/domain/notam/notam';
import { buildBriefingLocation, buildNotam } from '@tests/support/factories';

import { assembleBriefing } from './assembleBriefing';

const LOCATIONS = [
  buildBriefingLocation({ code: 'EGLL' }),
  buildBriefingLocation({ code: 'UAAA' }),
  buildBriefingLocation({ code: 'UAAA', kind: 'fir' }),
];

const notamsArbitrary = fc
  .array(
    fc.record({
      location: fc.constantFrom('EGLL', 'UAAA'),
      duplicateKey: fc.constantFrom('first', 'second', 'third'),
      scope: fc.constantFrom('A', 'AE', 'W', null),
      severity: fc.constantFrom('critical', 'caution'),
      format: fc.constantFrom('icao', 'domestic'),
    }),
  )
  .map((fieldsList) => fieldsList.map((fields, index) => buildNotam({ ...fields, key: `key-${index}` })));

function assembleItems(notams: Notam[]) {
  const flaggedNotams = notams.map((notam) => ({ notam, isNew: false }));
  return assembleBriefing(LOCATIONS, flaggedNotams).items;
}

it('holds every NOTAM exactly once, as an item or as a copy', () => {
  fc.assert(
    fc.property(notamsArbitrary, (notams) => {
      const heldNotams = assembleItems(notams).flatMap(({ notam, copies }) => [notam, ...copies]);

      expect(heldNotams.map(({ key }) => key).sort()).toEqual(notams.map(({ key }) => key).sort());
    }),
    { seed: 1 },
  );
});

it('lists the same copy whatever the order of the rows', () => {
  const getListedKeys = (notams: Notam[]) => new Set(assembleItems(notams).map(({ notam }) => notam.key));

  fc.assert(
    fc.property(notamsArbitrary, (notams) => {
      expect(getListedKeys([...notams].reverse())).toEqual(getListedKeys(notams));
    }),
    { seed: 1 },
  );
});

it('lists the copy that was decoded as a closure', () => {
  const domesticCopy = buildNotam({ key: 'domestic', format: 'domestic' });
  const closureCopy = buildNotam({ key: 'international', closure: 'runway' });

  expect(assembleItems([domesticCopy, closureCopy])).toMatchObject([{ notam: closureCopy }]);
});

it('lists the domestic copy when both were decoded alike', () => {
  const domesticCopy = buildNotam({ key: 'second', format: 'domestic' });

  expect(assembleItems([buildNotam({ key: 'first' }), domesticCopy])).toMatchObject([
    { notam: domesticCopy },
  ]);
});
