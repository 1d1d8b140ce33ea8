import fc from 'fast-check';

import type { BriefingItem } from '@/domain/briefing/briefing';
import { buildSections } from '@/domain/list/sections';
import type { AltitudeLimit, Notam } from '@/domain/notam/notam';
import { MS_PER_MINUTE } from '@/domain/time/time';
import { decodeDomesticText } from '@tests/support/decodeRecord';
import {
  addHoursToNow,
  buildBriefingItem,
  buildBriefingLocation,
  buildFlightPath,
  buildNotam,
  buildRoute,
  NOW,
} from '@tests/support/factories';
import { buildScheduledNotam } from '@tests/support/scheduledNotam';

import type { FlightDetails } from './flight';
import { assessRelevance } from './relevance';

/** 12:00Z to 13:00Z. */
const FLIGHT: FlightDetails = {
  departureAt: addHoursToNow(3),
  durationMinutes: 60,
  maxAltitudeFt: 4500,
  flightRules: 'VFR',
};
const TRACK = [
  { lat: 50, lon: 0 },
  { lat: 52, lon: 0 },
];
const ALTERNATE_LEG = [
  { lat: 52, lon: 0 },
  { lat: 52, lon: 3 },
];
const ROUTE = buildRoute({
  geometry: buildFlightPath(),
  shape: { paths: [TRACK, ALTERNATE_LEG], bufferNm: 10 },
});
const FIR = buildBriefingLocation({ kind: 'fir', code: 'EGTT' });
/** 60 nm before the start of the track. */
const DISTANT_CIRCLE = { lat: 49, lon: 0, radiusNm: 5 };

type NotamCase = [description: string, notam: Partial<Notam>];

function buildItem(notam: Partial<Notam>, overrides: Partial<BriefingItem> = {}): BriefingItem {
  return buildBriefingItem(
    { category: 'airspace', text: 'PROCEDURE AMENDED', ...notam },
    { location: FIR, ...overrides },
  );
}

function findExclusion(notam: Partial<Notam>, overrides?: Partial<BriefingItem>) {
  return assessRelevance(buildItem(notam, overrides), ROUTE, FLIGHT).exclusion;
}

function buildLimit(datum: AltitudeLimit['datum'], feet: number): AltitudeLimit {
  return { datum, feet, label: `${feet} ft ${datum}` };
}

describe('time', () => {
  it.each<NotamCase>([
    ['ends an hour before departure', { effectiveEnd: addHoursToNow(2) }],
    ['starts two hours after arrival', { effectiveStart: addHoursToNow(6) }],
    ['is scheduled only at night', buildScheduledNotam('2200-0500')],
    [
      'starts later with an unreadable schedule',
      { schedule: 'AS ADVISED', effectiveStart: addHoursToNow(9) },
    ],
  ])('excludes a NOTAM that %s', (_, notam) => {
    expect(findExclusion(notam)?.reason).toBe('time');
  });

  it.each<NotamCase>([
    ['ends within the margin before departure', { effectiveEnd: addHoursToNow(2) + MS_PER_MINUTE }],
    ['starts within the margin after arrival', { effectiveStart: addHoursToNow(6) - MS_PER_MINUTE }],
    ['has an unreadable schedule', { schedule: 'AS ADVISED' }],
    ['has an unreadable start', { hasUnreadableStart: true, effectiveStart: addHoursToNow(9) }],
    ['is past its estimated end', { effectiveEnd: NOW, isEstimatedEnd: true }],
    [
      'is past its listed dates and estimated end',
      buildScheduledNotam('MAR 01 0600-0900', { effectiveEnd: NOW, isEstimatedEnd: true }),
    ],
    ['is a trigger past its end', { effectiveEnd: NOW, isTrigger: true }],
    ['gives opening hours that miss the flight', buildScheduledNotam('0600-0800', { qCode: 'QFAAH' })],
  ])('keeps a NOTAM that %s', (_, notam) => {
    expect(findExclusion(notam)).toBeNull();
  });

  it.each([
    ['1230-1400', true],
    ['1330-1400', false],
    ['AS ADVISED', false],
  ])('says whether the schedule %j is active during the flight itself', (schedule, expected) => {
    expect(
      assessRelevance(buildItem(buildScheduledNotam(schedule)), ROUTE, FLIGHT).isActiveDuringFlight,
    ).toBe(expected);
  });
});

