import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/contexts/theme';

export interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function Switch(props: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      trackColor={{ false: colors.switchTrack, true: colors.brand }}
      thumbColor={colors.inverse}
      hitSlop={8}
      {...props}
    />
  );
}
