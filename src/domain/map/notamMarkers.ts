import { clamp, uniq } from 'es-toolkit';

import { getDistanceNm } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';

import { containsSelection, type FrameOptions, getCullingBox } from './frameOptions';
import { getNearestX, unprojectPoint, WORLD_SIZE, type WorldPoint } from './mercator';
import { type NotamMarker, OVERLAY_LIMITS } from './overlays';
import type { NotamFeature, SceneAirport } from './scene';
import { findHighestSeverity, getEffectiveSeverity } from './severity';
import {
  getNmPerPixel,
  getUnitsPerPixel,
  getVisibleBox,
  MAX_ZOOM,
  TILE_SIZE,
  type Viewport,
} from './viewport';
import { getBoundingBox, hasBoxOverlap } from './worldBox';

/** Options for Supercluster, under the names that react-native-map-clustering also uses. */
export interface ClusterOptions {
  radius: number;
  extent: number;
  minZoom: number;
  maxZoom: number;
}

type MarkerFeature = NotamFeature | SceneAirport;

interface FeaturePoint extends WorldPoint {
  feature: MarkerFeature;
}

const MIN_CELL_SIZE_PX = 24;
const CLUSTER_RADIUS_PX = 62;
const MAX_PAGED_CLUSTER_SIZE = 5;

/** An area that reaches into the view from outside gets its point at the edge of the view. */
function getVisiblePoints(features: readonly MarkerFeature[], viewport: Viewport): FeaturePoint[] {
  const cullingBox = getCullingBox(viewport);
  const view = getVisibleBox(viewport);
  const [left, right] = [view.x - view.halfWidth, view.x + view.halfWidth];
  const [top, bottom] = [view.y - view.halfHeight, view.y + view.halfHeight];
  const points: FeaturePoint[] = [];
  for (const feature of features) {
    const { box } = feature;
    if (Math.abs(box.y - view.y) > box.halfHeight + cullingBox.halfHeight) continue;
    const x = getNearestX(box.x, view.x);
    const { y } = box;
    if (x >= left && x <= right && y >= top && y <= bottom) {
      points.push({ feature, x, y });
    } else if (hasBoxOverlap(box, cullingBox)) {
      const point = hasBoxOverlap(box, view)
        ? { x: clamp(x, left, right), y: clamp(y, top, bottom) }
        : { x, y };
      points.push({ feature, ...point });
    }
  }
  return points;
}

/** Groups `points` on a grid that is fixed to the world, and coarsens the grid until it is within the limit. */
function groupByCell(points: readonly FeaturePoint[], cellSize: number): FeaturePoint[][] {
  const cells = new Map<number, FeaturePoint[]>();
  const rowCount = WORLD_SIZE / cellSize;
  for (const point of points) {
    const cellIndex = Math.floor(point.x / cellSize) * rowCount + Math.floor(point.y / cellSize);
    const cell = cells.get(cellIndex);
    if (cell) cell.push(point);
    else if (cells.size < OVERLAY_LIMITS.notamMarkers) cells.set(cellIndex, [point]);
    else return groupByCell(points, cellSize * 2);
  }
  return [...cells.values()];
}

function getDistinctNotams(points: FeaturePoint[]): Notam[] {
  const notams: Notam[] = [];
  for (const { feature } of points) {
    if ('notam' in feature) notams.push(feature.notam);
    else notams.push(...feature.pinnedNotams);
  }
  return uniq(notams);
}

function createMarker(points: FeaturePoint[], options: FrameOptions): NotamMarker {
  const { x, y, halfWidth, halfHeight } = getBoundingBox(points);
  const notams = getDistinctNotams(points);
  return {
    type: 'notams',
    id: `notams:${x}:${y}`,
    position: unprojectPoint({ x, y }),
    notams,
    extent: [
      unprojectPoint({ x: x - halfWidth, y: y - halfHeight }),
      unprojectPoint({ x: x + halfWidth, y: y + halfHeight }),
    ],
    severity: getEffectiveSeverity(notams, options.isInEffect),
    isSelected: containsSelection(notams, options),
  };
}

function compareBySize(first: NotamMarker, second: NotamMarker): number {
  return second.notams.length - first.notams.length || (first.id < second.id ? -1 : 1);
}

/** One marker for each grid cell in view that holds a feature, the largest first. */
export function buildNotamMarkers(features: readonly MarkerFeature[], options: FrameOptions): NotamMarker[] {
  const minCellSize = MIN_CELL_SIZE_PX * getUnitsPerPixel(options.viewport.zoom);
  return groupByCell(getVisiblePoints(features, options.viewport), 2 ** Math.ceil(Math.log2(minCellSize)))
    .map((points) => createMarker(points, options))
    .sort(compareBySize);
}

/** The markers change with each viewport, so the cluster index needs only the current zoom level. */
export function getClusterOptions({ zoom }: Viewport): ClusterOptions {
  const level = Math.max(0, Math.floor(zoom));
  return {
    radius: CLUSTER_RADIUS_PX / 2 ** (zoom - level),
    extent: TILE_SIZE,
    minZoom: level,
    maxZoom: level,
  };
}

/**
 * The result takes the position of the largest marker. Supercluster grows each cluster from that marker, so
 * clusters stay one radius apart, which their centroids would not.
 */
export function mergeMarkers(markers: readonly NotamMarker[]): NotamMarker {
  const [largestMarker, ...otherMarkers] = [...markers].sort(compareBySize);
  if (!largestMarker) throw new RangeError('markers must not be empty');
  return {
    ...largestMarker,
    notams: uniq(largestMarker.notams.concat(...otherMarkers.map(({ notams }) => notams))),
    extent: markers.flatMap(({ extent }) => extent),
    severity: findHighestSeverity((severity) => markers.some((marker) => marker.severity === severity)),
    isSelected: markers.some(({ isSelected }) => isSelected),
  };
}

/** A tap zooms into a large cluster that the closest zoom would split. Any other marker opens its NOTAMs. */
export function isExpandable({ notams, extent, position }: NotamMarker): boolean {
  const minSpreadNm = 2 * CLUSTER_RADIUS_PX * getNmPerPixel(MAX_ZOOM, position.lat);
  return (
    notams.length > MAX_PAGED_CLUSTER_SIZE &&
    extent.some((corner) => getDistanceNm(corner, position) > minSpreadNm)
  );
}
