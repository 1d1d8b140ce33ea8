import type { UseQueryResult } from '@tanstack/react-query';

import type { AirportDatabaseMeta } from '@/domain/airport/airport';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { getAirportDatabaseMeta } from '@/storage/airportRepository';

export function useAirportDatabaseMeta(): UseQueryResult<AirportDatabaseMeta | null> {
  return useStoredQuery({
    queryKey: ['airportDatabaseMeta'],
    topics: ['airports'],
    loadData: ({ database }) => database.read(getAirportDatabaseMeta),
  });
}
