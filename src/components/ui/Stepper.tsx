import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the button labels "Decrease …" and "Increase …". */
  name: string;
  value: number;
  valueLabel: string;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

export function Stepper({ name, value, valueLabel, minimum, maximum, onChange }: StepperProps): ReactNode {
  function changeValue(delta: number): void {
    playHaptic('selection');
    onChange(clamp(value + delta, minimum, maximum));
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${name}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(-1)}
      />
      <Text variant="heading" tone="accent" aria-live="polite" className="flex-1 text-center">
        {valueLabel}
      </Text>
      <IconButton
        icon="add"
        accessibilityLabel={`Increase ${name}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}
