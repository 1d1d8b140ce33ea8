import { FillRule, isPositive, union } from 'clipper2-ts';
import { partition, windowed } from 'es-toolkit';

import { getBearingDegrees, getDestination, getDistanceNm, type Position } from '@/domain/geo/sphere';
import type { RouteShape } from '@/domain/route/route';

import { getNearestX, projectPath, projectRing, unprojectPoint, type WorldPoint } from './mercator';
import { densifyPath, getArc, getAreaOutline } from './outline';
import type { CorridorShape, LineShape, MapShape } from './overlays';
import { createWorldRing, getBoundingBox, isInsideRing } from './worldBox';

/** The left edge of the corridor from `start` to `end`, then the semicircle around `end`. */
function getHalfOutline(start: Position, end: Position, radiusNm: number): Position[] {
  const leftEdge = densifyPath([start, end])
    .slice(1, -1)
    .map((position) => getDestination(position, getBearingDegrees(position, end) - 90, radiusNm));
  const reverseBearing = getBearingDegrees(end, start);
  const cap = getArc({ type: 'circle', center: end, radiusNm }, reverseBearing + 90, reverseBearing + 270);
  return [...leftEdge, ...cap];
}

function getSegmentOutlines(path: Position[], radiusNm: number): WorldPoint[][] {
  const segments = (windowed(path, 2) as [Position, Position][]).filter(
    ([start, end]) => getDistanceNm(start, end) > 0,
  );
  if (segments.length === 0) {
    return path.slice(0, 1).map((center) => getAreaOutline({ type: 'circle', center, radiusNm }));
  }
  return segments.map(([start, end]) =>
    projectRing([...getHalfOutline(start, end, radiusNm), ...getHalfOutline(end, start, radiusNm)]),
  );
}

function moveToNearestRepetition(outline: WorldPoint[], referenceX: number): WorldPoint[] {
  const centerX = getBoundingBox(outline).x;
  const offset = getNearestX(centerX, referenceX) - centerX;
  return outline.map(({ x, y }) => ({ x: x + offset, y }));
}

/** Map views leave the overlaps of a self-intersecting ring unfilled, so the outlines are united first. */
function getCorridorShapes({ paths, bufferNm }: RouteShape): CorridorShape[] {
  if (paths.length === 0 || bufferNm <= 0) return [];
  const referenceX = getBoundingBox(projectPath(paths.flatMap(densifyPath))).x;
  const outlines = paths
    .flatMap((path) => getSegmentOutlines(path, bufferNm))
    .map((outline) => moveToNearestRepetition(outline, referenceX));
  const [outerRings, holes] = partition(union(outlines, FillRule.NonZero), isPositive);

  return outerRings.map(createWorldRing).map((ring, index) => ({
    type: 'corridor',
    id: `corridor:${index}`,
    points: ring.points.map(unprojectPoint),
    holes: holes
      .filter(([vertex]) => vertex && isInsideRing(vertex, ring))
      .map((hole) => hole.map(unprojectPoint)),
  }));
}

/** The corridor or radius of a route, then its great-circle track and the legs to its alternates. */
export function getRouteShapes(shape: RouteShape): MapShape[] {
  const lines = shape.paths.map((path, index): LineShape => ({
    type: 'line',
    id: `track:${index}`,
    role: index === 0 ? 'track' : 'alternateLeg',
    points: densifyPath(path),
  }));
  return [...getCorridorShapes(shape), ...lines.filter(({ points }) => points.length > 1)];
}
