import fc from 'fast-check';

import { createPathProjector } from '@/domain/geo/pathProjection';
import { getDistanceNm, type Position } from '@/domain/geo/sphere';

import type { CircleArea } from './area';
import { parseTextGeometry } from './parseTextGeometry';

const [A, B, C, D] = ['460000N 0070000E', '463000N 0070000E', '463000N 0073000E', '460000N 0073000E'];
const CORNERS = [
  { lat: 46, lon: 7 },
  { lat: 46.5, lon: 7 },
  { lat: 46.5, lon: 7.5 },
  { lat: 46, lon: 7.5 },
];
const TRIANGLE = { type: 'polygon', points: CORNERS.slice(0, 3) };
const Q_LINE_CIRCLE: CircleArea = { type: 'circle', center: { lat: 46.25, lon: 7.25 }, radiusNm: 60 };

function parsePolygonPoints(text: string): Position[] {
  const [area] = parseTextGeometry(text, null).areas;
  if (area?.type !== 'polygon') throw new Error(`text has no polygon: "${text}"`);
  return area.points;
}

function createCircle(cornerIndex: number, radiusNm: number) {
  return { type: 'circle', center: CORNERS[cornerIndex], radiusNm: expect.closeTo(radiusNm, 2) };
}

describe('circles', () => {
  it.each([
    [`KITES WI 2NM RADIUS OF ${A}`, 2],
    [`kites wi 2 nm radius of ${A.toLowerCase()}`, 2],
    [`KITES WI AN AREA DEFINED AS .75NM RADIUS OF ${A} (3NM N ABC)`, 0.75],
    [`KITES WI CIRCLE RADIUS 3,704 KM CENTRE ${A}`, 2],
    [`KITES WI 1,852M RADIUS CENTRED ON ${A}`, 1],
    [`KITES PSN ${A}, RADIUS: 926M`, 0.5],
    [`KITES PSN ${A} 2NM RADIUS 400FT AGL`, 2],
    [`KITES WI 3NM OF ${A}`, 3],
    [`COMETAS RDO 4NM CENTERED ON ${A}`, 4],
    [`KITES WI A RADIUS OF BTN 4NM AND 6NM FM ${A}`, 6],
  ])('reads %j', (text, radiusNm) => {
    expect(parseTextGeometry(text, Q_LINE_CIRCLE)).toEqual({
      areas: [createCircle(0, radiusNm)],
      textPositions: [],
      hasUnknownShape: false,
    });
  });

  it.each([
    `1. RADIUS 1NM CENTRE ${A} 2. RADIUS 2NM CENTRE ${B}`,
    `PSN ${A} RADIUS 1NM, PSN ${B} RADIUS 2NM`,
  ])('gives each centre its own radius in %j', (text) => {
    expect(parseTextGeometry(text, null).areas).toEqual([createCircle(0, 1), createCircle(1, 2)]);
  });

  it('applies one radius to a list of centres', () => {
    const { areas } = parseTextGeometry(`AREA: RADIUS 1NM CENTRED ON THE POINTS ${A} ${B} ${C}`, null);
    expect(areas).toEqual([createCircle(0, 1), createCircle(1, 1), createCircle(2, 1)]);
  });

  it('invents no circle for an unreadable radius', () => {
    expect(parseTextGeometry(`KITES RADIUS ABC OF ${A}`, null)).toMatchObject({
      areas: [],
      textPositions: [CORNERS[0]],
    });
  });
});

describe('polygons', () => {
  it.each([
    `AREA ${A} - ${B} - ${C} - ${A}`,
    `GLIDING WI ${A}, ${B}, ${C}`,
    `GLIDING WI ${A}\n${B}\n${C}`,
    `GLIDING ${A} - ${B} - ${C} - (${A})`,
    `GLIDING ${A} (2NM N ABC) TO ${B} (9NM N ABC) TO ${C} TO POINT OF ORIGIN`,
    `LATERAL LIMITS: 1.${A} 2.${B} 3.${C}`,
  ])('reads %j', (text) => {
    expect(parseTextGeometry(text, Q_LINE_CIRCLE)).toEqual({
      areas: [TRIANGLE],
      textPositions: [],
      hasUnknownShape: false,
    });
  });

  it('reads several areas in one text', () => {
    const text = `1. RADIUS 1NM CENTRE ${D} 2. ${A}-${B}-${C}-${A} 3. ${A}-${B}-${C}-${A}`;
    expect(parseTextGeometry(text, null).areas).toEqual([createCircle(3, 1), TRIANGLE, TRIANGLE]);
  });

  it.each([`THREE CRANES AT PSN ${A}, ${B}, ${C}`, `SURVEY ALONG THE ROUTE ${A} - ${B} - ${C}`])(
    'keeps %j as positions',
    (text) => {
      expect(parseTextGeometry(text, null)).toMatchObject({ areas: [], textPositions: TRIANGLE.points });
    },
  );

  it('accepts a polygon across the antimeridian', () => {
    const text = 'AREA 2000S17930E - 2000S17930W - 2100S17930W - 2100S17930E';
    const qLineCircle: CircleArea = { type: 'circle', center: { lat: -20.5, lon: 180 }, radiusNm: 45 };
    expect(parseTextGeometry(text, qLineCircle)).toMatchObject({
      areas: [{ points: [{ lon: 179.5 }, { lon: -179.5 }, { lon: -179.5 }, { lon: 179.5 }] }],
      hasUnknownShape: false,
    });
  });
});

