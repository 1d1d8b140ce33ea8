import { type Query, QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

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

/**
 * A running read can have missed the write, so another follows it, which all writes in the meantime share.
 * Cancelling it instead would show nothing for as long as a refresh keeps writing.
 */
async function invalidateQuery(queryClient: QueryClient, query: Query): Promise<void> {
  await query.promise?.catch(noop);
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
}

export async function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => topics.some((topic) => query.meta?.topics.includes(topic)) });
  await Promise.all(queries.map((query) => invalidateQuery(queryClient, query)));
}
