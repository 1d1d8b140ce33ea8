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
  errorMessage: string | undefined;
}

/** Laid out like `Row`, with the input in place of the title. */
export function InputRow({ icon, label, errorMessage, ...inputProps }: InputRowProps): ReactNode {
  return (
    <FieldRow errorMessage={errorMessage}>
      <View className="min-h-[58px] flex-row items-center gap-3">
        <IconTile icon={icon} isDestructive={Boolean(errorMessage)} />
        <View className="flex-1 pb-2.5">
          <View className="flex-row">
            <Input accessibilityLabel={label} returnKeyType="done" {...inputProps} />
          </View>
          <View pointerEvents="none" aria-hidden className="-mt-3">
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </View>
        </View>
      </View>
    </FieldRow>
  );
}
