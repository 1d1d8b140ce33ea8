import type { Position } from '@/domain/geo/sphere';

import { projectPosition, unprojectPoint, WORLD_SIZE } from './mercator';
import { convertToPosition, getUnitsPerPixel, getZoomForScale, type Size, type Viewport } from './viewport';

/** The native map's description of its view, without the bottom inset. */
export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface RegionOptions {
  /** Google's `latitude` is the mean of the two edges. Apple's is the latitude of the middle pixel. */
  provider: 'google' | 'apple';
  bottomInset: number;
}

/** Google's iOS SDK takes the short way between two corners, so a wider region would show the far side. */
const MAX_LONGITUDE_DELTA = 179;

/** A native map centres its camera on the part of the view above the bottom inset. */
export function getRegionCenter(viewport: Viewport, bottomInset: number): Position {
  return convertToPosition(viewport, { x: viewport.width / 2, y: (viewport.height - bottomInset) / 2 });
}

export function convertToRegion(viewport: Viewport, { provider, bottomInset }: RegionOptions): Region {
  const getLatitude = (y: number): number => convertToPosition(viewport, { x: 0, y }).lat;
  const north = getLatitude(0);
  const south = getLatitude(viewport.height - bottomInset);
  const longitudeDelta = (360 * viewport.width * getUnitsPerPixel(viewport.zoom)) / WORLD_SIZE;
  return {
    latitude: provider === 'google' ? (north + south) / 2 : getRegionCenter(viewport, bottomInset).lat,
    longitude: viewport.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(longitudeDelta, MAX_LONGITUDE_DELTA),
  };
}

export function convertToViewport(region: Region, { width, height }: Size, options: RegionOptions): Viewport {
  // Android reports east minus west, which is negative across the antimeridian.
  const longitudeDelta = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const unitsPerPixel = ((longitudeDelta / 360) * WORLD_SIZE) / width;
  const reference =
    options.provider === 'google'
      ? { lat: region.latitude + region.latitudeDelta / 2, screenY: 0 }
      : { lat: region.latitude, screenY: (height - options.bottomInset) / 2 };
  const { x, y } = projectPosition({ lat: reference.lat, lon: region.longitude });
  return {
    width,
    height,
    center: unprojectPoint({ x, y: y + (height / 2 - reference.screenY) * unitsPerPixel }),
    zoom: getZoomForScale(unitsPerPixel),
  };
}
