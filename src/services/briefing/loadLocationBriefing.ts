import { assembleBriefing, type SourceLocation } from '@/domain/briefing/assembleBriefing';
import type { Briefing } from '@/domain/briefing/briefing';
import type { LocationId } from '@/domain/location/location';
import { loadNamedLocations } from '@/services/airports/loadNamedLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { addFetchStates, getFetchStates } from '@/storage/locationRepository';
import { getListedNotams } from '@/storage/notamQueries';

/** "New" is relative to a route, so no item is new here. */
export async function loadLocationBriefing(context: ServiceContext, ids: LocationId[]): Promise<Briefing> {
  const namedLocations = await loadNamedLocations(context, ids);
  const codes = ids.map(({ code }) => code);
  return context.database.read(async (orm) => {
    const locations = addFetchStates(namedLocations, await getFetchStates(orm)).map(
      (location): SourceLocation => ({ ...location, role: location.kind === 'fir' ? 'fir' : 'listed' }),
    );
    const notams = (await getListedNotams(orm, codes)).map((notam) => ({ notam, isNew: false }));
    return assembleBriefing(locations, notams);
  });
}
