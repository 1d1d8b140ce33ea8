import { once } from 'es-toolkit';

import { getDistanceNm, type Position } from '@/domain/geo/sphere';

import type { CircleArea, TextGeometry } from './area';
import { findCoordinates } from './findCoordinates';
import { groupCoordinates, type LinkedCoordinate } from './groupCoordinates';
import { hasAreaWord } from './readPolygon';
import { readShapes, type Shape } from './readShapes';

/** Issuers round the Q-line circle, and often centre it on the aerodrome instead of on the area. */
const Q_LINE_TOLERANCE = { radiusRatio: 1.5, marginNm: 24 };

const SIX_DIGITS = /\d\d\d\d\d\d/;
/** One half of a coordinate whose other half is damaged. Example: `0083254E` in `472730M 0083254E`. */
const COORDINATE_HALF = /\d{6}(?:\.\d{1,4})?[NSEW](?![A-Z])/;
/** A navaid, radial and distance, which needs a navaid database to resolve. Example: `ABC350024`. */
const RADIAL_FIX = /\b[A-Z]{3}[0-3]\d{5}\b/;

function hasUnresolvedPosition(text: string): boolean {
  // Most texts fail the first test, which is the fastest.
  return SIX_DIGITS.test(text) && (COORDINATE_HALF.test(text) || RADIAL_FIX.test(text));
}

function hasAdjacentCoordinateHalf(group: LinkedCoordinate[]): boolean {
  return (
    COORDINATE_HALF.test(group[0]?.textBefore ?? '') || COORDINATE_HALF.test(group.at(-1)?.textAfter ?? '')
  );
}

function agreesWithQLine({ areas, positions }: Shape, { center, radiusNm }: CircleArea): boolean {
  const maxDistanceNm = radiusNm * Q_LINE_TOLERANCE.radiusRatio + Q_LINE_TOLERANCE.marginNm;
  const isNear = (position: Position): boolean => getDistanceNm(center, position) <= maxDistanceNm;
  // The centre of an arc can lie far outside its polygon.
  return (areas[0]?.type === 'polygon' ? areas[0].points : positions).every(isNear);
}

/** Reads the areas and positions of a NOTAM's text. An area that contradicts `qLineCircle` is not trusted. */
export function parseTextGeometry(text: string, qLineCircle: CircleArea | null): TextGeometry {
  const upperCaseText = text.toUpperCase();
  const coordinates = findCoordinates(upperCaseText);
  if (coordinates.length === 0) {
    return { areas: [], textPositions: [], hasUnknownShape: hasUnresolvedPosition(text) };
  }

  const geometry: TextGeometry = { areas: [], textPositions: [], hasUnknownShape: false };
  const groups = groupCoordinates(coordinates);
  const hasAreaWording = once(() => hasAreaWord(upperCaseText));
  readShapes(groups, hasAreaWording).forEach((shape, index) => {
    const isBesideDamagedCoordinate = hasAdjacentCoordinateHalf(groups[index] ?? []);
    const isIncomplete = isBesideDamagedCoordinate && shape.areas[0]?.type === 'polygon';
    const isTrusted = !isIncomplete && (!qLineCircle || agreesWithQLine(shape, qLineCircle));
    if (isTrusted && shape.areas.length > 0) geometry.areas.push(...shape.areas);
    else geometry.textPositions.push(...shape.positions);
    geometry.hasUnknownShape ||= shape.isUncertain || isBesideDamagedCoordinate || !isTrusted;
  });
  return geometry;
}
