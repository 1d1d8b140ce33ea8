import { clamp, maxBy } from 'es-toolkit';

import { NM_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from '@/domain/geo/sphere';

import { getNearestX, projectPosition, unprojectPoint, WORLD_SIZE, type WorldPoint } from './mercator';
import { getBoundingBox, type WorldBox } from './worldBox';

/** All screen distances are in density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** North is always up. At `zoom` 0 the world is `TILE_SIZE` pixels wide. */
export interface Viewport extends Size {
  center: Position;
  zoom: number;
}

export interface FitOptions {
  insets: Insets;
  maxZoom: number;
}

export const TILE_SIZE = 256;
export const MAX_ZOOM = 16;

export function getUnitsPerPixel(zoom: number): number {
  return WORLD_SIZE / TILE_SIZE / 2 ** zoom;
}

export function getZoomForScale(unitsPerPixel: number): number {
  return Math.log2(WORLD_SIZE / TILE_SIZE / unitsPerPixel);
}

export function getNmPerPixel(zoom: number, lat: number): number {
  return (getUnitsPerPixel(zoom) / WORLD_SIZE) * 360 * NM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Limits `zoom` and moves `center` so that the world fills the whole height. */
export function createViewport({ width, height }: Size, center: Position, zoom: number): Viewport {
  const limitedZoom = clamp(zoom, getZoomForScale(WORLD_SIZE / Math.max(width, height)), MAX_ZOOM);
  const halfHeight = (height / 2) * getUnitsPerPixel(limitedZoom);
  const { x, y } = projectPosition(center);
  const limitedCenter = unprojectPoint({ x, y: clamp(y, halfHeight, WORLD_SIZE - halfHeight) });
  return { width, height, center: limitedCenter, zoom: limitedZoom };
}

export function getVisibleBox({ center, zoom, width, height }: Viewport, marginPx = 0): WorldBox {
  const unitsPerPixel = getUnitsPerPixel(zoom);
  const { x, y } = projectPosition(center);
  return {
    x,
    y,
    halfWidth: (width / 2 + marginPx) * unitsPerPixel,
    halfHeight: (height / 2 + marginPx) * unitsPerPixel,
  };
}

export function convertToScreenPoint(viewport: Viewport, position: Position): ScreenPoint {
  const unitsPerPixel = getUnitsPerPixel(viewport.zoom);
  const center = projectPosition(viewport.center);
  const { x, y } = projectPosition(position);
  return {
    x: viewport.width / 2 + (getNearestX(x, center.x) - center.x) / unitsPerPixel,
    y: viewport.height / 2 + (y - center.y) / unitsPerPixel,
  };
}

export function convertToPosition(viewport: Viewport, { x, y }: ScreenPoint): Position {
  const unitsPerPixel = getUnitsPerPixel(viewport.zoom);
  const center = projectPosition(viewport.center);
  return unprojectPoint({
    x: center.x + (x - viewport.width / 2) * unitsPerPixel,
    y: center.y + (y - viewport.height / 2) * unitsPerPixel,
  });
}

const VIEW_TOLERANCE = { zoom: 0.05, distancePx: 4 };

/** Allows for the rounding with which a map view reports the viewport that it was given. */
export function isSameView(first: Viewport, second: Viewport): boolean {
  const { x, y } = convertToScreenPoint(first, second.center);
  return (
    Math.abs(first.zoom - second.zoom) < VIEW_TOLERANCE.zoom &&
    Math.hypot(x - first.width / 2, y - first.height / 2) < VIEW_TOLERANCE.distancePx
  );
}

/** The narrowest box around `points`. It starts after their widest gap, and can cross the antimeridian. */
function getNarrowestBox(points: WorldPoint[]): WorldBox {
  const xValues = points.map(({ x }) => x).sort((first, second) => first - second);
  const gaps = xValues.map((endX, index) => ({
    endX,
    width: endX - (xValues.at(index - 1) ?? endX) + (index === 0 ? WORLD_SIZE : 0),
  }));
  const westX = maxBy(gaps, ({ width }) => width)?.endX ?? 0;
  return getBoundingBox(points.map(({ x, y }) => ({ x: x < westX ? x + WORLD_SIZE : x, y })));
}

/** Insets never take more than this share of a dimension, so that a small map still shows its content. */
const MAX_INSET_SHARE = 0.7;
const WORLD_CENTER: Position = { lat: 35, lon: -20 };
const WORLD_ZOOM = 2;

/** The closest view that shows all `positions` inside the insets. Without positions it shows the world. */
export function fitViewport(size: Size, positions: readonly Position[], options: FitOptions): Viewport {
  if (positions.length === 0) return createViewport(size, WORLD_CENTER, WORLD_ZOOM);

  const { top, right, bottom, left } = options.insets;
  const box = getNarrowestBox(positions.map(projectPosition));
  const contentWidth = size.width - Math.min(left + right, size.width * MAX_INSET_SHARE);
  const contentHeight = size.height - Math.min(top + bottom, size.height * MAX_INSET_SHARE);
  const unitsPerPixel = Math.max(
    (2 * box.halfWidth) / contentWidth,
    (2 * box.halfHeight) / contentHeight,
    getUnitsPerPixel(options.maxZoom),
  );
  const center = unprojectPoint({
    x: box.x + ((right - left) / 2) * unitsPerPixel,
    y: box.y + ((bottom - top) / 2) * unitsPerPixel,
  });
  return createViewport(size, center, getZoomForScale(unitsPerPixel));
}
