import { convertToFormValues } from '@/domain/route/convertToFormValues';
import type { Route } from '@/domain/route/route';
import type { RouteFormValues } from '@/domain/route/routeFormValues';
import { getNamedIcaos } from '@/domain/route/routeLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { getAirports } from '@/storage/airportRepository';
import { getRequiredRoute } from '@/storage/routeRepository';

export interface RouteFormSource {
  /** Null for a new route. */
  savedRoute: Route | null;
  initialValues: RouteFormValues;
}

export function loadRouteForm(context: ServiceContext, routeId: string): Promise<RouteFormSource> {
  return context.database.read(async (orm) => {
    const savedRoute = await getRequiredRoute(orm, routeId);
    const airports = await getAirports(orm, getNamedIcaos(savedRoute.geometry));
    return { savedRoute, initialValues: convertToFormValues(savedRoute, airports) };
  });
}
