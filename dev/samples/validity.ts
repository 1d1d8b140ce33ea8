import { getUtcDayStart, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@/domain/time/time';

import type { Random } from './random';
import type { NotamTemplate, Timing } from './templates/template';

export interface Validity {
  issuedAt: Timestamp;
  startAt: Timestamp;
  /** Null for a permanent NOTAM. */
  endAt: Timestamp | null;
  isEstimatedEnd: boolean;
}

/** Repeated values weight the random choice. */
const DEFAULT_TIMINGS: Timing[] = [
  'inForce',
  'inForce',
  'inForce',
  'inForce',
  'estimated',
  'today',
  'future',
];
/** A schedule needs a validity of several days. */
const SCHEDULED_TIMINGS: Timing[] = ['inForce', 'inForce', 'estimated'];

/** Offsets count from the start of the hour or the day, so a restart soon afterwards gives the same times. */
function createPeriod(timing: Timing, now: Timestamp, random: Random): Pick<Validity, 'startAt' | 'endAt'> {
  const dayStart = getUtcDayStart(now);
  const hourStart = now - (now % MS_PER_HOUR);
  const pickHoursMs = (minimum: number, maximum: number): number =>
    random.getInteger(minimum, maximum) * MS_PER_HOUR;
  const pickDaysMs = (minimum: number, maximum: number): number =>
    random.getInteger(minimum, maximum) * MS_PER_DAY;
  const pastStartAt =
    dayStart - pickDaysMs(2, 40) + pickHoursMs(5, 17) + random.getInteger(0, 3) * 15 * MS_PER_MINUTE;

  switch (timing) {
    case 'inForce':
    case 'estimated':
      return { startAt: pastStartAt, endAt: dayStart + pickDaysMs(8, 75) - MS_PER_MINUTE };
    case 'permanent':
      return { startAt: pastStartAt, endAt: null };
    case 'ended':
      return { startAt: pastStartAt, endAt: hourStart - pickHoursMs(1, 6) };
    case 'today':
      return { startAt: hourStart - pickHoursMs(1, 4), endAt: hourStart + pickHoursMs(6, 12) };
    case 'soon':
      return { startAt: hourStart + pickHoursMs(4, 6), endAt: hourStart + pickHoursMs(9, 30) };
    case 'tonight': {
      const startAt = getUtcDayStart(now + 2 * MS_PER_HOUR) + 22 * MS_PER_HOUR;
      return { startAt, endAt: startAt + 7 * MS_PER_HOUR };
    }
    case 'future': {
      const startAt = dayStart + pickDaysMs(1, 6) + pickHoursMs(5, 21);
      return { startAt, endAt: startAt + pickHoursMs(2, 10) };
    }
  }
}

export function createValidity(template: NotamTemplate, now: Timestamp, random: Random): Validity {
  const timing = template.timing ?? random.pickItem(template.schedule ? SCHEDULED_TIMINGS : DEFAULT_TIMINGS);
  const period = createPeriod(timing, now, random);
  const issuedAt =
    Math.min(period.startAt, getUtcDayStart(now)) - random.getInteger(20, 4000) * MS_PER_MINUTE;
  return { ...period, issuedAt, isEstimatedEnd: timing === 'estimated' };
}
