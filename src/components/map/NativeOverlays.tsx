import { memo, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';

import { useTheme } from '@/contexts/theme';
import type { Position } from '@/domain/geo/sphere';
import { describeMarker } from '@/domain/map/describeMarker';
import type { MapMarker, MapOverlays, MapShape } from '@/domain/map/overlays';

import { getMarkerLayout } from './markerLayout';
import { MarkerView } from './MarkerView';
import { getShapeStyle } from './shapeStyle';

/** Long enough for a marker's view to be drawn after its layout. */
const VIEW_TRACKING_DURATION_MS = 500;

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Changes whenever `MarkerView` draws the marker differently. */
function getAppearanceKey(marker: MapMarker): string {
  const description = describeMarker(marker);
  switch (marker.type) {
    case 'notams':
      return `${description}:${marker.severity}:${marker.isSelected}`;
    case 'airport':
      return `${description}:${marker.nearby?.severity}:${marker.isSelected}`;
    case 'fir':
      return `${description}:${marker.isOnRoute}`;
    case 'dot':
      return description;
  }
}

export interface NativeMarkerProps {
  marker: MapMarker;
  /** The clustering library recognizes a marker by this prop. */
  coordinate: LatLng;
  onPress(marker: MapMarker): void;
}

/** Google Maps copies the view to a bitmap on every frame while `tracksViewChanges` is on. */
function BitmapMarker({ marker, coordinate, onPress }: NativeMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  const [hasLayout, setHasLayout] = useState(false);
  const handleLayout = useCallback(() => setHasLayout(true), []);
  const { height, anchorY, zIndex } = getMarkerLayout(marker);
  useEffect(() => {
    if (!hasLayout) return;
    const timeoutId = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hasLayout]);

  return (
    <Marker
      coordinate={coordinate}
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      stopPropagation
      accessibilityLabel={describeMarker(marker)}
      onPress={() => onPress(marker)}
    >
      <MarkerView marker={marker} onLayout={handleLayout} />
    </Marker>
  );
}

/** A bitmap is drawn once, so a marker whose appearance changes is replaced. */
export function NativeMarker(props: NativeMarkerProps): ReactNode {
  const { scheme } = useTheme();
  return <BitmapMarker key={`${scheme}:${getAppearanceKey(props.marker)}`} {...props} />;
}

/** Shapes are not tappable, so every tap reaches the map and one hit test serves all providers. */
const NativeShape = memo(function NativeShape({ shape }: { shape: MapShape }): ReactNode {
  const style = getShapeStyle(shape, useTheme().scheme);
  const coordinates = useMemo(() => shape.points.map(convertToLatLng), [shape.points]);
  if (shape.type === 'line') return <Polyline coordinates={coordinates} tappable={false} {...style} />;

  const holes = shape.type === 'corridor' ? shape.holes.map((hole) => hole.map(convertToLatLng)) : [];
  // The native polygon does not reliably drop a hole, so it is replaced when their number changes.
  return <Polygon key={holes.length} coordinates={coordinates} holes={holes} tappable={false} {...style} />;
});

interface FixedOverlaysProps {
  overlays: MapOverlays;
  onMarkerPress(marker: MapMarker): void;
}

export function FixedOverlays({ overlays, onMarkerPress }: FixedOverlaysProps): ReactNode {
  return (
    <>
      {overlays.shapes.map((shape) => (
        <NativeShape key={shape.id} shape={shape} />
      ))}
      {overlays.fixedMarkers.map((marker) => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          coordinate={convertToLatLng(marker.position)}
          onPress={onMarkerPress}
        />
      ))}
    </>
  );
}
