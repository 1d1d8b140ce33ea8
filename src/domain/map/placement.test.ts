import type { Notam } from '@/domain/notam/notam';
import { decodeIcaoMessage } from '@tests/support/decodeRecord';
import { buildAirport, buildNotam } from '@tests/support/factories';
import { buildCircle, buildPolygon } from '@tests/support/mapFixtures';

import { describePlacement, getPlacement, isDrawable } from './placement';

const AIRPORT = buildAirport({ lat: 51, lon: 0 });
const CENTER = { lat: 53, lon: -2 };
const TRIANGLE = buildPolygon([53, -2], [53.2, -2], [53.2, -1.8]);
const RESTRICTION = { ...CENTER, category: 'airspace', qCode: 'QRTCA', severity: 'critical' } as const;

describe('getPlacement', () => {
  it('draws the decoded shape instead of the Q-line circle', () => {
    const notam = buildNotam({ ...RESTRICTION, radiusNm: 25, areas: [TRIANGLE] });

    expect(getPlacement(notam, null).areas).toEqual([{ area: TRIANGLE, precision: 'exact' }]);
  });

  it('draws a restriction without a decoded shape as an approximate circle', () => {
    const { areas } = getPlacement(buildNotam({ ...RESTRICTION, radiusNm: 25 }), null);

    expect(areas).toEqual([{ area: buildCircle(CENTER, 25), precision: 'approximate' }]);
  });

  it('adds the Q-line circle when a part of the shape is unreadable', () => {
    const notam = buildNotam({ ...RESTRICTION, radiusNm: 60, areas: [TRIANGLE], hasUnknownShape: true });

    expect(getPlacement(notam, null).areas.map(({ precision }) => precision)).toEqual(['exact', 'unknown']);
  });

  it('draws the Q-line circle for an area with only two corners', () => {
    const notam = decodeIcaoMessage(
      'Q) EGTT/QRTCA/IV/BO/W/000/050/5300N00200W012 A) EGTT E) TEMPO RESTRICTED AREA WI 530000N 0020000W - 530500N 0020000W',
    );
    expect(getPlacement(notam, null).areas).toMatchObject([{ area: buildCircle(CENTER, 12) }]);
  });

  it('draws a point and no circle when the radius is unknown', () => {
    expect(getPlacement(buildNotam(RESTRICTION), null)).toMatchObject({ areas: [], points: [CENTER] });
  });

  it('prefers the position in the text to the Q-line', () => {
    const cranePosition = { lat: 53.01, lon: -2.01 };
    const notam = buildNotam({
      ...CENTER,
      radiusNm: 1,
      category: 'obstacle',
      textPositions: [cranePosition],
    });

    expect(getPlacement(notam, null)).toMatchObject({ areas: [], points: [cranePosition] });
  });

  it.each<[string, Partial<Notam>]>([
    ['without a position', {}],
    ['with the default aerodrome circle', { lat: 51.01, lon: 0, radiusNm: 5 }],
    ['with radius 999', { ...CENTER, isFirWide: true }],
  ])("puts an airport's NOTAM %s at the airport", (_, fields) => {
    expect(getPlacement(buildNotam(fields), AIRPORT)).toEqual({
      areas: [],
      points: [],
      wideArea: null,
      isAtAirport: true,
    });
  });

  it('marks a closure at its airport although the Q-line points elsewhere', () => {
    expect(getPlacement(buildNotam({ ...CENTER, closure: 'runway' }), AIRPORT).isAtAirport).toBe(true);
  });

  it('keeps the circle of a restriction that is centred on its airport', () => {
    const notam = buildNotam({ ...RESTRICTION, lat: 51, lon: 0, radiusNm: 5 });

    expect(getPlacement(notam, AIRPORT).areas).toHaveLength(1);
  });

  it.each<[string, Partial<Notam>]>([
    ['a checklist', { ...CENTER, radiusNm: 25, isChecklist: true }],
    ['a FIR-wide NOTAM with a small radius', { ...CENTER, radiusNm: 5, isFirWide: true }],
  ])('draws nothing for %s', (_, fields) => {
    expect(isDrawable(getPlacement(buildNotam(fields), null))).toBe(false);
  });
});

it.each<[string | null, Partial<Notam>]>([
  [null, { areas: [TRIANGLE] }],
  ['Approximate area', { ...RESTRICTION, radiusNm: 25 }],
  ['Approximate area, 200 nm radius', { ...RESTRICTION, radiusNm: 200 }],
  ['Shape unknown, read the text', { ...RESTRICTION, radiusNm: 60, hasUnknownShape: true }],
  ['Applies to the whole FIR', { isFirWide: true }],
  ['Position unknown, read the text', {}],
])('describePlacement returns %p', (expected, fields) => {
  expect(describePlacement(buildNotam(fields), null)).toBe(expected);
});
