import { round, sumBy, windowed } from 'es-toolkit';
import { intersection } from 'polyclip-ts';

import type { Ring } from '@/domain/geo/polygon';

export type Point = Ring[number];
export type Edge = [start: Point, end: Point];
/** The exterior ring, then the holes. */
export type Polygon = Ring[];

/** About 100 m. */
export const COORDINATE_DECIMAL_COUNT = 3;

export const WORLD: Polygon = [
  [
    [-180, -90],
    [180, -90],
    [180, 90],
    [-180, 90],
    [-180, -90],
  ],
];

export function getEdges(ring: Ring): Edge[] {
  return windowed(ring, 2) as Edge[];
}

export function getLengthDegrees([start, end]: Edge): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Expects polyclip's winding order: a counterclockwise exterior and clockwise holes. */
export function getAreaSquareDegrees(polygon: Polygon): number {
  return sumBy(polygon.flatMap(getEdges), ([start, end]) => start[0] * end[1] - end[0] * start[1]) / 2;
}

/** Also removes consecutive points that rounding makes equal. */
export function roundPolygon(polygon: Polygon, decimalCount: number): Polygon {
  return polygon.map((ring) =>
    ring
      .map(([lon, lat]): Point => [round(lon, decimalCount), round(lat, decimalCount)])
      .filter((point, index, points) => String(point) !== String(points[index - 1])),
  );
}

/** Removes jumps between 180 and -180, so longitudes can leave that range. */
function unwrapRing(ring: Ring): Ring {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

export function splitAtAntimeridian(polygon: Polygon): Polygon[] {
  const unwrappedRings = polygon.map(unwrapRing);
  return [-360, 0, 360]
    .map((offset) => unwrappedRings.map((ring) => ring.map(([lon, lat]): Point => [lon + offset, lat])))
    .flatMap((shiftedPolygon) => intersection(shiftedPolygon, WORLD))
    .map((part) => roundPolygon(part, COORDINATE_DECIMAL_COUNT));
}

function getRange(points: Point[], axis: 0 | 1): { min: number; max: number } {
  const values = points.map((point) => point[axis]);
  return { min: Math.min(...values), max: Math.max(...values) };
}

export function hasBoundingBoxOverlap(first: Polygon, second: Polygon): boolean {
  return ([0, 1] as const).every((axis) => {
    const firstRange = getRange(first[0] ?? [], axis);
    const secondRange = getRange(second[0] ?? [], axis);
    return firstRange.min < secondRange.max && secondRange.min < firstRange.max;
  });
}
