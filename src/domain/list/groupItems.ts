import type { BriefingItem, BriefingLocation } from '@/domain/briefing/briefing';
import type { LocationId } from '@/domain/location/location';
import { type Notam, SEVERITY_RANK } from '@/domain/notam/notam';
import { getNotamStatus, isCurrentStatus, type NotamStatus } from '@/domain/notam/status';
import type { Timestamp } from '@/domain/time/time';

interface LocationGroup {
  location: BriefingLocation;
  items: BriefingItem[];
}

const CLOSURE_RANK = { aerodrome: 0, runway: 1, none: 2 };

export function getLocationKey({ kind, code }: LocationId): string {
  return `${kind}:${code}`;
}

/** One decimal digit for each criterion, the most significant first. A lower rank is listed earlier. */
function getRank(notam: Notam, status: NotamStatus): number {
  return (
    (status.kind === 'expired' ? 1000 : 0) +
    SEVERITY_RANK[notam.severity] * 100 +
    CLOSURE_RANK[notam.closure ?? 'none'] * 10 +
    (isCurrentStatus(status) ? 0 : 1)
  );
}

/**
 * Most severe first and expired last. Within a severity: aerodrome closures, runway closures, then the rest,
 * each with the most recently started first and then the soonest to become active.
 */
export function sortBySeverity(items: BriefingItem[], now: Timestamp): BriefingItem[] {
  return items
    .map((item) => {
      const status = getNotamStatus(item.notam, now);
      const startAt = status.nextStartAt ?? item.notam.effectiveStart;
      return { item, rank: getRank(item.notam, status), startDistanceMs: Math.abs(startAt - now) };
    })
    .sort((first, second) => first.rank - second.rank || first.startDistanceMs - second.startDistanceMs)
    .map(({ item }) => item);
}

/** One group for each of `locations`, in their order, also for a location without items. */
export function groupByLocation(
  locations: BriefingLocation[],
  items: BriefingItem[],
  now: Timestamp,
): LocationGroup[] {
  const groups = new Map<string, LocationGroup>(
    locations.map((location) => [getLocationKey(location), { location, items: [] }]),
  );
  for (const item of sortBySeverity(items, now)) {
    const locationKey = getLocationKey(item.location);
    const group = groups.get(locationKey);
    if (!group) throw new RangeError(`locations lacks ${locationKey}, the location of ${item.notam.key}`);
    group.items.push(item);
  }
  return [...groups.values()];
}
