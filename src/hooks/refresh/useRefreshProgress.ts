import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/services';
import type { LocationId } from '@/domain/location/location';

export interface RefreshProgress {
  completedCount: number;
  totalCount: number;
}

/** The progress of `locations`, or of all locations when it is omitted. Null while none of them is pending. */
export function useRefreshProgress(locations?: readonly LocationId[]): RefreshProgress | null {
  const observedCodes = locations && new Set(locations.map(({ code }) => code));
  return useStore(
    useServices().refreshStore,
    useShallow(({ batchCodes, pendingCodes }) => {
      const codes = [...batchCodes].filter((code) => observedCodes?.has(code) ?? true);
      const completedCount = codes.filter((code) => !pendingCodes.has(code)).length;
      return completedCount < codes.length ? { completedCount, totalCount: codes.length } : null;
    }),
  );
}
