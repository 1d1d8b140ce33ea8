import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { useTheme } from '@/contexts/theme';

import { Glass } from './Glass';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Motion } from './Motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PILL_RADIUS = 32;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Draws the control on glass, for use over a list or the map. */
  isFloating?: boolean;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { accessibilityLabel, segments, value, onChange, isFloating } = props;
  const { colors } = useTheme();
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const thumbLayout = layouts[value];

  return (
    <View className={isFloating ? 'p-1' : 'rounded-full border border-stroke bg-surface p-[3px]'}>
      {isFloating && <Glass borderRadius={PILL_RADIUS} className="absolute inset-0" />}
      <View role="radiogroup" accessibilityLabel={accessibilityLabel} className="flex-row">
        {thumbLayout && (
          <Motion
            to={{ translateX: thumbLayout.x }}
            style={{
              position: 'absolute',
              width: thumbLayout.width,
              height: thumbLayout.height,
              borderRadius: PILL_RADIUS,
              backgroundColor: colors.brand,
            }}
          />
        )}
        {segments.map((segment) => {
          const tone = segment.value === value ? 'inverse' : 'secondary';
          return (
            <Touchable
              key={segment.value}
              role="radio"
              accessibilityLabel={segment.label}
              aria-checked={segment.value === value}
              hitSlop={{ top: 4, bottom: 4 }}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((current) => ({ ...current, [segment.value]: layout }))
              }
              onPress={() => {
                playHaptic('selection');
                onChange(segment.value);
              }}
              className={`shrink grow flex-row items-center justify-center gap-1.5 ${segment.icon ? 'min-h-11 px-4' : 'min-h-9 px-1'}`}
            >
              {segment.icon && <Icon name={segment.icon} size={18} tone={tone} />}
              <Text variant="control" tone={tone} numberOfLines={1} adjustsFontSizeToFit className="shrink">
                {segment.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
