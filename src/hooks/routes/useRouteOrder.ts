import { sortBy } from 'es-toolkit';

import type { RouteSummary } from '@/domain/briefing/routeSummary';
import { moveItem } from '@/domain/route/moveItem';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { reorderRoutes } from '@/services/routes/routeActions';

interface RouteOrder {
  orderedSummaries: RouteSummary[];
  moveRoute(fromIndex: number, toIndex: number): void;
}

/** Shows a new order before it is stored, so a dropped card does not jump back. A failed write reverts it. */
export function useRouteOrder(summaries: RouteSummary[]): RouteOrder {
  const { mutate, variables, isError } = useServiceMutation(
    reorderRoutes,
    "Couldn't save the new order. Try again.",
  );
  const optimisticRouteIds = variables && !isError ? variables : [];

  function getSortIndex({ route }: RouteSummary): number {
    const index = optimisticRouteIds.indexOf(route.id);
    return index >= 0 ? index : optimisticRouteIds.length;
  }
  const orderedSummaries = sortBy(summaries, [getSortIndex]);

  function moveRoute(fromIndex: number, toIndex: number): void {
    const routeIds = moveItem(orderedSummaries, fromIndex, toIndex).map(({ route }) => route.id);
    mutate(routeIds);
  }

  return { orderedSummaries, moveRoute };
}
