import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { type BadgeTone, TINT_CLASSES } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  message: string;
  icon: IconName;
  tone?: BadgeTone;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, icon, tone = 'caution', action }: BannerProps): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <View
      className={`min-h-10 flex-row items-center gap-x-2.5 rounded-control px-3.5 ${isStacked ? 'flex-wrap' : ''} ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} size={17} tone={tone} />
      <Text variant="caption" tone={tone} aria-live="polite" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          className={`min-h-11 min-w-11 items-end justify-center ${isStacked ? 'w-full' : 'max-w-[40%]'}`}
        >
          <Text variant="control" tone={tone} className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
