import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type GradientName, GRADIENTS } from '@/constants/tokens';

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ name, borderRadius }: { name: GradientName; borderRadius: number }): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
