import type { LatLngTuple } from 'leaflet';

import { normalizeLongitude, type Position } from '@/domain/geo/sphere';

/** Leaflet does not wrap overlays, so a longitude is moved to its repetition nearest to `referenceLon`. */
export function convertToLatLng({ lat, lon }: Position, referenceLon: number): LatLngTuple {
  return [lat, referenceLon + normalizeLongitude(lon - referenceLon)];
}

/** A continuous path whose middle is within 180 degrees of `referenceLon`. */
export function convertToLatLngs(positions: readonly Position[], referenceLon: number): LatLngTuple[] {
  const path: LatLngTuple[] = [];
  for (const position of positions) path.push(convertToLatLng(position, path.at(-1)?.[1] ?? position.lon));
  const longitudes = path.map(([, lon]) => lon);
  const middleLon = (Math.min(...longitudes) + Math.max(...longitudes)) / 2;
  const offset = 360 * Math.round((referenceLon - middleLon) / 360);
  return path.map(([lat, lon]) => [lat, lon + offset]);
}
