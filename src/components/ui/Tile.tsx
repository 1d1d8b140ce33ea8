import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { GradientName } from '@/constants/tokens';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

/** Above this scale, a row on a phone needs the width of its tile to fit one word of its title. */
const MAX_FONT_SCALE_WITH_TILE = 1.5;

interface GradientTileProps {
  icon: IconName;
  gradient?: GradientName;
  size?: number;
  /** Draws the unread dot on the corner. */
  hasDot?: boolean;
}

export function GradientTile({ icon, gradient = 'violet', size = 48, hasDot }: GradientTileProps): ReactNode {
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Gradient name={gradient} borderRadius={size * 0.3} />
      <Icon name={icon} size={Math.round(size * 0.52)} tone="inverse" />
      {hasDot && (
        <View className="absolute -right-1 -top-1 size-3.5 rounded-full border-2 border-solid bg-accent" />
      )}
    </View>
  );
}

/** The tinted 36 px tile of settings and form rows. */
export function IconTile({ icon, isDestructive }: { icon: IconName; isDestructive?: boolean }): ReactNode {
  if (useWindowDimensions().fontScale > MAX_FONT_SCALE_WITH_TILE) return null;
  const backgroundClass = isDestructive ? 'bg-critical-soft' : 'bg-accent-soft';
  return (
    <View className={`size-9 items-center justify-center rounded-xl ${backgroundClass}`}>
      <Icon name={icon} size={19} tone={isDestructive ? 'critical' : 'accent'} />
    </View>
  );
}
