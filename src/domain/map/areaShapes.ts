import type { Area } from '@/domain/area/area';
import type { Position } from '@/domain/geo/sphere';
import { type Severity, SEVERITY_RANK } from '@/domain/notam/notam';

import { type FrameOptions, getCullingBox } from './frameOptions';
import { unprojectPoint } from './mercator';
import { getAreaOutline } from './outline';
import { type AreaShape, OVERLAY_LIMITS } from './overlays';
import type { AreaFeature } from './scene';
import { getUnitsPerPixel } from './viewport';
import { hasBoxOverlap } from './worldBox';

export interface AreaSelection {
  shapes: AreaShape[];
  /** Areas that are too small to draw, or beyond the limit. They become markers. */
  remainder: AreaFeature[];
}

/** The size on screen from which an area is drawn. Less severe areas wait for a closer zoom. */
const MIN_SIZE_PX: Record<Severity, number> = { critical: 20, caution: 30, information: 56 };
/** A Q-line circle overstates its area, so it must be this much larger than a true shape. */
const CIRCLE_SIZE_FACTOR = 2.2;
const LARGE_SIZE_PX = 240;

/** A shape keeps its `points` between frames, so the view does not send them to the native map again. */
const outlineCache = new WeakMap<Area, Position[]>();

function getCachedOutline(area: Area): Position[] {
  const outline = outlineCache.get(area) ?? getAreaOutline(area).map(unprojectPoint);
  outlineCache.set(area, outline);
  return outline;
}

/** Equal for the many activations of one area, which then share a shape. */
function getOutlineId({ area, precision, box }: AreaFeature): string {
  const vertexCount = area.type === 'polygon' ? area.points.length : 0;
  return `${precision}:${vertexCount}:${box.x}:${box.y}:${box.halfWidth}:${box.halfHeight}`;
}

function isLargeEnough({ notam, box, precision }: AreaFeature, unitsPerPixel: number): boolean {
  const minSizePx = MIN_SIZE_PX[notam.severity] * (precision === 'exact' ? 1 : CIRCLE_SIZE_FACTOR);
  const minHalfSize = (minSizePx * unitsPerPixel) / 2;
  return box.halfWidth >= minHalfSize || box.halfHeight >= minHalfSize;
}

function createAreaShape(
  id: string,
  { notam, area, precision, box }: AreaFeature,
  unitsPerPixel: number,
): AreaShape {
  return {
    type: 'area',
    id,
    points: getCachedOutline(area),
    notams: [],
    severity: notam.severity,
    precision,
    isLarge: 2 * Math.min(box.halfWidth, box.halfHeight) > LARGE_SIZE_PX * unitsPerPixel,
    isInEffect: false,
    isSelected: false,
  };
}

/** Chooses the areas to draw: the selected NOTAM's, then the most severe, then the largest. */
export function selectAreaShapes(areas: readonly AreaFeature[], options: FrameOptions): AreaSelection {
  const { viewport, isInEffect, selectedKey } = options;
  const cullingBox = getCullingBox(viewport);
  const unitsPerPixel = getUnitsPerPixel(viewport.zoom);
  const candidates: { feature: AreaFeature; rank: number; size: number }[] = [];
  const remainder: AreaFeature[] = [];

  for (const feature of areas) {
    const { notam, box } = feature;
    if (!isLargeEnough(feature, unitsPerPixel)) {
      remainder.push(feature);
    } else if (hasBoxOverlap(box, cullingBox)) {
      const rank = notam.key === selectedKey ? -1 : SEVERITY_RANK[notam.severity];
      candidates.push({ feature, rank, size: box.halfWidth + box.halfHeight });
    }
  }
  candidates.sort((first, second) => first.rank - second.rank || second.size - first.size);

  const shapesById = new Map<string, AreaShape>();
  for (const { feature } of candidates) {
    if (shapesById.size >= OVERLAY_LIMITS.areas) {
      remainder.push(feature);
      continue;
    }
    const id = getOutlineId(feature);
    const shape = shapesById.get(id) ?? createAreaShape(id, feature, unitsPerPixel);
    shape.notams.push(feature.notam);
    shape.isInEffect ||= isInEffect(feature.notam);
    shape.isSelected ||= feature.notam.key === selectedKey;
    shapesById.set(id, shape);
  }
  return { shapes: [...shapesById.values()].reverse(), remainder };
}
