import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import { hasAccess, type StoredEntitlement } from '@/domain/billing/access';
import { useNow } from '@/hooks/useNow';

export function useEntitlement(): StoredEntitlement {
  return useStore(useServices().entitlementStore);
}

export function useHasAccess(): boolean {
  return hasAccess(useEntitlement(), useNow());
}
