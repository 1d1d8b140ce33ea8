import { eq, max } from 'drizzle-orm';

import type { Route } from '@/domain/route/route';

import type { Orm } from './database';
import { routes } from './schema/routes';

/** Returns the routes in the user's order. */
export async function getRoutes(orm: Orm): Promise<Route[]> {
  return orm.select().from(routes).orderBy(routes.sortIndex, routes.createdAt);
}

export async function getRoute(orm: Orm, routeId: string): Promise<Route | null> {
  const [route] = await orm.select().from(routes).where(eq(routes.id, routeId));
  return route ?? null;
}

export async function getRequiredRoute(orm: Orm, routeId: string): Promise<Route> {
  const route = await getRoute(orm, routeId);
  if (!route) throw new Error(`No route has routeId "${routeId}"`);
  return route;
}

/** Inserts a route after the last one. */
export async function appendRoute(orm: Orm, fields: Omit<Route, 'sortIndex'>): Promise<Route> {
  const [row] = await orm.select({ maxSortIndex: max(routes.sortIndex) }).from(routes);
  const route = { ...fields, sortIndex: (row?.maxSortIndex ?? -1) + 1 };
  await orm.insert(routes).values(route);
  return route;
}

/** Does nothing when no route has `routeId`. */
export async function updateRoute(
  orm: Orm,
  routeId: string,
  changes: Partial<Omit<Route, 'id'>>,
): Promise<void> {
  await orm.update(routes).set(changes).where(eq(routes.id, routeId));
}

export async function deleteRouteRow(orm: Orm, routeId: string): Promise<void> {
  await orm.delete(routes).where(eq(routes.id, routeId));
}