describe('level', () => {
  const lowerLimit = buildLimit('FL', 26_000);

  it.each([lowerLimit, buildLimit('AMSL', 6600)])('excludes a NOTAM from $label', (limit) => {
    expect(findExclusion({ lowerLimit: limit })).toEqual({
      reason: 'level',
      label: `Above your flight, from ${limit.label}`,
    });
  });

  it.each<NotamCase>([
    ['a lower limit at the margin', { lowerLimit: buildLimit('AMSL', 6500) }],
    ['a lower limit above ground', { lowerLimit: buildLimit('AGL', 9000) }],
    ['a lower limit without a datum', { lowerLimit: buildLimit('unknown', 9000) }],
    ['inverted limits', { lowerLimit, upperLimit: buildLimit('FL', 2000) }],
    ['a band from the surface in its text', { lowerLimit, text: 'SECTOR 2 SFC-FL100' }],
    ['activity below it in its text', { lowerLimit, text: 'JETS MAY DESCEND BLW THE AREA' }],
    ['a subject on the ground', { lowerLimit, category: 'runway' }],
  ])('keeps a NOTAM with %s', (_, notam) => {
    expect(findExclusion(notam)).toBeNull();
  });
});

describe('distance', () => {
  it('excludes a distant circle and gives the distance to its edge', () => {
    expect(findExclusion(DISTANT_CIRCLE)).toEqual({ reason: 'distance', label: '55 nm from your route' });
  });

  it('excludes a distant area that has no Q-line position', () => {
    const areas: Notam['areas'] = [{ type: 'circle', center: { lat: 48, lon: 0 }, radiusNm: 3 }];
    expect(findExclusion({ areas })?.label).toBe('117 nm from your route');
  });

  it('excludes a distant US flight restriction by the circle in its text', () => {
    const notam = decodeDomesticText(
      'AIRSPACE LAKE CITY..TEMPORARY FLIGHT RESTRICTIONS WI 10NM RADIUS OF 480000N0000000E SFC-6000FT',
      { location: 'ZBW', icaoLocation: 'KZBW' },
    );
    expect(findExclusion(notam)).toEqual({ reason: 'distance', label: '110 nm from your route' });
  });

  const surroundingPoints = [
    { lat: 45, lon: -9 },
    { lat: 58, lon: 0 },
    { lat: 45, lon: 12 },
  ];
  it.each<NotamCase>([
    ['a circle that reaches the corridor', { radiusNm: 51 }],
    ['a circle on the leg to an alternate', { lat: 52, lon: 2 }],
    ['a text position in the corridor', { textPositions: [{ lat: 51, lon: 0 }] }],
    [
      'a line of positions that crosses the track',
      {
        textPositions: [
          { lat: 51, lon: -1 },
          { lat: 51, lon: 1 },
        ],
      },
    ],
    ['a polygon around the whole route', { areas: [{ type: 'polygon', points: surroundingPoints }] }],
    ['a larger radius in its text', { text: 'GNSS OUTAGE WI 90NM RADIUS OF ABC VOR' }],
    ['no position', { lat: null, lon: null }],
    ['no radius', { radiusNm: null }],
    ['an unknown shape', { hasUnknownShape: true }],
    ['FIR-wide wording', { isFirWide: true }],
    ['a free balloon', { qCode: 'QWLLW' }],
    ['an activity that can leave its area', { text: 'LANTERNS MAY DRIFT DOWNWIND' }],
  ])('keeps a NOTAM with %s', (_, notam) => {
    expect(findExclusion({ ...DISTANT_CIRCLE, ...notam })).toBeNull();
  });

  it.each(['departure', 'arrival', 'alternate'] as const)('keeps a distant NOTAM of the %s', (role) => {
    expect(findExclusion(DISTANT_CIRCLE, { location: buildBriefingLocation({ role }) })).toBeNull();
  });

  it('keeps a distant NOTAM that has a copy under the arrival', () => {
    expect(findExclusion(DISTANT_CIRCLE, { copies: [buildNotam({ location: 'LSZH' })] })).toBeNull();
  });

  it('keeps every NOTAM of a route without a path', () => {
    expect(assessRelevance(buildItem(DISTANT_CIRCLE), buildRoute(), FLIGHT).exclusion).toBeNull();
  });
});

