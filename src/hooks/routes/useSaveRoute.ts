import type { UseMutationResult } from '@tanstack/react-query';

import type { Route } from '@/domain/route/route';
import { describeSaveFailure } from '@/domain/text/storageMessages';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { saveRoute, type SaveRouteInput } from '@/services/routes/saveRoute';

/** The mutation settles once the route is saved. The fetch that it starts continues after the screen closes. */
export function useSaveRoute(): UseMutationResult<Route, Error, SaveRouteInput> {
  const { refreshRoutes } = useRefresh();
  return useServiceMutation(async (context, input: SaveRouteInput) => {
    const route = await saveRoute(context, input);
    void refreshRoutes({ routeIds: [route.id] });
    return route;
  }, describeSaveFailure('the route'));
}
