import type { UseQueryResult } from '@tanstack/react-query';

import type { Bookmark } from '@/domain/bookmark/bookmark';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadBookmarks } from '@/services/bookmarks/loadBookmarks';

export function useBookmarks(): UseQueryResult<Bookmark[]> {
  return useStoredQuery({
    queryKey: ['bookmarks'],
    topics: ['bookmarks', 'notams', 'airports'],
    loadData: loadBookmarks,
    hasStructuralSharing: true,
    isDiscardedOnUnmount: true,
  });
}
