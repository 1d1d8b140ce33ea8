import type { Area } from '@/domain/area/area';
import { getDistanceNm, type Position } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';

import type { AreaPrecision } from './overlays';

export interface PlacedArea {
  area: Area;
  precision: AreaPrecision;
}

/** Where a NOTAM is drawn. */
export interface Placement {
  areas: PlacedArea[];
  points: Position[];
  /** A Q-line circle so large that it would cover a map of many NOTAMs. Only the NOTAM's own map draws it. */
  wideArea: PlacedArea | null;
  isAtAirport: boolean;
}

/** The Q-line of an aerodrome NOTAM repeats the aerodrome's position, with this radius by default. */
const DEFAULT_AERODROME_RADIUS_NM = 5;
/** The largest Q-line circles that are drawn among other NOTAMs. */
const MAX_RADIUS_NM = { criticalOrUnknown: 60, other: 30 };
/** Airspace restrictions and warnings: `QRTCA`, `QWPLW`. */
const RESTRICTION_OR_WARNING_CODE = /^Q[RW]/;

function getQLinePosition({ lat, lon, isFirWide }: Notam): Position | null {
  return lat === null || lon === null || isFirWide ? null : { lat, lon };
}

function isNearAirport(position: Position, airport: Position | null): boolean {
  return airport !== null && getDistanceNm(position, airport) <= DEFAULT_AERODROME_RADIUS_NM;
}

/** Most Q-line radii are nominal. Only those that stand for the extent of something are drawn. */
function isExtentCircle(notam: Notam, center: Position, airport: Position | null): boolean {
  if (notam.hasUnknownShape) return true;
  if (notam.areas.length > 0) return false;
  if (RESTRICTION_OR_WARNING_CODE.test(notam.qCode ?? '')) return true;
  if (isNearAirport(center, airport)) return false;
  return notam.category === 'airspace' || (airport === null && notam.textPositions.length === 0);
}

function getQLineArea(notam: Notam, airport: Position | null): PlacedArea | null {
  const center = getQLinePosition(notam);
  if (!center || !notam.radiusNm || !isExtentCircle(notam, center, airport)) return null;
  return {
    area: { type: 'circle', center, radiusNm: notam.radiusNm },
    precision: notam.hasUnknownShape ? 'unknown' : 'approximate',
  };
}

function hasWideRadius({ radiusNm, severity, hasUnknownShape }: Notam): boolean {
  const isCriticalOrUnknown = severity === 'critical' || hasUnknownShape;
  return (radiusNm ?? 0) > (isCriticalOrUnknown ? MAX_RADIUS_NM.criticalOrUnknown : MAX_RADIUS_NM.other);
}

export function getPlacement(notam: Notam, airport: Position | null): Placement {
  if (notam.isChecklist) return { areas: [], points: [], wideArea: null, isAtAirport: false };

  const areas = notam.areas.map((area): PlacedArea => ({ area, precision: 'exact' }));
  const qLineArea = getQLineArea(notam, airport);
  const wideArea = hasWideRadius(notam) ? qLineArea : null;
  if (qLineArea && !wideArea) areas.push(qLineArea);

  const center = getQLinePosition(notam);
  const hasGeometry = areas.length > 0 || wideArea !== null || notam.textPositions.length > 0;
  const points = !hasGeometry && center && !isNearAirport(center, airport) ? [center] : notam.textPositions;
  const isUnplaced = areas.length === 0 && points.length === 0;
  return { areas, points, wideArea, isAtAirport: airport !== null && (isUnplaced || notam.closure !== null) };
}

export function isDrawable({ areas, points, wideArea, isAtAirport }: Placement): boolean {
  return isAtAirport || wideArea !== null || areas.length > 0 || points.length > 0;
}

/** Tells the pilot how the drawing differs from the NOTAM, or returns null when it does not. */
export function describePlacement(notam: Notam, airport: Position | null): string | null {
  const placement = getPlacement(notam, airport);
  if (notam.isChecklist) return 'Checklist';
  if (notam.isFirWide) return 'Applies to the whole FIR';
  if (notam.hasUnknownShape) return 'Shape unknown, read the text';
  if (placement.wideArea) return `Approximate area, ${notam.radiusNm} nm radius`;
  if (!isDrawable(placement)) return 'Position unknown, read the text';
  return placement.areas.some(({ precision }) => precision === 'approximate') ? 'Approximate area' : null;
}
