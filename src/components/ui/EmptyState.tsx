import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { GradientName } from '@/constants/tokens';
import { useIsShort } from '@/hooks/useIsShort';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Entrance } from './Motion';
import { Text } from './Text';
import { GradientTile } from './Tile';

/** The regular bottom padding keeps the action above a toast. */
const LAYOUTS = {
  regular: { outerRing: 'size-44', innerRing: 'size-32', tileSize: 76, paddingBottom: 120 },
  compact: { outerRing: 'size-28', innerRing: 'size-[88px]', tileSize: 52, paddingBottom: 0 },
};

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  gradient?: GradientName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** Centres itself in a `ScrollContent`, which lets it scroll on a small screen. */
export function EmptyState({ icon, gradient, title, message, action, children }: EmptyStateProps): ReactNode {
  const isShort = useIsShort();
  const { outerRing, innerRing, tileSize, paddingBottom } = isShort ? LAYOUTS.compact : LAYOUTS.regular;
  return (
    <Entrance style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom }}>
      <View className={`items-center justify-center rounded-full border border-accent-soft ${outerRing}`}>
        <View
          className={`items-center justify-center rounded-full border border-accent-soft bg-surface ${innerRing}`}
        >
          <GradientTile icon={icon} gradient={gradient} size={tileSize} />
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
