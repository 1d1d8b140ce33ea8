import type { BriefingLocation } from '@/domain/briefing/briefing';
import { formatCount } from '@/domain/text/formatCount';

export const SOURCE_NOTE =
  'Not an official briefing. The source can lack small airfields and local NOTAM series outside the US.';

/** Why a location has no NOTAMs of its own. Only valid after a successful fetch. */
export function describeEmptyResult({ kind, mergedNotamCount }: BriefingLocation): string {
  return mergedNotamCount > 0
    ? `${formatCount(mergedNotamCount, 'NOTAM')} listed under another location`
    : `No NOTAMs returned; the source may not cover this ${kind === 'fir' ? 'FIR' : 'airfield'}`;
}
