import {
  describeFailures,
  describeReasons,
  FAILURE_REASONS,
  formatFetchTime,
  formatLocationCodes,
} from '@/domain/location/failureMessages';
import type { FetchState, LocationId } from '@/domain/location/location';
import { getLocationStatus, getOldestFetchTime } from '@/domain/location/locationStatus';
import { formatAge, formatUtcDateTime } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

type Locations = readonly (LocationId & FetchState)[];

/** Why a briefing can be incomplete or outdated. */
export interface BriefingWarning {
  kind: 'notConfigured' | 'offline' | 'failed' | 'notLoaded' | 'stale';
  message: string;
  /** For a status line over the map. */
  shortMessage: string;
}

interface Conditions {
  isSourceConfigured: boolean;
  isOnline: boolean;
  now: Timestamp;
}

/** Example: `KJFK not loaded`. Null when every location has data. */
function describeUnloaded(locations: Locations): string | null {
  const unloaded = locations.filter(({ fetchedAt }) => fetchedAt === null);
  return unloaded.length > 0 ? `${formatLocationCodes(unloaded)} not loaded` : null;
}

function describeOffline(locations: Locations, now: Timestamp): string {
  const fetchedAt = getOldestFetchTime(locations);
  if (fetchedAt === null) return 'Offline – NOTAMs not loaded yet';
  const message = `Offline – showing data from ${formatUtcDateTime(fetchedAt, now)}`;
  const unloadedText = describeUnloaded(locations);
  return unloadedText ? `${message}. ${unloadedText}.` : message;
}

/** Names the locations that failed or have no data. */
function getIncompleteWarning(locations: Locations): BriefingWarning | null {
  const failures = locations.flatMap(({ code, failure }) => (failure ? { code, failure } : []));
  const unloadedText = describeUnloaded(locations);
  if (failures.length === 0) {
    return unloadedText
      ? { kind: 'notLoaded', message: `${unloadedText} yet.`, shortMessage: unloadedText }
      : null;
  }
  if (unloadedText && locations.every(({ failure, fetchedAt }) => failure === null || fetchedAt === null)) {
    return {
      kind: 'failed',
      message: `${unloadedText}. ${describeReasons(failures)}`,
      shortMessage: unloadedText,
    };
  }
  return {
    kind: 'failed',
    message: describeFailures(failures) + (unloadedText ? ` ${unloadedText}.` : ''),
    shortMessage: unloadedText ?? `${formatLocationCodes(failures)} not updated`,
  };
}

function getOutdatedFetchTime(locations: Locations, now: Timestamp): Timestamp | null {
  return getOldestFetchTime(locations.filter((state) => getLocationStatus(state, now) !== 'current'));
}

/** Example: `data from 30 h ago`. Null when every location with data is current. */
export function describeOutdatedAge(locations: Locations, now: Timestamp): string | null {
  const fetchedAt = getOutdatedFetchTime(locations, now);
  return fetchedAt === null ? null : `data from ${formatAge(fetchedAt, now)}`;
}

function getOnlineWarning(locations: Locations, now: Timestamp): BriefingWarning | null {
  const warning = getIncompleteWarning(locations);
  const fetchedAt = getOutdatedFetchTime(locations, now);
  if (fetchedAt === null) return warning;

  const time = formatFetchTime(fetchedAt, now);
  if (!warning) {
    return {
      kind: 'stale',
      message: `May be out of date. Last updated ${time}.`,
      shortMessage: `May be out of date · ${formatAge(fetchedAt, now)}`,
    };
  }
  return {
    kind: warning.kind,
    message: `${warning.message} Showing NOTAMs from ${time}.`,
    shortMessage: `${warning.shortMessage} · ${describeOutdatedAge(locations, now)}`,
  };
}

/** The most important warning, or null when the device is online and every location is current. */
export function getBriefingWarning(
  locations: Locations,
  { isSourceConfigured, isOnline, now }: Conditions,
): BriefingWarning | null {
  if (!isSourceConfigured) {
    const message = FAILURE_REASONS.notConfigured;
    return { kind: 'notConfigured', message, shortMessage: message };
  }
  if (!isOnline) {
    const message = describeOffline(locations, now);
    return { kind: 'offline', message, shortMessage: message };
  }
  return getOnlineWarning(locations, now);
}
