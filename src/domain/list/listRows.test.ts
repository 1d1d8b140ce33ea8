import type { BriefingItem, BriefingLocation } from '@/domain/briefing/briefing';
import {
  addHoursToNow,
  buildBriefingItem,
  buildBriefingLocation,
  buildFlight,
  buildRoute,
  NOW,
} from '@tests/support/factories';

import { buildListRows, type ListRow, type ListRowOptions } from './listRows';
import { buildSections, type SectionOptions } from './sections';

const HEATHROW = buildBriefingLocation({ code: 'EGLL' });
const ZURICH = buildBriefingLocation({ code: 'LSZH' });
const NEARBY_AIRPORTS = ['EGLD', 'EGLM', 'EGTF'].map((code) =>
  buildBriefingLocation({ code, role: 'nearby' }),
);
const EARLIER = buildBriefingItem({ notamId: 'EARLIER' }, { location: ZURICH });
const TODAY = buildBriefingItem(
  { notamId: 'TODAY', effectiveStart: addHoursToNow(1) },
  { location: HEATHROW },
);
const TOMORROW = buildBriefingItem(
  { notamId: 'TOMORROW', effectiveStart: addHoursToNow(20) },
  { location: HEATHROW },
);
const ITEMS = [TOMORROW, EARLIER, TODAY];

function buildFlightRoute(departureHours: number) {
  return buildRoute({ flight: buildFlight({ departureAt: addHoursToNow(departureHours) }) });
}

function describeRow(row: ListRow): string {
  return row.type === 'notam' ? row.entry.item.notam.notamId : row.key.replace('airport:', '');
}

function listRows(
  items: BriefingItem[],
  options: Partial<ListRowOptions & SectionOptions> = {},
  locations = [HEATHROW, ZURICH],
): string[] {
  const briefing = { locations, items };
  const sections = buildSections(briefing, { visibleItems: items, route: null, now: NOW, ...options });
  return buildListRows(sections, { layout: 'grouped', toggledRowKeys: [], now: NOW, ...options }).map(
    describeRow,
  );
}

describe('buildListRows', () => {
  it('groups by location in flight order', () => {
    expect(listRows(ITEMS)).toEqual(['header:EGLL', 'TODAY', 'TOMORROW', 'header:LSZH', 'EARLIER']);
  });

  it('groups the chronological layout by UTC start day', () => {
    expect(listRows(ITEMS, { layout: 'chronological' })).toEqual([
      'header:Started before today',
      'EARLIER',
      'header:Today · Mon 1 Mar UTC',
      'TODAY',
      'header:Tomorrow · Tue 2 Mar UTC',
      'TOMORROW',
    ]);
  });

  it('omits the rows of a collapsed header', () => {
    expect(listRows(ITEMS, { toggledRowKeys: ['header:airport:EGLL'] })).toEqual([
      'header:EGLL',
      'header:LSZH',
      'EARLIER',
    ]);
  });

  it('lists pinned NOTAMs first and only once', () => {
    expect(listRows(ITEMS, { pinnedKeys: [EARLIER.notam.key] })).toEqual([
      'header:From your alert',
      'EARLIER',
      'header:EGLL',
      'TODAY',
      'TOMORROW',
    ]);
  });

  it('reports the NOTAMs of a location that are listed under another', () => {
    const location = { ...ZURICH, mergedNotamCount: 2 };

    expect(listRows([EARLIER], {}, [location])).toEqual(['header:LSZH', 'EARLIER', 'mergedNotice:LSZH']);
  });

  it('combines nearby airports without NOTAMs in one row', () => {
    expect(listRows([TODAY], {}, [HEATHROW, ...NEARBY_AIRPORTS])).toEqual([
      'header:EGLL',
      'TODAY',
      'emptyAirports',
    ]);
  });

  it.each<[string, Partial<BriefingLocation>]>([
    ['failed', { role: 'nearby', failure: 'timeout' }],
    ['has never loaded', { role: 'nearby', fetchedAt: null }],
    ['is the arrival', { role: 'arrival' }],
  ])('does not combine an empty airport that %s', (_description, fields) => {
    const rows = listRows([], {}, [{ ...ZURICH, ...fields }, ...NEARBY_AIRPORTS]);

    expect(rows).toEqual(['header:LSZH', 'locationNotice:LSZH', 'emptyAirports']);
  });

  it('collapses a checklist without a flight', () => {
    const checklist = buildBriefingItem({ isChecklist: true }, { location: HEATHROW });

    expect(listRows([checklist, EARLIER])).toEqual([
      'header:EGLL',
      'exclusions:EGLL',
      'header:LSZH',
      'EARLIER',
    ]);
  });

  it('collapses nothing for a flight that has ended', () => {
    expect(listRows(ITEMS, { route: buildFlightRoute(-5) })).toEqual(listRows(ITEMS));
  });

  describe.each(['grouped', 'chronological', 'compact'] as const)('in the %s layout', (layout) => {
    it('gives a location without NOTAMs a notice', () => {
      expect(listRows([TODAY], { layout }).slice(-2)).toEqual(['header:LSZH', 'locationNotice:LSZH']);
    });

    it('reports a wholly filtered location as hidden, not as empty', () => {
      expect(listRows(ITEMS, { layout, visibleItems: [TODAY] }).slice(1)).toEqual([
        'TODAY',
        'hiddenLocations',
      ]);
    });

    it('replaces a NOTAM outside the flight with an exclusions row', () => {
      const rows = listRows(ITEMS, { layout, route: buildFlightRoute(1) });

      expect(rows).toContain('exclusions:EGLL');
      expect(rows).not.toContain('TOMORROW');
    });

    it('lists excluded NOTAMs under an expanded exclusions row', () => {
      const rows = listRows(ITEMS, {
        layout,
        route: buildFlightRoute(1),
        toggledRowKeys: ['exclusions:airport:EGLL'],
      });

      expect(rows[rows.indexOf('exclusions:EGLL') + 1]).toBe('TOMORROW');
    });
  });
});
