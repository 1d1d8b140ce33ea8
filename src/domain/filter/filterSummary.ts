import { countBy, uniq } from 'es-toolkit';

import type { BriefingItem } from '@/domain/briefing/briefing';
import { sortBySeverity } from '@/domain/list/groupItems';
import type { NotamCategory } from '@/domain/notam/notam';
import { getNotamStatus } from '@/domain/notam/status';
import { formatCount } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

import { applyFilter } from './applyFilter';
import type { Filter } from './filter';

const MAX_NAMED_CLOSURE_COUNT = 6;

/** The number of items in each category that pass the other criteria of `filter`. */
export function countByCategory(
  items: BriefingItem[],
  filter: Filter,
  now: Timestamp,
): Partial<Record<NotamCategory, number>> {
  return countBy(applyFilter(items, { ...filter, categories: [] }, now), (item) => item.notam.category);
}

/** The aerodrome and runway closures among `items` that have not expired. */
export function findClosures(items: BriefingItem[], now: Timestamp): BriefingItem[] {
  return items.filter(({ notam }) => notam.closure !== null && getNotamStatus(notam, now).kind !== 'expired');
}

/** One line for each closure among `items`, most severe first: `LSZH Runway 16/34 closed`. */
export function listClosureNames(items: BriefingItem[], now: Timestamp): string[] {
  const closures = sortBySeverity(findClosures(items, now), now);
  const names = uniq(closures.map(({ notam }) => `${notam.location} ${notam.summary}`));
  const unnamedCount = names.length - MAX_NAMED_CLOSURE_COUNT;
  if (unnamedCount <= 1) return names;
  return [...names.slice(0, MAX_NAMED_CLOSURE_COUNT), formatCount(unnamedCount, 'more closure')];
}

/** Follows a count of omitted NOTAMs. Example: `, including 2 closures`. Empty for zero. */
export function formatClosureSuffix(closureCount: number): string {
  return closureCount > 0 ? `, including ${formatCount(closureCount, 'closure')}` : '';
}
