import { compact } from 'es-toolkit';

import { formatLocationTitle, getShortName } from '@/domain/airport/names';
import type { LocationRole } from '@/domain/briefing/briefing';
import { getLocationStatus } from '@/domain/location/locationStatus';
import { formatInteger } from '@/domain/text/formatCount';
import { formatAge } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

import type { RowGroup } from './rowGroups';

const ROLE_LABELS: Partial<Record<LocationRole, string>> = {
  departure: 'Departure',
  arrival: 'Arrival',
  alternate: 'Alternate',
};

/** Example: `LSZH · Zurich · Arrival`. */
export function describeGroupTitle({ heading }: Pick<RowGroup, 'heading'>): string {
  if (typeof heading === 'string') return heading;
  return compact([formatLocationTitle(heading), ROLE_LABELS[heading.role]]).join(' · ');
}

/** The two parts of a header on screen, where only `name` can be shortened. Example: `LSZH · Arrival`, `Zurich`. */
export function splitGroupTitle({ heading }: RowGroup): { title: string; name?: string } {
  if (typeof heading === 'string') return { title: heading };
  return {
    title: compact([heading.code, ROLE_LABELS[heading.role]]).join(' · '),
    name: heading.name === heading.code ? undefined : getShortName(heading),
  };
}

/** Examples: `58`, `3 of 58`. Undefined for an empty group, where `0` could be mistaken for "no NOTAMs". */
export function describeGroupCount({
  shownEntries,
  excludedEntries,
  totalCount,
}: RowGroup): string | undefined {
  if (totalCount === 0) return undefined;
  const entryCount = shownEntries.length > 0 ? shownEntries.length : excludedEntries.length;
  const total = formatInteger(totalCount);
  return entryCount === totalCount ? total : `${formatInteger(entryCount)} of ${total}`;
}

/** Null unless the group is a location whose data is stale or whose last fetch failed. */
export function describeGroupWarning({ heading }: RowGroup, now: Timestamp): string | null {
  if (typeof heading === 'string') return null;
  const status = getLocationStatus(heading, now);
  if (heading.fetchedAt === null) return status === 'failed' ? 'Not loaded' : null;
  if (status === 'current') return null;
  const problem = status === 'failed' ? 'Update failed' : 'May be out of date';
  return `${problem} · loaded ${formatAge(heading.fetchedAt, now)}`;
}
