import type { Position } from '@/domain/geo/sphere';

import type { Notam } from './notam';
import type { NotamRecord } from './notamRecord';
import { isUsCenterCode } from './usNotice';

export interface QLine extends Pick<
  Notam,
  'firId' | 'qCode' | 'traffic' | 'purpose' | 'scope' | 'radiusNm' | 'isFirWide'
> {
  /** Three digits. */
  lowerLevel: string | undefined;
  upperLevel: string | undefined;
  center: Position | null;
}

const FIR_WIDE_RADIUS_NM = 999;
const PLACEHOLDER_Q_CODE = 'QXXXX';

/** Examples: `EGTT`, `ZNY`. */
const FIR_ID = /^[A-Z]{3,4}$/;
/** Example: `QMRLC`. */
const Q_CODE = /^Q[A-Z]{4}$/;
/** Examples: `IV`, `NBO`, `AE`. */
const TRAFFIC = /^[IVK]{1,2}$/;
const PURPOSE = /^[NBOMK]{1,4}$/;
const SCOPE = /^[AEWK]{1,3}$/;
/** Example: `/000/115/`. */
const LEVELS = /\/(\d{3})\/(\d{3})(?:\/|$)/;
/** Example: `5130N00030W005`. */
const CIRCLE = /\b(\d\d)([0-5]\d|60)([NS])(\d{3})([0-5]\d|60)([EW])(\d{3})?/;
const WHITESPACE = /\s/g;

function keepIfValid(value: string | undefined, pattern: RegExp): string | null {
  const trimmedValue = value?.trim();
  return trimmedValue && pattern.test(trimmedValue) ? trimmedValue : null;
}

/** Issuers write 0,0 when they have no position. */
function parseCenter(circleMatch: RegExpExecArray): Position | null {
  const [, latDegrees, latMinutes, northOrSouth, lonDegrees, lonMinutes, eastOrWest] = circleMatch;
  const lat = Number(latDegrees) + Number(latMinutes) / 60;
  const lon = Number(lonDegrees) + Number(lonMinutes) / 60;
  if (lat > 90 || lon > 180 || (lat === 0 && lon === 0)) return null;
  return { lat: northOrSouth === 'S' ? -lat : lat, lon: eastOrWest === 'W' ? -lon : lon };
}

function chooseQCode(lineCode: string | null, fieldCode: string | null): string | null {
  return lineCode === null || lineCode === PLACEHOLDER_Q_CODE ? (fieldCode ?? lineCode) : lineCode;
}

/**
 * Reads item Q, and takes what it lacks from the record's fields. Fields can be empty or shifted, so each
 * is validated, and the levels and the circle are found by their shape.
 */
export function readQLine(itemQ: string | undefined, record: NotamRecord): QLine {
  const line = itemQ?.replace(WHITESPACE, '') ?? '';
  const [firId, qCode, traffic, purpose, scope] = line.split('/');
  const levelsMatch = LEVELS.exec(line);
  const circleMatch = CIRCLE.exec(line) ?? CIRCLE.exec(record.coordinates ?? '');
  // The circle of a US centre's notice is the centre's reference point, wherever the notice applies.
  const center = circleMatch && !isUsCenterCode(record.location ?? '') ? parseCenter(circleMatch) : null;
  const radiusNm = Number(circleMatch?.[7] ?? record.radius);
  return {
    firId: keepIfValid(firId, FIR_ID) ?? keepIfValid(record.affectedFir, FIR_ID),
    qCode: chooseQCode(keepIfValid(qCode, Q_CODE), keepIfValid(record.selectionCode, Q_CODE)),
    traffic: keepIfValid(traffic || record.traffic, TRAFFIC),
    purpose: keepIfValid(purpose || record.purpose, PURPOSE),
    scope: keepIfValid(scope || record.scope, SCOPE),
    lowerLevel: levelsMatch?.[1] ?? record.minimumFl,
    upperLevel: levelsMatch?.[2] ?? record.maximumFl,
    center,
    radiusNm: center && radiusNm > 0 && radiusNm < FIR_WIDE_RADIUS_NM ? radiusNm : null,
    isFirWide: radiusNm === FIR_WIDE_RADIUS_NM,
  };
}
