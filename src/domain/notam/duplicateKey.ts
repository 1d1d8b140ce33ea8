import { MS_PER_SECOND } from '@/domain/time/time';

import { hashText } from './hashText';
import type { Message } from './message';
import type { Notam } from './notam';
import type { NotamRecord } from './notamRecord';
import { isUsNotice } from './usNotice';

interface Content extends Pick<Notam, 'effectiveStart' | 'effectiveEnd' | 'schedule'> {
  /** The result of `normalizeBody`. */
  body: string;
}

/** A keyword that the international copy can omit. Example: `NAV ` in `NAV ILS RWY 04 U/S`. */
const OPTIONAL_US_KEYWORD = /^(?:NAV|SVC|COM) /;
/** Example: ` AGL` in `400FT AGL`. */
const DATUM = / .*/;

/** Items F and G of an international copy repeat its body. Any other limit tells two notices apart. */
function getLimitsOutsideBody({ format, items: { F = '', G } }: Message, body: string): string {
  return format === 'icao' && G && !body.includes(G.replace(DATUM, '')) ? `${F}-${G}` : '';
}

/**
 * The two copies of a US notice share their location but not their number. Any other copies share their
 * number but not their location. In both cases the times, the schedule, the limits and the body must match.
 */
export function getDuplicateKey(record: NotamRecord, message: Message, content: Content): string {
  const hasUsCopy = isUsNotice(record) && record.classification !== 'MIL';
  const body = hasUsCopy ? content.body.replace(OPTIONAL_US_KEYWORD, '') : content.body;
  const times = `${content.effectiveStart / MS_PER_SECOND}-${(content.effectiveEnd ?? 0) / MS_PER_SECOND}`;
  const contentHash = hashText(`${content.schedule ?? ''}|${getLimitsOutsideBody(message, body)}|${body}`);
  return `${hasUsCopy ? record.location : message.notamId}|${times}|${contentHash}`;
}
