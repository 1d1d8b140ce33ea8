export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_NM = 3440.065;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const NM_PER_DEGREE = EARTH_RADIUS_NM * RADIANS_PER_DEGREE;

/** Wraps a longitude, or a difference of longitudes, into [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Haversine distance. */
export function getDistanceNm(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial true bearing of the great circle, in [0, 360). */
export function getBearingDegrees(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The position `distanceNm` along the great circle that leaves `from` on `bearingDegrees`. */
export function getDestination(from: Position, bearingDegrees: number, distanceNm: number): Position {
  const angle = distanceNm / EARTH_RADIUS_NM;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const sinLat =
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude(from.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Evenly spaced positions on the great circle, at most `maxSpacingNm` apart, with both endpoints. */
export function interpolateGreatCircle(from: Position, to: Position, maxSpacingNm: number): Position[] {
  const distanceNm = getDistanceNm(from, to);
  const bearingDegrees = getBearingDegrees(from, to);
  const segmentCount = Math.max(1, Math.ceil(distanceNm / maxSpacingNm));
  const interior = Array.from({ length: segmentCount - 1 }, (_, index) =>
    getDestination(from, bearingDegrees, (distanceNm * (index + 1)) / segmentCount),
  );
  return [from, ...interior, to];
}
