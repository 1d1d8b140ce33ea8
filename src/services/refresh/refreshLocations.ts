import type { LocationFailure } from '@/domain/location/failureMessages';
import type { LocationId } from '@/domain/location/location';
import type { ServiceContext } from '@/services/serviceContext';

import { refreshCodes, type RefreshOptions } from './refreshCodes';

/** Refreshes locations that the user is waiting for, ahead of any other refresh. */
export function refreshLocations(
  context: ServiceContext,
  ids: readonly LocationId[],
  options: RefreshOptions = {},
): Promise<LocationFailure[]> {
  const codes = ids.map(({ code }) => code);
  return refreshCodes(context, codes, { ...options, isPrioritized: true });
}
