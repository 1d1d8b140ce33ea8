import { compact } from 'es-toolkit';

import { formatCount, formatInteger } from '@/domain/text/formatCount';

import type { AirportMarker, DotMarker, MapMarker, NotamMarker } from './overlays';

const DOT_LABELS: Record<DotMarker['role'], string> = {
  airport: 'Airport',
  waypoint: 'Route point',
  device: 'Your position',
};

function describeNotams({ notams, severity }: AirportMarker | NotamMarker): string {
  const count = formatCount(notams.length, 'NOTAM');
  return severity === null || severity === 'information' ? count : `${count}, ${severity}`;
}

/** The marker's accessibility label, which says in words what its colour shows. */
export function describeMarker(marker: MapMarker): string {
  switch (marker.type) {
    case 'fir':
      return `${marker.code} FIR`;
    case 'dot':
      return DOT_LABELS[marker.role];
    case 'notams': {
      const [notam] = marker.notams;
      return notam && marker.notams.length === 1
        ? `${notam.summary}, ${notam.notamId}`
        : describeNotams(marker);
    }
    case 'airport':
      return compact([
        marker.code,
        marker.isNeverLoaded && 'NOTAMs not loaded',
        marker.notams.length > 0 && describeNotams(marker),
        marker.nearby && `${formatInteger(marker.nearby.notams.length)} more nearby`,
      ]).join(', ');
  }
}
