import type { Briefing } from '@/domain/briefing/briefing';
import { getRouteCodes } from '@/domain/refresh/routeCodes';
import type { ServiceContext } from '@/services/serviceContext';
import { getFetchStates } from '@/storage/locationRepository';
import { getRoutes } from '@/storage/routeRepository';

import { loadCodeLocations } from './loadCodeLocations';
import { loadLocationBriefing } from './loadLocationBriefing';

/** Every loaded location, and every location of a route, so that one without data is reported as such. */
export async function loadStoredBriefing(context: ServiceContext): Promise<Briefing> {
  const routeCodes = (await context.database.read(getRoutes)).flatMap(getRouteCodes);
  const statesByCode = await context.database.read(getFetchStates);
  const loadedCodes = [...statesByCode.keys()].filter((code) => statesByCode.get(code)?.fetchedAt);
  return loadLocationBriefing(context, await loadCodeLocations(context, [...routeCodes, ...loadedCodes]));
}
