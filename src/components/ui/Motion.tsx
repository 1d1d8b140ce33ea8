// The package's main entry point loads React Native's deprecated SafeAreaView, which logs a warning.
import { useMotify } from 'moti/author';
import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { SOFT_SPRING } from '@/constants/tokens';

interface MotionValues {
  opacity?: number;
  scale?: number;
  translateX?: number;
  translateY?: number;
}

interface MotionProps extends PropsWithChildren {
  from?: MotionValues;
  to: MotionValues;
  style?: StyleProp<ViewStyle>;
}

const NO_TRANSITION = { type: 'no-animation' } as const;

/** Springs to `to`, or jumps there when the system asks for reduced motion. The only user of moti. */
export function Motion({ from, to, style, children }: MotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const motion = useMotify({
    from: isMotionReduced ? undefined : from,
    animate: to,
    transition: isMotionReduced ? NO_TRANSITION : SOFT_SPRING,
  });
  return <Animated.View style={[style, motion.style]}>{children}</Animated.View>;
}

export function Entrance(props: Pick<MotionProps, 'style' | 'children'>): ReactNode {
  return <Motion from={{ opacity: 0, scale: 0.95 }} to={{ opacity: 1, scale: 1 }} {...props} />;
}
