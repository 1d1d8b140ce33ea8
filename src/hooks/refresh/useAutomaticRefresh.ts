import { useRefresh } from './useRefresh';
import { useRefreshTrigger } from './useRefreshTrigger';

/** Keeps every route up to date, or only `routeIds`, which then go ahead of all other routes. */
export function useAutomaticRefresh(routeIds?: readonly string[]): void {
  const { refreshRoutes } = useRefresh();
  useRefreshTrigger(() => refreshRoutes({ routeIds, isStaleOnly: true }));
}
