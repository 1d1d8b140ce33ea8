import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';

export function useIsLocationLoading(code: string): boolean {
  return useStore(useServices().refreshStore, ({ pendingCodes }) => pendingCodes.has(code));
}
