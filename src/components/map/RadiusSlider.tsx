import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { LAYOUT } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { findRadiusStepIndex, RADIUS_STEPS_NM } from '@/domain/map/drawing';

const LAST_STEP_INDEX = RADIUS_STEPS_NM.length - 1;

interface RadiusSliderProps {
  radiusNm: number;
  onChange(radiusNm: number): void;
  onSlidingComplete(): void;
}

export function RadiusSlider({ radiusNm, onChange, onSlidingComplete }: RadiusSliderProps): ReactNode {
  const { colors } = useTheme();
  const stepIndex = findRadiusStepIndex(radiusNm);
  const selectStep = (index: number): void => onChange(RADIUS_STEPS_NM[index] ?? radiusNm);

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text variant="headline">Radius</Text>
        <Text variant="heading" tone="accent" aria-live="polite">
          {radiusNm} nm
        </Text>
      </View>
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon="remove"
          variant="plain"
          accessibilityLabel="Decrease radius"
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <Slider
          accessibilityLabel="Radius"
          accessibilityValue={{ text: `${radiusNm} nautical miles` }}
          style={{ flex: 1, height: LAYOUT.touchTarget }}
          value={stepIndex}
          maximumValue={LAST_STEP_INDEX}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.stroke}
          thumbTintColor={colors.accent}
          onValueChange={selectStep}
          onSlidingComplete={onSlidingComplete}
        />
        <IconButton
          icon="add"
          variant="plain"
          accessibilityLabel="Increase radius"
          isDisabled={stepIndex === LAST_STEP_INDEX}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}