describe('arcs', () => {
  const createArcText = (direction: string) =>
    `AREA ${A} THEN ${direction} ON AN ARC OF 15NM RADIUS CENTRED ON 461500N 0070000E TO ${B}`;

  it('keeps every point at the radius', () => {
    const distancesNm = parsePolygonPoints(createArcText('CLOCKWISE')).map((point) =>
      Math.round(getDistanceNm({ lat: 46.25, lon: 7 }, point)),
    );
    expect(new Set(distancesNm)).toEqual(new Set([15]));
  });

  it.each([
    ['CLOCKWISE', -1],
    ['ANTI-CLOCKWISE', 1],
  ])('turns %s', (direction, expectedSide) => {
    const arcPoints = parsePolygonPoints(createArcText(direction)).slice(1, -1);
    expect(new Set(arcPoints.map(({ lon }) => Math.sign(lon - 7)))).toEqual(new Set([expectedSide]));
  });
});

describe('corridors', () => {
  it.each([
    `SURVEY WI 2NM EITHER SIDE OF A LINE ${A} - ${B}`,
    `SURVEY ${A} ${B} 2NM EITHER SIDE`,
    `SURVEY WI 2NM OF A LINE ${A} TO ${B}`,
    `SURVEY WI 2NM EITHER SIDE OF A LINE BTN ${A} BRG 180 MAG 3NM FM ARP AND PSN ${B}`,
  ])('surrounds the line of %j at its half-width', (text) => {
    const projectPosition = createPathProjector(CORNERS.slice(0, 2));
    const distancesNm = parsePolygonPoints(text).map((point) => projectPosition(point).distanceNm.toFixed(1));
    expect(new Set(distancesNm)).toEqual(new Set(['2.0']));
  });

  it('keeps the half-width on both sides of a turn', () => {
    const projectPosition = createPathProjector(TRIANGLE.points);
    const points = parsePolygonPoints(`2NM EITHER SIDE OF ${A} - ${B} - ${C}`);
    expect(new Set(points.map((point) => projectPosition(point).distanceNm.toFixed(1)))).toEqual(
      new Set(['2.0']),
    );
  });
});

describe('unknown shapes', () => {
  it.each([
    ['a point far outside the Q-line circle', `AREA ${A} - ${B} - 503000N 0073000E - ${A}`],
    ['an impossible coordinate', `AREA ${A} - ${B} - 467700N 0073000E - ${D} - ${A}`],
    ['a damaged hemisphere letter', `AREA ${A} - ${B} - ${C} - 461500M 0074500E - ${D}`],
    ['a position given by a radial', 'PJE WI 3NM RADIUS OF ABC120015'],
  ])('draws no area with %s', (_, text) => {
    expect(parseTextGeometry(text, Q_LINE_CIRCLE)).toMatchObject({ areas: [], hasUnknownShape: true });
  });

  it.each([
    ['an edge along a border', `AREA ${A} - ${B} THEN ALONG THE BORDER TO ${C} - ${A}`],
    ['a closing edge along a coast', `AREA ${A} - ${B} - ${C} THEN ALONG THE COAST TO THE BEGINNING`],
    ['crossing edges', `AREA ${A} - ${C} - ${B} - ${D}`],
    ['an arc whose ends are not on one circle', `AREA ${A} - ${B} ARC CENTRED ON 463000N 0070100E TO ${C}`],
  ])('marks a polygon with %s as inexact', (_, text) => {
    expect(parseTextGeometry(text, null)).toMatchObject({
      areas: [{ type: 'polygon' }],
      hasUnknownShape: true,
    });
  });
});

describe('any input', () => {
  const phrase = fc.constantFrom(
    ...[
      A,
      B,
      C,
      D,
      '900000N 1800000W',
      '999999N 9999999E',
      'N461530 E0074530',
      '-',
      ',',
      '(',
      ')',
      'TO',
      'AREA',
    ],
    ...[
      'RADIUS',
      '5NM',
      '0NM',
      '99999KM',
      'ARC CENTRED ON',
      'CLOCKWISE',
      '2NM EITHER SIDE',
      'ALONG THE BORDER',
    ],
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(phrase, { maxLength: 16, size: 'max' }).map((phrases) => phrases.join(' ')),
  );

  it('gives only drawable areas and valid positions', () => {
    fc.assert(
      fc.property(text, (input) => {
        const { areas, textPositions } = parseTextGeometry(input, null);
        const areaPositions = areas.flatMap((area) => (area.type === 'circle' ? area.center : area.points));
        const isValid = ({ lat, lon }: Position) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
        expect([...areaPositions, ...textPositions].every(isValid)).toBe(true);
        expect(
          areas.every((area) => (area.type === 'circle' ? area.radiusNm > 0 : area.points.length >= 3)),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
