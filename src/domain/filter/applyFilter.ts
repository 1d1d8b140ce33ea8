import { compact, difference } from 'es-toolkit';

import type { BriefingItem } from '@/domain/briefing/briefing';
import { CATEGORY_LABELS } from '@/domain/list/labels';
import type { Notam } from '@/domain/notam/notam';
import { getNotamStatus, isCurrentStatus } from '@/domain/notam/status';
import { formatUtcDateTime } from '@/domain/time/formatTime';
import { MS_PER_HOUR, type Period, type Timestamp } from '@/domain/time/time';

import type { Filter } from './filter';
import { searchItems } from './textSearch';

export const STATUS_FILTER_LABELS: Record<Filter['status'], string> = {
  active: 'Active now',
  future: 'Future',
  all: 'All',
};

export function getWindow(
  { windowHours, windowStartAt, windowEndAt }: Filter,
  now: Timestamp,
): Period | null {
  if (windowHours !== null) return { startAt: now, endAt: now + windowHours * MS_PER_HOUR };
  if (windowStartAt === null || windowEndAt === null) return null;
  return { startAt: windowStartAt, endAt: windowEndAt };
}

function matchesCategories(notam: Notam, { categories }: Filter): boolean {
  return categories.length === 0 || categories.includes(notam.category);
}

function matchesStatus(notam: Notam, filter: Filter, now: Timestamp): boolean {
  if (filter.status === 'all' && !filter.hideExpired) return true;

  const status = getNotamStatus(notam, now);
  if (filter.status === 'all') return status.kind !== 'expired';
  if (filter.status === 'active') return isCurrentStatus(status);
  // A NOTAM with unreadable times can equally be active now or later.
  return status.kind === 'future' || status.kind === 'betweenPeriods' || status.kind === 'possiblyActive';
}

function matchesWindow(notam: Notam, window: Period, includeInForce: boolean): boolean {
  if (notam.hasUnreadableStart) return true;
  if (notam.effectiveStart >= window.startAt) return notam.effectiveStart <= window.endAt;
  return includeInForce && getNotamStatus(notam, window.startAt).kind !== 'expired';
}

/** A NOTAM that was not decoded has no reliable category or times, so only the text search can hide it. */
export function applyFilter(items: BriefingItem[], filter: Filter, now: Timestamp): BriefingItem[] {
  const window = getWindow(filter, now);
  const matchesFields = (notam: Notam): boolean =>
    matchesCategories(notam, filter) &&
    (window === null || matchesWindow(notam, window, filter.includeInForce)) &&
    matchesStatus(notam, filter, now);

  const matchingItems = items.filter(({ notam }) => !notam.isDecoded || matchesFields(notam));
  return searchItems(matchingItems, filter.text);
}

/** The items that `filter` hides only because they started before its window, although they are in force. */
export function findAlreadyInForce(items: BriefingItem[], filter: Filter, now: Timestamp): BriefingItem[] {
  if (filter.includeInForce || getWindow(filter, now) === null) return [];
  return difference(
    applyFilter(items, { ...filter, includeInForce: true }, now),
    applyFilter(items, filter, now),
  );
}

function describeWindow({ windowHours, windowStartAt, windowEndAt, includeInForce }: Filter): string | null {
  const prefix = includeInForce ? 'In force or starting' : 'Starting';
  if (windowHours !== null) return `${prefix} in the next ${windowHours} h`;
  if (windowStartAt === null || windowEndAt === null) return null;
  return `${prefix} ${formatUtcDateTime(windowStartAt)} – ${formatUtcDateTime(windowEndAt)}`;
}

/** One phrase for each criterion that is set. */
export function listFilterCriteria(filter: Filter): string[] {
  const text = filter.text.trim();
  return compact([
    filter.categories.map((category) => CATEGORY_LABELS[category]).join(', '),
    filter.status !== 'all' && STATUS_FILTER_LABELS[filter.status],
    describeWindow(filter),
    filter.hideExpired && 'Not expired',
    text && `“${text}”`,
  ]);
}

/** Example: `Runway · Starting in the next 24 h`. Null when no criterion is set. */
export function describeFilter(filter: Filter): string | null {
  return listFilterCriteria(filter).join(' · ') || null;
}
