import type { FetchFailure } from '@/domain/location/location';
import { isLiveNotam } from '@/domain/refresh/withdrawal';
import { NotamSourceError } from '@/ports/notamSource';
import type { ServiceContext } from '@/services/serviceContext';
import { getAirports } from '@/storage/airportRepository';
import { getLocationSnapshots } from '@/storage/bookmarkRepository';
import { getFetchStates } from '@/storage/locationRepository';
import { getListedNotams } from '@/storage/notamQueries';

import { saveFailure } from './saveFailure';
import { saveResponse } from './saveResponse';

/**
 * An empty response that would cancel a live NOTAM counts only when the next refresh repeats it. An immediate
 * second request would meet the same outage or the same cached response.
 */
function needsEmptyConfirmation({ database, clock }: ServiceContext, code: string): Promise<boolean> {
  return database.read(async (orm) => {
    if ((await getFetchStates(orm)).get(code)?.failure === 'unconfirmedEmpty') return false;
    const bookmarkedNotams = (await getLocationSnapshots(orm, code)).map(({ notam }) => notam);
    const knownNotams = [...(await getListedNotams(orm, [code])), ...bookmarkedNotams];
    return knownNotams.some((notam) => isLiveNotam(notam, clock.getNow()));
  });
}

async function fetchAndSave(context: ServiceContext, code: string): Promise<FetchFailure | null> {
  try {
    const [airport = null] = await context.database.read((orm) => getAirports(orm, [code]));
    const records = await context.notamSource.fetchNotams(airport?.sourceCode ?? code);
    if (records.length === 0 && (await needsEmptyConfirmation(context, code))) return 'unconfirmedEmpty';
    await saveResponse(context, { location: code, airportPosition: airport, records });
    return null;
  } catch (error) {
    return error instanceof NotamSourceError ? error.failure : 'storage';
  }
}

/** Fetches and stores one location. Resolves with its failure, or with null on success. Never rejects. */
export async function fetchLocation(context: ServiceContext, code: string): Promise<FetchFailure | null> {
  const failure = await fetchAndSave(context, code);
  if (failure) await saveFailure(context, [code], failure);
  return failure;
}
