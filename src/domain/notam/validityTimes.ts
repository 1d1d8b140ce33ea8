import type { Timestamp } from '@/domain/time/time';

import type { Message } from './message';
import type { Notam } from './notam';
import type { NotamRecord } from './notamRecord';

type ValidityTimes = Pick<
  Notam,
  'issuedAt' | 'effectiveStart' | 'hasUnreadableStart' | 'effectiveEnd' | 'isPermanent' | 'isEstimatedEnd'
>;

/** Examples: `2027-03-01T09:00:00.000Z`, `2027-03-01T09:00`. */
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
/** Example: `+02:00`. */
const UTC_OFFSET = /[+-]\d\d:\d\d$/;
/** Examples: `2703010900`, `202703010900EST`. */
const COMPACT_TIME = /^(\d\d)?(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?!\d)/;
/** Estimated, or until further notice. Examples: `2703010900 EST`, `UFN`. */
const ESTIMATED_END = /^(?:\d+[ /]?EST|UFN)/;

const FIRST_TWO_DIGIT_YEAR_OF_1900S = '90';
const LAST_DAY_OF_SHORTEST_MONTH = '28';

/** `Date.parse` moves 30 February into March instead of rejecting it. */
function hasExistingDay(isoTime: string): boolean {
  const day = isoTime.slice(8, 10);
  return day <= LAST_DAY_OF_SHORTEST_MONTH || new Date(isoTime.slice(0, 10)).getUTCDate() === Number(day);
}

function parseIsoTime(text: string): Timestamp | null {
  if (!ISO_TIME.test(text) || !hasExistingDay(text)) return null;
  const timestamp = Date.parse(text.endsWith('Z') || UTC_OFFSET.test(text) ? text : `${text}Z`);
  return Number.isNaN(timestamp) ? null : timestamp;
}

function parseCompactTime(text: string): Timestamp | null {
  const match = COMPACT_TIME.exec(text);
  if (!match) return null;
  const [, statedCentury, year = '', month, day, hour, minute] = match;
  const century = statedCentury ?? (year >= FIRST_TWO_DIGIT_YEAR_OF_1900S ? '19' : '20');
  return parseIsoTime(`${century}${year}-${month}-${day}T${hour}:${minute}`);
}

/** Returns null for a missing or impossible time. A time without a zone is UTC. */
export function parseNotamTime(text: string | undefined): Timestamp | null {
  return text ? (parseIsoTime(text) ?? parseCompactTime(text)) : null;
}

/** The record's fields take precedence: items B and C, when generated for an FDC notice, can be outdated. */
export function readValidityTimes(
  record: NotamRecord,
  message: Message,
  fetchedAt: Timestamp,
): ValidityTimes {
  const start = parseNotamTime(record.effectiveStart) ?? parseNotamTime(message.start);
  const issuedAt = parseNotamTime(record.issued) ?? Math.min(start ?? fetchedAt, fetchedAt);
  const effectiveStart = start ?? issuedAt;
  const endText = record.effectiveEnd || (message.end ?? '');
  const isPermanent = endText.startsWith('PERM');
  const end = isPermanent ? null : (parseNotamTime(endText) ?? parseNotamTime(message.end));
  const isEstimated =
    record.isEstimated || ESTIMATED_END.test(endText) || ESTIMATED_END.test(message.end ?? '');
  return {
    issuedAt,
    effectiveStart,
    hasUnreadableStart: start === null,
    effectiveEnd: end !== null && end >= effectiveStart ? end : null,
    isPermanent,
    isEstimatedEnd: isEstimated && !isPermanent,
  };
}
