import { MS_PER_HOUR, type Timestamp } from '@/domain/time/time';

import { type Entitlement, INACTIVE_ENTITLEMENT } from './billing';

/** How long an entitlement holds past its expiry while the store has not confirmed a lapse. */
const GRACE_PERIOD_MS = 72 * MS_PER_HOUR;

/** The store's latest answer. */
export interface StoredEntitlement extends Entitlement {
  checkedAt: Timestamp | null;
  /** Distinguishes a lapsed subscriber from a new user. */
  wasEverActive: boolean;
}

export const UNCHECKED_ENTITLEMENT: StoredEntitlement = {
  ...INACTIVE_ENTITLEMENT,
  checkedAt: null,
  wasEverActive: false,
};

export function hasAccess({ active, expiresAt, checkedAt }: StoredEntitlement, now: Timestamp): boolean {
  if (!active || expiresAt === null) return active;
  // During a billing retry the store reports an active entitlement whose expiry has already passed.
  return now < Math.max(expiresAt, checkedAt ?? 0) + GRACE_PERIOD_MS;
}
