import type { LocationKind } from '@/domain/location/location';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { loadNamedLocations } from '@/services/airports/loadNamedLocations';

/** Pairs each of `codes` with its name. The name equals the code until it has loaded. */
export function useLocationNames(kind: LocationKind, codes: string[]): { code: string; name: string }[] {
  const { data: locations } = useStoredQuery({
    queryKey: ['locationNames', kind, codes],
    topics: ['airports'],
    loadData: (context) =>
      loadNamedLocations(
        context,
        codes.map((code) => ({ kind, code })),
      ),
    keepsPreviousData: true,
    isDiscardedOnUnmount: true,
  });
  const namesByCode = new Map(locations?.map(({ code, name }) => [code, name]));
  return codes.map((code) => ({ code, name: namesByCode.get(code) ?? code }));
}
