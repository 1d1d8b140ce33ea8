import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useRefreshTrigger } from '@/hooks/refresh/useRefreshTrigger';
import { checkEntitlement } from '@/services/billing/entitlement';

/** The progress and the failure of the latest check. `useEntitlement` has its result. */
export function useEntitlementCheck(): UseQueryResult<null> {
  const context = useServices();
  return useQuery({
    queryKey: ['entitlementCheck'],
    queryFn: () => checkEntitlement(context).then(() => null),
  });
}

/** Checks at launch, on return to the foreground, on reconnection, and after a late transaction. */
export function useAutomaticEntitlementCheck(): void {
  const { billing } = useServices();
  const { refetch } = useEntitlementCheck();
  useRefreshTrigger(() => refetch({ cancelRefetch: false }));
  useEffect(() => billing.addTransactionListener(() => void refetch()), [billing, refetch]);
}
