import type { Position } from '@/domain/geo/sphere';

/** Each pattern captures degrees, minutes, seconds and the decimals of a second, as far as it has them. */
interface Notation {
  /** Matches the end of its input, because a list number or a height can precede a latitude. */
  latitude: RegExp;
  longitude: RegExp;
}

/** Both halves must have the same notation, which is how `1.461530N 0074530E` is read as point 1. */
const NOTATIONS: Notation[] = [
  // 472730.5N 0083254.1E
  {
    latitude: /(?<!\d)(\d\d)(\d\d)(\d\d)(?:[.,](\d{1,6}))?$/,
    longitude: /^(\d{2,3})(\d\d)(\d\d)(?:[.,](\d+))?$/,
  },
  // 4615N 00745E, 4615.51N 00745.90E
  { latitude: /(?<!\d)(\d\d)(\d\d(?:\.\d+)?)$/, longitude: /^(\d{2,3})(\d\d(?:\.\d+)?)$/ },
  // 47.4585N 008.5483E
  { latitude: /(?<!\d)(\d\d?\.\d+)°?$/, longitude: /^(\d{1,3}\.\d+)°?$/ },
  // 47 27 30N 008 32 54E, 47°27'30.5"N 8°32'54.1"E
  {
    latitude: /(?<!\d)(\d\d?)\D{1,4}(\d\d?)[^\d.]{1,4}(\d\d?)(?:[.,](\d+))?\D{0,3}$/,
    longitude: /^(\d{1,3})\D{1,4}(\d\d?)[^\d.]{1,4}(\d\d?)(?:[.,](\d+))?\D{0,3}$/,
  },
  // 47.27.30N 008.32.54E, 47.27.30.50N 8.32.54.10E
  {
    latitude: /(?<!\d)(\d\d)\.(\d\d)\.(\d\d)(?:\.(\d+))?$/,
    longitude: /^(\d{1,3})\.(\d\d)\.(\d\d)(?:\.(\d+))?$/,
  },
  // 47 27.51N 008 32.90E
  {
    latitude: /(?<!\d)(\d\d?)[^\d.]{1,4}(\d\d(?:\.\d+)?)\D?$/,
    longitude: /^(\d{1,3})[^\d.]{1,4}(\d\d(?:\.\d+)?)\D?$/,
  },
  // 47273050N 008325410E, in which the decimal point of the seconds is not written
  { latitude: /(?<!\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, longitude: /^(\d{3})(\d\d)(\d\d)(\d\d)$/ },
  { latitude: /(?<!\d)(\d\d)(\d\d)(\d\d)(\d)$/, longitude: /^(\d{3})(\d\d)(\d\d)(\d)$/ },
];

/** Unsigned degrees. */
interface ParsedAngles extends Position {
  /** The index in `latitudeText` at which the latitude starts. */
  latitudeIndex: number;
}

const WHITESPACE = /\s+/g;
/** Example: the second space in `PSN 4727 30`. */
const LAST_WHITESPACE = /\s+(?=\S*$)/;
/** Degrees, then minutes with four decimals and no decimal point. Example: `008 329012`. */
const UNPUNCTUATED_MINUTES = /^(\d{2,3}) (\d\d)(\d{4})$/;

function convertToDegrees(match: RegExpExecArray, maxDegrees: number): number | null {
  const minutes = Number(match[2] ?? 0);
  const seconds = Number(match[4] ? `${match[3]}.${match[4]}` : (match[3] ?? 0));
  const degrees = Number(match[1]) + minutes / 60 + seconds / 3600;
  // Exactly 60 results from rounding, and is common.
  return minutes <= 60 && seconds <= 60 && degrees <= maxDegrees ? degrees : null;
}

function matchNotation(latitudeText: string, longitudeText: string): ParsedAngles | null {
  for (const notation of NOTATIONS) {
    const longitudeMatch = notation.longitude.exec(longitudeText);
    const latitudeMatch = longitudeMatch && notation.latitude.exec(latitudeText);
    if (!longitudeMatch || !latitudeMatch) continue;
    const lat = convertToDegrees(latitudeMatch, 90);
    const lon = convertToDegrees(longitudeMatch, 180);
    return lat === null || lon === null ? null : { lat, lon, latitudeIndex: latitudeMatch.index };
  }
  return null;
}

/** Parses the two halves of a coordinate, without their hemisphere letters. Returns null when they are unreadable. */
export function parseAngles(latitudeText: string, longitudeText: string): ParsedAngles | null {
  const latitude = latitudeText.trimEnd();
  const longitude = longitudeText.trimEnd();
  const angles = matchNotation(latitude, longitude);
  if (angles) return angles;

  if (UNPUNCTUATED_MINUTES.test(latitude) && UNPUNCTUATED_MINUTES.test(longitude)) {
    const insertDecimalPoint = (text: string): string => text.replace(UNPUNCTUATED_MINUTES, '$1$2.$3');
    return matchNotation(insertDecimalPoint(latitude), insertDecimalPoint(longitude));
  }
  // A line wrap can split either half.
  const joinedLongitude = longitude.replace(WHITESPACE, '');
  return (
    matchNotation(latitude, joinedLongitude) ??
    matchNotation(latitude.replace(LAST_WHITESPACE, ''), joinedLongitude)
  );
}
