/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** The half-open interval from `startAt` up to `endAt`. */
export interface Period {
  startAt: Timestamp;
  endAt: Timestamp;
}

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function getUtcDayStart(timestamp: Timestamp): Timestamp {
  return Math.floor(timestamp / MS_PER_DAY) * MS_PER_DAY;
}
