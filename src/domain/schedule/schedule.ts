import type { Position } from '@/domain/geo/sphere';
import type { Timestamp } from '@/domain/time/time';

export const MINUTES_PER_DAY = 24 * 60;

/** `dawn` and `dusk` are the limits of civil twilight. */
export type SunEvent = 'sunrise' | 'sunset' | 'dawn' | 'dusk';

export interface TimeOfDay {
  /** Minutes after `sunEvent`, or after 00:00Z when there is no `sunEvent`. */
  minutes: number;
  sunEvent?: SunEvent;
}

/** Ends at the first occurrence of `end` after `start`, which can be on the next day. */
export interface TimeRange {
  start: TimeOfDay;
  end: TimeOfDay;
}

/** The values by which a schedule can select one UTC day. */
export interface CalendarDay {
  /** Sunday is 0. */
  weekday: number;
  dayOfMonth: number;
  /** The result of `encodeMonthAndDay`. */
  monthAndDay: number;
}

/** An inclusive range. It wraps when `last` is less than `first`, as in `FRI-MON` or `DEC 20-JAN 05`. */
export interface DayRange {
  unit: keyof CalendarDay;
  first: number;
  last: number;
}

export interface ScheduleRule {
  /** The days on which the time ranges start. Empty means every day. */
  days: DayRange[];
  excludedDays: DayRange[];
  timeRanges: TimeRange[];
}

/** A parsed schedule. JSON-serializable, because it is stored with its NOTAM. */
export interface Schedule {
  rules: ScheduleRule[];
  /** The position for sun events. Null when no rule has one. */
  position: Position | null;
}

/** `month` is 1 for January. Example: 26 October is 1026. */
export function encodeMonthAndDay(month: number, dayOfMonth: number): number {
  return month * 100 + dayOfMonth;
}

export function getCalendarDay(timestamp: Timestamp): CalendarDay {
  const date = new Date(timestamp);
  const dayOfMonth = date.getUTCDate();
  const monthAndDay = encodeMonthAndDay(date.getUTCMonth() + 1, dayOfMonth);
  return { weekday: date.getUTCDay(), dayOfMonth, monthAndDay };
}

export function isInDayRange({ first, last }: DayRange, value: number): boolean {
  return first <= last ? first <= value && value <= last : first <= value || value <= last;
}
