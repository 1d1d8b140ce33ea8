import { uniq } from 'es-toolkit';

import type { Notam } from '@/domain/notam/notam';

import { buildAirportDots, buildAirportMarkers, selectAirports } from './airportMarkers';
import { selectAreaShapes } from './areaShapes';
import { buildFirLabels } from './firLabels';
import { buildFirLines, type FirOutline, selectFirOutlines } from './firOutlines';
import type { FrameOptions } from './frameOptions';
import { findSurroundingAreas } from './hitTest';
import { buildNotamMarkers } from './notamMarkers';
import type { MapOverlays } from './overlays';
import type { Scene } from './scene';

/** What one viewport shows of a scene. Every NOTAM in view belongs to a shape or to a marker. */
export interface Frame extends MapOverlays {
  /** NOTAMs whose area contains the whole view. */
  surroundingNotams: Notam[];
}

export function buildFrame(scene: Scene, firOutlines: readonly FirOutline[], options: FrameOptions): Frame {
  const { viewport } = options;
  const areas = selectAreaShapes(scene.areas, options);
  const airports = selectAirports(scene.airports, viewport);
  const clusteredAirports = airports.unlabelled.filter(({ pinnedNotams }) => pinnedNotams.length > 0);
  const markerFeatures = [...scene.points, ...areas.remainder, ...clusteredAirports];
  const { airportMarkers, uncoveredMarkers } = buildAirportMarkers(
    airports.labelled,
    buildNotamMarkers(markerFeatures, options),
    options,
  );
  const visibleOutlines = selectFirOutlines(firOutlines, scene.firIds, viewport);
  const firLabels = buildFirLabels(visibleOutlines, {
    viewport,
    routeFirIds: scene.firIds,
    markers: [...airportMarkers, ...uncoveredMarkers],
  });

  return {
    shapes: [...buildFirLines(visibleOutlines, scene.firIds), ...areas.shapes, ...scene.routeShapes],
    fixedMarkers: [...firLabels, ...buildAirportDots(airports), ...airportMarkers],
    notamMarkers: uncoveredMarkers,
    surroundingNotams: uniq(findSurroundingAreas(scene.areas, viewport).map(({ notam }) => notam)),
  };
}
