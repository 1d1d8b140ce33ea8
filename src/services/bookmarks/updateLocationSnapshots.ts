import { type Listing, resolveWithdrawal } from '@/domain/refresh/withdrawal';
import type { Timestamp } from '@/domain/time/time';
import { getLocationSnapshots, updateSnapshot } from '@/storage/bookmarkRepository';
import type { Orm } from '@/storage/database';
import type { DecodedRecord } from '@/storage/notamRepository';

interface DecodedResponse {
  /** The records that differ from the cached ones. */
  decodedRecords: readonly DecodedRecord[];
  listing: Listing;
  now: Timestamp;
}

/** Applies a response to the bookmarks at `location`. It needs no cached row, so it works after a clearing. */
export async function updateLocationSnapshots(
  orm: Orm,
  location: string,
  { decodedRecords, listing, now }: DecodedResponse,
): Promise<void> {
  for (const snapshot of await getLocationSnapshots(orm, location)) {
    const { notam, record } =
      decodedRecords.find((decoded) => decoded.notam.key === snapshot.notam.key) ?? snapshot;
    const withdrawal = resolveWithdrawal({ ...notam, withdrawal: snapshot.notam.withdrawal }, listing, now);
    if (notam !== snapshot.notam || withdrawal !== snapshot.notam.withdrawal) {
      await updateSnapshot(orm, { notam: { ...notam, withdrawal }, record });
    }
  }
}
