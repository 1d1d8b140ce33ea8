import { decodeNotam, type DecodeOptions } from '@/domain/notam/decodeNotam';
import { mapInSlices } from '@/domain/refresh/mapInSlices';
import type { DecodedRecord, StoredRecord } from '@/storage/notamRepository';

export function decodeRecords(
  records: readonly StoredRecord[],
  options: Omit<DecodeOptions, 'fetchedAt'>,
): Promise<DecodedRecord[]> {
  return mapInSlices(records, ({ key, record, fetchedAt }) => ({
    notam: Object.assign(decodeNotam(record, { ...options, fetchedAt }), { key }),
    record,
  }));
}
