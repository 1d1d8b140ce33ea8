import { groupBy, partition } from 'es-toolkit';

import type { BriefingLocation } from '@/domain/briefing/briefing';
import type { ListLayout } from '@/domain/settings/settings';
import { formatUtcDate, formatUtcWeekday } from '@/domain/time/formatTime';
import { getUtcDayStart, MS_PER_DAY, type Timestamp } from '@/domain/time/time';

import { getLocationKey } from './groupItems';
import type { ListEntry, LocationSection } from './sections';

/** The entries under one header. */
export interface RowGroup {
  key: string;
  /** A location, or the title of a group that spans locations. */
  heading: BriefingLocation | string;
  shownEntries: ListEntry[];
  excludedEntries: ListEntry[];
  /** For a location, all of its items, wherever they are listed and whether or not they are hidden. */
  totalCount: number;
}

export interface RowGroupOptions {
  layout: ListLayout;
  /** NOTAMs to list first, under their own header. */
  pinnedKeys?: readonly string[];
  now: Timestamp;
}

const PINNED_GROUP_TITLE = 'From your alert';

function createLocationGroup(section: LocationSection): RowGroup {
  const { location, shownEntries, excludedEntries, hiddenCount } = section;
  const totalCount = shownEntries.length + excludedEntries.length + hiddenCount;
  return { key: getLocationKey(location), heading: location, shownEntries, excludedEntries, totalCount };
}

function createTitledGroup(title: string, shownEntries: ListEntry[]): RowGroup {
  return { key: title, heading: title, shownEntries, excludedEntries: [], totalCount: shownEntries.length };
}

function describeStartDay(startAt: Timestamp, now: Timestamp): string {
  const dayOffset = (getUtcDayStart(startAt) - getUtcDayStart(now)) / MS_PER_DAY;
  if (dayOffset < 0) return 'Started before today';

  const date = `${formatUtcWeekday(startAt)} ${formatUtcDate(getUtcDayStart(startAt), now)} UTC`;
  if (dayOffset === 0) return `Today · ${date}`;
  return dayOffset === 1 ? `Tomorrow · ${date}` : date;
}

/** Shown entries move under their start day. Each location keeps its excluded entries and its notice. */
function regroupByStartDay(groups: RowGroup[], now: Timestamp): RowGroup[] {
  const entries = groups
    .flatMap((group) => group.shownEntries)
    .sort((first, second) => first.item.notam.effectiveStart - second.item.notam.effectiveStart);
  const entriesByDay = groupBy(entries, ({ item }) => describeStartDay(item.notam.effectiveStart, now));

  return [
    ...Object.entries(entriesByDay).map(([title, dayEntries]) => createTitledGroup(title, dayEntries)),
    ...groups.map((group) => ({ ...group, shownEntries: [] })),
  ];
}

/** A location without any item keeps its header, under which a notice gives the reason. */
function hasRows({ heading, shownEntries, excludedEntries, totalCount }: RowGroup): boolean {
  if (shownEntries.length + excludedEntries.length > 0) return true;
  return typeof heading !== 'string' && totalCount === 0;
}

export function buildRowGroups(sections: LocationSection[], options: RowGroupOptions): RowGroup[] {
  const { layout, pinnedKeys = [], now } = options;
  const pinnedEntries: ListEntry[] = [];
  const locationGroups = sections.map((section) => {
    const [pinned, unpinned] = partition(section.shownEntries, ({ item }) =>
      pinnedKeys.includes(item.notam.key),
    );
    pinnedEntries.push(...pinned);
    return { ...createLocationGroup(section), shownEntries: unpinned };
  });

  const groups = layout === 'chronological' ? regroupByStartDay(locationGroups, now) : locationGroups;
  return [createTitledGroup(PINNED_GROUP_TITLE, pinnedEntries), ...groups].filter(hasRows);
}
