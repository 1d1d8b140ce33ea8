import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/tokens';

const EDGE_MARGIN = 16;
const TOP_MARGIN = 8;

/** The layer of floating controls. It keeps to the safe area and lets other touches through to the map. */
export function MapChrome({
  bottomMargin,
  children,
}: PropsWithChildren<{ bottomMargin: number }>): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute gap-2"
      style={{
        top: top + TOP_MARGIN,
        left: left + EDGE_MARGIN,
        right: right + EDGE_MARGIN,
        bottom: bottomMargin,
      }}
    >
      {children}
    </View>
  );
}

/** A container that takes no touches itself. */
export function Overlay({ className, children }: PropsWithChildren<{ className: string }>): ReactNode {
  return (
    <View pointerEvents="box-none" className={className}>
      {children}
    </View>
  );
}

interface MapHeaderProps extends PropsWithChildren {
  leading: ReactNode;
  trailing: ReactNode;
}

export function MapHeader({ leading, trailing, children }: MapHeaderProps): ReactNode {
  return (
    <Overlay className="flex-row items-center justify-between gap-2">
      {leading}
      <View className="max-w-sm flex-1">{children}</View>
      {trailing}
    </Overlay>
  );
}

export function MapTitle({ title }: { title: string }): ReactNode {
  return (
    <Glass borderRadius={RADII.control} className="min-h-11 justify-center px-2 py-1">
      <Text variant="control" role="heading" numberOfLines={2} className="text-center">
        {title}
      </Text>
    </Glass>
  );
}
