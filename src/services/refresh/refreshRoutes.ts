import type { LocationFailure } from '@/domain/location/failureMessages';
import { getRouteCodes } from '@/domain/refresh/routeCodes';
import type { ServiceContext } from '@/services/serviceContext';
import { getRoutes } from '@/storage/routeRepository';

import { deleteUnusedLocations } from './notamCache';
import { refreshCodes, type RefreshOptions } from './refreshCodes';
import { getUsedCodes } from './usedCodes';

export interface RouteRefreshOptions extends RefreshOptions {
  /** These routes go ahead of any other refresh. Omitted, every route, alert rule and live bookmark is covered. */
  routeIds?: readonly string[];
}

export async function refreshRoutes(
  context: ServiceContext,
  { routeIds, isStaleOnly }: RouteRefreshOptions = {},
): Promise<LocationFailure[]> {
  const { database, clock } = context;
  if (routeIds) {
    const routes = (await database.read(getRoutes)).filter(({ id }) => routeIds.includes(id));
    return refreshCodes(context, routes.flatMap(getRouteCodes), { isStaleOnly, isPrioritized: true });
  }

  const codes = await database.read((orm) => getUsedCodes(orm, clock.getNow()));
  const failures = await refreshCodes(context, codes, { isStaleOnly });
  await deleteUnusedLocations(context);
  return failures;
}
