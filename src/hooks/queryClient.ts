import { QueryClient } from '@tanstack/react-query';

import type { Topic } from '@/storage/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, so they run offline and stay valid until a write invalidates them.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: (query) => topics.some((topic) => query.meta?.topics.includes(topic)),
  };
  // Invalidation alone does not restart a query's first fetch, which could have read before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
