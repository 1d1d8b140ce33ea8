import { uniq } from 'es-toolkit';

import { NATIONAL_LIST_NAMES } from '@/domain/airport/nationalLists';
import type { LocationId, LocationKind, NamedLocation } from '@/domain/location/location';
import { getNamedIcaos } from '@/domain/route/routeLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { getRoutes } from '@/storage/routeRepository';

import { loadNamedLocations } from './loadNamedLocations';

const MAX_SUGGESTED_AIRPORT_COUNT = 8;

/** What a search offers before anything is typed: the airports of the user's routes, then the national lists. */
export async function loadSuggestedLocations(
  context: ServiceContext,
  kinds: readonly LocationKind[],
): Promise<NamedLocation[]> {
  const routes = await context.database.read(getRoutes);
  const icaos = uniq(routes.flatMap(({ geometry }) => getNamedIcaos(geometry)));
  const ids = [
    ...icaos.slice(0, MAX_SUGGESTED_AIRPORT_COUNT).map((code): LocationId => ({ kind: 'airport', code })),
    ...[...NATIONAL_LIST_NAMES.keys()].map((code): LocationId => ({ kind: 'fir', code })),
  ];
  const locations = await loadNamedLocations(
    context,
    ids.filter(({ kind }) => kinds.includes(kind)),
  );
  // An airport that has left the database has no position, so a new route cannot use it.
  return locations.filter(({ kind, airport }) => kind === 'fir' || airport !== null);
}
