import type { Position } from '@/domain/geo/sphere';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { matchRecords } from '@/domain/refresh/matchRecords';
import { reconcileNotams } from '@/domain/refresh/reconcileNotams';
import { createListing } from '@/domain/refresh/withdrawal';
import { updateLocationSnapshots } from '@/services/bookmarks/updateLocationSnapshots';
import type { ServiceContext } from '@/services/serviceContext';
import { saveBaselines, saveFetchOutcome } from '@/storage/locationRepository';
import { deleteNotams, getStoredRows, saveDecodedRecords, saveNotamStates } from '@/storage/notamRepository';

import { decodeRecords } from './decodeRecords';

export interface LocationResponse {
  location: string;
  airportPosition: Position | null;
  records: NotamRecord[];
}

/** Decodes the changed records of a complete response, then stores the location in one transaction. */
export function saveResponse(context: ServiceContext, response: LocationResponse): Promise<void> {
  const { database, clock, refreshStore } = context;
  const { location, airportPosition, records } = response;
  const fetchedAt = clock.getNow();

  return refreshStore.cacheMutex.runExclusive(async () => {
    const storedHeaders = await database.read((orm) => getStoredRows(orm, location));
    const { unchangedRows, changedRecords } = await matchRecords(records, storedHeaders, location);
    const decodedRecords = await decodeRecords(
      changedRecords.map((changedRecord) => ({ ...changedRecord, fetchedAt })),
      { location, airportPosition },
    );
    const changedHeaders = decodedRecords.map(({ notam }) => notam);
    const listing = createListing([
      ...unchangedRows,
      ...changedHeaders.filter(({ withdrawal }) => !withdrawal),
    ]);

    await database.write(['notams'], async (orm) => {
      // Later than `fetchedAt`: these NOTAMs must be new to a route that was left during their decoding.
      const now = clock.getNow();
      const { changedStates, droppedKeys } = reconcileNotams({ storedHeaders, changedHeaders, listing, now });
      await saveFetchOutcome(orm, [location], { failure: null, now: fetchedAt });
      await saveDecodedRecords(orm, decodedRecords, now);
      await saveNotamStates(orm, changedStates);
      await deleteNotams(orm, droppedKeys);
      await saveBaselines(orm, [location], now);
      await updateLocationSnapshots(orm, location, { decodedRecords, listing, now });
    });
  });
}
