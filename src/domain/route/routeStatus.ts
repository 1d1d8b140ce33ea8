import { compact } from 'es-toolkit';

import type { RouteSummary } from '@/domain/briefing/routeSummary';
import { formatLocationCodes } from '@/domain/location/failureMessages';
import { getLocationStatus, getOldestFetchTime } from '@/domain/location/locationStatus';
import { formatCount, formatInteger } from '@/domain/text/formatCount';
import { formatAge } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

export interface RouteBadge {
  kind: 'new' | 'closure' | 'loading' | 'offline' | 'failed' | 'stale' | 'unchanged';
  label: string;
}

/** The texts of a route's card. */
export interface RouteStatus {
  /** `412`, or `412+` while a location has not loaded. Null when the count is unknown. */
  countLabel: string | null;
  /** The unit of the count, or the reason why there is none. */
  countCaption: string;
  badges: RouteBadge[];
  /** The age of the oldest location. Null when none has loaded. */
  ageLabel: string | null;
}

interface StatusConditions {
  now: Timestamp;
  isOnline: boolean;
  /** Null unless a location of the route is being fetched. */
  progress: { completedCount: number; totalCount: number } | null;
}

function describeCount(
  { locations, notamCount }: RouteSummary,
  isLoading: boolean,
): Pick<RouteStatus, 'countLabel' | 'countCaption'> {
  const isComplete = locations.every(({ fetchedAt }) => fetchedAt !== null);
  if (isComplete)
    return { countLabel: formatInteger(notamCount), countCaption: notamCount === 1 ? 'NOTAM' : 'NOTAMs' };
  if (notamCount > 0) return { countLabel: `${formatInteger(notamCount)}+`, countCaption: 'NOTAMs' };
  return { countLabel: null, countCaption: isLoading ? 'Loading' : 'Not loaded' };
}

function createFailureBadge(locations: RouteSummary['locations'], outcome: string): RouteBadge | null {
  return locations.length > 0
    ? { kind: 'failed', label: `${formatLocationCodes(locations)} ${outcome}` }
    : null;
}

/** The reasons why the counts can be incomplete or out of date. */
function getFreshnessBadges(
  { locations }: RouteSummary,
  { now, isOnline, progress }: StatusConditions,
): RouteBadge[] {
  if (progress) return [{ kind: 'loading', label: `${progress.completedCount} of ${progress.totalCount}` }];

  const unloadedLocations = locations.filter(({ fetchedAt }) => fetchedAt === null);
  // While the device is offline, that badge already explains the failures that being offline caused.
  const failedLocations = locations.filter(
    ({ fetchedAt, failure }) => fetchedAt !== null && failure !== null && (isOnline || failure !== 'offline'),
  );
  const badges = compact<RouteBadge | null>([
    isOnline ? null : { kind: 'offline', label: 'Offline' },
    createFailureBadge(unloadedLocations, 'not loaded'),
    createFailureBadge(failedLocations, 'not updated'),
  ]);
  const isStale = locations.some((location) => getLocationStatus(location, now) === 'stale');
  return badges.length === 0 && isStale ? [{ kind: 'stale', label: 'Needs refresh' }] : badges;
}

export function getRouteStatus(summary: RouteSummary, conditions: StatusConditions): RouteStatus {
  const { route, newCount, closureCount, locations } = summary;
  const badges = compact<RouteBadge | null>([
    newCount > 0 ? { kind: 'new', label: `${formatInteger(newCount)} new` } : null,
    closureCount > 0 ? { kind: 'closure', label: formatCount(closureCount, 'closure') } : null,
    ...getFreshnessBadges(summary, conditions),
  ]);
  const oldestFetchTime = getOldestFetchTime(locations);
  return {
    ...describeCount(summary, conditions.progress !== null),
    badges:
      badges.length > 0
        ? badges
        : [{ kind: 'unchanged', label: route.lastViewedAt === null ? 'Not read yet' : 'Nothing new' }],
    ageLabel: oldestFetchTime === null ? null : formatAge(oldestFetchTime, conditions.now),
  };
}
