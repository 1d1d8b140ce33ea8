import { parseFeature } from '@/adapters/faa/parseFeature';
import { decodeNotam } from '@/domain/notam/decodeNotam';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';

/** Decodes an NMS Feature as if its own location had been requested. */
export function decodeFeature(feature: unknown, fetchedAt: Timestamp): Notam {
  const record = parseFeature(feature);
  const location = record.icaoLocation ?? record.location ?? '';
  return decodeNotam(record, { location, fetchedAt, airportPosition: null });
}
