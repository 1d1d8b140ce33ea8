import { difference, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import type { BriefingItem } from '@/domain/briefing/briefing';
import { applyFilter } from '@/domain/filter/applyFilter';
import { DEFAULT_FILTER } from '@/domain/filter/filter';
import { NOTAM_CATEGORIES } from '@/domain/notam/notam';
import {
  addHoursToNow,
  buildBriefingItem,
  buildBriefingLocation,
  buildRoute,
  NOW,
} from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import { getLocationKey } from './groupItems';
import { buildListRows, type ListRow } from './listRows';
import { buildSections, type ListEntry } from './sections';

const RUN_OPTIONS = { seed: 20270301, numRuns: 500 };
const LOCATIONS = [
  buildBriefingLocation({ code: 'EGLL' }),
  buildBriefingLocation({ code: 'UAAA', failure: 'timeout' }),
  buildBriefingLocation({ kind: 'fir', code: 'UAAA' }),
];
const TOGGLEABLE_ROW_KEYS = [
  'header:Started before today',
  ...LOCATIONS.map(getLocationKey).flatMap((key) => [`header:${key}`, `exclusions:${key}`]),
];

const timestampArbitrary = fc.integer({ min: -72, max: 72 }).map(addHoursToNow);
const rareFlagArbitrary = fc.nat(9).map((value) => value === 9);

const itemArbitrary = fc.record({
  location: fc.constantFrom(...LOCATIONS),
  scheduleFields: fc.constantFrom({}, buildScheduledNotam('DAILY 2200-0500'), { schedule: 'WHEN LIT' }),
  fields: fc.record({
    category: fc.constantFrom(...NOTAM_CATEGORIES),
    severity: fc.constantFrom('critical', 'caution', 'information'),
    text: fc.constantFrom('RWY 09 CLSD', 'ILS U/S', ''),
    traffic: fc.constantFrom('I', 'V', 'IV'),
    effectiveStart: timestampArbitrary,
    effectiveEnd: fc.option(timestampArbitrary),
    isEstimatedEnd: rareFlagArbitrary,
    hasUnreadableStart: rareFlagArbitrary,
    isChecklist: rareFlagArbitrary,
    isDecoded: rareFlagArbitrary.map((flag) => !flag),
  }),
});

const filterArbitrary = fc.record(
  {
    categories: fc.subarray([...NOTAM_CATEGORIES]),
    status: fc.constantFrom('all', 'active', 'future'),
    windowHours: fc.constantFrom(null, 6, 48),
    includeInForce: fc.boolean(),
    hideExpired: fc.boolean(),
    text: fc.constantFrom('', 'rwy'),
  },
  { requiredKeys: [] },
);

const flightArbitrary = fc.record({
  departureAt: timestampArbitrary,
  durationMinutes: fc.integer({ min: 10, max: 600 }),
  maxAltitudeFt: fc.constant(5000),
  flightRules: fc.constantFrom('VFR', 'IFR'),
});

const listArbitrary = fc
  .record({
    itemInputs: fc.array(itemArbitrary, { maxLength: 40, size: 'max' }),
    filter: fc.oneof(fc.constant({}), filterArbitrary),
    flight: fc.option(flightArbitrary),
    layout: fc.constantFrom('grouped', 'chronological', 'compact'),
    toggledRowKeys: fc.subarray(TOGGLEABLE_ROW_KEYS),
    pinnedKeys: fc.subarray(['0', '1', '2']),
  })
  .map(({ itemInputs, filter, flight, ...rowOptions }) => {
    const items = itemInputs.map(({ location, scheduleFields, fields }, index) =>
      buildBriefingItem({ ...scheduleFields, ...fields, key: String(index) }, { location }),
    );
    const visibleItems = applyFilter(items, { ...DEFAULT_FILTER, ...filter }, NOW);
    const sections = buildSections(
      { locations: LOCATIONS, items },
      { visibleItems, route: buildRoute({ flight }), now: NOW },
    );
    const rows = buildListRows(sections, { ...rowOptions, now: NOW });
    return { items, hiddenItems: difference(items, visibleItems), sections, rows };
  });

/** The entries that a row shows, or counts while it is collapsed. */
function getRepresentedEntries(row: ListRow): ListEntry[] {
  if (row.type === 'notam') return [row.entry];
  if (row.type === 'exclusions' && !row.isExpanded) return row.group.excludedEntries;
  if (row.type === 'header' && !row.isExpanded)
    return [...row.group.shownEntries, ...row.group.excludedEntries];
  return [];
}

function getSortedKeys(items: BriefingItem[]): string[] {
  return items.map(({ notam }) => notam.key).sort();
}

describe('the rows of any list', () => {
  it('show, collapse or hide each NOTAM exactly once', () => {
    fc.assert(
      fc.property(listArbitrary, ({ items, hiddenItems, rows }) => {
        const representedItems = rows.flatMap(getRepresentedEntries).map(({ item }) => item);

        expect(getSortedKeys([...representedItems, ...hiddenItems])).toEqual(getSortedKeys(items));
      }),
      RUN_OPTIONS,
    );
  });

  it('count every hidden NOTAM', () => {
    fc.assert(
      fc.property(listArbitrary, ({ hiddenItems, sections }) => {
        expect(sumBy(sections, ({ hiddenCount }) => hiddenCount)).toBe(hiddenItems.length);
      }),
      RUN_OPTIONS,
    );
  });

  it('give a notice only to a location without NOTAMs', () => {
    fc.assert(
      fc.property(listArbitrary, ({ items, rows }) => {
        const noticeLocations = rows.flatMap((row) => (row.type === 'locationNotice' ? row.location : []));

        expect(items.filter(({ location }) => noticeLocations.includes(location))).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  it('have unique keys', () => {
    fc.assert(
      fc.property(listArbitrary, ({ rows }) => {
        expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      }),
      RUN_OPTIONS,
    );
  });
});
