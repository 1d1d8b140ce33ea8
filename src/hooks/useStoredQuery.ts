import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { ServiceContext } from '@/services/serviceContext';
import type { Topic } from '@/storage/database';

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
  /** Discards the data on unmount, so that the next mount never renders an outdated result. */
  isDiscardedOnUnmount?: boolean;
}

export function useStoredQuery<Data, Selected = Data>(
  options: StoredQueryOptions<Data, Selected>,
): UseQueryResult<Selected> {
  const context = useServices();
  return useQuery({
    queryKey: options.queryKey,
    queryFn: () => options.loadData(context),
    meta: { topics: options.topics },
    select: options.selectData,
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    gcTime: options.isDiscardedOnUnmount ? 0 : undefined,
  });
}