describe('flight rules', () => {
  it.each([
    ['VFR', 'I', 'IFR flights only'],
    ['IFR', 'V', 'VFR flights only'],
  ] as const)('excludes from a %s flight a NOTAM for traffic %s', (flightRules, traffic, label) => {
    const { exclusion } = assessRelevance(buildItem({ traffic }), ROUTE, { ...FLIGHT, flightRules });
    expect(exclusion).toEqual({ reason: 'flightRules', label });
  });

  it.each<NotamCase>([
    ['a NOTAM for both', { traffic: 'IV' }],
    ['a closure', { closure: 'runway' }],
    ['a closure that only the text states', { text: 'TWY K CLSD' }],
    ['a change to a runway', { category: 'runway' }],
    ['a restriction', { qCode: 'QRTCA' }],
    ['a warning', { qCode: 'QWPLW' }],
    ['an obstacle', { category: 'obstacle' }],
    ["a text that names the flight's rules", { text: 'VFR ARRIVALS EXPECT DELAY' }],
  ])('keeps %s', (_, notam) => {
    expect(findExclusion({ traffic: 'I', ...notam })).toBeNull();
  });
});

describe('assessRelevance', () => {
  it('excludes a checklist', () => {
    expect(findExclusion({ isChecklist: true })?.reason).toBe('checklist');
  });

  it('lets doubt about the time leave the distance reason in effect', () => {
    expect(findExclusion({ ...DISTANT_CIRCLE, schedule: 'AS ADVISED' })?.reason).toBe('distance');
  });

  it('keeps a malformed record for every reason', () => {
    expect(findExclusion({ ...DISTANT_CIRCLE, effectiveEnd: NOW, isDecoded: false })).toBeNull();
  });
});

describe('properties', () => {
  const item = fc
    .record({
      schedule: fc.constantFrom('H24', '2200-0500', 'TUE SR-SS', 'MAR 01 0500-0800', 'AS ADVISED'),
      effectiveStart: fc.integer({ min: -48, max: 12 }).map(addHoursToNow),
      effectiveEnd: fc.option(fc.integer({ min: -6, max: 72 }).map(addHoursToNow)),
      isEstimatedEnd: fc.boolean(),
      isTrigger: fc.boolean(),
      traffic: fc.constantFrom('I', 'V', 'IV'),
      lowerLimit: fc.option(fc.nat(12_000).map((feet) => buildLimit('AMSL', feet))),
      lat: fc.integer({ min: 49, max: 53 }),
      lon: fc.integer({ min: -1, max: 1 }),
      radiusNm: fc.option(fc.nat(60)),
    })
    .map(({ schedule, ...notam }) =>
      buildItem(buildScheduledNotam(schedule, { ...notam, category: 'airspace', text: 'PROCEDURE AMENDED' })),
    );

  it('puts every NOTAM in exactly one of shown and collapsed', () => {
    fc.assert(
      fc.property(fc.array(item), (items) => {
        const options = { visibleItems: items, route: { ...ROUTE, flight: FLIGHT }, now: NOW };
        const [section] = buildSections({ locations: [FIR], items }, options);
        const indexes = [...section.shownEntries, ...section.excludedEntries].map((entry) =>
          items.indexOf(entry.item),
        );
        expect(indexes.sort((first, second) => first - second)).toEqual([...items.keys()]);
      }),
      { seed: 1 },
    );
  });

  it('never collapses more when the flight is longer, higher or wider', () => {
    const widening = fc.record({
      earlierMinutes: fc.nat(900),
      laterMinutes: fc.nat(900),
      higherFt: fc.nat(9000),
      widerNm: fc.nat(90),
    });
    fc.assert(
      fc.property(item, widening, (briefingItem, { earlierMinutes, laterMinutes, higherFt, widerNm }) => {
        fc.pre(assessRelevance(briefingItem, ROUTE, FLIGHT).exclusion === null);
        const widerRoute = { ...ROUTE, shape: { ...ROUTE.shape, bufferNm: ROUTE.shape.bufferNm + widerNm } };
        const widerFlight = {
          ...FLIGHT,
          departureAt: FLIGHT.departureAt - earlierMinutes * MS_PER_MINUTE,
          durationMinutes: FLIGHT.durationMinutes + earlierMinutes + laterMinutes,
          maxAltitudeFt: FLIGHT.maxAltitudeFt + higherFt,
        };
        expect(assessRelevance(briefingItem, widerRoute, widerFlight).exclusion).toBeNull();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
