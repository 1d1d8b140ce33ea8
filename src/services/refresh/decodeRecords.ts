import { delay } from 'es-toolkit';

import { decodeNotam, type DecodeOptions } from '@/domain/notam/decodeNotam';
import type { DecodedRecord, StoredRecord } from '@/storage/notamRepository';

/** The JavaScript thread also handles touches, so decoding yields to the event loop at this interval. */
const MAX_SLICE_DURATION_MS = 16;

export async function decodeRecords(
  records: readonly StoredRecord[],
  options: Omit<DecodeOptions, 'fetchedAt'>,
): Promise<DecodedRecord[]> {
  const decodedRecords: DecodedRecord[] = [];
  // The caller has just parsed and compared the response, so the first record starts a new slice.
  let sliceStartMs = -Infinity;
  for (const { key, record, fetchedAt } of records) {
    if (performance.now() - sliceStartMs > MAX_SLICE_DURATION_MS) {
      await delay(0);
      sliceStartMs = performance.now();
    }
    const notam = Object.assign(decodeNotam(record, { ...options, fetchedAt }), { key });
    decodedRecords.push({ notam, record });
  }
  return decodedRecords;
}
