import { EARTH_RADIUS_NM, getDistanceNm, type Position, RADIANS_PER_DEGREE } from './sphere';

/** Locates the point of a path that is nearest to a position. */
export interface PathProjection {
  /** From the position to the nearest point. */
  distanceNm: number;
  /** From the start of the path to the nearest point. */
  alongTrackNm: number;
}

export type PathProjector = (position: Position) => PathProjection;

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The arc `start · cos(t) + tangent · sin(t)`, for `t` from 0 to the leg's angle. */
interface Leg {
  start: Vector;
  /** The zero vector when the leg has no length. */
  tangent: Vector;
  cosAngle: number;
  sinAngle: number;
  offsetNm: number;
}

/** Below this sine the endpoints coincide or are antipodal, and the direction of a leg is undefined. */
const MIN_SIN_ANGLE = 1e-7;

function convertToVector({ lat, lon }: Position): Vector {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: cosLat * Math.cos(lon * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Each position starts one leg, so the last leg has no length. */
function createLegs(path: readonly Position[]): Leg[] {
  let offsetNm = 0;
  return path.map((from, index) => {
    const to = path[index + 1] ?? from;
    const lengthNm = getDistanceNm(from, to);
    const cosAngle = Math.cos(lengthNm / EARTH_RADIUS_NM);
    const sinAngle = Math.sin(lengthNm / EARTH_RADIUS_NM);
    const start = convertToVector(from);
    const end = convertToVector(to);
    const scale = sinAngle < MIN_SIN_ANGLE ? 0 : 1 / sinAngle;
    const tangent = {
      x: (end.x - start.x * cosAngle) * scale,
      y: (end.y - start.y * cosAngle) * scale,
      z: (end.z - start.z * cosAngle) * scale,
    };
    const leg = { start, tangent, cosAngle, sinAngle, offsetNm };
    offsetNm += lengthNm;
    return leg;
  });
}

/**
 * Prepares a great-circle polyline of one or more positions for many queries. A leg costs two dot products,
 * and unit vectors need no special case at a pole or the antimeridian.
 */
export function createPathProjector(path: readonly Position[]): PathProjector {
  const legs = createLegs(path);
  return (position) => {
    const { x, y, z } = convertToVector(position);
    let maxCosDistance = -1;
    let alongTrackNm = 0;
    for (const { start, tangent, cosAngle, sinAngle, offsetNm } of legs) {
      const alongStart = x * start.x + y * start.y + z * start.z;
      const alongTangent = x * tangent.x + y * tangent.y + z * tangent.z;
      const isAbeam = alongTangent > 0 && alongStart * sinAngle >= alongTangent * cosAngle;
      const cosDistance = isAbeam ? Math.hypot(alongStart, alongTangent) : alongStart;
      if (cosDistance > maxCosDistance) {
        maxCosDistance = cosDistance;
        alongTrackNm = offsetNm + (isAbeam ? EARTH_RADIUS_NM * Math.atan2(alongTangent, alongStart) : 0);
      }
    }
    return { distanceNm: EARTH_RADIUS_NM * Math.acos(Math.min(1, maxCosDistance)), alongTrackNm };
  };
}
