import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { Route, RouteCoverage, RouteDraft } from '@/domain/route/route';
import { isCoverageEmpty, routeDraftSchema } from '@/domain/route/routeSchema';
import type { ServiceContext } from '@/services/serviceContext';
import { appendRoute, getRequiredRoute, updateRoute } from '@/storage/routeRepository';

import { deriveCoverage } from './deriveCoverage';

export interface SaveRouteInput {
  draft: RouteDraft;
  /** The route to replace. Without it, a new route is added. */
  routeId?: string;
}

/** Validates `draft` and adds its coverage. Rejects when a rule of the route is broken. */
export async function resolveDraft(
  context: ServiceContext,
  draft: RouteDraft,
  savedRoute: Route | null,
): Promise<RouteDraft & RouteCoverage> {
  const validDraft = routeDraftSchema.parse(draft);
  const coverage = await deriveCoverage(context, validDraft, savedRoute);
  if (isCoverageEmpty(coverage)) {
    throw new RangeError(`Route "${validDraft.name}" must have at least one of airportIcaos and firIds`);
  }
  const { shape, airportIcaos, firIds } = coverage;
  return { ...validDraft, shape, airportIcaos, firIds };
}

/** Stores the changes that `getChanges` derives from the route. Rejects when the route does not exist. */
export async function changeRoute(
  context: ServiceContext,
  routeId: string,
  getChanges: (route: Route) => Promise<Partial<Route>>,
): Promise<Route> {
  const changes = await getChanges(await context.database.read((orm) => getRequiredRoute(orm, routeId)));
  return context.database.write(['routes'], async (orm) => {
    await updateRoute(orm, routeId, changes);
    return getRequiredRoute(orm, routeId);
  });
}

/** Does not fetch NOTAMs. */
export async function saveRoute(context: ServiceContext, { draft, routeId }: SaveRouteInput): Promise<Route> {
  if (routeId) return changeRoute(context, routeId, (route) => resolveDraft(context, draft, route));

  const fields = {
    ...(await resolveDraft(context, draft, null)),
    id: context.createUuid(),
    filter: DEFAULT_FILTER,
    flight: null,
    lastViewedAt: null,
    createdAt: context.clock.getNow(),
  };
  return context.database.write(['routes'], (orm) => appendRoute(orm, fields));
}
