import { AIRPORT_MARKER_LAYOUT } from '@/domain/map/airportMarkers';
import { FIR_LABEL_SIZE } from '@/domain/map/firLabels';
import type { DotMarker, MapMarker } from '@/domain/map/overlays';
import type { Size } from '@/domain/map/viewport';

/** A native marker is a bitmap of fixed size. Its position is `anchorY` below the middle of its top edge. */
export interface MarkerLayout extends Size {
  anchorY: number;
  zIndex: number;
}

const NOTAM_MARKER_SIZE = 52;
const DOT_LAYOUTS: Record<DotMarker['role'], MarkerLayout> = {
  airport: createSquareLayout(10, 11),
  waypoint: createSquareLayout(16, 15),
  device: createSquareLayout(32, 12),
};

function createSquareLayout(size: number, zIndex: number): MarkerLayout {
  return { width: size, height: size, anchorY: size / 2, zIndex };
}

export function getMarkerLayout(marker: MapMarker): MarkerLayout {
  switch (marker.type) {
    case 'fir':
      return { ...FIR_LABEL_SIZE, anchorY: FIR_LABEL_SIZE.height / 2, zIndex: 10 };
    case 'dot':
      return DOT_LAYOUTS[marker.role];
    case 'notams':
      return createSquareLayout(NOTAM_MARKER_SIZE, 13);
    case 'airport':
      return { ...AIRPORT_MARKER_LAYOUT, zIndex: 14 };
  }
}
