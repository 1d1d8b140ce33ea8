import type { Position } from '@/domain/geo/sphere';
import type { Notam, Severity } from '@/domain/notam/notam';

/** `approximate` is a Q-line circle. `unknown` is one that stands in for a shape that could not be read. */
export type AreaPrecision = 'exact' | 'approximate' | 'unknown';

/** Whether a NOTAM is in force at the time that the map shows: now, or during the flight. */
export type EffectPredicate = (notam: Notam) => boolean;

/** Each edge of `points` runs the short way round the world. */
interface BaseShape {
  id: string;
  points: Position[];
}

export interface LineShape extends BaseShape {
  type: 'line';
  role: 'track' | 'alternateLeg' | 'fir' | 'routeFir';
}

export interface CorridorShape extends BaseShape {
  type: 'corridor';
  holes: Position[][];
}

export interface AreaShape extends BaseShape {
  type: 'area';
  /** Every NOTAM with this outline. The first one decides the appearance. */
  notams: Notam[];
  severity: Severity;
  precision: AreaPrecision;
  isInEffect: boolean;
  /** Covers much of the view, where overlapping fills would hide the base map. */
  isLarge: boolean;
  isSelected: boolean;
}

export type MapShape = LineShape | CorridorShape | AreaShape;

interface BaseMarker {
  id: string;
  position: Position;
}

/** A pin for one NOTAM, or a cluster for several. */
export interface NotamMarker extends BaseMarker {
  type: 'notams';
  notams: Notam[];
  /** Positions that bound the marker's NOTAMs. */
  extent: Position[];
  /** Of the NOTAMs in effect. Null when none is. */
  severity: Severity | null;
  isSelected: boolean;
}

export interface AirportMarker extends BaseMarker {
  type: 'airport';
  code: string;
  notams: Notam[];
  /** Of the airport's own NOTAMs in effect. Null when none is. */
  severity: Severity | null;
  isNeverLoaded: boolean;
  /** One of the airport's own NOTAMs is selected. */
  isSelected: boolean;
  /** Other NOTAMs, whose markers the label would cover. */
  nearby: NotamMarker | null;
}

export interface FirMarker extends BaseMarker {
  type: 'fir';
  code: string;
  isOnRoute: boolean;
}

export interface DotMarker extends BaseMarker {
  type: 'dot';
  role: 'airport' | 'waypoint' | 'device';
}

type FixedMarker = AirportMarker | FirMarker | DotMarker;
export type MapMarker = NotamMarker | FixedMarker;

/** Everything that a map view draws. */
export interface MapOverlays {
  /** From bottom to top. */
  shapes: MapShape[];
  /** Never clustered. */
  fixedMarkers: FixedMarker[];
  /** The view clusters those that overlap, with `getClusterOptions` and `mergeMarkers`. */
  notamMarkers: NotamMarker[];
}

/** Each overlay is a native object. With the route's own few shapes these limits add up to at most 300. */
export const OVERLAY_LIMITS = {
  areas: 60,
  notamMarkers: 110,
  airports: 50,
  firLines: 60,
  firLabels: 10,
} as const;
