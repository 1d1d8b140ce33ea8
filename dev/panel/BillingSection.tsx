import type { ReactNode } from 'react';

import { Section } from '@/components/ui/SectionLabel';
import type { FakeBillingState } from '@dev/fakes/fakeBilling';

import { ChoiceChips } from './ChoiceChips';
import type { SectionProps } from './sectionProps';

const SUBSCRIPTION_LABELS = { active: 'Active', none: 'None', restorable: 'Restorable' };
const AVAILABILITY_LABELS = {
  available: 'Available',
  unreachable: 'Unreachable',
  unresponsive: 'Unresponsive',
};
const OUTCOME_LABELS = { purchased: 'Succeeds', pending: 'Pending', cancelled: 'Cancelled', failed: 'Fails' };

export function BillingSection({ controls, runAction }: SectionProps): ReactNode {
  const state = controls.billing.getState();

  function setState(changes: Partial<FakeBillingState>): void {
    runAction(() => controls.billing.setState(changes));
  }

  return (
    <Section title="Billing">
      <ChoiceChips
        title="Subscription"
        labels={SUBSCRIPTION_LABELS}
        value={state.subscription}
        onChange={(subscription) => setState({ subscription })}
      />
      <ChoiceChips
        title="Store"
        labels={AVAILABILITY_LABELS}
        value={state.availability}
        onChange={(availability) => setState({ availability })}
      />
      <ChoiceChips
        title="Next purchase"
        labels={OUTCOME_LABELS}
        value={state.purchaseOutcome}
        onChange={(purchaseOutcome) => setState({ purchaseOutcome })}
      />
    </Section>
  );
}
