import { clamp } from 'es-toolkit';

import { normalizeLongitude, type Position, RADIANS_PER_DEGREE } from '@/domain/geo/sphere';

/** Web Mercator coordinates from the north-west corner. They are integers, which Clipper requires. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The width and height of the world in units. One unit is 0.6 m at the equator. */
export const WORLD_SIZE = 2 ** 26;

const MAX_LATITUDE = 85.0511;
/** Map views draw each edge the short way round, so a ring follows the polar edge in quarter turns. */
const POLAR_EDGE_FRACTIONS = [1, 0.75, 0.5, 0.25, 0];

export function projectPosition({ lat, lon }: Position): WorldPoint {
  const sinLat = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return {
    x: Math.round((lon / 360 + 0.5) * WORLD_SIZE),
    y: Math.round((0.5 - Math.atanh(sinLat) / (2 * Math.PI)) * WORLD_SIZE),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y / WORLD_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude((x / WORLD_SIZE - 0.5) * 360),
  };
}

/** The world repeats horizontally. Returns the repetition of `x` that is nearest to `referenceX`. */
export function getNearestX(x: number, referenceX: number): number {
  return x - WORLD_SIZE * Math.round((x - referenceX) / WORLD_SIZE);
}

/** The result is continuous across the antimeridian, so `x` can lie outside [0, WORLD_SIZE]. */
export function projectPath(positions: readonly Position[]): WorldPoint[] {
  let previousX: number | undefined;
  return positions.map((position) => {
    const { x, y } = projectPosition(position);
    previousX = getNearestX(x, previousX ?? x);
    return { x: previousX, y };
  });
}

/** Like `projectPath`, and closes a ring that encircles a pole along the top or bottom edge of the world. */
export function projectRing(positions: readonly Position[]): WorldPoint[] {
  const points = projectPath(positions);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return points;

  const windingOffset = getNearestX(firstPoint.x, lastPoint.x) - firstPoint.x;
  if (windingOffset === 0) return points;

  const edgeY = firstPoint.y < WORLD_SIZE / 2 ? 0 : WORLD_SIZE;
  return [
    ...points,
    { x: firstPoint.x + windingOffset, y: firstPoint.y },
    ...POLAR_EDGE_FRACTIONS.map((fraction) => ({ x: firstPoint.x + windingOffset * fraction, y: edgeY })),
  ];
}
