import { minBy, range, round } from 'es-toolkit';
import { z } from 'zod';

import type { Position } from '@/domain/geo/sphere';
import { MAX_RADIUS_NM, MIN_RADIUS_NM, radiusSchema, routeNameSchema } from '@/domain/route/routeSchema';

import { simplifyLine } from './simplifyLine';
import { convertToPosition, type ScreenPoint, TILE_SIZE, type Viewport } from './viewport';

/** A finger that stays within this distance has tapped. */
const TAP_RADIUS_PX = 12;
const MIN_TOLERANCE_PX = 1.5;
const MAX_STROKE_POINT_COUNT = 32;
/** A route's legs are great circles, so a long straight stroke needs vertices to stay where it was drawn. */
const MAX_LEG_DEGREES = 8;
const COORDINATE_DECIMALS = 4;

/** The values of the radius slider, whose first third covers 5 to 30 nm. */
export const RADIUS_STEPS_NM = [
  ...range(MIN_RADIUS_NM, 20),
  ...range(20, 100, 5),
  ...range(100, 200, 10),
  ...range(200, MAX_RADIUS_NM + 1, 25),
];

export const drawingFormSchema = z.object({
  name: routeNameSchema,
  radiusNm: radiusSchema,
  addedAirportIcaos: z.array(z.string()),
});

export type DrawingFormValues = z.infer<typeof drawingFormSchema>;

export function findRadiusStepIndex(radiusNm: number): number {
  const nearestStep = minBy([...RADIUS_STEPS_NM.entries()], ([, stepNm]) => Math.abs(stepNm - radiusNm));
  return nearestStep?.[0] ?? 0;
}

function simplifyStroke(stroke: ScreenPoint[], tolerancePx: number): ScreenPoint[] {
  const points = simplifyLine(stroke, tolerancePx);
  return points.length > MAX_STROKE_POINT_COUNT ? simplifyStroke(stroke, tolerancePx * 1.5) : points;
}

function splitLongLegs(points: ScreenPoint[], maxLengthPx: number): ScreenPoint[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) return end;
    const legCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / maxLengthPx);
    return range(1, legCount + 1).map((leg) => ({
      x: start.x + ((end.x - start.x) * leg) / legCount,
      y: start.y + ((end.y - start.y) * leg) / legCount,
    }));
  });
}

/** One position for a tap, or the vertices of a swiped line. */
export function convertStrokeToPath(stroke: ScreenPoint[], viewport: Viewport): Position[] {
  const [start] = stroke;
  if (!start) return [];

  const isTap = stroke.every(({ x, y }) => Math.hypot(x - start.x, y - start.y) <= TAP_RADIUS_PX);
  const maxLegPx = (MAX_LEG_DEGREES / 360) * TILE_SIZE * 2 ** viewport.zoom;
  const points = isTap ? [start] : splitLongLegs(simplifyStroke(stroke, MIN_TOLERANCE_PX), maxLegPx);
  return points
    .map((point) => convertToPosition(viewport, point))
    .map(({ lat, lon }) => ({ lat: round(lat, COORDINATE_DECIMALS), lon: round(lon, COORDINATE_DECIMALS) }));
}
