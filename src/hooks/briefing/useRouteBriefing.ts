import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { RouteBriefing } from '@/domain/briefing/briefing';
import { getRouteLocations } from '@/domain/route/routeLocations';
import { useRoute } from '@/hooks/routes/useRoute';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';

/** A change of the route's filter or flight details keeps the same `items`, and reads no NOTAM again. */
export function useRouteBriefing(routeId: string): UseQueryResult<RouteBriefing | null> {
  const { data: route, isPending } = useRoute(routeId);
  const addLatestRoute = useCallback(
    (briefing: RouteBriefing | null) =>
      briefing && route?.id === briefing.route.id ? { ...briefing, route } : briefing,
    [route],
  );
  return useStoredQuery({
    queryKey: ['routeBriefing', routeId, route && getRouteLocations(route), route?.lastViewedAt],
    topics: ['notams', 'airports'],
    loadData: (context) => loadRouteBriefing(context, routeId),
    selectData: addLatestRoute,
    isEnabled: !isPending,
    keepsPreviousData: true,
    isDiscardedOnUnmount: true,
  });
}
