import { divIcon } from 'leaflet';
import { type ReactNode, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, Polygon, Polyline } from 'react-leaflet';

import { getMarkerLayout } from '@/components/map/markerLayout';
import { MarkerView } from '@/components/map/MarkerView';
import { getShapeStyle } from '@/components/map/shapeStyle';
import { useTheme } from '@/contexts/theme';
import { describeMarker } from '@/domain/map/describeMarker';
import type { MapMarker, MapShape } from '@/domain/map/overlays';

import { convertToLatLng, convertToLatLngs } from './leafletGeometry';

export function BrowserShape({ shape, centerLon }: { shape: MapShape; centerLon: number }): ReactNode {
  const { strokeColor, strokeWidth, fillColor } = getShapeStyle(shape, useTheme().scheme);
  const Layer = shape.type === 'line' ? Polyline : Polygon;
  const paths = shape.type === 'corridor' ? [shape.points, ...shape.holes] : [shape.points];
  return (
    <Layer
      positions={paths.map((path) => convertToLatLngs(path, centerLon))}
      pathOptions={{ color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1 }}
      smoothFactor={0.2}
      interactive={false}
    />
  );
}

interface BrowserMarkerProps {
  marker: MapMarker;
  centerLon: number;
  onPress?(marker: MapMarker): void;
}

/** Renders the phone's marker view into the element of a Leaflet icon. */
export function BrowserMarker({ marker, centerLon, onPress }: BrowserMarkerProps): ReactNode {
  const { width, height, anchorY, zIndex } = getMarkerLayout(marker);
  const [element] = useState(() => document.createElement('div'));
  const icon = useMemo(
    () =>
      divIcon({ html: element, className: '', iconSize: [width, height], iconAnchor: [width / 2, anchorY] }),
    [element, width, height, anchorY],
  );

  return (
    <>
      <Marker
        position={convertToLatLng(marker.position, centerLon)}
        icon={icon}
        keyboard={false}
        zIndexOffset={zIndex * 1000}
        eventHandlers={{ click: () => onPress?.(marker) }}
      />
      {createPortal(
        <div role="img" aria-label={describeMarker(marker)}>
          <MarkerView marker={marker} />
        </div>,
        element,
      )}
    </>
  );
}
