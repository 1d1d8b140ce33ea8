import { noop } from 'es-toolkit';

import type { FetchFailure } from '@/domain/location/location';
import type { ServiceContext } from '@/services/serviceContext';
import { saveBaselines, saveFetchOutcome } from '@/storage/locationRepository';

/**
 * Marks `codes` as failed and leaves their NOTAMs untouched. Never rejects: when the mark cannot be written
 * either, the caller still reports the failure and the stored fetch time remains true.
 */
export async function saveFailure(
  { database, clock }: ServiceContext,
  codes: readonly string[],
  failure: FetchFailure,
): Promise<void> {
  await database
    .write(['notams'], async (orm) => {
      const now = clock.getNow();
      await saveFetchOutcome(orm, codes, { failure, now });
      // A new route shows the NOTAMs that another route has loaded, which makes them its first load.
      await saveBaselines(orm, codes, now);
    })
    .catch(noop);
}
