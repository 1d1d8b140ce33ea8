import type { Position } from '@/domain/geo/sphere';
import type { Timestamp } from '@/domain/time/time';

/** Levels are in hundreds of feet. */
const MAX_LEVEL_ABOVE_GROUND = 20;
const ICAO_TRANSITION_LEVEL = 75;
const US_TRANSITION_LEVEL = 180;

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function formatAngle(degrees: number, degreeDigitCount: number, hasSeconds: boolean): string {
  const totalSeconds = Math.round(Math.abs(degrees) * 3600);
  const totalMinutes = hasSeconds ? Math.floor(totalSeconds / 60) : Math.round(totalSeconds / 60);
  const seconds = hasSeconds ? padNumber(totalSeconds % 60, 2) : '';
  return `${padNumber(Math.floor(totalMinutes / 60), degreeDigitCount)}${padNumber(totalMinutes % 60, 2)}${seconds}`;
}

/** Examples: `461520N 0074510E`, or `4615N00745E` without seconds and separator. */
export function formatPosition({ lat, lon }: Position, { hasSeconds = true, separator = ' ' } = {}): string {
  const latitude = `${formatAngle(lat, 2, hasSeconds)}${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${formatAngle(lon, 3, hasSeconds)}${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}${separator}${longitude}`;
}

/** Example: `2703010900`. */
export function formatDateTimeGroup(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString().replace(/\D/g, '').slice(2, 12);
}

/** Examples: `SFC`, `400FT AGL`, `4500FT AMSL`, `FL115`. */
export function formatLevel(level: number, isDomestic = false): string {
  if (level === 0) return 'SFC';
  if (level <= MAX_LEVEL_ABOVE_GROUND) return `${level * 100}FT AGL`;
  if (level >= (isDomestic ? US_TRANSITION_LEVEL : ICAO_TRANSITION_LEVEL)) return `FL${padNumber(level, 3)}`;
  return isDomestic ? `${level * 100}FT` : `${level * 100}FT AMSL`;
}
