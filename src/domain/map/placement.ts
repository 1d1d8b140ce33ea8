import type { Area, CircleArea } from '@/domain/area/area';
import { getDistanceNm, type Position } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';

import type { AreaPrecision } from './overlays';

export interface PlacedArea {
  area: Area;
  precision: AreaPrecision;
}

/** Where a NOTAM is drawn. With no areas, no points and `isAtAirport` false, it cannot be drawn. */
export interface Placement {
  areas: PlacedArea[];
  points: Position[];
  isAtAirport: boolean;
}

/** The Q-line of an aerodrome NOTAM repeats the aerodrome's position, with this radius by default. */
const DEFAULT_AERODROME_RADIUS_NM = 5;
/** Airspace restrictions and warnings: `QRTCA`, `QWPLW`. */
const RESTRICTION_OR_WARNING_CODE = /^Q[RW]/;

function getQLinePosition({ lat, lon, isFirWide }: Notam): Position | null {
  return lat === null || lon === null || isFirWide ? null : { lat, lon };
}

function isNearAirport(position: Position, airport: Position | null): boolean {
  return airport !== null && getDistanceNm(position, airport) <= DEFAULT_AERODROME_RADIUS_NM;
}

/** Most Q-line radii are nominal. Only those that stand for the extent of something are drawn. */
function isExtentCircle(notam: Notam, circle: CircleArea, airport: Position | null): boolean {
  if (notam.hasUnknownShape) return true;
  if (notam.areas.length > 0) return false;
  if (RESTRICTION_OR_WARNING_CODE.test(notam.qCode ?? '')) return true;
  if (isNearAirport(circle.center, airport)) return false;
  return notam.category === 'airspace' || (airport === null && notam.textPositions.length === 0);
}

export function getPlacement(notam: Notam, airport: Position | null): Placement {
  if (notam.isChecklist) return { areas: [], points: [], isAtAirport: false };

  const areas = notam.areas.map((area): PlacedArea => ({ area, precision: 'exact' }));
  const center = getQLinePosition(notam);
  if (center && notam.radiusNm) {
    const circle: CircleArea = { type: 'circle', center, radiusNm: notam.radiusNm };
    const precision = notam.hasUnknownShape ? 'unknown' : 'approximate';
    if (isExtentCircle(notam, circle, airport)) areas.push({ area: circle, precision });
  }

  const hasGeometry = areas.length > 0 || notam.textPositions.length > 0;
  const points = !hasGeometry && center && !isNearAirport(center, airport) ? [center] : notam.textPositions;
  const isUnplaced = areas.length === 0 && points.length === 0;
  return { areas, points, isAtAirport: airport !== null && (isUnplaced || notam.closure !== null) };
}

export function isDrawable({ areas, points, isAtAirport }: Placement): boolean {
  return isAtAirport || areas.length > 0 || points.length > 0;
}

/** Tells the pilot how the drawing differs from the NOTAM, or returns null when it does not. */
export function describePlacement(notam: Notam, airport: Position | null): string | null {
  const placement = getPlacement(notam, airport);
  if (notam.isChecklist) return 'Checklist';
  if (notam.isFirWide) return 'Applies to the whole FIR';
  if (notam.hasUnknownShape) return 'Shape unknown, read the text';
  if (!isDrawable(placement)) return 'Position unknown, read the text';
  return placement.areas.some(({ precision }) => precision === 'approximate') ? 'Approximate area' : null;
}
