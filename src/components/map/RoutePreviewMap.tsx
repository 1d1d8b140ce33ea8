import { memo, type ReactNode, useMemo } from 'react';

import type { Airport } from '@/domain/airport/airport';
import { buildCoverageScene, getRouteExtent } from '@/domain/map/scene';
import type { RouteShape } from '@/domain/route/route';

import { PreviewMap } from './PreviewMap';

const MAX_ZOOM = 9;
/** Leaves the first FIR chips of a flight path in view on a phone. */
const MAP_HEIGHT = 152;

interface RoutePreviewMapProps {
  shape: RouteShape;
  airports: Airport[];
  firIds: string[];
}

export const RoutePreviewMap = memo(function RoutePreviewMap(props: RoutePreviewMapProps): ReactNode {
  const { shape, airports, firIds } = props;
  const scene = useMemo(() => buildCoverageScene(shape, airports, firIds), [shape, airports, firIds]);
  const extent = useMemo(() => getRouteExtent(scene), [scene]);
  return (
    <PreviewMap
      accessibilityLabel="Map of the route"
      scene={scene}
      extent={extent}
      maxZoom={MAX_ZOOM}
      height={MAP_HEIGHT}
    />
  );
});
