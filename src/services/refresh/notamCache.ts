import { difference } from 'es-toolkit';

import { MS_PER_DAY } from '@/domain/time/time';
import type { ServiceContext } from '@/services/serviceContext';
import { getDatabaseSizeBytes } from '@/storage/databaseSize';
import { deleteAllLocations, deleteLocations, getCodesAttemptedBefore } from '@/storage/locationRepository';
import { countListedNotams } from '@/storage/notamQueries';

import { getUsedCodes } from './usedCodes';

/** Long enough to read a quick look-up offline on the following days. */
const UNUSED_LOCATION_RETENTION_MS = 2 * MS_PER_DAY;

export interface StorageUsage {
  /** The whole database, the airports included. */
  totalBytes: number;
  notamCount: number;
}

export function loadStorageUsage({ database }: ServiceContext): Promise<StorageUsage> {
  return database.read(async (orm) => ({
    totalBytes: await getDatabaseSizeBytes(orm),
    notamCount: await countListedNotams(orm),
  }));
}

/** Returns every location to `neverLoaded`. Routes, bookmarks, alert rules and settings are kept. */
export async function clearCachedNotams({ database, refreshStore }: ServiceContext): Promise<void> {
  await refreshStore.cacheMutex.runExclusive(() =>
    // The vacuum is queued with the write, so that the queries which the write invalidates read the final size.
    Promise.all([database.write(['notams'], deleteAllLocations), database.vacuum()]),
  );
}

/** Deletes the locations that nothing has used for two days. Offline they are kept, being irreplaceable. */
export async function deleteUnusedLocations(context: ServiceContext): Promise<void> {
  const { database, clock, network, refreshStore } = context;
  if (!(await network.isOnline())) return;

  await refreshStore.cacheMutex.runExclusive(async () => {
    const now = clock.getNow();
    const unusedCodes = await database.read(async (orm) =>
      difference(
        await getCodesAttemptedBefore(orm, now - UNUSED_LOCATION_RETENTION_MS),
        await getUsedCodes(orm, now),
      ),
    );
    if (unusedCodes.length > 0) await database.write(['notams'], (orm) => deleteLocations(orm, unusedCodes));
  });
}
