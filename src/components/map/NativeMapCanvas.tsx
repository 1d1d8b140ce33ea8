import { attempt } from 'es-toolkit';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { type MapPressEvent, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { GOOGLE_MAP_STYLES, MAP_COLORS } from '@/constants/mapStyles';
import { useTheme } from '@/contexts/theme';
import { getClusterOptions, mergeMarkers } from '@/domain/map/notamMarkers';
import type { MapMarker, NotamMarker } from '@/domain/map/overlays';
import {
  convertToRegion,
  convertToViewport,
  getRegionCenter,
  type Region,
  type RegionOptions,
} from '@/domain/map/region';
import type { Viewport } from '@/domain/map/viewport';

import type { MapCanvasProps } from './mapCanvasProps';
import { convertToLatLng, FixedOverlays, NativeMarker } from './NativeOverlays';

const MOVE_DURATION_MS = 350;
/** Apple Maps reports a tap on a marker as a tap on the map too, once it has ruled out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 500;

/** The part of the library's Supercluster index that is used here. A leaf holds its marker's props. */
interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): { properties: { marker: NotamMarker } }[];
}

function NativeMapCanvas(props: MapCanvasProps & Pick<RegionOptions, 'provider'>): ReactNode {
  const { provider, target, viewport, overlays, isInteractive, bottomInset } = props;
  const regionOptions = { provider, bottomInset };
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView | null>(null);
  const clusterIndexRef = useRef<ClusterIndex | null>(null);
  const markerPressedAtRef = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const [initialTarget] = useState(target);

  const moveMap = useEffectEvent((destination: Viewport) => {
    const duration = destination === initialTarget || isMotionReduced ? 0 : MOVE_DURATION_MS;
    // Google's camera is exact and, unlike a region, does not throw before layout. Apple's has no zoom level.
    const camera = {
      center: convertToLatLng(getRegionCenter(destination, bottomInset)),
      zoom: destination.zoom,
    };
    if (provider === 'apple')
      mapRef.current?.animateToRegion(convertToRegion(destination, regionOptions), duration);
    else if (duration > 0) mapRef.current?.animateCamera(camera, { duration });
    else mapRef.current?.setCamera(camera);
  });
  // Also runs for the initial target, because Android applies `initialRegion` before `mapPadding`.
  useEffect(() => {
    if (isReady) moveMap(target);
  }, [isReady, target]);

  function handleRegionChange(region: Region): void {
    // A map that has no size yet reports an empty region.
    if (region.latitudeDelta > 0) props.onViewportChange(convertToViewport(region, viewport, regionOptions));
  }

  function handleMarkerPress(marker: MapMarker): void {
    markerPressedAtRef.current = Date.now();
    props.onMarkerPress?.(marker);
  }

  function handleMapPress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    if (provider === 'apple' && Date.now() - markerPressedAtRef.current < DUPLICATE_PRESS_WINDOW_MS) return;
    props.onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  function renderMarker(marker: NotamMarker): ReactNode {
    const coordinate = convertToLatLng(marker.position);
    return (
      <NativeMarker key={marker.id} marker={marker} coordinate={coordinate} onPress={handleMarkerPress} />
    );
  }

  function renderCluster({ id }: { id: number }): ReactNode {
    // The library can render a cluster of its previous index once more, and `getLeaves` throws for that id.
    const [, leaves] = attempt(() => clusterIndexRef.current?.getLeaves(id, Infinity));
    return leaves ? renderMarker(mergeMarkers(leaves.map(({ properties }) => properties.marker))) : null;
  }

  return (
    <ClusteredMapView
      {...getClusterOptions(viewport)}
      renderCluster={renderCluster}
      superClusterRef={clusterIndexRef}
      spiralEnabled={false}
      animationEnabled={false}
      // The library passes the map itself, although its types declare a ref.
      mapRef={(map) => (mapRef.current = map as MapView | null)}
      style={StyleSheet.absoluteFill}
      provider={provider === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      mapType={provider === 'google' ? 'standard' : 'mutedStandard'}
      customMapStyle={GOOGLE_MAP_STYLES[scheme]}
      userInterfaceStyle={scheme}
      loadingBackgroundColor={MAP_COLORS[scheme].water}
      initialRegion={convertToRegion(initialTarget, regionOptions)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handleMapPress}
    >
      {/* One element in first place, because the library addresses the markers that follow by child index. */}
      <FixedOverlays overlays={overlays} onMarkerPress={handleMarkerPress} />
      {overlays.notamMarkers.map(renderMarker)}
    </ClusteredMapView>
  );
}

/** Without a key iOS uses Apple Maps. Android then has no map, because Google's view throws when it mounts. */
export function createNativeMapCanvas(options: {
  hasGoogleMapsApiKey: boolean;
}): ComponentType<MapCanvasProps> | null {
  if (!options.hasGoogleMapsApiKey && Platform.OS === 'android') return null;
  const provider = options.hasGoogleMapsApiKey ? 'google' : 'apple';
  return function ConfiguredMapCanvas(props) {
    return <NativeMapCanvas {...props} provider={provider} />;
  };
}
