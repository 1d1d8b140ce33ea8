import { getUtcDayStart, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from './time';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Beyond this distance from now, a date without its year is ambiguous. */
const MAX_DISTANCE_WITHOUT_YEAR_MS = 150 * MS_PER_DAY;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Example: `09:08`. */
export function formatClockTime(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  return `${padTwoDigits(date.getUTCHours())}:${padTwoDigits(date.getUTCMinutes())}`;
}

/** Example: `09:08Z`. */
export function formatUtcTime(timestamp: Timestamp): string {
  return `${formatClockTime(timestamp)}Z`;
}

/** Example: `Mon`. */
export function formatUtcWeekday(timestamp: Timestamp): string {
  return WEEKDAY_NAMES[new Date(timestamp).getUTCDay()] ?? '';
}

/** Example: `26 Oct 2026`. The year is omitted when `now` is given and is near `timestamp`. */
export function formatUtcDate(timestamp: Timestamp, now?: Timestamp): string {
  const date = new Date(timestamp);
  const dayAndMonth = `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}`;
  const isNear = now !== undefined && Math.abs(timestamp - now) <= MAX_DISTANCE_WITHOUT_YEAR_MS;
  return isNear ? dayAndMonth : `${dayAndMonth} ${date.getUTCFullYear()}`;
}

/** Example: `26 Oct 09:08Z`, with the year under the rule of `formatUtcDate`. */
export function formatUtcDateTime(timestamp: Timestamp, now?: Timestamp): string {
  return `${formatUtcDate(timestamp, now)} ${formatUtcTime(timestamp)}`;
}

/** `09:08Z` on the UTC day of `now`, otherwise `25 Oct 09:08Z`. */
export function formatShortUtcDateTime(timestamp: Timestamp, now: Timestamp): string {
  const isToday = getUtcDayStart(timestamp) === getUtcDayStart(now);
  return isToday ? formatUtcTime(timestamp) : formatUtcDateTime(timestamp, now);
}

/** The two largest units of a duration. Examples: `48 min`, `12 h 48 min`, `3 d 4 h`. */
export function formatDuration(durationMs: number): string {
  const dayCount = Math.floor(durationMs / MS_PER_DAY);
  const hourCount = Math.floor((durationMs % MS_PER_DAY) / MS_PER_HOUR);
  const minuteCount = Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE);
  if (dayCount > 0) return hourCount > 0 ? `${dayCount} d ${hourCount} h` : `${dayCount} d`;
  if (hourCount > 0) return minuteCount > 0 ? `${hourCount} h ${minuteCount} min` : `${hourCount} h`;
  return `${minuteCount} min`;
}

/** Examples: `just now`, `4 min ago`, `30 h ago`, `3 d ago`. */
export function formatAge(timestamp: Timestamp, now: Timestamp): string {
  const ageMs = now - timestamp;
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < 2 * MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return `${Math.floor(ageMs / MS_PER_DAY)} d ago`;
}
