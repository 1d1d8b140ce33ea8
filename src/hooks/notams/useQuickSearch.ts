import { useDeferredValue, useMemo, useState } from 'react';

import type { BriefingItem } from '@/domain/briefing/briefing';
import { searchItems } from '@/domain/filter/textSearch';

interface QuickSearch {
  query: string;
  setQuery(query: string): void;
  /** Follows `query` in a deferred render, so that a long list does not delay typing. */
  visibleItems: BriefingItem[];
}

export function useQuickSearch(items: BriefingItem[]): QuickSearch {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const visibleItems = useMemo(() => searchItems(items, deferredQuery), [items, deferredQuery]);
  return { query, setQuery, visibleItems };
}
