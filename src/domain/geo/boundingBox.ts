import {
  getDistanceNm,
  interpolateGreatCircle,
  NM_PER_DEGREE,
  normalizeLongitude,
  type Position,
  RADIANS_PER_DEGREE,
} from './sphere';

/** In degrees. Never crosses the antimeridian, so `west` is at most `east`. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

const SAMPLE_SPACING_NM = 50;
/** A point of the path is within half a spacing of a sample, and a sample within one spacing of a centre. */
const MAX_CENTER_DISTANCE_NM = 1.5 * SAMPLE_SPACING_NM;

/** Returns two boxes for a circle that crosses the antimeridian, otherwise one. */
function getCircleBoxes(center: Position, radiusNm: number): BoundingBox[] {
  const radiusDegrees = radiusNm / NM_PER_DEGREE;
  const south = center.lat - radiusDegrees;
  const north = center.lat + radiusDegrees;
  const latitudeBand = { south, north, west: -180, east: 180 };
  if (south <= -90 || north >= 90) return [latitudeBand];

  const sinHalfWidth =
    Math.sin(radiusDegrees * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const halfWidthDegrees = Math.asin(sinHalfWidth) / RADIANS_PER_DEGREE;
  const west = normalizeLongitude(center.lon - halfWidthDegrees);
  const east = normalizeLongitude(center.lon + halfWidthDegrees);
  if (west <= east) return [{ south, north, west, east }];
  return [
    { ...latitudeBand, west },
    { ...latitudeBand, east },
  ];
}

/** Returns boxes that together contain every position within `bufferNm` of `path`. */
export function getCoveringBoxes(path: readonly Position[], bufferNm: number): BoundingBox[] {
  const samples = path.flatMap((from, index) =>
    interpolateGreatCircle(from, path[index + 1] ?? from, SAMPLE_SPACING_NM),
  );
  const centers: Position[] = [];
  for (const sample of samples) {
    const lastCenter = centers.at(-1);
    if (!lastCenter || getDistanceNm(lastCenter, sample) > SAMPLE_SPACING_NM) centers.push(sample);
  }
  return centers.flatMap((center) => getCircleBoxes(center, bufferNm + MAX_CENTER_DISTANCE_NM));
}
