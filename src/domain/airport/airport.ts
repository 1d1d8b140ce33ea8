import type { MultiPolygon, Polygon } from 'geojson';

import type { Position } from '@/domain/geo/sphere';

/** Largest first. `other` covers heliports, seaplane bases and balloon ports. */
export const AIRPORT_SIZES = ['large', 'medium', 'small', 'other'] as const;
export type AirportSize = (typeof AIRPORT_SIZES)[number];

export interface Airport extends Position {
  icao: string;
  iata: string | null;
  /** US domestic identifier, such as `JFK` or `W63`. */
  faaId: string | null;
  /** The code under which the NOTAM source files this airport: `EGLL`, `KJFK`, or `W63` for KW63. */
  sourceCode: string;
  name: string;
  /** Empty when unknown. */
  city: string;
  countryCode: string;
  elevationFt: number | null;
  /** IANA time zone name. */
  timezone: string;
  size: AirportSize;
  /** Designators such as `09L/27R`. */
  runways: string[];
  firIds: string[];
  /** Former and local names, such as `Shoreham`. Only the search index stores them. */
  keywords?: string;
  /** Orders search results of one size. Only the search index stores it. */
  longestRunwayFt?: number;
}

export interface Fir {
  id: string;
  /** Without the suffix "FIR": `London`, `Shanwick Oceanic`. */
  name: string;
  /** Split at the antimeridian. Edges are straight in longitude and latitude, as in GeoJSON. */
  boundary: Polygon | MultiPolygon;
}

export interface AirportDatabaseMeta {
  /** Date of the source data as `YYYY-MM-DD`, so versions compare as strings. */
  version: string;
  /** ISO 8601. */
  updatedAt: string;
  recordCount: number;
}

export interface AirportDatabase {
  meta: AirportDatabaseMeta;
  airports: Airport[];
  firs: Fir[];
}
