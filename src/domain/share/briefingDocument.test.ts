import type { BriefingLocation, RouteBriefing } from '@/domain/briefing/briefing';
import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { Notam } from '@/domain/notam/notam';
import type { Route } from '@/domain/route/route';
import {
  addHoursToNow,
  buildBriefingItem,
  buildBriefingLocation,
  buildFlight,
  buildRoute,
  NOW,
} from '@tests/support/factories';

import { type BriefingScope, buildBriefingDocument } from './briefingDocument';
import { renderBriefingHtml } from './briefingHtml';
import { formatBriefingText } from './briefingText';

const FLIGHT = buildFlight({ durationMinutes: 95, maxAltitudeFt: 35_000 });
const NOTAMS: Partial<Notam>[] = [
  { key: 'taxiway', notamId: 'A0101/27', text: 'TWY K CLSD' },
  {
    notamId: 'A0102/27',
    text: 'RWY 09L/27R CLSD',
    category: 'runway',
    closure: 'runway',
    effectiveStart: addHoursToNow(12),
  },
];

interface DocumentOptions {
  notams?: Partial<Notam>[];
  route?: Partial<Route>;
  location?: Partial<BriefingLocation>;
  scope?: BriefingScope;
}

function buildDocument({ notams = NOTAMS, scope = { type: 'listed' }, ...overrides }: DocumentOptions) {
  const location = buildBriefingLocation(overrides.location);
  const briefing: RouteBriefing = {
    route: buildRoute(overrides.route),
    locations: [location],
    items: notams.map((notam) => buildBriefingItem(notam, { location })),
    withdrawnItems: [],
  };
  return buildBriefingDocument(briefing, scope, NOW);
}

describe.each([
  ['text', formatBriefingText],
  ['HTML', renderBriefingHtml],
])('a briefing as %s', (_, formatDocument) => {
  const formatBriefing = (options: DocumentOptions = {}) => formatDocument(buildDocument(options));

  it('stamps a location with its fetch time', () => {
    expect(formatBriefing()).toContain('Fetched 1 Mar 2027 09:00Z');
  });

  it('states the flight details', () => {
    expect(formatBriefing({ route: { flight: FLIGHT } })).toContain(
      'Departs 1 Mar 2027 09:00Z · 1 h 35 min · up to FL350 · IFR',
    );
  });

  it('names a NOTAM that the flight leaves out instead of printing it', () => {
    const output = formatBriefing({ route: { flight: FLIGHT } });
    expect(output).toContain('Left out: 1 outside your flight time (A0102/27)');
    expect(output).not.toContain('09L/27R');
  });

  it('leaves nothing out for a flight that has ended', () => {
    expect(formatBriefing({ route: { flight: { ...FLIGHT, departureAt: addHoursToNow(-5) } } })).toContain(
      '2 of 2 loaded NOTAMs',
    );
  });

  it('says that the filter hides a closure', () => {
    const output = formatBriefing({ route: { filter: { ...DEFAULT_FILTER, categories: ['taxiway'] } } });
    expect(output).toContain('Left out: 1 hidden by the filter, including 1 closure (A0102/27)');
  });

  it('counts what a selection leaves out', () => {
    expect(formatBriefing({ scope: { type: 'selection', keys: new Set(['taxiway']) } })).toContain(
      '1 not selected, including 1 closure',
    );
  });

  it('ignores the filter and the flight when it includes everything', () => {
    const route = { flight: FLIGHT, filter: { ...DEFAULT_FILTER, text: 'crane' } };
    expect(formatBriefing({ route, scope: { type: 'all' } })).toContain('2 of 2 loaded NOTAMs');
  });

  it('reports an empty result after a successful fetch', () => {
    expect(formatBriefing({ notams: [] })).toContain('No NOTAMs returned');
  });

  it.each<[Partial<BriefingLocation>, string]>([
    [{ fetchedAt: null }, 'NOT LOADED'],
    [{ fetchedAt: null, failure: 'timeout' }, 'NOT LOADED'],
    [{ failure: 'unavailable' }, 'UPDATE FAILED: last fetched 1 Mar 2027 09:00Z'],
  ])('never reports an empty result for the fetch state %j', (location, expectedStamp) => {
    const output = formatBriefing({ notams: [], location });
    expect(output).toContain(expectedStamp);
    expect(output).not.toMatch(/no NOTAMs/i);
  });

  it('says when NOTAMs are listed under another location', () => {
    expect(formatBriefing({ location: { mergedNotamCount: 2 } })).toContain(
      '2 NOTAMs listed under another location',
    );
  });

  it('warns of stale data', () => {
    expect(formatBriefing({ location: { fetchedAt: addHoursToNow(-30) } })).toContain(
      'newer NOTAMs for EGLL may be missing',
    );
  });
});

describe('renderBriefingHtml', () => {
  it('keeps a comparison sign as text', () => {
    expect(renderBriefingHtml(buildDocument({ notams: [{ text: 'LVP WHEN VIS <800M' }] }))).toContain(
      'VIS &lt;800M',
    );
  });

  it('escapes markup in every field', () => {
    const markup = '<img src=x>';
    const notams = [
      { text: markup, summary: markup, notamId: markup, schedule: markup },
      { notamId: markup, isChecklist: true },
    ];
    const html = renderBriefingHtml(
      buildDocument({ notams, route: { name: markup }, location: { name: markup } }),
    );
    expect(html).not.toContain('<img');
  });
});
