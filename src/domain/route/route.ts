import type { Filter } from '@/domain/filter/filter';
import type { FlightDetails } from '@/domain/flight/flight';
import type { Position } from '@/domain/geo/sphere';
import type { Timestamp } from '@/domain/time/time';

export interface FlightPathGeometry {
  type: 'flightpath';
  departureIcao: string;
  arrivalIcao: string;
  alternateIcaos: string[];
  /** Half-width of the corridor. */
  corridorNm: number;
  includeEnRouteAirports: boolean;
}

interface AirportRadiusGeometry {
  type: 'airportRadius';
  centerIcao: string;
  radiusNm: number;
}

interface AirportListGeometry {
  type: 'airportList';
  listedIcaos: string[];
}

export interface MapAreaGeometry {
  type: 'mapArea';
  /** One position for a tapped point, several for a drawn line. */
  pathCoords: Position[];
  radiusNm: number;
}

export type RouteGeometry =
  FlightPathGeometry | AirportRadiusGeometry | AirportListGeometry | MapAreaGeometry;
export type RouteType = RouteGeometry['type'];

/** Everything within `bufferNm` of any of `paths`. A path of one position gives a circle. */
export interface RouteShape {
  /** The main track first, then the legs to the alternates. Empty for an airport list. */
  paths: Position[][];
  bufferNm: number;
}

/** What the user enters. */
export interface RouteDraft {
  name: string;
  geometry: RouteGeometry;
  /** Airports that the cap on nearby airports left out and the user added. */
  addedAirportIcaos: string[];
  addedFirIds: string[];
  removedFirIds: string[];
  notifyNew: boolean;
}

/** Derived from a draft when it is saved, so that an airport database update cannot change a route. */
export interface RouteCoverage {
  shape: RouteShape;
  /** Every airport to fetch: those the geometry names, in flight order, then nearby and added ones. */
  airportIcaos: string[];
  /** Every FIR to fetch, in the order crossed, then added ones. */
  firIds: string[];
}

export interface Route extends RouteDraft, RouteCoverage {
  id: string;
  sortIndex: number;
  filter: Filter;
  flight: FlightDetails | null;
  lastViewedAt: Timestamp | null;
  createdAt: Timestamp;
}
