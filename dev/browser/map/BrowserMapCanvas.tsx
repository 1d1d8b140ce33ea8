import 'leaflet/dist/leaflet.css';

import { type LatLngExpression, Map as LeafletMap } from 'leaflet';
import { type ReactNode, useEffect } from 'react';
import { MapContainer, useMapEvents } from 'react-leaflet';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCanvasProps } from '@/components/map/mapCanvasProps';
import { normalizeLongitude } from '@/domain/geo/sphere';

import { BrowserMarker, BrowserShape } from './BrowserOverlays';
import { clusterMarkers } from './clusterMarkers';
import { LandLayer } from './LandLayer';
import { convertToLatLng } from './leafletGeometry';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, background: 'none', outline: 'none' } as const;

// Leaflet rounds each vertex to a whole pixel, which makes small circles jagged.
LeafletMap.include({
  latLngToLayerPoint(this: LeafletMap, latLng: LatLngExpression) {
    return this.project(latLng).subtract(this.getPixelOrigin());
  },
});

function MapContent(props: MapCanvasProps): ReactNode {
  const { target, viewport, overlays, onViewportChange, onMapPress, onMarkerPress } = props;
  const { width, height } = viewport;
  const isMotionReduced = useReducedMotion();
  const map = useMapEvents({
    click: ({ latlng }) => onMapPress?.({ lat: latlng.lat, lon: normalizeLongitude(latlng.lng) }),
    moveend() {
      const { lat, lng } = map.getCenter();
      onViewportChange({ width, height, center: { lat, lon: normalizeLongitude(lng) }, zoom: map.getZoom() });
    },
  });
  useEffect(() => void map.invalidateSize({ animate: false }), [map, width, height]);
  useEffect(() => {
    map.setView(convertToLatLng(target.center, map.getCenter().lng), target.zoom, {
      animate: !isMotionReduced,
    });
  }, [map, target, isMotionReduced]);

  const centerLon = map.getCenter().lng;
  const markers = [...overlays.fixedMarkers, ...clusterMarkers(overlays.notamMarkers, viewport)];
  return (
    <>
      <LandLayer firstCopyIndex={Math.floor(centerLon / 360)} />
      {overlays.shapes.map((shape) => (
        <BrowserShape key={shape.id} shape={shape} centerLon={centerLon} />
      ))}
      {markers.map((marker) => (
        <BrowserMarker key={marker.id} marker={marker} centerLon={centerLon} onPress={onMarkerPress} />
      ))}
    </>
  );
}

export function BrowserMapCanvas(props: MapCanvasProps): ReactNode {
  const { center, zoom } = props.target;
  return (
    <MapContainer
      center={[center.lat, center.lon]}
      zoom={zoom}
      zoomSnap={0}
      maxZoom={20}
      zoomControl={false}
      attributionControl={false}
      // Leaflet throws when a map is removed during a zoom animation.
      zoomAnimation={false}
      // The app reports the size, which stays valid while another screen covers the map.
      trackResize={false}
      keyboard={props.isInteractive}
      style={CONTAINER_STYLE}
    >
      <MapContent {...props} />
    </MapContainer>
  );
}
