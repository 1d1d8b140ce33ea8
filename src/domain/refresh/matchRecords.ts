import { getNotamKey } from '@/domain/notam/notamKey';
import type { NotamRecord } from '@/domain/notam/notamRecord';

import { mapInSlices } from './mapInSlices';

interface SerializedRecord {
  key: string;
  recordJson: string;
}

interface ChangedRecord {
  key: string;
  record: NotamRecord;
}

export interface RecordMatch<Stored> {
  /** The stored rows that the response repeats exactly. They need no decoding. */
  unchangedRows: Stored[];
  changedRecords: ChangedRecord[];
}

/** Different records with one key are all kept, under `key`, `key#2` and so on. */
function findUnusedKey(key: string, usedKeys: ReadonlySet<string>): string {
  let candidateKey = key;
  for (let suffix = 2; usedKeys.has(candidateKey); suffix++) candidateKey = `${key}#${suffix}`;
  return candidateKey;
}

/** Compares the `records` of a response with the stored rows of `location`. Identical records count once. */
export async function matchRecords<Stored extends SerializedRecord>(
  records: readonly NotamRecord[],
  storedRows: readonly Stored[],
  location: string,
): Promise<RecordMatch<Stored>> {
  const storedRowsByJson = new Map(storedRows.map((row) => [row.recordJson, row]));
  const comparisons = await mapInSlices(records, (record) => {
    const recordJson = JSON.stringify(record);
    return { record, recordJson, row: storedRowsByJson.get(recordJson) };
  });

  const unchangedRowsByKey = new Map<string, Stored>();
  const changedRecordsByJson = new Map<string, NotamRecord>();
  for (const { record, recordJson, row } of comparisons) {
    // A record decodes differently once its cancellation date has passed.
    if (row && record.cancellationDate === undefined) unchangedRowsByKey.set(row.key, row);
    else changedRecordsByJson.set(recordJson, record);
  }

  const usedKeys = new Set(unchangedRowsByKey.keys());
  const changedRecords: ChangedRecord[] = [];
  for (const record of changedRecordsByJson.values()) {
    const key = findUnusedKey(getNotamKey(record, location), usedKeys);
    usedKeys.add(key);
    changedRecords.push({ key, record });
  }
  return { unchangedRows: [...unchangedRowsByKey.values()], changedRecords };
}
