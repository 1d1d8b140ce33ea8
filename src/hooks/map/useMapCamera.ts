import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Position } from '@/domain/geo/sphere';
import {
  convertToPosition,
  convertToScreenPoint,
  createViewport,
  type FitOptions,
  fitViewport,
  isSameView,
  type Size,
  type Viewport,
} from '@/domain/map/viewport';

/** The offset of a revealed position above the centre, as a fraction of the height. */
const REVEAL_OFFSET_FRACTION = 0.1;

interface CameraState {
  /** The viewport that was last requested. */
  target: Viewport;
  /** The viewport that the map last reported. */
  viewport: Viewport;
}

export interface MapCamera {
  /** Null until the map's size and its extent are known. */
  state: CameraState | null;
  handleLayout(event: LayoutChangeEvent): void;
  handleViewportChange(viewport: Viewport): void;
  moveTo(center: Position, zoom: number): void;
  changeZoom(zoomDelta: number): void;
  /** Pans so that a card over the lower half of the map does not cover `position`. */
  moveIntoUpperHalf(position: Position): void;
  fitPositions(positions: readonly Position[], maxZoom?: number): void;
}

interface MapCameraOptions extends FitOptions {
  /** The positions to show, or null while they are loading. */
  extent: readonly Position[] | null;
  /** The camera fits `extent` at first, and again whenever this value changes. */
  fitKey?: unknown;
}

export function useMapCamera({ extent, fitKey, ...fitOptions }: MapCameraOptions): MapCamera {
  const [size, setSize] = useState<Size | null>(null);
  const [state, setState] = useState<(CameraState & { fitKey: unknown }) | null>(null);

  function setTarget(target: Viewport): void {
    setState({ target, viewport: target, fitKey });
  }

  function fitPositions(positions: readonly Position[], maxZoom = fitOptions.maxZoom): void {
    if (size) setTarget(fitViewport(size, positions, { ...fitOptions, maxZoom }));
  }

  function moveTo(center: Position, zoom: number): void {
    if (size) setTarget(createViewport(size, center, zoom));
  }

  function moveIntoUpperHalf(position: Position): void {
    if (!state) return;
    const { viewport } = state;
    const { y } = convertToScreenPoint(viewport, position);
    if (y > viewport.height / 2) {
      moveTo(
        convertToPosition(viewport, {
          x: viewport.width / 2,
          y: y + viewport.height * REVEAL_OFFSET_FRACTION,
        }),
        viewport.zoom,
      );
    }
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width === 0 || height === 0 || (width === size?.width && height === size.height)) return;
    setSize({ width, height });
    if (!state || !size) return;
    if (extent && width !== size.width && isSameView(state.viewport, fitViewport(size, extent, fitOptions))) {
      setTarget(fitViewport(layout, extent, fitOptions));
    } else {
      // A map that the user has moved keeps its centre and zoom, as does any map that the keyboard resizes.
      setState({ ...state, viewport: { ...state.viewport, width, height } });
    }
  }

  if (extent && (!state || state.fitKey !== fitKey)) fitPositions(extent);

  return {
    state,
    handleLayout,
    handleViewportChange: (viewport) => setState((current) => current && { ...current, viewport }),
    moveTo,
    changeZoom: (zoomDelta) => state && moveTo(state.viewport.center, state.viewport.zoom + zoomDelta),
    moveIntoUpperHalf,
    fitPositions,
  };
}
