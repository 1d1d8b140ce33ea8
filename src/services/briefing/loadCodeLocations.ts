import { uniq } from 'es-toolkit';

import type { FetchState, LocationId, NamedLocation } from '@/domain/location/location';
import { loadNamedLocations } from '@/services/airports/loadNamedLocations';
import type { ServiceContext } from '@/services/serviceContext';
import { addFetchStates, getFetchStates } from '@/storage/locationRepository';

function isKnownLocation({ airport, name, code }: NamedLocation): boolean {
  return airport !== null || name !== code;
}

/** The airport, the FIR or both that each code names. A code that the database lacks counts as an airport. */
export async function loadCodeLocations(
  context: ServiceContext,
  codes: readonly string[],
): Promise<(NamedLocation & FetchState)[]> {
  const ids = uniq(codes).flatMap((code): LocationId[] => [
    { kind: 'airport', code },
    { kind: 'fir', code },
  ]);
  const candidates = await loadNamedLocations(context, ids);
  const knownCodes = new Set(candidates.filter(isKnownLocation).map(({ code }) => code));
  const locations = candidates.filter((location) =>
    knownCodes.has(location.code) ? isKnownLocation(location) : location.kind === 'airport',
  );
  return addFetchStates(locations, await context.database.read(getFetchStates));
}
