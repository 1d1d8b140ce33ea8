import Supercluster from 'supercluster';

import { getClusterOptions, mergeMarkers } from '@/domain/map/notamMarkers';
import type { NotamMarker } from '@/domain/map/overlays';
import type { Viewport } from '@/domain/map/viewport';

/** Does what react-native-map-clustering does on a phone, with the same engine and options. */
export function clusterMarkers(markers: NotamMarker[], viewport: Viewport): NotamMarker[] {
  const options = getClusterOptions(viewport);
  const index = new Supercluster<NotamMarker>(options).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.position.lon, marker.position.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], options.minZoom)
    .map(({ properties }) =>
      'cluster_id' in properties
        ? mergeMarkers(index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties))
        : properties,
    );
}
