import pTimeout from 'p-timeout';

import type { Entitlement, Plan, PurchaseResult } from '@/domain/billing/billing';
import { MS_PER_SECOND } from '@/domain/time/time';
import type { ServiceContext } from '@/services/serviceContext';

/** Applies to queries only. A purchase or a restore can wait for the user to sign in. */
const STORE_QUERY_TIMEOUT = { milliseconds: 20 * MS_PER_SECOND };

async function saveEntitlement(
  { entitlementStore, clock }: ServiceContext,
  entitlement: Entitlement,
): Promise<void> {
  await entitlementStore.saveChanges({
    ...entitlement,
    checkedAt: clock.getNow(),
    wasEverActive: entitlement.active || entitlementStore.getState().wasEverActive,
  });
}

/** Stores the store's answer. A slow or failing store rejects and leaves the stored entitlement unchanged. */
export async function checkEntitlement(context: ServiceContext): Promise<void> {
  const storedBeforeQuery = context.entitlementStore.getState();
  const entitlement = await pTimeout(context.billing.getEntitlement(), STORE_QUERY_TIMEOUT);
  // An inactive answer can predate a purchase that completed during the query.
  const isOutdated = !entitlement.active && context.entitlementStore.getState() !== storedBeforeQuery;
  if (!isOutdated) await saveEntitlement(context, entitlement);
}

export function loadPlans({ billing }: ServiceContext): Promise<Plan[]> {
  return pTimeout(billing.getPlans(), STORE_QUERY_TIMEOUT);
}

export async function buyPlan(context: ServiceContext, productId: string): Promise<PurchaseResult['status']> {
  const result = await context.billing.buy(productId);
  if (result.status === 'purchased') await saveEntitlement(context, result.entitlement);
  return result.status;
}

/** Resolves with whether the store has an active subscription. */
export async function restorePurchases(context: ServiceContext): Promise<boolean> {
  const entitlement = await context.billing.restore();
  await saveEntitlement(context, entitlement);
  return entitlement.active;
}
