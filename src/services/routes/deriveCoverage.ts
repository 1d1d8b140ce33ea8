import { difference, union, uniq } from 'es-toolkit';

import type { Airport } from '@/domain/airport/airport';
import { getCoveringBoxes } from '@/domain/geo/boundingBox';
import type { Position } from '@/domain/geo/sphere';
import { findFirIds } from '@/domain/route/findFirs';
import {
  hasNearbyAirports,
  type NearbyAirports,
  type NearbyCap,
  selectNearbyAirports,
} from '@/domain/route/nearbyAirports';
import type { Route, RouteCoverage, RouteDraft, RouteGeometry, RouteShape } from '@/domain/route/route';
import { getNamedIcaos } from '@/domain/route/routeLocations';
import { createRouteShape, getAreaKey, getSavedPositions } from '@/domain/route/routeShape';
import type { ServiceContext } from '@/services/serviceContext';
import { findAirportPoints, getAirports } from '@/storage/airportRepository';

type CoverageContext = Pick<ServiceContext, 'database' | 'firCache'>;

export type CoverageDraft = Omit<RouteDraft, 'name' | 'notifyNew'>;

export interface DerivedCoverage extends RouteCoverage {
  /** The airports of `airportIcaos` that the database has. */
  airports: Airport[];
  cap: NearbyCap | null;
}

interface RouteArea {
  geometry: RouteGeometry;
  shape: RouteShape;
  /** The airports that `geometry` names and that the database has. */
  namedAirports: Airport[];
}

async function loadRouteArea(
  context: CoverageContext,
  geometry: RouteGeometry,
  savedRoute: Route | null,
): Promise<RouteArea> {
  const namedAirports = await context.database.read((orm) => getAirports(orm, getNamedIcaos(geometry)));
  const positionsByIcao = new Map<string, Position>(savedRoute ? getSavedPositions(savedRoute) : []);
  namedAirports.forEach((airport) => positionsByIcao.set(airport.icao, airport));
  return { geometry, shape: createRouteShape(geometry, positionsByIcao), namedAirports };
}

async function findNearbyAirports(context: CoverageContext, area: RouteArea): Promise<NearbyAirports> {
  const { geometry, shape } = area;
  const [track] = shape.paths;
  if (!track || !hasNearbyAirports(geometry)) return { icaos: [], cap: null };

  const boxes = getCoveringBoxes(track, shape.bufferNm);
  const points = await context.database.read((orm) => findAirportPoints(orm, boxes));
  // The centre of a circle counts towards the cap. The airports of a flight come in addition to it.
  const uncountedIcaos = new Set(geometry.type === 'flightpath' ? getNamedIcaos(geometry) : []);
  const candidates = points.filter(({ icao }) => !uncountedIcaos.has(icao));
  return selectNearbyAirports(candidates, track, shape.bufferNm);
}

async function findAutomaticFirIds(
  context: CoverageContext,
  { geometry, shape, namedAirports }: RouteArea,
  savedRoute: Route | null,
): Promise<string[]> {
  if (savedRoute && getAreaKey(savedRoute.geometry) === getAreaKey(geometry)) {
    return union(savedRoute.firIds, savedRoute.removedFirIds);
  }
  const firs = shape.paths.length > 0 ? await context.firCache.getFirs() : [];
  const firIds = findFirIds(firs, { shape, namedAirports });
  // A listed airport that has left the database has no position, so its FIR can be any of the saved ones.
  const hasUnlocatedAirport =
    geometry.type === 'airportList' && namedAirports.length < geometry.listedIcaos.length;
  return hasUnlocatedAirport && savedRoute ? union(firIds, savedRoute.firIds) : firIds;
}

/**
 * Finds the airports and FIRs of `draft`. When it edits `savedRoute`, the FIRs are derived again only if the area
 * changed, and an airport that has left the database keeps its saved position.
 */
export async function deriveCoverage(
  context: CoverageContext,
  draft: CoverageDraft,
  savedRoute: Route | null = null,
): Promise<DerivedCoverage> {
  const area = await loadRouteArea(context, draft.geometry, savedRoute);
  const nearbyAirports = await findNearbyAirports(context, area);
  const automaticFirIds = await findAutomaticFirIds(context, area, savedRoute);
  const airportIcaos = uniq([
    ...getNamedIcaos(draft.geometry),
    ...nearbyAirports.icaos,
    ...draft.addedAirportIcaos,
  ]);
  return {
    shape: area.shape,
    airportIcaos,
    firIds: union(difference(automaticFirIds, draft.removedFirIds), draft.addedFirIds),
    airports: await context.database.read((orm) => getAirports(orm, airportIcaos)),
    cap: nearbyAirports.cap,
  };
}
