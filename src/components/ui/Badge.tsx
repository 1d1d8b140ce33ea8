import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TINT_CLASSES = {
  secondary: 'bg-track',
  accent: 'bg-accent-soft',
  critical: 'bg-critical-soft',
  caution: 'bg-caution-soft',
  live: 'bg-live-soft',
};

export type BadgeTone = keyof typeof TINT_CLASSES;

export interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  /** Draws the emerald dot that marks a state in effect now. */
  hasLiveDot?: boolean;
}

export function Badge({ label, tone = 'secondary', icon, hasLiveDot }: BadgeProps): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-[9px] px-2 py-[3px] ${TINT_CLASSES[tone]}`}
    >
      {hasLiveDot && <View className="size-1.5 rounded-full bg-live" />}
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="badge" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
