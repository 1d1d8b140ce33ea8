import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LocationPickerSheet } from '@/components/locations/LocationPickerSheet';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Position } from '@/domain/geo/sphere';
import { convertStrokeToPath } from '@/domain/map/drawing';
import type { DotMarker } from '@/domain/map/overlays';
import type { Scene } from '@/domain/map/scene';
import { getNmPerPixel, type ScreenPoint } from '@/domain/map/viewport';
import { useDevicePosition } from '@/hooks/map/useDevicePosition';
import type { DrawingHistory } from '@/hooks/map/useDrawingHistory';
import { useFrame } from '@/hooks/map/useFrame';
import type { MapCamera } from '@/hooks/map/useMapCamera';

import { MapChrome, MapHeader, MapTitle, Overlay } from './MapChrome';
import { ControlGroup, LocateButton, ZoomButtons } from './MapControls';
import { MapSurface } from './MapSurface';
import { StrokeLayer } from './StrokeLayer';

type Mode = 'draw' | 'move';

const MODE_SEGMENTS: Segment<Mode>[] = [
  { value: 'draw', label: 'Draw', icon: 'pencil' },
  { value: 'move', label: 'Move', icon: 'move' },
];
const MODE_SWITCH_MARGIN = 12;
/** The keyboard can leave less of the map than this. */
const MIN_HEIGHT_FOR_TOOLS = 280;
const AIRPORT_ZOOM = 6.5;

function getHint(mode: Mode, hasPath: boolean): string {
  if (mode === 'move') return 'Drag to move, pinch to zoom';
  return hasPath ? 'Swipe or tap to extend it' : 'Swipe a line or tap a point';
}

function getEndpointDots(path: Position[]): DotMarker[] {
  const endpoints = uniq([...path.slice(0, 1), ...path.slice(-1)]);
  return endpoints.map((position, index) => ({
    type: 'dot',
    id: `end:${index}`,
    role: 'waypoint',
    position,
  }));
}

interface DrawingMapProps {
  scene: Scene;
  camera: MapCamera;
  history: DrawingHistory;
  radiusNm: number;
  bottomInset: number;
}

export function DrawingMap({ scene, camera, history, radiusNm, bottomInset }: DrawingMapProps): ReactNode {
  const navigation = useNavigation();
  const [mode, setMode] = useState<Mode>('draw');
  const [isSearching, setIsSearching] = useState(false);
  const device = useDevicePosition();
  const frame = useFrame(scene, camera);
  const viewport = camera.state?.viewport;
  const hasPath = history.path.length > 0;

  function addStroke(stroke: ScreenPoint[]): void {
    // A touch outside the name field is meant to close the keyboard.
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    playHaptic('impact');
    if (viewport) history.extendPath(convertStrokeToPath(stroke, viewport));
  }

  return (
    <>
      <MapSurface
        camera={camera}
        overlays={frame}
        dots={[...device.dots, ...getEndpointDots(history.path)]}
        isInteractive={mode === 'move'}
        bottomInset={bottomInset}
      />
      {viewport && mode === 'draw' && (
        <StrokeLayer
          bufferWidth={(2 * radiusNm) / getNmPerPixel(viewport.zoom, viewport.center.lat)}
          onStroke={addStroke}
          onPinch={() => setMode('move')}
        />
      )}
      {mode === 'move' && (
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <Icon name="locate-outline" size={26} tone="primary" />
        </View>
      )}
      <MapChrome bottomMargin={bottomInset + MODE_SWITCH_MARGIN}>
        <MapHeader
          leading={
            <IconButton
              icon="close"
              variant="floating"
              accessibilityLabel="Close"
              onPress={() => navigation.goBack()}
            />
          }
          trailing={
            <IconButton
              icon="arrow-undo-outline"
              variant="floating"
              accessibilityLabel="Undo"
              isDisabled={!history.canUndo}
              onPress={history.undoChange}
            />
          }
        >
          <MapTitle title={getHint(mode, hasPath)} />
        </MapHeader>
        {viewport && viewport.height >= MIN_HEIGHT_FOR_TOOLS && (
          <>
            <Overlay className="flex-1 flex-row items-start justify-between">
              <ControlGroup isHorizontal>
                <IconButton
                  icon="search"
                  variant="plain"
                  accessibilityLabel="Go to an airport"
                  onPress={() => setIsSearching(true)}
                />
                <LocateButton camera={camera} device={device} />
              </ControlGroup>
              <ZoomButtons camera={camera} isHorizontal />
            </Overlay>
            <Overlay className="flex-row items-center justify-between gap-1">
              <Overlay className="size-11">
                {mode === 'move' && (
                  <IconButton
                    icon="pin-outline"
                    variant="floating"
                    accessibilityLabel="Add a point at the centre"
                    onPress={() => history.extendPath([viewport.center])}
                  />
                )}
              </Overlay>
              <Overlay className="shrink">
                <SegmentedControl
                  isFloating
                  accessibilityLabel="Mode"
                  segments={MODE_SEGMENTS}
                  value={mode}
                  onChange={setMode}
                />
              </Overlay>
              <Overlay className="size-11">
                {hasPath && (
                  <IconButton
                    icon="trash-outline"
                    variant="floating"
                    accessibilityLabel="Clear drawing"
                    onPress={history.clearPath}
                  />
                )}
              </Overlay>
            </Overlay>
          </>
        )}
      </MapChrome>
      <LocationPickerSheet
        isVisible={isSearching}
        title="Go to an airport"
        kinds={['airport']}
        onSelect={({ airport }) => airport && camera.moveTo(airport, AIRPORT_ZOOM)}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}
