import { getUtcDayStart, MS_PER_DAY, type Period } from '@/domain/time/time';

import { resolveTimeRange } from './resolveTimeRange';
import { type CalendarDay, type DayRange, getCalendarDay, isInDayRange, type Schedule } from './schedule';

/** Most searches end in the first window. The last one covers every date that a schedule can name. */
const SEARCH_WINDOWS_MS = [1.5, 8, 40, 370].map((dayCount) => dayCount * MS_PER_DAY);

function includesDay(ranges: DayRange[], day: CalendarDay): boolean {
  return ranges.some((range) => isInDayRange(range, day[range.unit]));
}

function mergePeriods(periods: Period[]): Period[] {
  const mergedPeriods: Period[] = [];
  for (const period of periods.sort((first, second) => first.startAt - second.startAt)) {
    const previous = mergedPeriods.at(-1);
    if (previous && period.startAt <= previous.endAt) previous.endAt = Math.max(previous.endAt, period.endAt);
    else mergedPeriods.push(period);
  }
  return mergedPeriods;
}

/** The periods of `schedule`, clipped to the finite `range`, in order and with adjoining periods merged. */
export function expandSchedule({ rules, position }: Schedule, range: Period): Period[] {
  // An overnight period starts on the day before. A sun event can also fall outside its own UTC day.
  const sunMarginMs = position ? MS_PER_DAY : 0;
  const firstDayAt = getUtcDayStart(range.startAt) - MS_PER_DAY;
  const periods: Period[] = [];

  for (let dayAt = firstDayAt; dayAt < range.endAt + sunMarginMs; dayAt += MS_PER_DAY) {
    const day = getCalendarDay(dayAt);
    for (const { days, excludedDays, timeRanges } of rules) {
      if ((days.length > 0 && !includesDay(days, day)) || includesDay(excludedDays, day)) continue;
      for (const timeRange of timeRanges) {
        for (const period of resolveTimeRange(timeRange, dayAt, position)) {
          const startAt = Math.max(period.startAt, range.startAt);
          const endAt = Math.min(period.endAt, range.endAt);
          if (startAt < endAt) periods.push({ startAt, endAt });
        }
      }
    }
  }
  return mergePeriods(periods);
}

/** The first period of `schedule` within `range`, whose `endAt` can be Infinity. */
export function findFirstPeriod(schedule: Schedule, range: Period): Period | null {
  let period: Period | undefined;
  for (const windowMs of SEARCH_WINDOWS_MS) {
    const endAt = Math.min(range.startAt + windowMs, range.endAt);
    period = expandSchedule(schedule, { startAt: range.startAt, endAt })[0];
    if (endAt === range.endAt || (period && period.endAt < endAt)) return period ?? null;
  }
  return period ? { startAt: period.startAt, endAt: range.endAt } : null;
}
