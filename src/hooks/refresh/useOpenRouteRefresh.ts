import { useRefresh } from './useRefresh';
import { useRefreshTrigger } from './useRefreshTrigger';

/** Keeps the route on screen up to date, ahead of all other routes. */
export function useOpenRouteRefresh(routeId: string): void {
  const { refreshRoutes } = useRefresh();
  useRefreshTrigger(() => refreshRoutes({ routeIds: [routeId], isStaleOnly: true }));
}
