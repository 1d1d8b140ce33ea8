import { uniq } from 'es-toolkit';

import { FREE_STORAGE_ADVICE } from '@/domain/text/storageMessages';
import { formatAge, formatShortUtcDateTime } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

import type { FetchFailure } from './location';

export interface LocationFailure {
  code: string;
  failure: FetchFailure;
}

const MAX_NAMED_CODE_COUNT = 4;

export const FAILURE_REASONS: Record<FetchFailure, string> = {
  offline: 'There was no connection.',
  timeout: 'The NOTAM source took too long to answer.',
  unavailable: 'The NOTAM source is down.',
  throttled: 'The NOTAM source is busy. Try again in a few minutes.',
  refused: 'The NOTAM source refused access.',
  invalidResponse: "The NOTAM source's answer couldn't be read.",
  notConfigured: 'This build has no NOTAM source set up.',
  unconfirmedEmpty: 'The NOTAM source suddenly lists nothing. Refresh again to confirm.',
  storage: `The NOTAMs couldn't be saved. ${FREE_STORAGE_ADVICE}`,
};

/** Examples: `EGLL`, `EGLL and LSZH`, `EGLL, LSZH, EGTT and 5 more`. */
export function formatLocationCodes(locations: readonly { code: string }[]): string {
  const codes = uniq(locations.map(({ code }) => code));
  if (codes.length < 2) return codes.join('');

  const leadingCodes = codes.slice(0, Math.min(codes.length, MAX_NAMED_CODE_COUNT) - 1);
  const remainingCount = codes.length - leadingCodes.length;
  return `${leadingCodes.join(', ')} and ${remainingCount === 1 ? codes.at(-1) : `${remainingCount} more`}`;
}

export function describeReasons(failures: readonly LocationFailure[]): string {
  return uniq(failures.map(({ failure }) => FAILURE_REASONS[failure])).join(' ');
}

/** Example: `Couldn't update EGLL and LSZH. The NOTAM source is down.` */
export function describeFailures(failures: readonly LocationFailure[]): string {
  return `Couldn't update ${formatLocationCodes(failures)}. ${describeReasons(failures)}`;
}

/** Example: `06:08Z (3 h ago)`. */
export function formatFetchTime(fetchedAt: Timestamp, now: Timestamp): string {
  return `${formatShortUtcDateTime(fetchedAt, now)} (${formatAge(fetchedAt, now)})`;
}
