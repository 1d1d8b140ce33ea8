import { compact, noop, partition, uniq } from 'es-toolkit';

import type { LocationFailure } from '@/domain/location/failureMessages';
import { type FetchFailure, NEVER_FETCHED } from '@/domain/location/location';
import { getLocationStatus } from '@/domain/location/locationStatus';
import { MS_PER_MINUTE } from '@/domain/time/time';
import { syncAlerts } from '@/services/alerts/syncAlerts';
import type { ServiceContext } from '@/services/serviceContext';
import { getCodesAttemptedBefore, getFetchStates, saveBaselines } from '@/storage/locationRepository';

import { fetchLocation } from './fetchLocation';
import { saveFailure } from './saveFailure';

/** Launching and then opening a route must not confirm a brief outage of the source and cancel every NOTAM. */
const AUTOMATIC_CONFIRMATION_DELAY_MS = 5 * MS_PER_MINUTE;

export interface RefreshOptions {
  /** Skips the locations whose status is `current`, and those that have just returned an empty response. */
  isStaleOnly?: boolean;
}

interface QueueOptions extends RefreshOptions {
  /** Puts the codes ahead of everything that is waiting. */
  isPrioritized?: boolean;
}

/** Returns the codes that need a fetch. For a new route, the stored NOTAMs of the others are its first load. */
async function skipCurrentCodes({ database, clock }: ServiceContext, codes: string[]): Promise<string[]> {
  const statesByCode = await database.read(getFetchStates);
  const [currentCodes, outdatedCodes] = partition(
    codes,
    (code) => getLocationStatus(statesByCode.get(code) ?? NEVER_FETCHED, clock.getNow()) === 'current',
  );
  if (currentCodes.length > 0) {
    // After a failed write the next fetch sets the baseline, so the refresh continues.
    await database.write([], (orm) => saveBaselines(orm, currentCodes, clock.getNow())).catch(noop);
  }
  const confirmableCodes = await database.read((orm) =>
    getCodesAttemptedBefore(orm, clock.getNow() - AUTOMATIC_CONFIRMATION_DELAY_MS),
  );
  return outdatedCodes.filter(
    (code) => statesByCode.get(code)?.failure !== 'unconfirmedEmpty' || confirmableCodes.includes(code),
  );
}

/** The failure that every request would meet, so that all locations can be marked in one write. */
async function predictFailure({ notamSource, network }: ServiceContext): Promise<FetchFailure | null> {
  if (!notamSource.isConfigured) return 'notConfigured';
  return (await network.isOnline()) ? null : 'offline';
}

/** Fetches `codes` in order, sharing the fetches that are already pending, then synchronizes the alerts. */
export async function refreshCodes(
  context: ServiceContext,
  codes: readonly string[],
  { isStaleOnly, isPrioritized }: QueueOptions = {},
): Promise<LocationFailure[]> {
  const { refreshStore } = context;
  const uniqueCodes = uniq(codes);
  const predictedFailure = await predictFailure(context);
  const dueCodes = isStaleOnly ? await skipCurrentCodes(context, uniqueCodes) : uniqueCodes;
  if (predictedFailure && dueCodes.length > 0) await saveFailure(context, dueCodes, predictedFailure);

  const outcomes = dueCodes.map(async (code) => {
    const failure =
      predictedFailure ?? (await refreshStore.enqueueFetch(code, () => fetchLocation(context, code)));
    return failure && { code, failure };
  });
  if (isPrioritized) refreshStore.prioritizeCodes(uniqueCodes);

  const failures = compact(await Promise.all(outcomes));
  await syncAlerts(context);
  return failures;
}
