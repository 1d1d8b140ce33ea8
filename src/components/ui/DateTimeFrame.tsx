import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The label and outline around a date and time picker. */
export function DateTimeFrame({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View className="min-h-[58px] flex-row flex-wrap items-center justify-between gap-2 rounded-input border border-stroke bg-surface py-2 pl-4 pr-2.5">
      <View>
        <Text variant="label">{label}</Text>
        <Text variant="footnote" tone="secondary">
          UTC
        </Text>
      </View>
      {children}
    </View>
  );
}
