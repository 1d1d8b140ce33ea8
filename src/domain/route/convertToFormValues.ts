import type { Airport } from '@/domain/airport/airport';
import { createAirportLocation } from '@/domain/airport/names';
import type { NamedLocation } from '@/domain/location/location';

import type { Route, RouteGeometry } from './route';
import { NEW_ROUTE_VALUES, type RouteFormValues, suggestRouteName } from './routeFormValues';
import { getAreaKey } from './routeShape';

function getGeometryValues(geometry: RouteGeometry, airports: Airport[]): Partial<RouteFormValues> {
  const airportsByIcao = new Map(airports.map((airport) => [airport.icao, airport]));
  const getLocation = (icao: string): NamedLocation => createAirportLocation(icao, airportsByIcao.get(icao));

  switch (geometry.type) {
    case 'flightpath':
      return {
        departure: getLocation(geometry.departureIcao),
        arrival: getLocation(geometry.arrivalIcao),
        alternates: geometry.alternateIcaos.map(getLocation),
        corridorText: String(geometry.corridorNm),
        includeEnRouteAirports: geometry.includeEnRouteAirports,
      };
    case 'airportRadius':
      return { center: getLocation(geometry.centerIcao), radiusText: String(geometry.radiusNm) };
    case 'airportList':
      return { listedAirports: geometry.listedIcaos.map(getLocation) };
    case 'mapArea':
      return { drawing: geometry };
  }
}

/** `airports` are those that `route` names and that the database still has. */
export function convertToFormValues(route: Route, airports: Airport[]): RouteFormValues {
  const { name, geometry, addedAirportIcaos, addedFirIds, removedFirIds, notifyNew } = route;
  const values = {
    ...NEW_ROUTE_VALUES,
    ...getGeometryValues(geometry, airports),
    type: geometry.type,
    addedAirportIcaos,
    addedFirIds,
    firRemoval: { areaKey: getAreaKey(geometry), firIds: removedFirIds },
    notifyNew,
  };
  return { ...values, name: name === suggestRouteName(values) ? null : name };
}
