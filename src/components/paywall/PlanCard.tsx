import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import type { Plan } from '@/domain/billing/billing';
import { formatMonthlyPrice } from '@/domain/billing/planPrices';

interface PlanCardProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({ plan, savingPercent, isSelected, onSelect }: PlanCardProps): ReactNode {
  const title = `${plan.monthCount} months`;
  const monthlyPrice = `${formatMonthlyPrice(plan)} a month`;

  return (
    <OptionCard
      accessibilityLabel={`${title}, ${plan.displayPrice}, ${monthlyPrice}`}
      isSelected={isSelected}
      onSelect={onSelect}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'accent' : 'secondary'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="headline">{title}</Text>
          {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="accent" />}
        </View>
        <Text variant="caption" tone="secondary">
          {monthlyPrice}
        </Text>
      </View>
      <Text variant="headline">{plan.displayPrice}</Text>
    </OptionCard>
  );
}
