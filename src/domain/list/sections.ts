import { countBy, partition } from 'es-toolkit';

import type { Briefing, BriefingItem, BriefingLocation } from '@/domain/briefing/briefing';
import { type FlightRelevance, getApplicableFlight } from '@/domain/flight/flight';
import { assessRelevance, CHECKLIST_EXCLUSION } from '@/domain/flight/relevance';
import type { Route } from '@/domain/route/route';
import type { Timestamp } from '@/domain/time/time';

import { getLocationKey, groupByLocation } from './groupItems';

export interface ListEntry extends FlightRelevance {
  item: BriefingItem;
}

/** Each item of a location is shown, excluded or hidden. */
export interface LocationSection {
  location: BriefingLocation;
  shownEntries: ListEntry[];
  /** Checklists, and NOTAMs that certainly do not apply to the flight. They collapse into one row. */
  excludedEntries: ListEntry[];
  /** The number of items that the filter or the search hides. */
  hiddenCount: number;
}

export interface SectionOptions {
  /** The items that pass the filter and the search. */
  visibleItems: BriefingItem[];
  /** Null for a list without a route. */
  route: Route | null;
  now: Timestamp;
}

export function buildSections(
  briefing: Briefing,
  { visibleItems, route, now }: SectionOptions,
): LocationSection[] {
  const flight = route && getApplicableFlight(route, now);
  const itemCounts = countBy(briefing.items, (item) => getLocationKey(item.location));

  function createEntry(item: BriefingItem): ListEntry {
    if (route && flight) return { item, ...assessRelevance(item, route, flight) };
    return {
      item,
      exclusion: item.notam.isChecklist ? CHECKLIST_EXCLUSION : null,
      isActiveDuringFlight: false,
    };
  }

  return groupByLocation(briefing.locations, visibleItems, now).map(({ location, items }) => {
    const [shownEntries, excludedEntries] = partition(items.map(createEntry), (entry) => !entry.exclusion);
    const hiddenCount = (itemCounts[getLocationKey(location)] ?? 0) - items.length;
    return { location, shownEntries, excludedEntries, hiddenCount };
  });
}
