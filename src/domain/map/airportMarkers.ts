import { partition } from 'es-toolkit';

import { containsSelection, type FrameOptions, getCullingBox } from './frameOptions';
import { projectPosition, type WorldPoint } from './mercator';
import { mergeMarkers } from './notamMarkers';
import { type AirportMarker, type DotMarker, type NotamMarker, OVERLAY_LIMITS } from './overlays';
import type { SceneAirport } from './scene';
import { getEffectiveSeverity } from './severity';
import { getUnitsPerPixel, type Viewport } from './viewport';
import { createSquareBox, hasBoxOverlap, type WorldBox } from './worldBox';

/** In pixels. The airport's position is `anchorY` below the top edge, under the label. */
export const AIRPORT_MARKER_LAYOUT = { width: 84, height: 54, anchorY: 41 } as const;

const MAX_LABEL_COUNT = 24;
const MIN_ZOOM_FOR_MINOR_LABELS = 8.5;
const NOTAM_MARKER_HALF_SIZE_PX = 14;

export interface AirportSelection {
  labelled: SceneAirport[];
  /** Airports in view without a label, mostly because it would collide. Their NOTAMs become ordinary markers. */
  unlabelled: SceneAirport[];
}

export function getAirportMarkerBox({ x, y }: WorldPoint, unitsPerPixel: number): WorldBox {
  const { width, height, anchorY } = AIRPORT_MARKER_LAYOUT;
  return {
    x,
    y: y + (height / 2 - anchorY) * unitsPerPixel,
    halfWidth: (width / 2) * unitsPerPixel,
    halfHeight: (height / 2) * unitsPerPixel,
  };
}

export function selectAirports(airports: readonly SceneAirport[], viewport: Viewport): AirportSelection {
  const cullingBox = getCullingBox(viewport);
  const unitsPerPixel = getUnitsPerPixel(viewport.zoom);
  const selection: AirportSelection = { labelled: [], unlabelled: [] };
  const labelBoxes: WorldBox[] = [];

  for (const airport of airports.filter(({ box }) => hasBoxOverlap(box, cullingBox))) {
    const labelBox = getAirportMarkerBox(airport.box, unitsPerPixel);
    const isEligible =
      labelBoxes.length < MAX_LABEL_COUNT && (!airport.isMinor || viewport.zoom >= MIN_ZOOM_FOR_MINOR_LABELS);
    if (isEligible && !labelBoxes.some((box) => hasBoxOverlap(box, labelBox))) {
      labelBoxes.push(labelBox);
      selection.labelled.push(airport);
    } else {
      selection.unlabelled.push(airport);
    }
  }
  return selection;
}

function getNearbyMarker(
  { notams: ownNotams }: SceneAirport,
  coveredMarkers: NotamMarker[],
  { isInEffect }: FrameOptions,
): NotamMarker | null {
  if (coveredMarkers.length === 0) return null;
  const marker = mergeMarkers(coveredMarkers);
  const ownNotamSet = new Set(ownNotams);
  const notams = marker.notams.filter((notam) => !ownNotamSet.has(notam));
  return notams.length > 0 ? { ...marker, notams, severity: getEffectiveSeverity(notams, isInEffect) } : null;
}

/** Each label takes over the NOTAM markers that it would cover. The others are `uncoveredMarkers`. */
export function buildAirportMarkers(
  airports: readonly SceneAirport[],
  notamMarkers: NotamMarker[],
  options: FrameOptions,
): { airportMarkers: AirportMarker[]; uncoveredMarkers: NotamMarker[] } {
  const unitsPerPixel = getUnitsPerPixel(options.viewport.zoom);
  const airportMarkers: AirportMarker[] = [];
  let remaining = notamMarkers.map((marker) => ({
    marker,
    box: createSquareBox(projectPosition(marker.position), NOTAM_MARKER_HALF_SIZE_PX * unitsPerPixel),
  }));

  for (const entry of airports) {
    const { airport, notams, isNeverLoaded = false } = entry;
    const labelBox = getAirportMarkerBox(entry.box, unitsPerPixel);
    const [covered, uncovered] = partition(remaining, ({ box }) => hasBoxOverlap(box, labelBox));
    const coveredMarkers = covered.map(({ marker }) => marker);
    remaining = uncovered;
    airportMarkers.push({
      type: 'airport',
      id: `airport:${airport.icao}`,
      position: airport,
      code: airport.icao,
      notams,
      severity: getEffectiveSeverity(notams, options.isInEffect),
      isNeverLoaded,
      isSelected: containsSelection(notams, options),
      nearby: getNearbyMarker(entry, coveredMarkers, options),
    });
  }
  return { airportMarkers, uncoveredMarkers: remaining.map(({ marker }) => marker) };
}

export function buildAirportDots({ labelled, unlabelled }: AirportSelection): DotMarker[] {
  return unlabelled
    .slice(0, OVERLAY_LIMITS.airports - labelled.length)
    .map(({ airport }) => ({ type: 'dot', id: `dot:${airport.icao}`, position: airport, role: 'airport' }));
}
