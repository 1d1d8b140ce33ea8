import { clamp } from 'es-toolkit';

import type { ScreenPoint } from './viewport';

function getDistanceToSegment(point: ScreenPoint, start: ScreenPoint, end: ScreenPoint): number {
  const [segmentX, segmentY] = [end.x - start.x, end.y - start.y];
  const [pointX, pointY] = [point.x - start.x, point.y - start.y];
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clamp((pointX * segmentX + pointY * segmentY) / squaredLength, 0, 1);
  return Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY);
}

/** Douglas–Peucker. Clipper's version measures to the infinite line, and so cuts off a line that doubles back. */
export function simplifyLine(points: ScreenPoint[], tolerance: number): ScreenPoint[] {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end || points.length < 3) return points;

  const distances = points.map((point) => getDistanceToSegment(point, start, end));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) return [start, end];

  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyLine(points.slice(0, splitIndex + 1), tolerance),
    ...simplifyLine(points.slice(splitIndex), tolerance).slice(1),
  ];
}
