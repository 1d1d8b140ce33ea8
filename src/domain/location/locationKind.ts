import type { Notam } from '@/domain/notam/notam';

import type { LocationId, LocationKind } from './location';

/** Q-line scope `A` is aerodrome; `E`, `W` and `K` concern the FIR. */
function getScopeKind({ scope, category }: Notam): LocationKind {
  const isAerodromeScope = scope ? scope.includes('A') : category !== 'airspace';
  return isAerodromeScope ? 'airport' : 'fir';
}

/**
 * Selects where `notam` is listed among `candidates`, which have its location code. The scope decides between an
 * airport and a FIR, and a single candidate takes every NOTAM.
 */
export function selectNotamLocation<Location extends LocationId>(
  notam: Notam,
  candidates: readonly Location[] = [],
): Location {
  const scopeKind = getScopeKind(notam);
  const location = candidates.find(({ kind }) => kind === scopeKind) ?? candidates[0];
  if (!location) throw new RangeError(`candidates is empty for location ${notam.location}`);
  return location;
}
