import { zip } from 'es-toolkit';

import type { Position } from '@/domain/geo/sphere';

import type { Route, RouteGeometry, RouteShape } from './route';
import { getNamedIcaos } from './routeLocations';

export function createRouteShape(
  geometry: RouteGeometry,
  positionsByIcao: ReadonlyMap<string, Position>,
): RouteShape {
  function getPosition(icao: string): Position {
    const position = positionsByIcao.get(icao);
    if (!position) throw new RangeError(`positionsByIcao has no entry for "${icao}"`);
    return { lat: position.lat, lon: position.lon };
  }

  switch (geometry.type) {
    case 'flightpath': {
      const { departureIcao, arrivalIcao, alternateIcaos, corridorNm } = geometry;
      const legs = [[departureIcao, arrivalIcao], ...alternateIcaos.map((icao) => [arrivalIcao, icao])];
      return { paths: legs.map((leg) => leg.map(getPosition)), bufferNm: corridorNm };
    }
    case 'airportRadius':
      return { paths: [[getPosition(geometry.centerIcao)]], bufferNm: geometry.radiusNm };
    case 'airportList':
      return { paths: [], bufferNm: 0 };
    case 'mapArea':
      return { paths: [geometry.pathCoords], bufferNm: geometry.radiusNm };
  }
}

/** The inverse of `createRouteShape`. It locates an airport that has since left the database. */
export function getSavedPositions({ geometry, shape }: Route): [icao: string, position: Position][] {
  if (geometry.type === 'airportList' || geometry.type === 'mapArea') return [];
  const positions = shape.paths.flatMap((path, index) => (index === 0 ? path : path.slice(1)));
  return zip(getNamedIcaos(geometry), positions);
}

/** Equal for geometries that have the same FIRs: it ignores list order and the airports along the route. */
export function getAreaKey(geometry: RouteGeometry): string {
  switch (geometry.type) {
    case 'flightpath': {
      const { departureIcao, arrivalIcao, alternateIcaos, corridorNm } = geometry;
      return JSON.stringify([departureIcao, arrivalIcao, alternateIcaos, corridorNm]);
    }
    case 'airportRadius':
      return JSON.stringify([geometry.centerIcao, geometry.radiusNm]);
    case 'airportList':
      return JSON.stringify([...geometry.listedIcaos].sort());
    case 'mapArea':
      return JSON.stringify([geometry.pathCoords.map(({ lat, lon }) => [lat, lon]), geometry.radiusNm]);
  }
}
