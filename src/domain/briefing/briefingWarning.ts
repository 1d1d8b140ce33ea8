import {
  describeFailures,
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
  /** Fits one line. */
  shortMessage: string;
}

interface Conditions {
  isSourceConfigured: boolean;
  isOnline: boolean;
  now: Timestamp;
}

function selectUnloaded(locations: Locations): Locations {
  return locations.filter(({ fetchedAt }) => fetchedAt === null);
}

function getOfflineWarning(locations: Locations, now: Timestamp): BriefingWarning {
  const fetchedAt = getOldestFetchTime(locations);
  const unloaded = selectUnloaded(locations);
  const unloadedSuffix = unloaded.length > 0 ? `. ${formatLocationCodes(unloaded)} not loaded.` : '';
  const message =
    fetchedAt === null
      ? 'Offline – NOTAMs not loaded yet'
      : `Offline – showing data from ${formatUtcDateTime(fetchedAt, now)}${unloadedSuffix}`;
  return { kind: 'offline', message, shortMessage: message };
}

function getFailureWarning(locations: Locations, now: Timestamp): BriefingWarning | null {
  const failed = locations.flatMap(({ failure, ...location }) => (failure ? { ...location, failure } : []));
  if (failed.length === 0) return null;

  const fetchedAt = getOldestFetchTime(failed);
  const codes = formatLocationCodes(failed);
  if (fetchedAt === null) {
    return { kind: 'failed', message: describeFailures(failed), shortMessage: `Couldn't load ${codes}` };
  }
  const unloaded = selectUnloaded(locations);
  const unloadedSuffix = unloaded.length > 0 ? ` ${formatLocationCodes(unloaded)} not loaded.` : '';
  return {
    kind: 'failed',
    message: `${describeFailures(failed)} Showing NOTAMs from ${formatFetchTime(fetchedAt, now)}.${unloadedSuffix}`,
    shortMessage: `${codes} not updated · ${formatAge(fetchedAt, now)}`,
  };
}

function getNotLoadedWarning(locations: Locations): BriefingWarning | null {
  const unloaded = selectUnloaded(locations);
  if (unloaded.length === 0) return null;
  const message = `${formatLocationCodes(unloaded)} not loaded yet`;
  return { kind: 'notLoaded', message, shortMessage: message };
}

function getStaleWarning(locations: Locations, now: Timestamp): BriefingWarning | null {
  const fetchedAt = getOldestFetchTime(
    locations.filter((state) => getLocationStatus(state, now) === 'stale'),
  );
  if (fetchedAt === null) return null;
  return {
    kind: 'stale',
    message: `May be out of date. Last updated ${formatFetchTime(fetchedAt, now)}.`,
    shortMessage: `May be out of date · ${formatAge(fetchedAt, now)}`,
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
  if (!isOnline) return getOfflineWarning(locations, now);
  return (
    getFailureWarning(locations, now) ?? getNotLoadedWarning(locations) ?? getStaleWarning(locations, now)
  );
}
