import { groupBy } from 'es-toolkit';

import { formatClosureSuffix } from '@/domain/filter/filterSummary';
import { describeExclusions, type Exclusion } from '@/domain/flight/flight';
import type { Notam } from '@/domain/notam/notam';
import { formatInteger } from '@/domain/text/formatCount';

/** A stored NOTAM that a shared briefing leaves out. */
export interface Omission {
  notam: Notam;
  cause: Exclusion | 'filter' | 'selection';
}

export interface OmissionGroup {
  /** Example: `12 outside your flight time`. */
  description: string;
  /** Empty for NOTAMs that were not selected. */
  notamIds: string[];
}

const CAUSE_PHRASES = { filter: 'hidden by the filter', selection: 'not selected' };

function describeGroup(omissions: Omission[]): string {
  const cause = omissions[0]?.cause;
  if (typeof cause !== 'string') {
    return describeExclusions(
      omissions.flatMap((omission) => (typeof omission.cause === 'string' ? [] : omission.cause)),
    );
  }
  // Unlike the flight details, a filter or a selection can leave out a closure that applies.
  const closureCount = omissions.filter(({ notam }) => notam.closure !== null).length;
  return `${formatInteger(omissions.length)} ${CAUSE_PHRASES[cause]}${formatClosureSuffix(closureCount)}`;
}

/** One group for each reason. */
export function groupOmissions(omissions: Omission[]): OmissionGroup[] {
  const omissionsByReason = groupBy(omissions, ({ cause }) =>
    typeof cause === 'string' ? cause : cause.reason,
  );
  return Object.entries(omissionsByReason).map(([reason, group]) => ({
    description: describeGroup(group),
    notamIds: reason === 'selection' ? [] : group.map(({ notam }) => notam.notamId),
  }));
}

/** One line for each reason. Example: `Left out: 2 above your flight (A0101/27, A0102/27)`. */
export function formatOmissionLines(omissions: Omission[]): string[] {
  return groupOmissions(omissions).map(
    ({ description, notamIds }) =>
      `Left out: ${description}${notamIds.length > 0 ? ` (${notamIds.join(', ')})` : ''}`,
  );
}
