import type { Notam } from '@/domain/notam/notam';
import type { Period, Timestamp } from '@/domain/time/time';

import { expandSchedule, findFirstPeriod } from './expandSchedule';

type NotamTiming = Pick<
  Notam,
  'effectiveStart' | 'hasUnreadableStart' | 'effectiveEnd' | 'isEstimatedEnd' | 'schedule' | 'parsedSchedule'
>;

/** The time in which `notam` is in force. An unreadable start and an estimated or missing end set no bound. */
export function getValidity(notam: NotamTiming): Period {
  return {
    startAt: notam.hasUnreadableStart ? -Infinity : notam.effectiveStart,
    endAt: notam.isEstimatedEnd ? Infinity : (notam.effectiveEnd ?? Infinity),
  };
}

/** The part of `range` in which `notam` is in force, or null when there is none. */
function clipToValidity(notam: NotamTiming, range: Period): Period | null {
  const validity = getValidity(notam);
  const startAt = Math.max(range.startAt, validity.startAt);
  const endAt = Math.min(range.endAt, validity.endAt);
  return startAt < endAt ? { startAt, endAt } : null;
}

function hasUnreadableSchedule(notam: NotamTiming): boolean {
  return notam.schedule !== null && notam.parsedSchedule === null;
}

/** Listed dates stop at the estimated end, so they say nothing about the time for which the NOTAM overruns it. */
function hasOverrunListedDates(notam: NotamTiming, at: Timestamp): boolean {
  const { isEstimatedEnd, effectiveEnd, parsedSchedule } = notam;
  if (!isEstimatedEnd || effectiveEnd === null || at < effectiveEnd || !parsedSchedule) return false;
  return parsedSchedule.rules.some(({ days }) => days.some(({ unit }) => unit !== 'weekday'));
}

/** True when the schedule cannot say whether `notam` is active at the instant `at`. */
export function isScheduleUncertain(notam: NotamTiming, at: Timestamp): boolean {
  // Dates are resolved from the start, so an unreadable start makes them unreliable.
  const hasUnreliableDates = notam.hasUnreadableStart && notam.schedule !== null;
  return hasUnreadableSchedule(notam) || hasUnreliableDates || hasOverrunListedDates(notam, at);
}

/** The periods in which `notam` is active, clipped to the finite `range`. Null when its schedule is unreadable. */
export function getActivePeriods(notam: NotamTiming, range: Period): Period[] | null {
  if (hasUnreadableSchedule(notam)) return null;
  const validRange = clipToValidity(notam, range);
  if (!validRange) return [];
  return notam.parsedSchedule ? expandSchedule(notam.parsedSchedule, validRange) : [validRange];
}

/** The remainder of the period that contains `from`, or else the next period. Its `endAt` can be Infinity. */
export function findNextPeriod(notam: NotamTiming, from: Timestamp): Period | null {
  const validRange = clipToValidity(notam, { startAt: from, endAt: Infinity });
  return validRange && notam.parsedSchedule ? findFirstPeriod(notam.parsedSchedule, validRange) : validRange;
}
