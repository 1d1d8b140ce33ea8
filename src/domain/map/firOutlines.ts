import { sortBy } from 'es-toolkit';

import type { Fir } from '@/domain/airport/airport';
import type { Position } from '@/domain/geo/sphere';

import { getNearestX, projectPosition } from './mercator';
import { type LineShape, OVERLAY_LIMITS } from './overlays';
import { getVisibleBox, type Viewport } from './viewport';
import { createWorldRing, hasBoxOverlap, type WorldRing } from './worldBox';

/** One polygon of a FIR's boundary. */
export interface FirOutline {
  id: string;
  firId: string;
  ring: WorldRing;
  holes: WorldRing[];
  /** The outer ring without the edges along which the boundary was split at the antimeridian. */
  lines: Position[][];
}

const MAX_EDGE_DEGREES = 2;
/** Below this zoom only the route's FIRs are outlined. */
const MIN_ZOOM_FOR_ALL_FIRS = 3.5;

/** A boundary's edges are straight in longitude and latitude, which is a curve in the Mercator projection. */
function densifyRing(coordinates: number[][]): Position[] {
  const positions: Position[] = [];
  for (const coordinate of coordinates) {
    // Without a JIT, destructuring allocates an iterator for each vertex.
    const end = { lat: coordinate[1] ?? 0, lon: coordinate[0] ?? 0 };
    const start = positions.at(-1) ?? end;
    const latDelta = end.lat - start.lat;
    const lonDelta = end.lon - start.lon;
    const stepCount = Math.ceil(Math.max(Math.abs(latDelta), Math.abs(lonDelta)) / MAX_EDGE_DEGREES);
    for (let step = 1; step < stepCount; step++) {
      positions.push({
        lat: start.lat + (latDelta * step) / stepCount,
        lon: start.lon + (lonDelta * step) / stepCount,
      });
    }
    positions.push(end);
  }
  return positions;
}

function isOnWorldEdge({ lat, lon }: Position): boolean {
  return Math.abs(lon) === 180 || Math.abs(lat) === 90;
}

function splitAtWorldEdges(ring: Position[]): Position[][] {
  const lines: Position[][] = [];
  ring.forEach((position, index) => {
    const previous = ring[index - 1];
    if (!previous || (isOnWorldEdge(previous) && isOnWorldEdge(position))) lines.push([]);
    lines.at(-1)?.push(position);
  });
  return lines.filter((line) => line.length > 1);
}

export function buildFirOutlines({ id: firId, boundary }: Fir): FirOutline[] {
  const polygons = boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  return polygons.map((polygon, index) => {
    const [outerRing = [], ...holes] = polygon.map(densifyRing);
    return {
      id: `${firId}:${index}`,
      firId,
      ring: createWorldRing(outerRing.map(projectPosition)),
      holes: holes.map((hole) => createWorldRing(hole.map(projectPosition))),
      lines: splitAtWorldEdges(outerRing),
    };
  });
}

/** The outlines in view: those of `routeFirIds` first, then by distance from the centre. */
export function selectFirOutlines(
  outlines: readonly FirOutline[],
  routeFirIds: ReadonlySet<string>,
  viewport: Viewport,
): FirOutline[] {
  const view = getVisibleBox(viewport);
  const visibleOutlines = outlines.filter(
    ({ firId, ring }) =>
      (viewport.zoom >= MIN_ZOOM_FOR_ALL_FIRS || routeFirIds.has(firId)) && hasBoxOverlap(ring.box, view),
  );
  return sortBy(visibleOutlines, [
    ({ firId }) => (routeFirIds.has(firId) ? 0 : 1),
    ({ ring: { box } }) => Math.hypot(getNearestX(box.x, view.x) - view.x, box.y - view.y),
  ]).slice(0, OVERLAY_LIMITS.firLines);
}

export function buildFirLines(
  outlines: readonly FirOutline[],
  routeFirIds: ReadonlySet<string>,
): LineShape[] {
  return outlines
    .flatMap(({ id, firId, lines }) =>
      lines.map((points, index): LineShape => ({
        type: 'line',
        id: `fir:${id}:${index}`,
        role: routeFirIds.has(firId) ? 'routeFir' : 'fir',
        points,
      })),
    )
    .slice(0, OVERLAY_LIMITS.firLines)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
