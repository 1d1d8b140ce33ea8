import { memo, type ReactNode, useMemo } from 'react';

import type { Airport } from '@/domain/airport/airport';
import { describePlacement, getPlacement, isDrawable } from '@/domain/map/placement';
import { buildNotamScene, getNotamExtent } from '@/domain/map/scene';
import type { Notam } from '@/domain/notam/notam';

import { PreviewMap } from './PreviewMap';

/** A single point has no size to fit, so it is shown in its region. */
const MAX_ZOOM = { point: 6.5, extent: 13 };
const MAP_HEIGHT = 208;

interface NotamPreviewMapProps {
  notam: Notam;
  airport: Airport | null;
}

/** Renders nothing for a NOTAM that cannot be drawn. */
export const NotamPreviewMap = memo(function NotamPreviewMap({
  notam,
  airport,
}: NotamPreviewMapProps): ReactNode {
  const scene = useMemo(() => buildNotamScene(notam, airport), [notam, airport]);
  const extent = useMemo(() => getNotamExtent(scene), [scene]);
  if (!isDrawable(getPlacement(notam, airport))) return null;

  return (
    <PreviewMap
      accessibilityLabel="Map of the NOTAM"
      scene={scene}
      extent={extent}
      maxZoom={extent.length > 1 ? MAX_ZOOM.extent : MAX_ZOOM.point}
      height={MAP_HEIGHT}
      caption={describePlacement(notam, airport)}
    />
  );
});
