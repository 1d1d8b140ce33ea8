import { zipWith } from 'es-toolkit';

import { assembleBriefing, assembleWithdrawnItems } from '@/domain/briefing/assembleBriefing';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import { getRouteCodes } from '@/domain/refresh/routeCodes';
import { getRouteLocations } from '@/domain/route/routeLocations';
import { loadNamedLocations } from '@/services/airports/loadNamedLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { addFetchStates, getFetchStates } from '@/storage/locationRepository';
import { getRouteNotams, getWithdrawnRouteNotams } from '@/storage/notamQueries';
import { getRoute } from '@/storage/routeRepository';

/** Null when no route has `routeId`. */
export async function loadRouteBriefing(
  context: ServiceContext,
  routeId: string,
): Promise<RouteBriefing | null> {
  const route = await context.database.read((orm) => getRoute(orm, routeId));
  if (!route) return null;

  const ids = getRouteLocations(route);
  const locations = zipWith(await loadNamedLocations(context, ids), ids, (named, { role }) => ({
    ...named,
    role,
  }));
  const routeCodes = { routeId, codes: getRouteCodes(route) };
  // One read, so that the fetch states describe exactly these NOTAMs.
  return context.database.read(async (orm) => {
    const briefing = assembleBriefing(
      addFetchStates(locations, await getFetchStates(orm)),
      await getRouteNotams(orm, routeCodes),
    );
    const withdrawnItems = assembleWithdrawnItems(briefing, await getWithdrawnRouteNotams(orm, routeCodes));
    return { ...briefing, route, withdrawnItems };
  });
}
