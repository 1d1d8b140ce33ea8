import { useStoredQuery } from '@/hooks/useStoredQuery';
import { getBookmarkedKeys } from '@/storage/bookmarkRepository';

/** All callers share one query, and each re-renders only when the answer for its own `key` changes. */
export function useIsBookmarked(key: string): boolean {
  const { data = false } = useStoredQuery({
    queryKey: ['bookmarkedKeys'],
    topics: ['bookmarks'],
    loadData: ({ database }) => database.read(getBookmarkedKeys),
    selectData: (keys) => keys.has(key),
  });
  return data;
}
