import {
  getBearingDegrees,
  getDestination,
  getDistanceNm,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/domain/geo/sphere';

export type ArcDirection = 'clockwise' | 'counterclockwise' | 'shortest';

interface Arc {
  center: Position;
  start: Position;
  end: Position;
  direction: ArcDirection;
}

const ARC_STEP_DEGREES = 6;
const CORNER_STEP_DEGREES = 30;
/** The ends of an arc may differ this much in their distance from its centre. */
const RADIUS_TOLERANCE = { ratio: 0.2, nm: 0.5 };
/** Limits the inner corner of a sharp turn, as a multiple of the half-width. */
const MAX_MITER_RATIO = 2;

function getClockwiseDegrees(fromBearing: number, toBearing: number): number {
  return (toBearing - fromBearing + 720) % 360;
}

/** The positions between the ends of `arc`. Returns null when the ends are not on one circle around its centre. */
export function traceArc({ center, start, end, direction }: Arc): Position[] | null {
  const startRadiusNm = getDistanceNm(center, start);
  const radiusChangeNm = getDistanceNm(center, end) - startRadiusNm;
  if (Math.abs(radiusChangeNm) > startRadiusNm * RADIUS_TOLERANCE.ratio + RADIUS_TOLERANCE.nm) return null;

  const startBearing = getBearingDegrees(center, start);
  const clockwiseDegrees = getClockwiseDegrees(startBearing, getBearingDegrees(center, end));
  const isClockwise = direction === 'shortest' ? clockwiseDegrees <= 180 : direction === 'clockwise';
  const sweepDegrees = isClockwise ? clockwiseDegrees : clockwiseDegrees - 360;
  const stepCount = Math.max(1, Math.ceil(Math.abs(sweepDegrees) / ARC_STEP_DEGREES));
  return Array.from({ length: stepCount - 1 }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return getDestination(
      center,
      startBearing + sweepDegrees * fraction,
      startRadiusNm + radiusChangeNm * fraction,
    );
  });
}

/** The left edge of a corridor at `vertex`: rounded on the outside of a turn, and one point on the inside. */
function traceLeftCorner(
  previous: Position,
  vertex: Position,
  next: Position,
  halfWidthNm: number,
): Position[] {
  const inboundBearing = getBearingDegrees(vertex, previous) + 180;
  const turnDegrees =
    previous === next ? 180 : getClockwiseDegrees(inboundBearing, getBearingDegrees(vertex, next));
  if (turnDegrees > 180) {
    const halfTurnDegrees = (360 - turnDegrees) / 2;
    const miterRatio = Math.min(MAX_MITER_RATIO, 1 / Math.cos(halfTurnDegrees * RADIANS_PER_DEGREE));
    return [getDestination(vertex, inboundBearing - 90 - halfTurnDegrees, halfWidthNm * miterRatio)];
  }
  const stepCount = Math.max(1, Math.ceil(turnDegrees / CORNER_STEP_DEGREES));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getDestination(vertex, inboundBearing - 90 + (turnDegrees * index) / stepCount, halfWidthNm),
  );
}

/** The outline of everything within `halfWidthNm` of `centerLine`, which has at least two positions. */
export function traceCorridor(centerLine: Position[], halfWidthNm: number): Position[] {
  const roundTrip = centerLine.concat(centerLine.slice(1, -1).reverse());
  return roundTrip.flatMap((vertex, index) => {
    const previous = roundTrip.at(index - 1) ?? vertex;
    const next = roundTrip[(index + 1) % roundTrip.length] ?? vertex;
    return traceLeftCorner(previous, vertex, next, halfWidthNm);
  });
}
