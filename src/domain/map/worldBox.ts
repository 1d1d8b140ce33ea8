import { getBounds, pointInPolygon, PointInPolygonResult } from 'clipper2-ts';

import { getNearestX, type WorldPoint } from './mercator';

/** A bounding box whose centre is `x` and `y`. */
export interface WorldBox extends WorldPoint {
  halfWidth: number;
  halfHeight: number;
}

export interface WorldRing {
  points: WorldPoint[];
  box: WorldBox;
}

export function getBoundingBox(points: WorldPoint[]): WorldBox {
  const { left, top, right, bottom } = getBounds(points);
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    halfWidth: (right - left) / 2,
    halfHeight: (bottom - top) / 2,
  };
}

export function createSquareBox({ x, y }: WorldPoint, halfSize: number): WorldBox {
  return { x, y, halfWidth: halfSize, halfHeight: halfSize };
}

export function hasBoxOverlap(first: WorldBox, second: WorldBox): boolean {
  return (
    Math.abs(first.y - second.y) <= first.halfHeight + second.halfHeight &&
    Math.abs(getNearestX(first.x, second.x) - second.x) <= first.halfWidth + second.halfWidth
  );
}

export function createWorldRing(points: WorldPoint[]): WorldRing {
  return { points, box: getBoundingBox(points) };
}

export function isInsideRing(point: WorldPoint, { points, box }: WorldRing): boolean {
  if (!hasBoxOverlap(createSquareBox(point, 0), box)) return false;
  const nearestPoint = { x: Math.round(getNearestX(point.x, box.x)), y: Math.round(point.y) };
  return pointInPolygon(nearestPoint, points) !== PointInPolygonResult.IsOutside;
}
