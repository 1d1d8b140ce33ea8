import { difference } from 'es-toolkit';

import type { BriefingLocation } from '@/domain/briefing/briefing';

import { buildRowGroups, type RowGroup, type RowGroupOptions } from './rowGroups';
import type { ListEntry, LocationSection } from './sections';

/** The position of a row among the rows of its group. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ListRow = { key: string } & (
  | { type: 'header'; group: RowGroup; isExpanded: boolean }
  | { type: 'notam'; entry: ListEntry; position: RowPosition }
  | { type: 'exclusions'; group: RowGroup; isExpanded: boolean; position: RowPosition }
  | { type: 'locationNotice'; location: BriefingLocation }
  | { type: 'mergedNotice'; location: BriefingLocation }
  | { type: 'emptyAirports'; locations: BriefingLocation[] }
  | { type: 'hiddenLocations'; sections: LocationSection[] }
);

export interface ListRowOptions extends RowGroupOptions {
  /** Rows that the user toggled. A header starts expanded, and an exclusions row starts collapsed. */
  toggledRowKeys: readonly string[];
}

/** A radius can hold dozens of airfields without NOTAMs, whose notices would bury the others. */
const MIN_COMBINED_AIRPORT_COUNT = 3;

function createNotamRow(entry: ListEntry, position: RowPosition): ListRow {
  const { notam, location } = entry.item;
  return { type: 'notam', key: `notam:${location.kind}:${notam.key}`, entry, position };
}

function buildExclusionRows(group: RowGroup, toggledRowKeys: readonly string[]): ListRow[] {
  const { shownEntries, excludedEntries } = group;
  if (excludedEntries.length === 0) return [];

  const key = `exclusions:${group.key}`;
  const isExpanded = toggledRowKeys.includes(key);
  const position = { isFirst: shownEntries.length === 0, isLast: !isExpanded };
  return [
    { type: 'exclusions', key, group, isExpanded, position },
    ...(isExpanded ? excludedEntries : []).map((entry, index) =>
      createNotamRow(entry, { isFirst: false, isLast: index === excludedEntries.length - 1 }),
    ),
  ];
}

function buildNoticeRows({ key, heading: location, totalCount }: RowGroup): ListRow[] {
  if (typeof location === 'string') return [];
  if (totalCount === 0) return [{ type: 'locationNotice', key: `locationNotice:${key}`, location }];
  return location.mergedNotamCount > 0
    ? [{ type: 'mergedNotice', key: `mergedNotice:${key}`, location }]
    : [];
}

function buildBodyRows(group: RowGroup, toggledRowKeys: readonly string[]): ListRow[] {
  const { shownEntries, excludedEntries } = group;
  const lastIndex = shownEntries.length + excludedEntries.length - 1;
  return [
    ...shownEntries.map((entry, index) =>
      createNotamRow(entry, { isFirst: index === 0, isLast: index === lastIndex }),
    ),
    ...buildExclusionRows(group, toggledRowKeys),
    ...buildNoticeRows(group),
  ];
}

function isWhollyHidden({ shownEntries, excludedEntries, hiddenCount }: LocationSection): boolean {
  return hiddenCount > 0 && shownEntries.length + excludedEntries.length === 0;
}

/** A location that failed or has never loaded keeps its own header and notice. */
function isEmptyNearbyAirport({
  location,
  shownEntries,
  excludedEntries,
  hiddenCount,
}: LocationSection): boolean {
  const { role, fetchedAt, failure, mergedNotamCount } = location;
  const itemCount = shownEntries.length + excludedEntries.length + hiddenCount + mergedNotamCount;
  return role === 'nearby' && fetchedAt !== null && failure === null && itemCount === 0;
}

/** The rows of a virtualized list. Empty nearby airports share a row at the end, as do wholly hidden locations. */
export function buildListRows(sections: LocationSection[], options: ListRowOptions): ListRow[] {
  const emptySections = sections.filter(isEmptyNearbyAirport);
  const combinedSections = emptySections.length >= MIN_COMBINED_AIRPORT_COUNT ? emptySections : [];
  const rows = buildRowGroups(difference(sections, combinedSections), options).flatMap((group): ListRow[] => {
    const key = `header:${group.key}`;
    const isExpanded = !options.toggledRowKeys.includes(key);
    const bodyRows = isExpanded ? buildBodyRows(group, options.toggledRowKeys) : [];
    return [{ type: 'header', key, group, isExpanded }, ...bodyRows];
  });

  if (combinedSections.length > 0) {
    const locations = combinedSections.map(({ location }) => location);
    rows.push({ type: 'emptyAirports', key: 'emptyAirports', locations });
  }
  const hiddenSections = sections.filter(isWhollyHidden);
  if (hiddenSections.length > 0) {
    rows.push({ type: 'hiddenLocations', key: 'hiddenLocations', sections: hiddenSections });
  }
  return rows;
}
