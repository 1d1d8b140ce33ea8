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
