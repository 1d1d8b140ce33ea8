import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

interface GlassProps extends Omit<ViewProps, 'style'> {
  borderRadius?: number;
}

/** A blurred surface that floats over content. Too costly for list rows. */
export function Glass({ borderRadius = RADII.card, children, ...props }: GlassProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <View style={{ borderRadius, boxShadow: SHADOWS.floating }} {...props}>
      <BlurView
        intensity={30}
        tint={scheme}
        style={[StyleSheet.absoluteFill, { borderRadius, overflow: 'hidden' }]}
      />
      <View className="absolute inset-0 border border-stroke bg-glass" style={{ borderRadius }} />
      {children}
    </View>
  );
}
