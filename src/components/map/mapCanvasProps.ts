import type { Position } from '@/domain/geo/sphere';
import type { MapMarker, MapOverlays } from '@/domain/map/overlays';
import type { Viewport } from '@/domain/map/viewport';

/** A base map that fills its parent and draws overlays. It decides nothing about what is shown. */
export interface MapCanvasProps {
  /** The map starts here, and moves here whenever the object changes. */
  target: Viewport;
  /** The viewport that `overlays` were computed for. */
  viewport: Viewport;
  overlays: MapOverlays;
  isInteractive: boolean;
  /** The height of the covered strip at the bottom, above which the provider's logo must stay. */
  bottomInset: number;
  /** Called when the map comes to rest. */
  onViewportChange(viewport: Viewport): void;
  onMapPress?(position: Position): void;
  onMarkerPress?(marker: MapMarker): void;
}
