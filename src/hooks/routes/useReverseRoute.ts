import { compact } from 'es-toolkit';

import { describeRoute } from '@/domain/route/describeRoute';
import type { Route } from '@/domain/route/route';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { showToast } from '@/hooks/showToast';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { reverseRoute } from '@/services/routes/routeActions';

function describeReversal(route: Route): string {
  const hasAlternates = route.geometry.type === 'flightpath' && route.geometry.alternateIcaos.length > 0;
  const keptDetails = compact([hasAlternates && 'alternates', route.flight && 'departure time']);
  const reminder = keptDetails.length > 0 ? ` Check your ${keptDetails.join(' and ')}.` : '';
  return `Now ${describeRoute(route)}.${reminder}`;
}

/** The returned function reverses a flight path, then fetches the locations that are not up to date. */
export function useReverseRoute(): (routeId: string) => void {
  const { refreshRoutes } = useRefresh();
  return useServiceMutation(async (context, routeId: string) => {
    showToast(describeReversal(await reverseRoute(context, routeId)), 'info');
    void refreshRoutes({ routeIds: [routeId], isStaleOnly: true });
  }, "Couldn't reverse the route. Try again.").mutate;
}
