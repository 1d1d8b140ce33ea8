import type { MultiPolygon, Polygon } from 'geojson';

import { NM_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from './sphere';

type Coordinate = [lon: number, lat: number];

/** Closed, with edges that are straight in longitude and latitude, as in GeoJSON. */
export type Ring = Coordinate[];

/** One part of a boundary, with a circle that contains it. */
export interface BoundedPolygon {
  /** The outer ring, then the holes. */
  rings: Ring[];
  center: Position;
  radiusNm: number;
}

/** An upper bound on the length of any straight edge within two latitudes and `lonSpan` degrees. */
function getMaxEdgeLengthNm(fromLat: number, toLat: number, lonSpan: number): number {
  const widestLat = fromLat * toLat <= 0 ? 0 : Math.min(Math.abs(fromLat), Math.abs(toLat));
  const width = lonSpan * Math.cos(widestLat * RADIANS_PER_DEGREE);
  const height = toLat - fromLat;
  return NM_PER_DEGREE * Math.sqrt(width * width + height * height);
}

// Loops over vertices read coordinates by index, because array destructuring is slow without a JIT.
function createBoundedPolygon(rings: Ring[]): BoundedPolygon {
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const vertex of rings[0] ?? []) {
    if (vertex[0] < west) west = vertex[0];
    if (vertex[0] > east) east = vertex[0];
    if (vertex[1] < south) south = vertex[1];
    if (vertex[1] > north) north = vertex[1];
  }
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return { rings, center, radiusNm: getMaxEdgeLengthNm(south, north, east - west) / 2 };
}

const polygonsByBoundary = new WeakMap<Polygon | MultiPolygon, BoundedPolygon[]>();

/** The result is cached for the lifetime of `boundary`. */
export function getBoundedPolygons(boundary: Polygon | MultiPolygon): BoundedPolygon[] {
  const cachedPolygons = polygonsByBoundary.get(boundary);
  if (cachedPolygons) return cachedPolygons;
  const parts = boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  const polygons = (parts as Ring[][]).map(createBoundedPolygon);
  polygonsByBoundary.set(boundary, polygons);
  return polygons;
}

/** Applies the even-odd rule to all rings, so a position in a hole is outside. */
export function containsPosition({ rings }: BoundedPolygon, { lat, lon }: Position): boolean {
  let isInside = false;
  for (const ring of rings) {
    let from: Coordinate | undefined;
    for (const to of ring) {
      if (from && from[1] > lat !== to[1] > lat) {
        const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
        if (lon < crossingLon) isInside = !isInside;
      }
      from = to;
    }
  }
  return isInside;
}

/**
 * Calls `visitPosition` at the start of `ring`, and again at most as many nautical miles further along the ring
 * as each call returns. The returned step must be positive.
 */
export function traverseRing(ring: Ring, visitPosition: (position: Position) => number): void {
  let offsetNm = 0;
  let from: Coordinate | undefined;
  for (const to of ring) {
    if (from) {
      const lengthNm = getMaxEdgeLengthNm(from[1], to[1], to[0] - from[0]);
      while (offsetNm < lengthNm) {
        const fraction = offsetNm / lengthNm;
        offsetNm += visitPosition({
          lat: from[1] + (to[1] - from[1]) * fraction,
          lon: from[0] + (to[0] - from[0]) * fraction,
        });
      }
      offsetNm -= lengthNm;
    }
    from = to;
  }
}
