import { compact, groupBy, sumBy } from 'es-toolkit';

import type { BriefingLocation, RouteBriefing } from '@/domain/briefing/briefing';
import { applyFilter, describeFilter } from '@/domain/filter/applyFilter';
import { formatAltitude, getApplicableFlight, getFlightPeriod } from '@/domain/flight/flight';
import { buildSections, type ListEntry, type LocationSection } from '@/domain/list/sections';
import { FAILURE_REASONS, formatLocationCodes } from '@/domain/location/failureMessages';
import { getLocationStatus } from '@/domain/location/locationStatus';
import { describeEmptyResult } from '@/domain/location/sourceMessages';
import { describeRoute } from '@/domain/route/describeRoute';
import type { Route } from '@/domain/route/route';
import { formatCount, formatInteger } from '@/domain/text/formatCount';
import { formatDuration, formatUtcDateTime } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

import { groupOmissions, type Omission, type OmissionGroup } from './briefingOmissions';

/** `listed` follows the route's filter and flight details, as the list does. */
export type BriefingScope = { type: 'listed' | 'all' } | { type: 'selection'; keys: ReadonlySet<string> };

export interface BriefingSection {
  location: BriefingLocation;
  /** The fetch time, and what is wrong when `isCurrent` is false. */
  fetchStamp: string;
  isCurrent: boolean;
  /** Null when nothing is stored and no successful fetch confirms that there is nothing. */
  loadedCount: number | null;
  /** Says that a successful fetch returned nothing, or that NOTAMs are listed under another location. */
  listingNote: string | null;
  entries: ListEntry[];
  omissions: Omission[];
}

/** The content that the text and the PDF of a briefing have in common. */
export interface BriefingDocument {
  title: string;
  routeName: string;
  facts: [label: string, value: string][];
  /** Example: `28 of 550 loaded NOTAMs`. */
  countSummary: string;
  omissionGroups: OmissionGroup[];
  /** One sentence for each way in which the data is incomplete. */
  warnings: string[];
  sections: BriefingSection[];
}

type CauseFinder = (entry: ListEntry) => Omission['cause'] | null;

function createCauseFinder(briefing: RouteBriefing, scope: BriefingScope, now: Timestamp): CauseFinder {
  if (scope.type === 'selection') return ({ item }) => (scope.keys.has(item.notam.key) ? null : 'selection');
  if (scope.type === 'all') return () => null;
  const matchingItems = new Set(applyFilter(briefing.items, briefing.route.filter, now));
  return ({ item, exclusion }) => (matchingItems.has(item) ? exclusion : 'filter');
}

function formatFetchStamp(location: BriefingLocation, now: Timestamp): string {
  const { fetchedAt, failure } = location;
  const reason = failure && FAILURE_REASONS[failure];
  if (fetchedAt === null) return compact(['NOT LOADED: its NOTAMs are unknown.', reason]).join(' ');
  const fetchTime = formatUtcDateTime(fetchedAt);
  if (reason) return `UPDATE FAILED: last fetched ${fetchTime}. ${reason}`;
  return getLocationStatus(location, now) === 'stale'
    ? `NOT UP TO DATE: fetched ${fetchTime}`
    : `Fetched ${fetchTime}`;
}

function listWarnings(locations: BriefingLocation[], now: Timestamp): string[] {
  const { unloaded, outdated } = groupBy(
    locations.filter((location) => getLocationStatus(location, now) !== 'current'),
    ({ fetchedAt }) => (fetchedAt === null ? 'unloaded' : 'outdated'),
  );
  return compact([
    unloaded && `Incomplete: NOTAMs for ${formatLocationCodes(unloaded)} are not loaded.`,
    outdated && `Not up to date: newer NOTAMs for ${formatLocationCodes(outdated)} may be missing.`,
  ]);
}

function describeFlight(route: Route, now: Timestamp): string {
  const flight = getApplicableFlight(route, now);
  if (!flight)
    return route.flight ? 'The saved flight has ended, so it leaves nothing out' : 'No flight details';
  const { startAt, endAt } = getFlightPeriod(flight);
  return [
    `Departs ${formatUtcDateTime(startAt)}`,
    formatDuration(endAt - startAt),
    `up to ${formatAltitude(flight.maxAltitudeFt)}`,
    flight.flightRules,
  ].join(' · ');
}

function buildSection(section: LocationSection, findCause: CauseFinder, now: Timestamp): BriefingSection {
  const entries: ListEntry[] = [];
  const omissions: Omission[] = [];
  for (const entry of [...section.shownEntries, ...section.excludedEntries]) {
    const cause = findCause(entry);
    if (cause) omissions.push({ notam: entry.item.notam, cause });
    else entries.push(entry);
  }

  const { location } = section;
  const loadedCount = entries.length + omissions.length;
  const hasFetchSucceeded = location.fetchedAt !== null && location.failure === null;
  const isConfirmedEmpty = hasFetchSucceeded && loadedCount === 0;
  return {
    location,
    fetchStamp: formatFetchStamp(location, now),
    isCurrent: getLocationStatus(location, now) === 'current',
    loadedCount: loadedCount > 0 || hasFetchSucceeded ? loadedCount : null,
    listingNote: isConfirmedEmpty || location.mergedNotamCount > 0 ? describeEmptyResult(location) : null,
    entries,
    omissions,
  };
}

/** Every stored NOTAM of the route is either an entry or a counted omission. */
export function buildBriefingDocument(
  briefing: RouteBriefing,
  scope: BriefingScope,
  now: Timestamp,
): BriefingDocument {
  const { route, items, locations } = briefing;
  const findCause = createCauseFinder(briefing, scope, now);
  const sections = buildSections(briefing, { visibleItems: items, route, now }).map((section) =>
    buildSection(section, findCause, now),
  );
  const omissionGroups = groupOmissions(sections.flatMap(({ omissions }) => omissions));
  const entryCount = sumBy(sections, ({ entries }) => entries.length);
  const countSummary = `${formatInteger(entryCount)} of ${formatCount(items.length, 'loaded NOTAM')}`;
  const filterDescription = scope.type === 'listed' ? describeFilter(route.filter) : null;

  return {
    title: `NOTAM briefing: ${route.name}`,
    routeName: route.name,
    facts: compact<[string, string] | null>([
      ['Route', describeRoute(route)],
      ['Flight', describeFlight(route, now)],
      ['Prepared', formatUtcDateTime(now)],
      ['Included', countSummary],
      filterDescription ? ['Filter', filterDescription] : null,
      omissionGroups.length > 0
        ? ['Left out', omissionGroups.map(({ description }) => description).join('; ')]
        : null,
    ]),
    countSummary,
    omissionGroups,
    warnings: listWarnings(locations, now),
    sections,
  };
}
