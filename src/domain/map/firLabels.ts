import { meanBy, minBy, partition, range, uniqBy } from 'es-toolkit';

import { getAirportMarkerBox } from './airportMarkers';
import type { FirOutline } from './firOutlines';
import { projectPosition, unprojectPoint } from './mercator';
import { type FirMarker, type MapMarker, OVERLAY_LIMITS } from './overlays';
import { getUnitsPerPixel, getVisibleBox, type Viewport } from './viewport';
import { createSquareBox, hasBoxOverlap, isInsideRing, type WorldBox } from './worldBox';

/** In pixels. */
export const FIR_LABEL_SIZE = { width: 44, height: 18 } as const;

const MAX_CANDIDATE_COUNT = 160;
/** The share of each dimension in which labels are placed. Floating controls cover the edges. */
const USABLE_SHARE = 0.68;
const MARKER_HALF_SIZE_PX = 17;

/** Label boxes on a grid that is fixed to the world, so that a small pan moves few labels. */
function getCandidateBoxes(viewport: Viewport): WorldBox[] {
  const { width, height } = viewport;
  const view = getVisibleBox({ ...viewport, width: width * USABLE_SHARE, height: height * USABLE_SHARE });
  const unitsPerPixel = getUnitsPerPixel(viewport.zoom);
  const minSpacing = Math.sqrt((4 * view.halfWidth * view.halfHeight) / MAX_CANDIDATE_COUNT);
  const spacing = 2 ** Math.max(0, Math.ceil(Math.log2(minSpacing)));
  const getGridLines = (center: number, halfSize: number): number[] =>
    range(Math.ceil((center - halfSize) / spacing) * spacing, center + halfSize, spacing);
  const halfWidth = (FIR_LABEL_SIZE.width / 2) * unitsPerPixel;
  const halfHeight = (FIR_LABEL_SIZE.height / 2) * unitsPerPixel;
  return getGridLines(view.x, view.halfWidth).flatMap((x) =>
    getGridLines(view.y, view.halfHeight).map((y) => ({ x, y, halfWidth, halfHeight })),
  );
}

function getMarkerBox({ type, position }: MapMarker, unitsPerPixel: number): WorldBox {
  return type === 'airport'
    ? getAirportMarkerBox(projectPosition(position), unitsPerPixel)
    : createSquareBox(projectPosition(position), MARKER_HALF_SIZE_PX * unitsPerPixel);
}

function isInsideOutline(box: WorldBox, { ring, holes }: FirOutline): boolean {
  return (
    hasBoxOverlap(box, ring.box) && isInsideRing(box, ring) && !holes.some((hole) => isInsideRing(box, hole))
  );
}

interface FirLabelOptions {
  viewport: Viewport;
  routeFirIds: ReadonlySet<string>;
  /** Labels keep clear of these. */
  markers: readonly MapMarker[];
}

/** Puts each FIR's code near the middle of its visible part, so that a code is in view at any zoom. */
export function buildFirLabels(outlines: readonly FirOutline[], options: FirLabelOptions): FirMarker[] {
  const { viewport, routeFirIds, markers } = options;
  const markerBoxes = markers.map((marker) => getMarkerBox(marker, getUnitsPerPixel(viewport.zoom)));
  const labels: FirMarker[] = [];
  let candidates = getCandidateBoxes(viewport).filter(
    (candidate) => !markerBoxes.some((box) => hasBoxOverlap(box, candidate)),
  );

  for (const outline of outlines) {
    if (labels.length === OVERLAY_LIMITS.firLabels) break;
    const [inside, outside] = partition(candidates, (candidate) => isInsideOutline(candidate, outline));
    const meanX = meanBy(inside, ({ x }) => x);
    const meanY = meanBy(inside, ({ y }) => y);
    const labelBox = minBy(inside, ({ x, y }) => Math.hypot(x - meanX, y - meanY));
    if (!labelBox) continue;

    candidates = outside.filter((candidate) => !hasBoxOverlap(candidate, labelBox));
    labels.push({
      type: 'fir',
      id: `firLabel:${outline.firId}`,
      position: unprojectPoint(labelBox),
      code: outline.firId,
      isOnRoute: routeFirIds.has(outline.firId),
    });
  }
  return uniqBy(labels, ({ code }) => code);
}
