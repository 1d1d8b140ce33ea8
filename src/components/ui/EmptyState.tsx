import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { GradientName } from '@/constants/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Entrance } from './Motion';
import { Text } from './Text';
import { GradientTile } from './Tile';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  gradient?: GradientName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** Centres itself in a `ScrollContent`, which lets it scroll on a small screen. */
export function EmptyState({ icon, gradient, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Entrance style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 }}>
      <View className="size-48 items-center justify-center rounded-full border border-accent-soft">
        <View className="size-36 items-center justify-center rounded-full border border-accent-soft bg-surface">
          <GradientTile icon={icon} gradient={gradient} size={80} />
        </View>
      </View>
      <Text variant="heading" role="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text tone="secondary" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-6 min-w-56" />}
      {children}
    </Entrance>
  );
}
