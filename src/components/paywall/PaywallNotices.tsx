import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import type { PurchaseResult } from '@/domain/billing/billing';
import { useEntitlement } from '@/hooks/billing/useEntitlement';

type PurchaseOutcome = PurchaseResult['status'] | 'failed';

const PURCHASE_BANNERS: Partial<Record<PurchaseOutcome, BannerProps>> = {
  pending: {
    icon: 'hourglass',
    tone: 'accent',
    message: 'Your purchase is waiting for approval. Clearway unlocks when the store confirms it.',
  },
  cancelled: {
    icon: 'close-circle',
    tone: 'secondary',
    message: "Purchase cancelled. You haven't been charged.",
  },
  failed: {
    icon: 'warning',
    tone: 'critical',
    message: "The purchase didn't go through. Try again, or restore if you were charged.",
  },
};

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome | undefined }): ReactNode {
  const banner = outcome && PURCHASE_BANNERS[outcome];
  return banner && <Banner {...banner} />;
}

/** Explains the paywall to a former subscriber. */
export function LapseNotice(): ReactNode {
  const { active, wasEverActive } = useEntitlement();
  if (!wasEverActive) return null;
  // An entitlement that is still active reaches the paywall only when its grace period has ended.
  const cause = active
    ? 'Go online so that we can confirm your subscription renewed.'
    : 'Your subscription has ended.';
  return <Banner icon="lock-closed" message={`${cause} Your routes are kept.`} />;
}
