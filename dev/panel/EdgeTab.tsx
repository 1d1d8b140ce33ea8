import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Narrower than the screen margin, so it covers no control. */
export function EdgeTab({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      accessibilityLabel="Open dev panel"
      onPress={onPress}
      hitSlop={{ left: 4 }}
      className="absolute top-[56%] h-[88px] w-4 items-center justify-center overflow-hidden rounded-l-lg bg-brand"
      style={{ right: insets.right }}
    >
      <Text
        variant="badge"
        tone="inverse"
        allowFontScaling={false}
        className="w-[88px] text-center tracking-[1px]"
        style={{ transform: [{ rotate: '-90deg' }] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
