import { maxBy, noop } from 'es-toolkit';

import { type Entitlement, INACTIVE_ENTITLEMENT, type Plan, PRODUCTS } from '@/domain/billing/billing';
import type { Billing } from '@/ports/billing';
import type { NetworkStatus } from '@/ports/device';

import type { StoreBillingModule, StorePurchase } from './storeBillingModule';

const PRODUCT_IDS = PRODUCTS.map((product) => product.productId);

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

function findActiveEntitlement(purchases: StorePurchase[]): Entitlement | null {
  const paidPurchases = purchases.filter((purchase) => !purchase.isPending);
  const purchase = maxBy(paidPurchases, ({ expiresAt }) => expiresAt ?? Infinity);
  return purchase
    ? { active: true, productId: purchase.productId, expiresAt: purchase.expiresAt ?? null }
    : null;
}

export function createStoreBilling(
  nativeModule: StoreBillingModule,
  network: NetworkStatus,
  storeName: keyof typeof MANAGEMENT_URLS,
): Billing {
  async function finishTransactions(): Promise<void> {
    const transactionIds = await nativeModule.getUnfinishedTransactionIds();
    await Promise.all(transactionIds.map((transactionId) => nativeModule.finishTransaction(transactionId)));
  }

  async function loadPurchases(): Promise<StorePurchase[]> {
    const purchases = await nativeModule.getPurchases();
    // Google Play refunds a purchase that is not acknowledged in three days. Every check retries a failure.
    await finishTransactions().catch(noop);
    return purchases.filter((purchase) => PRODUCT_IDS.includes(purchase.productId));
  }

  async function getPlans(): Promise<Plan[]> {
    if (!(await network.isOnline())) throw new Error('The device has no connection to the store');
    const storeProducts = await nativeModule.getProducts(PRODUCT_IDS);
    if (storeProducts.length === 0) throw new Error(`The store returned none of ${PRODUCT_IDS.join(', ')}`);
    return PRODUCTS.flatMap(({ productId, monthCount }) => {
      const storeProduct = storeProducts.find((candidate) => candidate.productId === productId);
      return storeProduct ? { ...storeProduct, monthCount } : [];
    });
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = findActiveEntitlement(await loadPurchases());
    if (entitlement) return entitlement;
    // The device's cache is also empty after a renewal that it has not received. A lapse counts as confirmed
    // only when the store answers a product query, which rejects otherwise.
    await getPlans();
    return findActiveEntitlement(await loadPurchases()) ?? INACTIVE_ENTITLEMENT;
  }

  return {
    managementUrl: MANAGEMENT_URLS[storeName],
    getPlans,
    getEntitlement,
    async buy(productId) {
      const status = await nativeModule.purchaseProduct(productId);
      if (status !== 'purchased') return { status };
      const purchases = await loadPurchases();
      const entitlement = findActiveEntitlement(purchases);
      if (entitlement) return { status, entitlement };
      if (purchases.some((purchase) => purchase.isPending)) return { status: 'pending' };
      throw new Error(`The store lists no verified purchase of productId ${productId}`);
    },
    async restore() {
      await nativeModule.syncPurchases();
      return getEntitlement();
    },
    addTransactionListener(listener) {
      const subscription = nativeModule.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}
