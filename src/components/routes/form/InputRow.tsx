import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Input, type InputProps } from '@/components/ui/TextField';
import { IconTile } from '@/components/ui/Tile';

import { FieldRow } from './FieldRow';

interface InputRowProps extends InputProps {
  icon: IconName;
  label: string;
  /** A line below the label. */
  hint?: string;
  /** A unit after the value. */
  suffix?: string;
  errorMessage?: string;
}

export function InputRow({
  icon,
  label,
  hint,
  suffix,
  errorMessage,
  ...inputProps
}: InputRowProps): ReactNode {
  return (
    <FieldRow errorMessage={errorMessage}>
      <View className="min-h-[58px] flex-row items-center gap-3 py-1.5">
        <IconTile icon={icon} isDestructive={Boolean(errorMessage)} />
        <View aria-hidden className="shrink">
          <Text variant="label">{label}</Text>
          {hint !== undefined && (
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          )}
        </View>
        <View className="min-w-24 flex-1 flex-row items-center gap-1.5">
          <Input
            accessibilityLabel={label}
            accessibilityHint={hint}
            returnKeyType="done"
            style={{ textAlign: 'right' }}
            {...inputProps}
          />
          {suffix !== undefined && (
            <Text variant="caption" tone="secondary">
              {suffix}
            </Text>
          )}
        </View>
      </View>
    </FieldRow>
  );
}

export function DistanceRow(props: Omit<InputRowProps, 'icon' | 'suffix'>): ReactNode {
  return <InputRow icon="resize" suffix="nm" inputMode="decimal" selectTextOnFocus {...props} />;
}
