import type { Position } from '@/domain/geo/sphere';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { getAirports } from '@/storage/airportRepository';
import { getRoutes } from '@/storage/routeRepository';

/** Where a new drawing starts: the airports of the first route, or none. Null while they are loading. */
export function useHomeExtent(): Position[] | null {
  const { data, isPending } = useStoredQuery({
    queryKey: ['homeExtent'],
    topics: [],
    loadData: ({ database }) =>
      database.read(async (orm) => {
        const [firstRoute] = await getRoutes(orm);
        return getAirports(orm, firstRoute?.airportIcaos ?? []);
      }),
    isDiscardedOnUnmount: true,
  });
  return isPending ? null : (data ?? []);
}
