import { formatShortUtcDateTime } from '@/domain/time/formatTime';
import { MS_PER_MINUTE, type Timestamp } from '@/domain/time/time';

import type { FetchState } from './location';

export type LocationStatus = 'current' | 'stale' | 'failed' | 'neverLoaded';

const MAX_CURRENT_AGE_MS = 30 * MS_PER_MINUTE;

/** `failed` takes precedence, so a failed location can also have no data. */
export function getLocationStatus({ fetchedAt, failure }: FetchState, now: Timestamp): LocationStatus {
  if (failure !== null) return 'failed';
  if (fetchedAt === null) return 'neverLoaded';
  // A fetch time in the future means that the device clock was changed, so the true age is unknown.
  return Math.abs(now - fetchedAt) > MAX_CURRENT_AGE_MS ? 'stale' : 'current';
}

/** Ignores locations without data. Null when none has any. */
export function getOldestFetchTime(locations: readonly FetchState[]): Timestamp | null {
  const fetchTimes = locations.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
}

/** Examples: `7 of 8 up to date · 09:08Z`, `Updated 25 Oct 09:08Z`, `Not loaded`. The time is the oldest. */
export function describeFreshness(locations: readonly FetchState[], now: Timestamp): string {
  const oldestFetchTime = getOldestFetchTime(locations);
  if (oldestFetchTime === null) return 'Not loaded';

  const time = formatShortUtcDateTime(oldestFetchTime, now);
  const statuses = locations.map((location) => getLocationStatus(location, now));
  if (locations.length === 1 || statuses.every((status) => status === 'stale')) return `Updated ${time}`;

  const currentCount = statuses.filter((status) => status === 'current').length;
  return `${currentCount} of ${locations.length} up to date · ${time}`;
}
