import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { Input, type InputProps } from '@/components/ui/TextField';

import { FieldRow } from './FieldRow';

/** Fits four characters and the unit at a font scale of 1. */
const INPUT_TEXT_WIDTH = 58;
const INPUT_PADDING = 32;

interface DistanceRowProps extends InputProps {
  label: string;
  hint: string;
  errorMessage: string | undefined;
}

export function DistanceRow({ label, hint, errorMessage, ...inputProps }: DistanceRowProps): ReactNode {
  const width = INPUT_PADDING + INPUT_TEXT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const borderClass = errorMessage ? 'border-critical' : 'border-stroke';
  const input = (
    <View
      style={{ width }}
      className={`flex-row items-center gap-1.5 rounded-control border px-3 ${borderClass}`}
    >
      <Input
        accessibilityLabel={label}
        accessibilityHint="In nautical miles"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        style={{ textAlign: 'right' }}
        {...inputProps}
      />
      <Text variant="caption" tone="secondary" aria-hidden>
        nm
      </Text>
    </View>
  );
  return (
    <FieldRow errorMessage={errorMessage}>
      <Row
        icon="resize"
        title={label}
        subtitle={hint}
        isDestructive={Boolean(errorMessage)}
        trailing={input}
      />
    </FieldRow>
  );
}
