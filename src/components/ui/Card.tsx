import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** For a card that is a `Touchable`. */
export const CARD_CLASSES = 'rounded-card border border-stroke bg-surface';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`${CARD_CLASSES} ${className}`} {...props} />;
}
