import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Plan } from '@/domain/billing/billing';
import { getSavingPercent } from '@/domain/billing/planPrices';

import { PlanCard } from './PlanCard';

const SKELETON_OPACITIES = [1, 0.5];

interface PlanListProps {
  /** Undefined while loading and after a failure. */
  plans: Plan[] | undefined;
  hasFailed: boolean;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PlanList({ plans, hasFailed, selectedIndex, onSelect }: PlanListProps): ReactNode {
  if (hasFailed) {
    return (
      <Card className="px-4 py-2">
        <Row
          icon="storefront-outline"
          title="Can't reach the store"
          subtitle="Check your connection and that you're signed in, then try again."
        />
      </Card>
    );
  }

  if (!plans) {
    return (
      <View accessible role="progressbar" accessibilityLabel="Loading prices" className="gap-2.5">
        {SKELETON_OPACITIES.map((opacity) => (
          <Card key={opacity} className="h-[70px] flex-row items-center gap-3 px-4" style={{ opacity }}>
            <View className="size-6 rounded-full bg-track" />
            <View className="h-3.5 w-2/5 rounded-full bg-track" />
          </Card>
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" accessibilityLabel="Plans" className="gap-2.5">
      {plans.map((plan, index) => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={index === selectedIndex}
          onSelect={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
