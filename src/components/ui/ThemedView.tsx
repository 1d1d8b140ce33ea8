import { kebabCase, mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

const COLOR_VARIABLES = mapValues(COLORS, (colors) =>
  vars(mapKeys(colors, (_, name) => `--color-${kebabCase(name)}`)),
);

/** Defines the colour variables behind the class names. The app's root and each Modal need one. */
export function ThemedView({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  );
}
