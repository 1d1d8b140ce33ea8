import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { addClosureCounts, type RouteSummary, type StoredSummaries } from '@/domain/briefing/routeSummary';
import { useNow } from '@/hooks/useNow';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadStoredSummaries } from '@/services/briefing/loadRouteSummaries';

/** The closure counts follow the clock without another read of the database. */
export function useRouteSummaries(): UseQueryResult<RouteSummary[]> {
  const now = useNow();
  return useStoredQuery({
    queryKey: ['routeSummaries'],
    topics: ['routes', 'notams'],
    loadData: loadStoredSummaries,
    selectData: useCallback((summaries: StoredSummaries) => addClosureCounts(summaries, now), [now]),
    hasStructuralSharing: true,
  });
}
