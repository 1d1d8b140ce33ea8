import type { Entitlement, Plan, PurchaseResult } from '@/domain/billing/billing';
import { MS_PER_DAY } from '@/domain/time/time';
import type { Billing } from '@/ports/billing';
import type { Clock } from '@/ports/device';

import { createListenerSet } from './listenerSet';

/** `restorable` is a valid purchase of the account that the device learns of only through `restore`. */
export type SubscriptionState = 'active' | 'none' | 'restorable';
export type StoreAvailability = 'available' | 'unreachable' | 'unresponsive';
export type PurchaseOutcome = PurchaseResult['status'] | 'failed';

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

const YEARLY_PLAN: Plan = {
  productId: 'test.12_months',
  monthCount: 12,
  displayPrice: '$29.99',
  price: 29.99,
  currencyCode: 'USD',
};
const TWO_MONTH_PLAN: Plan = {
  productId: 'test.2_months',
  monthCount: 2,
  displayPrice: '$6.99',
  price: 6.99,
  currencyCode: 'USD',
};
const REMAINING_TERM_MS = 53 * MS_PER_DAY;

export function createFakeBilling(clock: Clock): FakeBilling {
  const transactions = createListenerSet();
  let state: FakeBillingState = {
    subscription: 'active',
    availability: 'available',
    purchaseOutcome: 'purchased',
  };
  let ownedProductId = YEARLY_PLAN.productId;

  async function connectToStore(): Promise<void> {
    if (state.availability === 'unreachable') throw new Error('Simulated store failure');
    if (state.availability === 'unresponsive') await new Promise(() => {});
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return state.subscription === 'active'
      ? { active: true, productId: ownedProductId, expiresAt: clock.getNow() + REMAINING_TERM_MS }
      : { active: false, productId: null, expiresAt: null };
  }

  return {
    managementUrl: 'https://example.com/subscriptions',
    getEntitlement,
    async getPlans() {
      await connectToStore();
      return [YEARLY_PLAN, TWO_MONTH_PLAN];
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
