import { range } from 'es-toolkit';

import type { Area, CircleArea } from '@/domain/area/area';
import {
  getDestination,
  interpolateGreatCircle,
  NM_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/domain/geo/sphere';

import { projectPosition, projectRing, WORLD_SIZE, type WorldPoint } from './mercator';
import { getBoundingBox, type WorldBox } from './worldBox';

const ARC_STEP_DEGREES = 6;
const GREAT_CIRCLE_SPACING_NM = 60;

/** The clockwise arc of `circle` between two bearings, with both endpoints. */
export function getArc({ center, radiusNm }: CircleArea, fromDegrees: number, toDegrees: number): Position[] {
  const stepCount = Math.round((toDegrees - fromDegrees) / ARC_STEP_DEGREES);
  return range(stepCount + 1).map((index) =>
    getDestination(center, fromDegrees + index * ARC_STEP_DEGREES, radiusNm),
  );
}

/** Inserts positions so that straight edges on the map follow the great circles of `path`. */
export function densifyPath(path: readonly Position[]): Position[] {
  return path.flatMap((position, index) => {
    const previous = path[index - 1];
    const isShortEdge =
      !previous || (Math.abs(position.lat - previous.lat) < 1 && Math.abs(position.lon - previous.lon) < 1);
    return isShortEdge
      ? position
      : interpolateGreatCircle(previous, position, GREAT_CIRCLE_SPACING_NM).slice(1);
  });
}

export function getAreaOutline(area: Area): WorldPoint[] {
  const closedRing =
    area.type === 'circle' ? getArc(area, 0, 360) : densifyPath([...area.points, ...area.points.slice(0, 1)]);
  return projectRing(closedRing.slice(0, -1));
}

/** Avoids computing the outlines of the thousands of circles that are never drawn. */
function getCircleBox({ center, radiusNm }: CircleArea): WorldBox {
  const radiusDegrees = radiusNm / NM_PER_DEGREE;
  const north = projectPosition({ lat: center.lat + radiusDegrees, lon: center.lon });
  const south = projectPosition({ lat: center.lat - radiusDegrees, lon: center.lon });
  const containsPole = Math.abs(center.lat) + radiusDegrees >= 90;
  const halfWidthRadians = containsPole
    ? Math.PI
    : Math.asin(Math.sin(radiusDegrees * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE));
  return {
    x: north.x,
    y: (north.y + south.y) / 2,
    halfWidth: (halfWidthRadians / (2 * Math.PI)) * WORLD_SIZE,
    halfHeight: (south.y - north.y) / 2,
  };
}

export function getAreaBox(area: Area): WorldBox {
  return area.type === 'circle' ? getCircleBox(area) : getBoundingBox(getAreaOutline(area));
}
