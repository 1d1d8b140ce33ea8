import { hashText } from './hashText';
import type { NotamRecord } from './notamRecord';

/**
 * Identifies a notice at the requested `location`. Numbers collide between issuers, countries share
 * issuers, a domestic number has no year, and a response also holds the notices filed under nearby navaids.
 * A record without a number is identified by its text.
 */
export function getNotamKey(record: NotamRecord, location: string): string {
  const number =
    record.number ||
    record.sourceId ||
    hashText([record.text, record.icaoMessage, record.domesticMessage].join());
  return `${location}|${record.location ?? ''}|${record.issuer ?? ''}|${number}|${record.year ?? ''}`;
}
