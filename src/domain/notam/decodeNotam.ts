import { type CircleArea, getFirstPosition } from '@/domain/area/area';
import { hasFirWideWording } from '@/domain/area/firWideWording';
import { parseTextGeometry } from '@/domain/area/parseTextGeometry';
import type { Position } from '@/domain/geo/sphere';
import { findScheduleText } from '@/domain/schedule/findScheduleText';
import { parseSchedule } from '@/domain/schedule/parseSchedule';
import type { Timestamp } from '@/domain/time/time';

import { getDuplicateKey } from './duplicateKey';
import { readLimits } from './limits';
import { readMessage } from './message';
import { normalizeBody } from './normalizeBody';
import type { Notam, Withdrawal } from './notam';
import { getNotamKey } from './notamKey';
import type { NotamRecord } from './notamRecord';
import { type QLine, readQLine } from './qLine';
import { interpretNotam } from './summary/interpretNotam';
import { isUsNotice } from './usNotice';
import { parseNotamTime, readValidityTimes } from './validityTimes';

/** Increment when the output of `decodeNotam` changes, so that stored records are decoded again. */
export const DECODER_VERSION = 2;

const MISSING_NOTAM_ID = 'No number';

export interface DecodeOptions {
  /** The `Airport.icao` or `Fir.id` that was requested. */
  location: string;
  fetchedAt: Timestamp;
  /** Gives sunrise and sunset for a notice without a position of its own. */
  airportPosition: Position | null;
}

/** The circle of a US notice is centred on its airport, so it cannot confirm or contradict an area. */
function getReferenceCircle(record: NotamRecord, { center, radiusNm }: QLine): CircleArea | null {
  return center && radiusNm && !isUsNotice(record) ? { type: 'circle', center, radiusNm } : null;
}

function readWithdrawal(record: NotamRecord, fetchedAt: Timestamp): Withdrawal | null {
  const withdrawnAt = parseNotamTime(record.cancellationDate);
  return withdrawnAt !== null && withdrawnAt <= fetchedAt
    ? { reason: 'cancelled', withdrawnAt, byNotamId: null }
    : null;
}

/** Decodes any record without throwing: whatever is unreadable becomes null, and the text is kept. */
export function decodeNotam(
  record: NotamRecord,
  { location, fetchedAt, airportPosition }: DecodeOptions,
): Notam {
  const message = readMessage(record);
  const { text, messageType, referencedNotamId, notamId = MISSING_NOTAM_ID } = message;
  const qLine = readQLine(message.items.Q, record);
  const times = readValidityTimes(record, message, fetchedAt);
  const { effectiveStart, effectiveEnd } = times;
  const { lowerLimit, upperLimit } = readLimits(record, message, qLine);
  const geometry = parseTextGeometry(text, getReferenceCircle(record, qLine));
  const schedule = findScheduleText({
    scheduleField: record.schedule,
    itemD: message.items.D,
    body: text,
    isUsNotice: isUsNotice(record),
  });
  const position = qLine.center ?? getFirstPosition(geometry) ?? airportPosition;
  const isDecoded = !record.isMalformed;
  const body = normalizeBody(record, text, schedule);
  const interpretation = interpretNotam(body, {
    qCode: qLine.qCode,
    upperLimit,
    messageType,
    referencedNotamId,
    isDecoded,
  });
  // Fields are copied by name: spreading several objects into one is measurably slower.
  return {
    key: getNotamKey(record, location),
    duplicateKey: getDuplicateKey(record, message, { effectiveStart, effectiveEnd, schedule, body }),
    notamId,
    location,
    issuer: record.issuer ?? '',
    format: message.format,
    messageType,
    referencedNotamId,
    issuedAt: times.issuedAt,
    fetchedAt,
    withdrawal: readWithdrawal(record, fetchedAt),
    firId: qLine.firId,
    qCode: qLine.qCode,
    traffic: qLine.traffic,
    purpose: qLine.purpose,
    scope: qLine.scope,
    effectiveStart,
    hasUnreadableStart: times.hasUnreadableStart,
    effectiveEnd,
    isPermanent: times.isPermanent,
    isEstimatedEnd: times.isEstimatedEnd,
    schedule,
    parsedSchedule: schedule ? parseSchedule(schedule, { effectiveStart, effectiveEnd, position }) : null,
    lowerLimit,
    upperLimit,
    lat: qLine.center?.lat ?? null,
    lon: qLine.center?.lon ?? null,
    radiusNm: qLine.radiusNm,
    isFirWide: qLine.isFirWide || hasFirWideWording(text),
    areas: geometry.areas,
    textPositions: geometry.textPositions,
    hasUnknownShape: geometry.hasUnknownShape,
    text,
    rawText: message.rawText,
    isDecoded,
    category: interpretation.category,
    summary: interpretation.summary,
    severity: interpretation.severity,
    closure: interpretation.closure,
    closedRunways: interpretation.closedRunways,
    isChecklist: interpretation.isChecklist,
    isTrigger: interpretation.isTrigger,
  };
}
