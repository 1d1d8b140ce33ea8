import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { ServiceContext } from '@/services/serviceContext';
import type { Topic } from '@/storage/database';

import { useIsScreenVisible } from './useIsScreenVisible';

interface StoredQueryOptions<Data, Selected> {
  queryKey: QueryKey;
  /** The query runs again after each write to one of these topics. */
  topics: Topic[];
  loadData(context: ServiceContext): Promise<Data>;
  /** The component re-renders only when the selected value changes. */
  selectData?(data: Data): Selected;
  isEnabled?: boolean;
  /** Keeps the previous key's data while the next key loads, as in a search. */
  keepsPreviousData?: boolean;
  /** What a new read leaves unchanged keeps its identity and does not render again. Too slow for a briefing. */
  hasStructuralSharing?: boolean;
  /** Discards the data on unmount, so that the next mount never renders an outdated result. */
  isDiscardedOnUnmount?: boolean;
}

/** A covered screen neither reads nor renders. It catches up with all writes when it is visible again. */
export function useStoredQuery<Data, Selected = Data>(
  options: StoredQueryOptions<Data, Selected>,
): UseQueryResult<Selected> {
  const context = useServices();
  const isVisible = useIsScreenVisible();
  return useQuery({
    queryKey: options.queryKey,
    queryFn: () => options.loadData(context),
    meta: { topics: options.topics },
    select: options.selectData,
    // `subscribed: false` would let the cache discard the data, and a list would lose its scroll position.
    enabled: isVisible && options.isEnabled,
    notifyOnChangeProps: isVisible ? undefined : [],
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing: options.hasStructuralSharing ?? false,
    gcTime: options.isDiscardedOnUnmount ? 0 : undefined,
  });
}
