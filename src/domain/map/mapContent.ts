import { difference, partition } from 'es-toolkit';

import type { Briefing, BriefingItem, BriefingLocation, RouteBriefing } from '@/domain/briefing/briefing';
import { applyFilter } from '@/domain/filter/applyFilter';
import { getApplicableFlight } from '@/domain/flight/flight';
import { sortBySeverity } from '@/domain/list/groupItems';
import { buildSections } from '@/domain/list/sections';
import type { Notam } from '@/domain/notam/notam';
import { getNotamStatus, isCurrentStatus } from '@/domain/notam/status';
import type { Route } from '@/domain/route/route';
import type { Timestamp } from '@/domain/time/time';

import type { EffectPredicate } from './overlays';
import { buildScene, type Scene } from './scene';

export interface MapEntry {
  item: BriefingItem;
  /** Why the filter or the flight leaves the NOTAM out, as text for the pilot. */
  hiddenReason: string | null;
  isActiveDuringFlight: boolean;
}

/** Each item of a briefing is either shown or hidden. */
export interface MapContent {
  shownEntries: MapEntry[];
  hiddenEntries: MapEntry[];
}

export const FILTER_REASON = 'Hidden by your filter';

export function getStoredContent({ items }: Briefing): MapContent {
  const shownEntries = items.map((item) => ({ item, hiddenReason: null, isActiveDuringFlight: false }));
  return { shownEntries, hiddenEntries: [] };
}

/** Hides what the route's list hides or collapses. Checklists stay, and are counted as not drawn. */
export function getRouteContent(briefing: RouteBriefing, now: Timestamp): MapContent {
  const { route, items } = briefing;
  const visibleItems = applyFilter(items, route.filter, now);
  const listedEntries = buildSections(briefing, { visibleItems, route, now })
    .flatMap(({ shownEntries, excludedEntries }) => [...shownEntries, ...excludedEntries])
    .map(({ item, exclusion, isActiveDuringFlight }) => ({
      item,
      hiddenReason: exclusion && !item.notam.isChecklist ? exclusion.label : null,
      isActiveDuringFlight,
    }));
  const filteredEntries = sortBySeverity(difference(items, visibleItems), now).map((item) => ({
    item,
    hiddenReason: FILTER_REASON,
    isActiveDuringFlight: false,
  }));
  const [shownEntries, excludedEntries] = partition(listedEntries, (entry) => entry.hiddenReason === null);
  return { shownEntries, hiddenEntries: [...excludedEntries, ...filteredEntries] };
}

/** With flight details, the shown NOTAMs are those that can affect the flight, so all count as in effect. */
export function createEffectPredicate(
  content: MapContent,
  route: Route | null,
  now: Timestamp,
): EffectPredicate {
  if (!route || !getApplicableFlight(route, now))
    return (notam) => isCurrentStatus(getNotamStatus(notam, now));

  const inactiveNotams = new Set(
    content.hiddenEntries
      .filter(
        ({ hiddenReason, isActiveDuringFlight }) => hiddenReason !== FILTER_REASON && !isActiveDuringFlight,
      )
      .map(({ item }) => item.notam),
  );
  return (notam) => !inactiveNotams.has(notam);
}

export function buildBriefingScene(
  entries: MapEntry[],
  locations: BriefingLocation[],
  route: Route | null,
): Scene {
  const locationsWithEntries = new Set(entries.map(({ item }) => item.location));
  const airports = locations.flatMap((location) => {
    const isPrimary = route !== null && location.role !== 'nearby';
    const isNeverLoaded = location.fetchedAt === null;
    const isMinor = !isPrimary && !isNeverLoaded && !locationsWithEntries.has(location);
    return location.airport ? { airport: location.airport, isPrimary, isMinor, isNeverLoaded } : [];
  });
  return buildScene({
    notams: entries.map(({ item }) => ({
      notam: item.notam,
      airportCode: item.location.airport?.icao ?? null,
    })),
    airports,
    routeShape: route?.shape ?? null,
    firIds: locations.filter(({ kind }) => kind === 'fir').map(({ code }) => code),
  });
}

export function getEntries(
  notams: readonly Notam[],
  entriesByKey: ReadonlyMap<string, MapEntry>,
): MapEntry[] {
  return notams.flatMap(({ key }) => entriesByKey.get(key) ?? []);
}

/** In the order of the route's list. */
export function getSortedEntries(
  notams: readonly Notam[],
  entriesByKey: ReadonlyMap<string, MapEntry>,
  now: Timestamp,
): MapEntry[] {
  const items = getEntries(notams, entriesByKey).map(({ item }) => item);
  const sortedNotams = sortBySeverity(items, now).map(({ notam }) => notam);
  return getEntries(sortedNotams, entriesByKey);
}
