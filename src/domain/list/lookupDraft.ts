import { getShortName } from '@/domain/airport/names';
import type { NamedLocation } from '@/domain/location/location';
import type { RouteDraft } from '@/domain/route/route';
import { MAX_NAME_LENGTH } from '@/domain/route/routeSchema';

/** An airport list that holds only `location`. An airport's FIRs are added when the draft is saved. */
export function createLookupDraft(location: NamedLocation): RouteDraft {
  const isAirport = location.kind === 'airport';
  const shortName = getShortName(location);
  return {
    name: shortName.length <= MAX_NAME_LENGTH ? shortName : location.code,
    geometry: { type: 'airportList', listedIcaos: isAirport ? [location.code] : [] },
    addedAirportIcaos: [],
    addedFirIds: isAirport ? [] : [location.code],
    removedFirIds: [],
    notifyNew: false,
  };
}
