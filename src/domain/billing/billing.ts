import type { Timestamp } from '@/domain/time/time';

export interface Plan {
  productId: string;
  monthCount: number;
  /** The store's localized price, such as `$29.99`. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  /** Null on Google Play, which gives no expiry date on the device. */
  expiresAt: Timestamp | null;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

/** The subscriptions that both stores must define, longest first. */
export const PRODUCTS: Pick<Plan, 'productId' | 'monthCount'>[] = [
  { productId: 'clearway.subscription.12_months', monthCount: 12 },
  { productId: 'clearway.subscription.2_months', monthCount: 2 },
];

export const INACTIVE_ENTITLEMENT: Entitlement = { active: false, productId: null, expiresAt: null };
