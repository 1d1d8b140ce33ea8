import { attempt, memoize } from 'es-toolkit';

import { formatClockTime, formatUtcDate } from './formatTime';
import { MS_PER_MINUTE, type Timestamp } from './time';

/** Zones with equal current rules. A platform can reject the name that its time zone data predates. */
const ZONE_ALIASES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

/** Numeric fields only, because Hermes on iOS splits a zone name such as `GMT-10` incorrectly. */
const NUMERIC_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

/** Example: `10/26/2026, 23:00`, or `10/26/2026, 11:00 PM` where the platform ignores `hourCycle`. */
const FORMATTED_DATE_TIME = /^(\d+)\/(\d+)\/(\d{4})\D+(\d+):(\d+)\s?([AP]M)?$/;

/** Memoized because constructing a formatter is slow. Null when the platform rejects every name of the zone. */
const getFormatter = memoize((timeZone: string): Intl.DateTimeFormat | null => {
  const aliases = ZONE_ALIASES.find((names) => names.includes(timeZone)) ?? [];
  for (const name of new Set([timeZone, ...aliases])) {
    const [, formatter] = attempt(
      () => new Intl.DateTimeFormat('en-US', { ...NUMERIC_FORMAT, timeZone: name }),
    );
    if (formatter) return formatter;
  }
  return null;
});

function getHourOfDay(hour: number, dayPeriod: string | undefined): number {
  // Some ICU versions format midnight as hour 24.
  if (dayPeriod === undefined) return hour % 24;
  return (hour % 12) + (dayPeriod === 'PM' ? 12 : 0);
}

/** The offset of `timeZone` at `timestamp`, positive east of Greenwich. Null when the zone is unavailable. */
function getUtcOffsetMinutes(timestamp: Timestamp, timeZone: string): number | null {
  const match = getFormatter(timeZone)?.format(timestamp).match(FORMATTED_DATE_TIME);
  if (!match) return null;

  const [, month, day, year, hour, minute, dayPeriod] = match;
  const hourOfDay = getHourOfDay(Number(hour), dayPeriod);
  const wallClock = Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute));
  return wallClock / MS_PER_MINUTE - Math.floor(timestamp / MS_PER_MINUTE);
}

/** Examples: `UTC+1`, `UTC−3:30`, `UTC+0`. */
function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hourCount = Math.floor(Math.abs(offsetMinutes) / 60);
  const minuteCount = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hourCount}${minuteCount > 0 ? `:${minuteCount}` : ''}`;
}

interface LocalTime {
  /** Example: `26 Oct 23:00`, with the year under the rule of `formatUtcDate`. */
  dateTime: string;
  utcOffset: string;
}

/** Null when the zone is unavailable, in which case the caller shows UTC alone. */
export function formatLocalTime(timestamp: Timestamp, timeZone: string, now?: Timestamp): LocalTime | null {
  const offsetMinutes = getUtcOffsetMinutes(timestamp, timeZone);
  if (offsetMinutes === null) return null;

  const wallClock = timestamp + offsetMinutes * MS_PER_MINUTE;
  return {
    dateTime: `${formatUtcDate(wallClock, now)} ${formatClockTime(wallClock)}`,
    utcOffset: formatUtcOffset(offsetMinutes),
  };
}
