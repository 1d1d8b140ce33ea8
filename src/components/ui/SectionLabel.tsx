import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** Follows the title, shortened to the rest of the line. */
  name?: string;
  /** Secondary text at the end of the line, such as a count. */
  detail?: string;
}

export function SectionLabel({ title, name, detail }: SectionLabelProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-3.5 w-[3px] rounded-full bg-accent" />
      <Text variant="section" role="heading" className={name === undefined ? 'flex-1' : 'shrink'}>
        {title}
      </Text>
      {name !== undefined && (
        <Text variant="caption" tone="secondary" numberOfLines={1} className="flex-1">
          {name}
        </Text>
      )}
      {detail !== undefined && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function Section({ children, ...labelProps }: PropsWithChildren<SectionLabelProps>): ReactNode {
  return (
    <View className="gap-2.5 pt-1">
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}
