import { area as getSignedArea } from 'clipper2-ts';
import { sortBy, uniq } from 'es-toolkit';

import type { Area } from '@/domain/area/area';
import { createPathProjector } from '@/domain/geo/pathProjection';
import { getDistanceNm, type Position } from '@/domain/geo/sphere';
import { type Notam, SEVERITY_RANK } from '@/domain/notam/notam';

import { projectPosition } from './mercator';
import { getAreaOutline } from './outline';
import type { AreaFeature } from './scene';
import { convertToPosition, getNmPerPixel, getUnitsPerPixel, getVisibleBox, type Viewport } from './viewport';
import { createSquareBox, createWorldRing, hasBoxOverlap, isInsideRing } from './worldBox';

/** Lets a finger hit an area that is only a line on screen. */
const TAP_TOLERANCE_PX = 10;

function containsPositions(area: Area, positions: Position[]): boolean {
  if (area.type === 'circle') {
    return positions.every((position) => getDistanceNm(area.center, position) <= area.radiusNm);
  }
  const ring = createWorldRing(getAreaOutline(area));
  return positions.every((position) => isInsideRing(projectPosition(position), ring));
}

function getDistanceToEdgeNm(area: Area, position: Position): number {
  return area.type === 'circle'
    ? Math.abs(getDistanceNm(area.center, position) - area.radiusNm)
    : createPathProjector([...area.points, ...area.points.slice(0, 1)])(position).distanceNm;
}

/** The NOTAMs with an area at `position`, drawn or not, the smallest area first. */
export function findNotamsAt(areas: readonly AreaFeature[], position: Position, zoom: number): Notam[] {
  const tapBox = createSquareBox(projectPosition(position), TAP_TOLERANCE_PX * getUnitsPerPixel(zoom));
  const toleranceNm = TAP_TOLERANCE_PX * getNmPerPixel(zoom, position.lat);
  const hits = areas
    .filter(({ box }) => hasBoxOverlap(box, tapBox))
    .filter(
      ({ area }) => containsPositions(area, [position]) || getDistanceToEdgeNm(area, position) <= toleranceNm,
    )
    .map(({ notam, area }) => ({ notam, surface: Math.abs(getSignedArea(getAreaOutline(area))) }));
  const sortedHits = sortBy(hits, ['surface', ({ notam }) => SEVERITY_RANK[notam.severity]]);
  return uniq(sortedHits.map(({ notam }) => notam));
}

/** The areas that contain all four corners of the view. They are easy to miss, because no edge need show. */
export function findSurroundingAreas(areas: readonly AreaFeature[], viewport: Viewport): AreaFeature[] {
  const view = getVisibleBox(viewport);
  const corners = [0, viewport.width].flatMap((x) =>
    [0, viewport.height].map((y) => convertToPosition(viewport, { x, y })),
  );
  return areas.filter(
    ({ box, area }) =>
      box.halfHeight >= view.halfHeight && hasBoxOverlap(box, view) && containsPositions(area, corners),
  );
}
