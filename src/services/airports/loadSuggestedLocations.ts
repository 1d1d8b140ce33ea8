import { uniq } from 'es-toolkit';

import { NATIONAL_LIST_NAMES } from '@/domain/airport/nationalLists';
import type { LocationKind, NamedLocation } from '@/domain/location/location';
import { getNamedIcaos } from '@/domain/route/routeLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { getRoutes } from '@/storage/routeRepository';

import { loadNamedLocations } from './loadNamedLocations';

const MAX_SUGGESTED_AIRPORT_COUNT = 8;

/** Offered before anything is typed: the airports of the user's routes, or in a FIR search the national lists. */
export async function loadSuggestedLocations(
  context: ServiceContext,
  kinds: readonly LocationKind[],
): Promise<NamedLocation[]> {
  if (!kinds.includes('airport')) {
    return loadNamedLocations(
      context,
      [...NATIONAL_LIST_NAMES.keys()].map((code) => ({ kind: 'fir', code })),
    );
  }
  const routes = await context.database.read(getRoutes);
  const icaos = uniq(routes.flatMap(({ geometry }) => getNamedIcaos(geometry)));
  const locations = await loadNamedLocations(
    context,
    icaos.slice(0, MAX_SUGGESTED_AIRPORT_COUNT).map((code) => ({ kind: 'airport', code })),
  );
  // An airport that has left the database has no position, so a new route cannot use it.
  return locations.filter(({ airport }) => airport !== null);
}
