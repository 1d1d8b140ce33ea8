import fc from 'fast-check';

import { createPathProjector } from '@/domain/geo/pathProjection';
import { normalizeLongitude, type Position } from '@/domain/geo/sphere';

import { projectPosition, projectRing } from './mercator';
import { getRouteShapes } from './routeShapes';
import { createWorldRing, isInsideRing } from './worldBox';

function isInsideCorridor(position: Position, path: Position[], bufferNm: number): boolean {
  const isInside = (ring: Position[]): boolean =>
    isInsideRing(projectPosition(position), createWorldRing(projectRing(ring)));
  return getRouteShapes({ paths: [path], bufferNm }).some(
    (shape) => shape.type === 'corridor' && isInside(shape.points) && !shape.holes.some(isInside),
  );
}

it.each([
  ['in mid-latitudes', 8],
  ['across the antimeridian', 180],
])('covers exactly the positions within the radius of a line %s', (_, centerLon) => {
  const offset = fc.integer({ min: -50, max: 50 }).map((tenths) => tenths / 10);
  const position = fc
    .tuple(offset, offset)
    .map(([lat, lon]) => ({ lat: 50 + lat, lon: normalizeLongitude(centerLon + lon) }));
  const path = fc.array(position, { minLength: 1, maxLength: 6 });

  fc.assert(
    fc.property(path, position, fc.integer({ min: 5, max: 200 }), (line, probe, bufferNm) => {
      const { distanceNm } = createPathProjector(line)(probe);
      fc.pre(Math.abs(distanceNm - bufferNm) > 1);

      expect(isInsideCorridor(probe, line, bufferNm)).toBe(distanceNm < bufferNm);
    }),
    { seed: 1 },
  );
});

it('leaves the middle of a closed loop out of the corridor', () => {
  const loop = [
    { lat: 40, lon: 0 },
    { lat: 44, lon: 0 },
    { lat: 42, lon: 5 },
    { lat: 40, lon: 0 },
  ];

  expect(isInsideCorridor({ lat: 42, lon: 2 }, loop, 20)).toBe(false);
});

it('fills a radius that contains the pole on the polar side only', () => {
  const path = [{ lat: -88, lon: 30 }];

  const results = [-84.5, -70].map((lat) => isInsideCorridor({ lat, lon: -120 }, path, 500));

  expect(results).toEqual([true, false]);
});

it('covers both ends of a flight over the pole, and not the longitudes between them', () => {
  const path = [
    { lat: 70, lon: 20 },
    { lat: 65, lon: -160 },
  ];

  const results = [...path, { lat: 75, lon: 110 }, { lat: 75, lon: -70 }].map((probe) =>
    isInsideCorridor(probe, path, 25),
  );

  expect(results).toEqual([true, true, false, false]);
});

it('draws the track along the great circle', () => {
  const shapes = getRouteShapes({
    paths: [
      [
        { lat: 50, lon: -60 },
        { lat: 50, lon: 0 },
      ],
    ],
    bufferNm: 25,
  });

  const latitudes = shapes
    .filter(({ type }) => type === 'line')
    .flatMap(({ points }) => points.map(({ lat }) => lat));

  expect(Math.max(...latitudes)).toBeCloseTo(54, 1);
});

it('draws nothing for an airport list', () => {
  expect(getRouteShapes({ paths: [], bufferNm: 0 })).toEqual([]);
});
