import type { Notam } from '@/domain/notam/notam';
import { formatUtcDateTime } from '@/domain/time/formatTime';
import { formatLocalTime } from '@/domain/time/localTime';
import type { Timestamp } from '@/domain/time/time';

export interface ValidityOptions {
  /** Omits the year of dates near this time. */
  now?: Timestamp;
  /** Gives local times instead of UTC. */
  timeZone?: string | null;
}

function formatInstant(timestamp: Timestamp, { now, timeZone }: ValidityOptions): string {
  const localTime = timeZone ? formatLocalTime(timestamp, timeZone, now) : null;
  return localTime ? `${localTime.dateTime} local` : formatUtcDateTime(timestamp, now);
}

export function formatStart(notam: Notam, options: ValidityOptions = {}): string {
  return notam.hasUnreadableStart ? 'Start unreadable' : formatInstant(notam.effectiveStart, options);
}

export function formatEnd(notam: Notam, options: ValidityOptions = {}): string {
  if (notam.isPermanent) return 'PERM';
  if (notam.effectiveEnd === null) return 'End unknown';
  return formatInstant(notam.effectiveEnd, options) + (notam.isEstimatedEnd ? ' EST' : '');
}

/** Examples: `26 Oct 22:00Z – 27 Oct 05:00Z EST`, `26 Oct 23:00 local – PERM`. */
export function formatValidity(notam: Notam, options: ValidityOptions = {}): string {
  return `${formatStart(notam, options)} – ${formatEnd(notam, options)}`;
}
