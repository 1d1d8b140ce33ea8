import type { Entitlement, Plan, PurchaseResult } from '@/domain/billing/billing';

/** Every asynchronous method rejects when the store is unreachable or refuses the request. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  readonly managementUrl: string;
  /** At least one plan, longest first. */
  getPlans(): Promise<Plan[]>;
  buy(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports a transaction that completes outside `buy`. Returns the function that removes the listener. */
  addTransactionListener(listener: () => void): () => void;
}
