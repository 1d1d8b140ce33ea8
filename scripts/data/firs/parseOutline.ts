import { range } from 'es-toolkit';

import { getDestination, type Position } from '@/domain/geo/sphere';

import type { Outline } from './firDefinition';
import { splitAtAntimeridian, type Point, type Polygon } from './planarGeometry';

const CORNER = /^(\d{2})([0-5]\d)([NS])(\d{3})([0-5]\d)([EW])$/; // 5130N00200E
const CIRCLE_STEP_DEGREES = 10;

function parseCorner(corner: string): Position {
  const [, latDegrees, latMinutes, latHemisphere, lonDegrees, lonMinutes, lonHemisphere] =
    CORNER.exec(corner) ?? [];
  const lat = Number(latDegrees) + Number(latMinutes) / 60;
  const lon = Number(lonDegrees) + Number(lonMinutes) / 60;
  if (!(lat <= 90 && lon <= 180)) {
    throw new RangeError(`corner must be a position such as 5130N00200E, received "${corner}"`);
  }
  return { lat: latHemisphere === 'S' ? -lat : lat, lon: lonHemisphere === 'W' ? -lon : lon };
}

function getCorners(outline: Outline): Position[] {
  if (typeof outline === 'string') return outline.trim().split(/\s+/).map(parseCorner);

  const center = parseCorner(outline.center);
  return range(0, 360, CIRCLE_STEP_DEGREES).map((bearing) =>
    getDestination(center, bearing, outline.radiusNm),
  );
}

export function parseOutline(outline: Outline): Polygon[] {
  const ring = getCorners(outline).map(({ lat, lon }): Point => [lon, lat]);
  return splitAtAntimeridian([ring]);
}
