import { getTimes, type SunTimes } from 'suncalc';

import type { Position } from '@/domain/geo/sphere';
import { MS_PER_DAY, MS_PER_MINUTE, type Period, type Timestamp } from '@/domain/time/time';

import { MINUTES_PER_DAY, type TimeOfDay, type TimeRange } from './schedule';

const MAX_CACHED_DAY_COUNT = 2000;

/** Lists recompute every status each minute, and sun times are the most expensive part of one. */
const sunTimesCache = new Map<string, SunTimes>();

function getLocalNoon(dayStartAt: Timestamp, lon: number): Timestamp {
  return dayStartAt + Math.round(MINUTES_PER_DAY * (0.5 - lon / 360)) * MS_PER_MINUTE;
}

/** Sun times of the local solar day that has the same date as the UTC day at `dayStartAt`. */
function getSunTimes(dayStartAt: Timestamp, { lat, lon }: Position): SunTimes {
  const cacheKey = `${dayStartAt} ${lat} ${lon}`;
  const cachedTimes = sunTimesCache.get(cacheKey);
  if (cachedTimes) return cachedTimes;
  if (sunTimesCache.size >= MAX_CACHED_DAY_COUNT) sunTimesCache.clear();
  const sunTimes = getTimes(new Date(getLocalNoon(dayStartAt, lon)), lat, lon);
  sunTimesCache.set(cacheKey, sunTimes);
  return sunTimes;
}

/** Returns null for a sun event that does not occur, as in polar day and polar night. */
function resolveTime(time: TimeOfDay, dayStartAt: Timestamp, position: Position): Timestamp | null {
  const baseAt = time.sunEvent ? getSunTimes(dayStartAt, position)[time.sunEvent]?.getTime() : dayStartAt;
  return baseAt === undefined ? null : (Math.round(baseAt / MS_PER_MINUTE) + time.minutes) * MS_PER_MINUTE;
}

function resolveSunRange({ start, end }: TimeRange, dayStartAt: Timestamp, position: Position): Period {
  const startAt = resolveTime(start, dayStartAt, position);
  const sameDayEndAt = resolveTime(end, dayStartAt, position);
  if (startAt === null || sameDayEndAt === null) {
    // Without the event the period is unknown, so it covers the day and both adjoining nights.
    const localNoonAt = getLocalNoon(dayStartAt, position.lon);
    return { startAt: localNoonAt - MS_PER_DAY, endAt: localNoonAt + MS_PER_DAY };
  }
  // With offsets, a high-latitude `SR MINUS60-SS PLUS60` can be longer than 24 hours.
  if (start.sunEvent && end.sunEvent && startAt < sameDayEndAt) return { startAt, endAt: sameDayEndAt };

  const endDayOffset = Math.floor((startAt - sameDayEndAt) / MS_PER_DAY) + 1;
  const endAt = resolveTime(end, dayStartAt + endDayOffset * MS_PER_DAY, position);
  return { startAt, endAt: endAt !== null && endAt > startAt ? endAt : startAt + MS_PER_DAY };
}

function resolveClockRange({ start, end }: TimeRange, dayStartAt: Timestamp): Period {
  // NOTAMs write the end of a day as 2359.
  const endMinutes = end.minutes === MINUTES_PER_DAY - 1 ? MINUTES_PER_DAY : end.minutes;
  const endDayStartAt = endMinutes > start.minutes ? dayStartAt : dayStartAt + MS_PER_DAY;
  return {
    startAt: dayStartAt + start.minutes * MS_PER_MINUTE,
    endAt: endDayStartAt + endMinutes * MS_PER_MINUTE,
  };
}

/** The periods that `timeRange` gives for the UTC day at `dayStartAt`. */
export function resolveTimeRange(
  timeRange: TimeRange,
  dayStartAt: Timestamp,
  position: Position | null,
): Period[] {
  const hasSunEvent = timeRange.start.sunEvent ?? timeRange.end.sunEvent;
  if (!position || !hasSunEvent) return [resolveClockRange(timeRange, dayStartAt)];

  const period = resolveSunRange(timeRange, dayStartAt, position);
  // Sydney's Monday sunrise is on Sunday in UTC. `MON SR-SS` can mean either Monday, so both are active.
  const startDayOffset = Math.floor((period.startAt - dayStartAt) / MS_PER_DAY);
  if (startDayOffset === 0) return [period];
  return [period, resolveSunRange(timeRange, dayStartAt - startDayOffset * MS_PER_DAY, position)];
}
