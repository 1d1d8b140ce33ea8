import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { Plan, PurchaseResult } from '@/domain/billing/billing';
import { showToast } from '@/hooks/showToast';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { buyPlan, loadPlans, restorePurchases } from '@/services/billing/entitlement';

export function usePlans(): UseQueryResult<Plan[]> {
  const context = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => loadPlans(context), gcTime: 0 });
}

export function useBuyPlan(): UseMutationResult<PurchaseResult['status'], Error, string> {
  const context = useServices();
  return useMutation({ mutationFn: (productId: string) => buyPlan(context, productId) });
}

export function useRestorePurchases(): UseMutationResult<void, Error, void> {
  return useServiceMutation(async (context) => {
    if (await restorePurchases(context)) showToast('Your subscription is restored.', 'success');
    else showToast('Nothing to restore. This store account has no active subscription.', 'info');
  }, "Couldn't restore purchases. Check your connection and that you're signed in to the store.");
}
