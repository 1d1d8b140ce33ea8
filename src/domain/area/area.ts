import type { Position } from '@/domain/geo/sphere';

export interface CircleArea {
  type: 'circle';
  center: Position;
  radiusNm: number;
}

/** An open ring: the last point connects to the first. Longitudes are in [-180, 180]. */
export interface PolygonArea {
  type: 'polygon';
  points: Position[];
}

export type Area = CircleArea | PolygonArea;

/** The geometry that a NOTAM's text describes. */
export interface TextGeometry {
  /** Areas that agree with the Q-line circle. Arcs and corridors are approximated by polygons. */
  areas: Area[];
  /** Coordinates in the text that belong to none of `areas`, such as obstacle positions. */
  textPositions: Position[];
  /** The text has a coordinate or an area that is unreadable or contradicts the Q-line circle. */
  hasUnknownShape: boolean;
}

/** Any one position of `geometry`, or null when it has none. */
export function getFirstPosition({ areas, textPositions }: TextGeometry): Position | null {
  const area = areas[0];
  return (area?.type === 'circle' ? area.center : area?.points[0]) ?? textPositions[0] ?? null;
}
