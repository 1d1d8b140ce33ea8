import { groupBy } from 'es-toolkit';

import { getApplicableFlight } from '@/domain/flight/flight';
import { findTimeExclusion } from '@/domain/flight/timeExclusion';
import type { FetchState, LocationId } from '@/domain/location/location';
import type { Notam } from '@/domain/notam/notam';
import { getNotamStatus, isCurrentStatus } from '@/domain/notam/status';
import type { Route } from '@/domain/route/route';
import type { Timestamp } from '@/domain/time/time';

export interface RouteSummary {
  route: Route;
  locations: (LocationId & FetchState)[];
  notamCount: number;
  newCount: number;
  /** Aerodrome and runway closures that are, or can be, in effect now or around the route's flight. */
  closureCount: number;
}

/** The part of the summaries that does not depend on the time. */
export interface StoredSummaries {
  summaries: Omit<RouteSummary, 'closureCount'>[];
  closures: Notam[];
}

export function addClosureCounts({ summaries, closures }: StoredSummaries, now: Timestamp): RouteSummary[] {
  const currentClosures = new Set(closures.filter((notam) => isCurrentStatus(getNotamStatus(notam, now))));
  const closuresByCode = groupBy(closures, ({ location }) => location);

  return summaries.map((summary) => {
    const flight = getApplicableFlight(summary.route, now);
    const routeClosures = summary.locations
      .flatMap(({ code }) => closuresByCode[code] ?? [])
      .filter(
        (notam) => currentClosures.has(notam) || (flight !== null && !findTimeExclusion(notam, flight)),
      );
    return { ...summary, closureCount: new Set(routeClosures.map(({ duplicateKey }) => duplicateKey)).size };
  });
}
