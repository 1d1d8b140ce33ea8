import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import { hasAccess, type StoredEntitlement } from '@/domain/billing/access';

export function useEntitlement(): StoredEntitlement {
  return useStore(useServices().entitlementStore);
}

/** A tick of the clock re-renders the caller only when it ends the access. */
export function useHasAccess(): boolean {
  const { clock } = useServices();
  const entitlement = useEntitlement();
  return useSyncExternalStore(clock.addTickListener, () => hasAccess(entitlement, clock.getNow()));
}
