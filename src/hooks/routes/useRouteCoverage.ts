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
      if (!draft) return null;
      if (routeGeometrySchema.safeParse(geometry).success) return deriveCoverage(context, draft, savedRoute);
      // Parsing the boundaries while the form is incomplete takes that cost out of the first derivation.
      await context.firCache.getFirs();
      return null;
    },
    keepsPreviousData: true,
    isDiscardedOnUnmount: true,
  });
}
