import type { NotamRecord } from './notamRecord';
import { isUsNotice } from './usNotice';

/** Anything but a single space. Examples: two spaces, a line feed, a tab, a no-break space. */
const IRREGULAR_WHITESPACE = /\s\s+|[^\S ]/g;

function joinLines(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, ' ');
}

/**
 * The text on one line, without the parts in which the two copies of a US notice differ: a leading
 * location id, and a trailing schedule.
 */
export function normalizeBody(record: NotamRecord, text: string, schedule: string | null): string {
  const line = joinLines(text);
  if (!isUsNotice(record)) return line;
  const prefix = `${record.location} `;
  const suffix = ` ${joinLines(schedule ?? '')}`;
  return line.slice(
    line.startsWith(prefix) ? prefix.length : 0,
    line.endsWith(suffix) ? -suffix.length : undefined,
  );
}
