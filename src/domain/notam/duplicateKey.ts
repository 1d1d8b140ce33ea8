import { hashText } from './hashText';
import type { Notam } from './notam';
import type { NotamRecord } from './notamRecord';
import { isUsNotice } from './usNotice';

interface Content extends Pick<
  Notam,
  'notamId' | 'location' | 'effectiveStart' | 'effectiveEnd' | 'schedule'
> {
  /** The result of `normalizeBody`. */
  body: string;
}

/** A keyword that the international copy can omit. Example: `NAV ` in `NAV ILS RWY 04 U/S`. */
const OPTIONAL_US_KEYWORD = /^(?:NAV|SVC|COM) /;

/**
 * The two copies of a US notice share their location but not their number. Any other copies share their
 * number but not their location. In both cases the times, the schedule and the body must match.
 */
export function getDuplicateKey(record: NotamRecord, content: Content): string {
  const hasUsCopy = isUsNotice(record) && record.classification !== 'MIL';
  const body = hasUsCopy ? content.body.replace(OPTIONAL_US_KEYWORD, '') : content.body;
  const timesHash = hashText(`${content.effectiveStart}|${content.effectiveEnd}|${content.schedule}`);
  return `${hasUsCopy ? content.location : content.notamId}|${timesHash}|${hashText(body)}`;
}
