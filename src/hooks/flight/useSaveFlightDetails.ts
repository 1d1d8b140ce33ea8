import type { UseMutationResult } from '@tanstack/react-query';

import type { FlightDetails } from '@/domain/flight/flight';
import { describeSaveFailure } from '@/domain/text/storageMessages';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { saveFlightDetails } from '@/services/routes/routeActions';

/** Saves the details, or clears them for null. Then fetches the airports that choosing VFR added to the route. */
export function useSaveFlightDetails(routeId: string): UseMutationResult<void, Error, FlightDetails | null> {
  const { refreshRoutes } = useRefresh();
  return useServiceMutation(async (context, flight: FlightDetails | null) => {
    await saveFlightDetails(context, { routeId, flight });
    if (flight) void refreshRoutes({ routeIds: [routeId], isStaleOnly: true });
  }, describeSaveFailure('the flight details'));
}
