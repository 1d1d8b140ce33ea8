import { useRefresh } from './useRefresh';
import { useRefreshTrigger } from './useRefreshTrigger';

export function useAutomaticRefresh(): void {
  const { refreshRoutes } = useRefresh();
  useRefreshTrigger(() => refreshRoutes({ isStaleOnly: true }));
}
