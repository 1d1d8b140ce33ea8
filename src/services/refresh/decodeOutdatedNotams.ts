import { noop } from 'es-toolkit';

import type { Notam } from '@/domain/notam/notam';
import { getAirports } from '@/storage/airportRepository';
import { getOutdatedSnapshots, markSnapshotsCurrent, updateSnapshot } from '@/storage/bookmarkRepository';
import type { Database, Orm } from '@/storage/database';
import { getCodesWithOutdatedDecoding, markDecodingCurrent } from '@/storage/locationRepository';
import { getStoredRecords, type StoredRecord, updateDecodedNotams } from '@/storage/notamRepository';

import { decodeRecords } from './decodeRecords';

async function decodeStoredRecords(orm: Orm, location: string, records: StoredRecord[]): Promise<Notam[]> {
  const [airportPosition = null] = await getAirports(orm, [location]);
  const decodedRecords = await decodeRecords(records, { location, airportPosition });
  return decodedRecords.map(({ notam }) => notam);
}

async function decodeLocation(orm: Orm, code: string): Promise<void> {
  await updateDecodedNotams(orm, await decodeStoredRecords(orm, code, await getStoredRecords(orm, code)));
  await markDecodingCurrent(orm, code);
}

async function decodeSnapshots(orm: Orm): Promise<void> {
  for (const { notam: outdatedNotam, record } of await getOutdatedSnapshots(orm)) {
    if (record === null) continue;
    const { key, location, fetchedAt, withdrawal } = outdatedNotam;
    const [notam = outdatedNotam] = await decodeStoredRecords(orm, location, [{ key, record, fetchedAt }]);
    await updateSnapshot(orm, { notam: { ...notam, withdrawal }, record });
  }
  await markSnapshotsCurrent(orm);
}

/**
 * Decodes the stored source records again after a change of `DECODER_VERSION`. A failed write must not prevent
 * the launch: the earlier decoding stays readable, and the next launch tries again.
 */
export async function decodeOutdatedNotams(database: Database): Promise<void> {
  for (const code of await database.read(getCodesWithOutdatedDecoding)) {
    await database.write(['notams'], (orm) => decodeLocation(orm, code)).catch(noop);
  }
  if ((await database.read(getOutdatedSnapshots)).length > 0) {
    await database.write(['bookmarks'], decodeSnapshots).catch(noop);
  }
}
