import { sortBy, union } from 'es-toolkit';

import type { Airport, Fir } from '@/domain/airport/airport';
import { createPathProjector, type PathProjector } from '@/domain/geo/pathProjection';
import {
  type BoundedPolygon,
  containsPosition,
  getBoundedPolygons,
  traverseRing,
} from '@/domain/geo/polygon';
import { getDistanceNm, type Position } from '@/domain/geo/sphere';

import type { RouteShape } from './route';

/** The boundaries are approximate, and a missing FIR is worse than an extra one. */
const BOUNDARY_TOLERANCE_NM = 10;

/** A boundary that enters the corridor by more than half of this step is always found. */
const MIN_STEP_NM = 0.5;
/** Bounds the error in the order of the FIRs. */
const MAX_INSIDE_STEP_NM = 50;

interface Corridor {
  start: Position;
  projectOntoPath: PathProjector;
  halfWidthNm: number;
}

/** The distance along and then off the path to `polygon`, or Infinity when the corridor does not touch it. */
function getEntryDistanceNm(polygon: BoundedPolygon, corridor: Corridor): number {
  const { start, projectOntoPath, halfWidthNm } = corridor;
  if (projectOntoPath(polygon.center).distanceNm > polygon.radiusNm + halfWidthNm) return Infinity;
  if (getDistanceNm(polygon.center, start) <= polygon.radiusNm && containsPosition(polygon, start)) return 0;

  // The corridor starts outside the polygon, so they overlap only if a ring passes through the corridor.
  let entryDistanceNm = Infinity;
  for (const ring of polygon.rings) {
    traverseRing(ring, (position) => {
      const { distanceNm, alongTrackNm } = projectOntoPath(position);
      // The ring cannot cross the edge of the corridor in less than its distance from that edge.
      const stepNm = Math.max(Math.abs(distanceNm - halfWidthNm), MIN_STEP_NM);
      if (distanceNm > halfWidthNm) return stepNm;
      entryDistanceNm = Math.min(entryDistanceNm, alongTrackNm + distanceNm);
      return Math.min(stepNm, MAX_INSIDE_STEP_NM);
    });
  }
  return entryDistanceNm;
}

function findFirIdsAlongPath(firs: readonly Fir[], path: Position[], halfWidthNm: number): string[] {
  const [start] = path;
  if (!start) return [];
  const corridor = { start, projectOntoPath: createPathProjector(path), halfWidthNm };
  const entries = firs.flatMap(({ id, boundary }) =>
    getBoundedPolygons(boundary).map((polygon) => ({
      id,
      distanceNm: getEntryDistanceNm(polygon, corridor),
    })),
  );
  const touchedEntries = entries.filter(({ distanceNm }) => distanceNm < Infinity);
  return sortBy(touchedEntries, ['distanceNm']).map(({ id }) => id);
}

interface FirSearch {
  shape: RouteShape;
  /** The airports that the route names. One can belong to a FIR whose boundary does not contain it. */
  namedAirports: Pick<Airport, 'firIds'>[];
  toleranceNm?: number;
}

/** Returns the FIRs within `toleranceNm` of `shape`, in the order reached, then those of `namedAirports`. */
export function findFirIds(firs: readonly Fir[], search: FirSearch): string[] {
  const { shape, namedAirports, toleranceNm = BOUNDARY_TOLERANCE_NM } = search;
  return union(
    shape.paths.flatMap((path) => findFirIdsAlongPath(firs, path, shape.bufferNm + toleranceNm)),
    namedAirports.flatMap(({ firIds }) => firIds),
  );
}
