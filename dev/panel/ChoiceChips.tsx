import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

interface ChoiceChipsProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: string;
  onChange(value: Value): void;
}

export function ChoiceChips<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel={title} className="gap-1.5">
      <Text variant="caption" tone="secondary">
        {title}
      </Text>
      <ChipGroup>
        {(Object.keys(labels) as Value[]).map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={labels[choice]}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
