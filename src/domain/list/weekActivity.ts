import { range } from 'es-toolkit';

import type { Notam } from '@/domain/notam/notam';
import { getNotamStatus } from '@/domain/notam/status';
import { getActivePeriods } from '@/domain/schedule/activePeriods';
import { formatClockTime } from '@/domain/time/formatTime';
import { getUtcDayStart, MS_PER_DAY, type Period, type Timestamp } from '@/domain/time/time';

const DAY_COUNT = 7;

export interface DayActivity {
  dayStartAt: Timestamp;
  /** Clipped to the day. */
  periods: Period[];
}

function clipToDay(periods: Period[], dayStartAt: Timestamp): Period[] {
  return periods
    .map(({ startAt, endAt }) => ({
      startAt: Math.max(startAt, dayStartAt),
      endAt: Math.min(endAt, dayStartAt + MS_PER_DAY),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

/** The seven UTC days from that of `now`. Null when the times or the schedule are unreliable. */
export function getWeekActivity(notam: Notam, now: Timestamp): DayActivity[] | null {
  const startAt = getUtcDayStart(now);
  const endAt = startAt + DAY_COUNT * MS_PER_DAY;
  const periods = getActivePeriods(notam, { startAt, endAt });
  if (periods === null || getNotamStatus(notam, now).kind === 'possiblyActive') return null;

  return range(startAt, endAt, MS_PER_DAY).map((dayStartAt) => ({
    dayStartAt,
    periods: clipToDay(periods, dayStartAt),
  }));
}

/** Examples: `Not active`, `All day`, `00:00–05:00Z, 22:00–24:00Z`. */
export function describeDayActivity({ dayStartAt, periods }: DayActivity): string {
  const descriptions = periods.map(({ startAt, endAt }) => {
    if (endAt - startAt === MS_PER_DAY) return 'All day';
    const endTime = endAt === dayStartAt + MS_PER_DAY ? '24:00' : formatClockTime(endAt);
    return `${formatClockTime(startAt)}–${endTime}Z`;
  });
  return descriptions.join(', ') || 'Not active';
}
