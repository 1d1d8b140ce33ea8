import type { UseQueryResult } from '@tanstack/react-query';

import type { Route } from '@/domain/route/route';
import { routeGeometrySchema } from '@/domain/route/routeSchema';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { type CoverageDraft, deriveCoverage, type DerivedCoverage } from '@/services/routes/deriveCoverage';

/** What saving `draft` would cover. The data is null while `draft` is null or its geometry is invalid. */
export function useRouteCoverage(
  draft: CoverageDraft | null,
  savedRoute: Route | null = null,
): UseQueryResult<DerivedCoverage | null> {
  const { geometry, addedAirportIcaos, addedFirIds, removedFirIds } = draft ?? {};
  return useStoredQuery({
    queryKey: ['routeCoverage', savedRoute?.id, geometry, addedAirportIcaos, addedFirIds, removedFirIds],
    topics: ['airports'],
    async loadData(context) {
      if (!draft || !routeGeometrySchema.safeParse(geometry).success) return null;
      return deriveCoverage(context, draft, savedRoute);
    },
    keepsPreviousData: true,
    isDiscardedOnUnmount: true,
  });
}
