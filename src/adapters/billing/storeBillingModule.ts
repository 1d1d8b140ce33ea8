import type { Plan, PurchaseResult } from '@/domain/billing/billing';
import type { Timestamp } from '@/domain/time/time';

export interface StorePurchase {
  productId: string;
  /** Google Play lists a purchase whose payment has not completed. */
  isPending: boolean;
  /** App Store only. */
  expiresAt?: Timestamp;
}

/** The native module in modules/store-billing. */
export interface StoreBillingModule {
  /** Omits the identifiers that the store does not know. */
  getProducts(productIds: string[]): Promise<Omit<Plan, 'monthCount'>[]>;
  /** Google Play reports a pending payment as `purchased`, and lists the purchase with `isPending`. */
  purchaseProduct(productId: string): Promise<PurchaseResult['status']>;
  /** The current subscriptions. Without a connection, both stores answer from a cache on the device. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Paid transactions that are not finished (App Store) or not acknowledged (Google Play). */
  getUnfinishedTransactionIds(): Promise<string[]>;
  finishTransaction(transactionId: string): Promise<void>;
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onTransaction', listener: () => void): { remove(): void };
}
