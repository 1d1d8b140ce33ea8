import { useMemo } from 'react';

import { useServices } from '@/contexts/services';
import { describeFailures, type LocationFailure } from '@/domain/location/failureMessages';
import type { LocationId } from '@/domain/location/location';
import { FREE_STORAGE_ADVICE } from '@/domain/text/storageMessages';
import { showToast } from '@/hooks/showToast';
import type { RefreshOptions } from '@/services/refresh/refreshCodes';
import { refreshLocations } from '@/services/refresh/refreshLocations';
import { refreshRoutes, type RouteRefreshOptions } from '@/services/refresh/refreshRoutes';

/** Each call shows at most one toast and never rejects. */
export interface RefreshActions {
  refreshRoutes(options?: RouteRefreshOptions): Promise<void>;
  refreshLocations(ids: readonly LocationId[], options?: RefreshOptions): Promise<void>;
}

/** The screens show these conditions for as long as they last. */
function isPersistentCondition({ failure }: LocationFailure): boolean {
  return failure === 'offline' || failure === 'notConfigured';
}

async function reportFailures(refresh: Promise<LocationFailure[]>, options?: RefreshOptions): Promise<void> {
  try {
    const failures = await refresh;
    // A stale-only refresh is automatic, and must not cover the screen each time the app is opened in flight.
    const isSilent = options?.isStaleOnly && failures.every(isPersistentCondition);
    if (failures.length > 0 && !isSilent) showToast(describeFailures(failures), 'error');
  } catch {
    showToast(`Couldn't finish the refresh. ${FREE_STORAGE_ADVICE}`, 'error');
  }
}

export function useRefresh(): RefreshActions {
  const context = useServices();
  return useMemo(
    () => ({
      refreshRoutes: (options) => reportFailures(refreshRoutes(context, options), options),
      refreshLocations: (ids, options) => reportFailures(refreshLocations(context, ids, options), options),
    }),
    [context],
  );
}
