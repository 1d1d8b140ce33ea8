import { useMemo, useState } from 'react';

import type { BriefingItem } from '@/domain/briefing/briefing';
import { searchItems } from '@/domain/filter/textSearch';

interface QuickSearch {
  query: string;
  setQuery(query: string): void;
  visibleItems: BriefingItem[];
}

/**
 * `query` must not be deferred. FlashList updates its cells during render, so after an interrupted render it
 * reads rows that the committed data lacks, and throws.
 */
export function useQuickSearch(items: BriefingItem[]): QuickSearch {
  const [query, setQuery] = useState('');
  const visibleItems = useMemo(() => searchItems(items, query), [items, query]);
  return { query, setQuery, visibleItems };
}
