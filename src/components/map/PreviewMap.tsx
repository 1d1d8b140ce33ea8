import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlatformComponents } from '@/components/platformComponents';
import { Text } from '@/components/ui/Text';
import type { Position } from '@/domain/geo/sphere';
import type { MapOverlays } from '@/domain/map/overlays';
import type { Scene } from '@/domain/map/scene';
import { useFrame } from '@/hooks/map/useFrame';
import { useMapCamera } from '@/hooks/map/useMapCamera';

import { MapSurface } from './MapSurface';

/** The top and the sides leave room for an airport's label. */
const INSETS = { top: 46, right: 44, bottom: 22, left: 44 };

/** A preview holds at most one of an airport's NOTAMs, so a count on its label would mislead. */
function removeAirportCounts(overlays: MapOverlays): MapOverlays {
  const fixedMarkers = overlays.fixedMarkers.map((marker) =>
    marker.type === 'airport' ? { ...marker, notams: [] } : marker,
  );
  return { ...overlays, fixedMarkers };
}

interface PreviewMapProps {
  accessibilityLabel: string;
  scene: Scene;
  /** The map fits these positions whenever the array changes. */
  extent: Position[];
  maxZoom: number;
  height: number;
  caption?: string | null;
}

/** A small map that takes no gestures, so the screen around it scrolls. A build without a map omits it. */
export function PreviewMap({
  accessibilityLabel,
  scene,
  extent,
  maxZoom,
  height,
  caption,
}: PreviewMapProps): ReactNode {
  const { MapCanvas } = usePlatformComponents();
  const camera = useMapCamera({ extent, fitKey: extent, insets: INSETS, maxZoom });
  const frame = useFrame(scene, camera);
  if (!MapCanvas) return null;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={caption ? `${accessibilityLabel}. ${caption}` : accessibilityLabel}
      className="overflow-hidden rounded-card border border-stroke"
      style={{ height }}
    >
      <View aria-hidden className="flex-1">
        <MapSurface camera={camera} overlays={frame && removeAirportCounts(frame)} isInteractive={false} />
      </View>
      {caption ? (
        <View className="absolute left-2.5 top-2.5 max-w-[90%] rounded-xl border border-stroke bg-glass px-2.5 py-1">
          <Text variant="badge">{caption}</Text>
        </View>
      ) : null}
    </View>
  );
}
