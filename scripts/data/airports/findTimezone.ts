import { find as findZoneNames } from 'geo-tz/all';

import type { Position } from '@/domain/geo/sphere';

const TIMEZONE_OVERRIDES: Record<string, string> = {
  // Gold Coast straddles the New South Wales border and keeps Queensland time.
  YBCG: 'Australia/Brisbane',
};

export function findTimezone(icao: string, { lat, lon }: Position): string {
  // Where zones overlap, as in Xinjiang, the last one is usually the official one.
  const timezone = TIMEZONE_OVERRIDES[icao] ?? findZoneNames(lat, lon).at(-1);
  if (!timezone) throw new Error(`No time zone contains airport ${icao} at ${lat}, ${lon}`);
  return timezone;
}
