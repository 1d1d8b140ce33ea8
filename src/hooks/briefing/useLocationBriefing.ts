import type { UseQueryResult } from '@tanstack/react-query';

import type { Briefing } from '@/domain/briefing/briefing';
import type { LocationId } from '@/domain/location/location';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadLocationBriefing } from '@/services/briefing/loadLocationBriefing';

export function useLocationBriefing({ kind, code }: LocationId): UseQueryResult<Briefing> {
  return useStoredQuery({
    queryKey: ['locationBriefing', kind, code],
    topics: ['notams', 'airports'],
    loadData: (context) => loadLocationBriefing(context, [{ kind, code }]),
    isDiscardedOnUnmount: true,
  });
}
