import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlatformComponents } from '@/components/platformComponents';
import { MAP_COLORS } from '@/constants/mapStyles';
import { useTheme } from '@/contexts/theme';
import type { DotMarker, MapOverlays } from '@/domain/map/overlays';
import type { MapCamera } from '@/hooks/map/useMapCamera';

import type { MapCanvasProps } from './mapCanvasProps';

interface MapSurfaceProps extends Pick<MapCanvasProps, 'onMapPress' | 'onMarkerPress'> {
  camera: MapCamera;
  overlays: MapOverlays | null;
  /** Drawn in addition to `overlays`. */
  dots?: DotMarker[];
  isInteractive?: boolean;
  bottomInset?: number;
}

/** Fills its parent, measures it for the camera, and then mounts the platform's map. */
export function MapSurface(props: MapSurfaceProps): ReactNode {
  const { camera, overlays, dots = [], isInteractive = true, bottomInset = 0, ...pressHandlers } = props;
  const { MapCanvas } = usePlatformComponents();
  const { scheme } = useTheme();

  return (
    <View
      testID="map-surface"
      onLayout={camera.handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      className="absolute inset-0"
      style={{ backgroundColor: MAP_COLORS[scheme].water }}
    >
      {MapCanvas && camera.state && overlays && (
        <MapCanvas
          target={camera.state.target}
          viewport={camera.state.viewport}
          overlays={{ ...overlays, fixedMarkers: [...overlays.fixedMarkers, ...dots] }}
          isInteractive={isInteractive}
          bottomInset={bottomInset}
          onViewportChange={camera.handleViewportChange}
          {...pressHandlers}
        />
      )}
    </View>
  );
}
