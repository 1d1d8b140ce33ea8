import type { Position } from '@/domain/geo/sphere';

import { parseAngles } from './parseAngles';

export interface TextCoordinate {
  /** Null when the coordinate is unreadable, as with 77 minutes or a missing digit. */
  position: Position | null;
  /** The text between the previous coordinate, or the start, and this one. */
  textBefore: string;
  /** The text between this coordinate and the next one, or the end. */
  textAfter: string;
}

interface CoordinateMatch {
  position: Position | null;
  startIndex: number;
  endIndex: number;
}

const MAX_ANGLE_LENGTH = 24;

/** Between the halves of a coordinate. Examples: `, `, ` LONGITUDE: `. */
const HALF_SEPARATOR = /[\s,./;:-]{0,6}(?:(?:LON[A-Z]{0,6}|AND)[\s.:]{0,3})?/.source;
/** Examples: `0083254.1`, `8°32'54"`, `008DEG32'54''`. */
const ANGLE = /\d(?:[\d\s.,:/°º'’′"”″-]|DEG){3,23}/.source;
/** The part between the hemisphere letters: `N 0083254E` in `472730N 0083254E`, `N472730 E` in `N472730 E0083254`. */
const HEMISPHERE_PAIR = new RegExp(`[NS]${HALF_SEPARATOR}(${ANGLE})[EW]`, 'g');
/** The end of a latitude, whether readable or not. Examples: `47273`, `27'30"`. */
const LATITUDE_ENDING = /(?:\d{4,}(?:[.,]\d+)?|\d['’"”]+)\s?$/;
/** A longitude after its hemisphere letter. Examples: `0083254.1`, `008 32 54`, `008 329012`. */
const LEADING_LONGITUDE = /^\s?(\d{1,3}(?: \d{6}|(?:[\s°º'’:-]{1,2}\d\d(?!\d)){1,2}|\d*)(?:\.\d+)?)["”'’]?/;
/** Example: ` / ` after the latitude in `N472730 / E0083254`. */
const FINAL_SEPARATOR = /[\s,/-]+$/;
const LETTER = /[A-Z]/;

function applyHemispheres(angles: Position | null, hemispherePair: string): Position | null {
  if (!angles || (angles.lat === 0 && angles.lon === 0)) return null;
  return {
    lat: hemispherePair.startsWith('S') ? -angles.lat : angles.lat,
    lon: hemispherePair.endsWith('W') ? -angles.lon : angles.lon,
  };
}

/** Reads `472730N 0083254E`. The latitude starts at or after `minIndex`. */
function readHemisphereLast(text: string, pair: RegExpExecArray, minIndex: number): CoordinateMatch | null {
  const windowIndex = Math.max(minIndex, pair.index - MAX_ANGLE_LENGTH);
  const latitudeText = text.slice(windowIndex, pair.index);
  const angles = parseAngles(latitudeText, pair[1] ?? '');
  const latitudeIndex = angles?.latitudeIndex ?? latitudeText.search(LATITUDE_ENDING);
  if (latitudeIndex < 0) return null;
  return {
    position: applyHemispheres(angles, pair[0]),
    startIndex: windowIndex + latitudeIndex,
    endIndex: pair.index + pair[0].length,
  };
}

/** Reads `N472730 E0083254`. */
function readHemisphereFirst(text: string, pair: RegExpExecArray): CoordinateMatch | null {
  const pairEndIndex = pair.index + pair[0].length;
  const longitudeMatch = LEADING_LONGITUDE.exec(text.slice(pairEndIndex, pairEndIndex + MAX_ANGLE_LENGTH));
  const longitudeText = longitudeMatch?.[1] ?? '';
  // Shorter numbers are designators, as in `STANDS N101, E102`.
  if (!longitudeMatch || longitudeText.length < 5 || LETTER.test(text.charAt(pair.index - 1))) return null;
  const angles = parseAngles((pair[1] ?? '').replace(FINAL_SEPARATOR, ''), longitudeText);
  return {
    position: applyHemispheres(angles, pair[0]),
    startIndex: pair.index,
    endIndex: pairEndIndex + longitudeMatch[0].length,
  };
}

function findMatches(text: string): CoordinateMatch[] {
  const matches: CoordinateMatch[] = [];
  for (let pair = HEMISPHERE_PAIR.exec(text); pair; pair = HEMISPHERE_PAIR.exec(text)) {
    const usualMatch = readHemisphereLast(text, pair, matches.at(-1)?.endIndex ?? 0);
    const match = usualMatch?.position ? usualMatch : (readHemisphereFirst(text, pair) ?? usualMatch);
    if (match) matches.push(match);
  }
  return matches;
}

/** Every coordinate of `text`, in order. */
export function findCoordinates(text: string): TextCoordinate[] {
  return findMatches(text).map(({ position, startIndex, endIndex }, index, matches) => ({
    position,
    textBefore: text.slice(index > 0 ? matches[index - 1]?.endIndex : 0, startIndex),
    textAfter: text.slice(endIndex, matches[index + 1]?.startIndex),
  }));
}
