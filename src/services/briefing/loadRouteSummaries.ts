import { uniq } from 'es-toolkit';

import { addClosureCounts, type RouteSummary, type StoredSummaries } from '@/domain/briefing/routeSummary';
import { getRouteCodes } from '@/domain/refresh/routeCodes';
import { getRouteLocations } from '@/domain/route/routeLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { addFetchStates, getFetchStates } from '@/storage/locationRepository';
import { countRouteNotams, getListedClosures } from '@/storage/notamQueries';
import { getRoutes } from '@/storage/routeRepository';

/** Counts in SQL, and parses only the closures, whose schedules must be evaluated against the clock. */
export function loadStoredSummaries({ database }: ServiceContext): Promise<StoredSummaries> {
  return database.read(async (orm) => {
    const routes = await getRoutes(orm);
    const routeCodes = routes.map((route) => ({ routeId: route.id, codes: getRouteCodes(route) }));
    const statesByCode = await getFetchStates(orm);
    const countsByRouteId = await countRouteNotams(orm, routeCodes);
    return {
      summaries: routes.map((route) => ({
        route,
        locations: addFetchStates(getRouteLocations(route), statesByCode),
        notamCount: 0,
        newCount: 0,
        ...countsByRouteId.get(route.id),
      })),
      closures: await getListedClosures(orm, uniq(routeCodes.flatMap(({ codes }) => codes))),
    };
  });
}

export async function loadRouteSummaries(context: ServiceContext): Promise<RouteSummary[]> {
  return addClosureCounts(await loadStoredSummaries(context), context.clock.getNow());
}
