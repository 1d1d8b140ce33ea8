import { createAirportLocation, createFirLocation } from '@/domain/airport/names';
import type { LocationId, LocationKind, NamedLocation } from '@/domain/location/location';
import type { ServiceContext } from '@/services/serviceContext';
import { getAirports, getFirNames } from '@/storage/airportRepository';

function getCodes(ids: readonly LocationId[], kind: LocationKind): string[] {
  return ids.filter((id) => id.kind === kind).map(({ code }) => code);
}

/** Returns one location for each of `ids`, in the same order, whether or not the database has it. */
export function loadNamedLocations(
  context: Pick<ServiceContext, 'database'>,
  ids: readonly LocationId[],
): Promise<NamedLocation[]> {
  return context.database.read(async (orm) => {
    const airports = await getAirports(orm, getCodes(ids, 'airport'));
    const airportsByIcao = new Map(airports.map((airport) => [airport.icao, airport]));
    const firNamesById = await getFirNames(orm, getCodes(ids, 'fir'));
    return ids.map(({ kind, code }) =>
      kind === 'airport'
        ? createAirportLocation(code, airportsByIcao.get(code))
        : createFirLocation(code, firNamesById.get(code)),
    );
  });
}
