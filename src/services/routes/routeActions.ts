import type { Filter } from '@/domain/filter/filter';
import { type FlightDetails, isChangeToVfr } from '@/domain/flight/flight';
import { reverseAirports } from '@/domain/route/reverseAirports';
import type { FlightPathGeometry, Route } from '@/domain/route/route';
import { suggestFlightName } from '@/domain/route/suggestName';
import { loadNamedLocations } from '@/services/airports/loadNamedLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { deleteRouteRow, updateRoute } from '@/storage/routeRepository';

import { changeRoute, resolveDraft } from './saveRoute';

export function saveFilter(
  context: ServiceContext,
  { routeId, filter }: { routeId: string; filter: Filter },
): Promise<void> {
  return context.database.write(['routes'], (orm) => updateRoute(orm, routeId, { filter }));
}

/**
 * Changing the flight rules to VFR turns on the airports along a flight path, because low-level warnings are often
 * filed under a nearby aerodrome. Does not fetch their NOTAMs.
 */
export function saveFlightDetails(
  context: ServiceContext,
  { routeId, flight }: { routeId: string; flight: FlightDetails | null },
): Promise<Route> {
  return changeRoute(context, routeId, async (route) => {
    if (!isChangeToVfr(route.flight, flight?.flightRules) || route.geometry.type !== 'flightpath')
      return { flight };
    const geometry = { ...route.geometry, includeEnRouteAirports: true };
    return { ...(await resolveDraft(context, { ...route, geometry }, route)), flight };
  });
}

/** A suggested name follows the direction of flight. A name that the user wrote is kept. */
async function getReversedName(
  context: ServiceContext,
  name: string,
  { departureIcao, arrivalIcao }: FlightPathGeometry,
): Promise<string> {
  const [departure, arrival] = await loadNamedLocations(context, [
    { kind: 'airport', code: departureIcao },
    { kind: 'airport', code: arrivalIcao },
  ]);
  const isSuggested = departure && arrival && name === suggestFlightName(departure, arrival);
  return isSuggested ? suggestFlightName(arrival, departure) : name;
}

/** Swaps departure and arrival, and keeps the alternates. Like any change of geometry, it restores removed FIRs. */
export function reverseRoute(context: ServiceContext, routeId: string): Promise<Route> {
  return changeRoute(context, routeId, async (route) => {
    if (route.geometry.type !== 'flightpath') {
      throw new TypeError(`geometry.type must be "flightpath", received "${route.geometry.type}"`);
    }
    const { departureIcao, arrivalIcao, alternateIcaos } = route.geometry;
    const { departure, arrival, alternates } = reverseAirports({
      departure: departureIcao,
      arrival: arrivalIcao,
      alternates: alternateIcaos,
    });
    const geometry = {
      ...route.geometry,
      departureIcao: departure,
      arrivalIcao: arrival,
      alternateIcaos: alternates,
    };
    const name = await getReversedName(context, route.name, route.geometry);
    return resolveDraft(context, { ...route, name, geometry, removedFirIds: [] }, route);
  });
}

export function markRouteViewed(context: ServiceContext, routeId: string): Promise<void> {
  const lastViewedAt = context.clock.getNow();
  return context.database.write(['routes'], (orm) => updateRoute(orm, routeId, { lastViewedAt }));
}

/** `routeIds` lists every route in its new order. */
export function reorderRoutes(context: ServiceContext, routeIds: string[]): Promise<void> {
  return context.database.write(['routes'], async (orm) => {
    for (const [sortIndex, routeId] of routeIds.entries()) await updateRoute(orm, routeId, { sortIndex });
  });
}

export function deleteRoute(context: ServiceContext, routeId: string): Promise<void> {
  return context.database.write(['routes'], (orm) => deleteRouteRow(orm, routeId));
}
