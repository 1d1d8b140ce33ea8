import type { Airport } from '@/domain/airport/airport';
import { createPathProjector, type PathProjection } from '@/domain/geo/pathProjection';
import type { Position } from '@/domain/geo/sphere';
import { formatInteger } from '@/domain/text/formatCount';

import type { RouteGeometry } from './route';

const MAX_NEARBY_AIRPORT_COUNT = 50;

export type AirportPoint = Pick<Airport, 'icao' | 'lat' | 'lon' | 'size'>;

/** What the cap on nearby airports left out. */
export interface NearbyCap {
  /** All airports in range, kept or not. */
  totalCount: number;
  /** The distance of the farthest airport that was kept. */
  reachNm: number;
  /** Nearest first. */
  omittedLargeIcaos: string[];
}

export interface NearbyAirports {
  /** In the order in which the path passes them. Around a single position, nearest first. */
  icaos: string[];
  /** Null when every airport in range was kept. */
  cap: NearbyCap | null;
}

interface Candidate {
  airport: AirportPoint;
  projection: PathProjection;
}

export function hasNearbyAirports(geometry: RouteGeometry): boolean {
  return geometry.type === 'flightpath' ? geometry.includeEnRouteAirports : geometry.type !== 'airportList';
}

function describeOmission(candidatesByDistance: Candidate[]): NearbyCap | null {
  const farthestKept = candidatesByDistance[MAX_NEARBY_AIRPORT_COUNT - 1];
  const omittedAirports = candidatesByDistance.slice(MAX_NEARBY_AIRPORT_COUNT).map(({ airport }) => airport);
  if (!farthestKept || omittedAirports.length === 0) return null;
  return {
    totalCount: candidatesByDistance.length,
    reachNm: farthestKept.projection.distanceNm,
    omittedLargeIcaos: omittedAirports.filter(({ size }) => size === 'large').map(({ icao }) => icao),
  };
}

/** Selects the airports nearest to `path` among those within `bufferNm` of it. */
export function selectNearbyAirports(
  airports: AirportPoint[],
  path: Position[],
  bufferNm: number,
): NearbyAirports {
  const projectOntoPath = createPathProjector(path);
  const candidatesByDistance = airports
    .map((airport) => ({ airport, projection: projectOntoPath(airport) }))
    .filter(({ projection }) => projection.distanceNm <= bufferNm)
    .sort((first, second) => first.projection.distanceNm - second.projection.distanceNm);
  const icaos = candidatesByDistance
    .slice(0, MAX_NEARBY_AIRPORT_COUNT)
    .sort((first, second) => first.projection.alongTrackNm - second.projection.alongTrackNm)
    .map(({ airport }) => airport.icao);
  return { icaos, cap: describeOmission(candidatesByDistance) };
}

/** Example: `50 nearest of 173, out to 52 nm`. */
export function formatNearbyCap({ totalCount, reachNm }: NearbyCap): string {
  const reach = reachNm < 1 ? 'less than 1' : Math.round(reachNm);
  return `${MAX_NEARBY_AIRPORT_COUNT} nearest of ${formatInteger(totalCount)}, out to ${reach} nm`;
}
