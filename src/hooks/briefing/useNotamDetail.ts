import type { UseQueryResult } from '@tanstack/react-query';

import type { NotamDetail } from '@/domain/briefing/briefing';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadNotamDetail } from '@/services/briefing/loadNotamDetail';

/** Ignores changes of bookmarks, so a snapshot stays on screen, and can be starred again, after its removal. */
export function useNotamDetail(key: string): UseQueryResult<NotamDetail | null> {
  return useStoredQuery({
    queryKey: ['notamDetail', key],
    topics: ['notams', 'airports'],
    loadData: (context) => loadNotamDetail(context, key),
    hasStructuralSharing: true,
    isDiscardedOnUnmount: true,
  });
}
