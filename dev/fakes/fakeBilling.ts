import {
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  type Plan,
  PRODUCTS,
  type PurchaseResult,
} from '@/domain/billing/billing';
import { MS_PER_DAY } from '@/domain/time/time';
import type { Billing } from '@/ports/billing';
import type { Clock } from '@/ports/device';

import { createListenerSet } from './listenerSet';

/** `restorable` is a valid purchase of the account that only `restore` reports. */
type SubscriptionState = 'active' | 'none' | 'restorable';
type StoreAvailability = 'available' | 'unreachable' | 'unresponsive';
type PurchaseOutcome = PurchaseResult['status'] | 'failed';

export interface FakeBillingState {
  subscription: SubscriptionState;
  availability: StoreAvailability;
  purchaseOutcome: PurchaseOutcome;
}

export interface FakeBilling extends Billing {
  getState(): FakeBillingState;
  /** A change of `subscription` is reported to the transaction listeners. */
  setState(changes: Partial<FakeBillingState>): void;
}

const PLANS: Plan[] = PRODUCTS.map((product) => {
  const price = product.monthCount === 12 ? 29.99 : 6.99;
  const displayPrice = price.toLocaleString(undefined, { style: 'currency', currency: 'USD' });
  return { ...product, price, displayPrice, currencyCode: 'USD' };
});
const REMAINING_TERM_MS = 53 * MS_PER_DAY;

export function createFakeBilling(clock: Clock): FakeBilling {
  const transactions = createListenerSet();
  let state: FakeBillingState = {
    subscription: 'active',
    availability: 'available',
    purchaseOutcome: 'purchased',
  };
  let ownedProductId = PLANS[0]?.productId ?? null;

  async function connectToStore(): Promise<void> {
    if (state.availability === 'unreachable') throw new Error('Simulated store failure');
    if (state.availability === 'unresponsive') await new Promise(() => {});
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return state.subscription === 'active'
      ? { active: true, productId: ownedProductId, expiresAt: clock.getNow() + REMAINING_TERM_MS }
      : INACTIVE_ENTITLEMENT;
  }

  return {
    managementUrl: 'https://example.com/subscriptions',
    getEntitlement,
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async buy(productId) {
      await connectToStore();
      if (state.purchaseOutcome === 'failed') throw new Error(`Simulated purchase failure for ${productId}`);
      if (state.purchaseOutcome !== 'purchased') return { status: state.purchaseOutcome };
      state = { ...state, subscription: 'active' };
      ownedProductId = productId;
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
    async restore() {
      await connectToStore();
      if (state.subscription === 'restorable') state = { ...state, subscription: 'active' };
      return getEntitlement();
    },
    addTransactionListener: transactions.addListener,
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      if (changes.subscription) transactions.emitEvent();
    },
  };
}
