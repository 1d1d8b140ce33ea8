import type { UseQueryResult } from '@tanstack/react-query';

import type { Route } from '@/domain/route/route';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { getRoute } from '@/storage/routeRepository';

/** The data is null when the route has been deleted. */
export function useRoute(routeId: string): UseQueryResult<Route | null> {
  return useStoredQuery({
    queryKey: ['route', routeId],
    topics: ['routes'],
    loadData: ({ database }) => database.read((orm) => getRoute(orm, routeId)),
    hasStructuralSharing: true,
    isDiscardedOnUnmount: true,
  });
}
