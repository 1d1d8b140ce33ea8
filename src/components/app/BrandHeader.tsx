import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Gradient } from '@/components/ui/Gradient';
import { Entrance } from '@/components/ui/Motion';
import { Text } from '@/components/ui/Text';
import { LOGO_PATHS, LOGO_VIEW_BOX } from '@/constants/logo';
import { RADII, SHADOWS } from '@/constants/tokens';

export function BrandHeader({ subtitle }: { subtitle: string }): ReactNode {
  return (
    <Entrance style={{ alignItems: 'center' }}>
      <View className="size-20 rounded-card" style={{ boxShadow: SHADOWS.brand }}>
        <Gradient name="violet" borderRadius={RADII.card} />
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox={LOGO_VIEW_BOX}>
            {LOGO_PATHS.map((path) => (
              <Path key={path.d} {...path} />
            ))}
          </Svg>
        </View>
      </View>
      <Text variant="title" role="heading" className="mt-3">
        Clearway
      </Text>
      <Text tone="secondary" className="text-center">
        {subtitle}
      </Text>
    </Entrance>
  );
}
