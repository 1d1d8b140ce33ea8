import { type ReactNode, useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/theme';

export function GlowBackground(): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const idPrefix = useId();
  const radius = Math.max(width, height) / 2;
  const glows = [
    { id: `${idPrefix}violet`, color: colors.violetGlow, x: width * 0.05, y: 0 },
    { id: `${idPrefix}blue`, color: colors.blueGlow, x: width, y: height * 0.78 },
  ];

  return (
    <View className="pointer-events-none absolute inset-0 bg-background">
      <Svg width="100%" height="100%">
        <Defs>
          {glows.map(({ id, color }) => (
            <RadialGradient key={id} id={id}>
              <Stop offset="0" stopColor={color} stopOpacity={1} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={radius} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}
