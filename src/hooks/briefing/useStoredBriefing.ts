import type { UseQueryResult } from '@tanstack/react-query';

import type { Briefing } from '@/domain/briefing/briefing';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadStoredBriefing } from '@/services/briefing/loadStoredBriefing';

export function useStoredBriefing(isEnabled: boolean): UseQueryResult<Briefing> {
  return useStoredQuery({
    queryKey: ['storedBriefing'],
    topics: ['notams', 'routes', 'airports'],
    loadData: loadStoredBriefing,
    isEnabled,
    isDiscardedOnUnmount: true,
  });
}
