import type { LocationRole } from '@/domain/briefing/briefing';
import type { LocationId } from '@/domain/location/location';

import type { Route, RouteGeometry } from './route';

type RouteLocation = LocationId & { role: LocationRole };

function createAirportEntries(icaos: string[], role: LocationRole): RouteLocation[] {
  return icaos.map((code) => ({ kind: 'airport', code, role }));
}

function getNamedAirports(geometry: RouteGeometry): RouteLocation[] {
  switch (geometry.type) {
    case 'flightpath':
      return [
        ...createAirportEntries([geometry.departureIcao], 'departure'),
        ...createAirportEntries([geometry.arrivalIcao], 'arrival'),
        ...createAirportEntries(geometry.alternateIcaos, 'alternate'),
      ];
    case 'airportRadius':
      return createAirportEntries([geometry.centerIcao], 'center');
    case 'airportList':
      return createAirportEntries(geometry.listedIcaos, 'listed');
    case 'mapArea':
      return [];
  }
}

/** The airports that the user chose, in flight order. */
export function getNamedIcaos(geometry: RouteGeometry): string[] {
  return getNamedAirports(geometry).map(({ code }) => code);
}

/** In flight order: the airports that the user chose, then nearby airports, then FIRs. */
export function getRouteLocations(
  route: Pick<Route, 'geometry' | 'airportIcaos' | 'firIds'>,
): RouteLocation[] {
  const namedAirports = getNamedAirports(route.geometry);
  const getRole = (icao: string): LocationRole =>
    namedAirports.find(({ code }) => code === icao)?.role ?? 'nearby';
  return [
    ...route.airportIcaos.map((code): RouteLocation => ({
      kind: 'airport',
      code,
      role: getRole(code),
    })),
    ...route.firIds.map((code): RouteLocation => ({ kind: 'fir', code, role: 'fir' })),
  ];
}
