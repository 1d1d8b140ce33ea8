import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { useServices } from '@/contexts/services';
import { PRODUCTS } from '@/domain/billing/billing';
import { formatUtcDate } from '@/domain/time/formatTime';
import { useEntitlement, useHasAccess } from '@/hooks/billing/useEntitlement';
import { useEntitlementCheck } from '@/hooks/billing/useEntitlementCheck';
import { useRestorePurchases } from '@/hooks/billing/usePurchases';
import { openUrl } from '@/hooks/openUrl';

function StatusRow(): ReactNode {
  const { productId, expiresAt, wasEverActive } = useEntitlement();
  const hasAccess = useHasAccess();
  if (!hasAccess) {
    return (
      <Row
        icon="ribbon-outline"
        title="No active subscription"
        subtitle={wasEverActive ? 'Your routes are kept' : undefined}
      />
    );
  }

  const product = PRODUCTS.find((candidate) => candidate.productId === productId);
  return (
    <Row
      icon="ribbon-outline"
      title={product ? `${product.monthCount} months` : 'Subscribed'}
      subtitle={expiresAt === null ? undefined : `Paid until ${formatUtcDate(expiresAt)}`}
      trailing={<Badge label="Active" tone="live" />}
    />
  );
}

export function SubscriptionSection(): ReactNode {
  const { billing } = useServices();
  const check = useEntitlementCheck();
  const restore = useRestorePurchases();

  return (
    <Section title="Subscription">
      {check.isError && (
        <Banner
          icon="cloud-offline"
          message="Couldn't reach the store. Showing your last known subscription."
          action={{ label: 'Retry', onPress: check.refetch }}
        />
      )}
      <RowGroup>
        <StatusRow />
        <Row icon="card-outline" title="Manage subscription" onPress={() => openUrl(billing.managementUrl)} />
        <Row
          icon="refresh-outline"
          title="Restore purchases"
          isDisabled={restore.isPending}
          onPress={restore.mutate}
        />
      </RowGroup>
    </Section>
  );
}
