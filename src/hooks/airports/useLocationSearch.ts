import type { UseQueryResult } from '@tanstack/react-query';

import type { NamedLocation } from '@/domain/location/location';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadSuggestedLocations } from '@/services/airports/loadSuggestedLocations';
import { type LocationSearch, searchLocations } from '@/services/airports/searchLocations';

export interface LocationSearchResult {
  /** The trimmed query that `locations` answer. Empty when they are suggestions. */
  query: string;
  locations: NamedLocation[];
}

export function useLocationSearch(search: LocationSearch): UseQueryResult<LocationSearchResult> {
  const { kinds } = search;
  const query = search.query.trim();
  return useStoredQuery({
    queryKey: ['locationSearch', kinds, query],
    topics: ['airports', 'routes'],
    async loadData(context) {
      if (query === '') return { query, locations: await loadSuggestedLocations(context, kinds) };
      return { query, locations: await searchLocations(context, { query, kinds }) };
    },
    keepsPreviousData: true,
    isDiscardedOnUnmount: true,
  });
}
