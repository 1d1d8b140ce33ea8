import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LocationPickerSheet } from '@/components/locations/LocationPickerSheet';
import { CARD_CLASSES } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { GradientTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { formatLocationTitle } from '@/domain/airport/names';
import type { LocationId } from '@/domain/location/location';
import { useLocationNames } from '@/hooks/airports/useLocationNames';

import { TargetTile } from './TargetTile';

const TARGET_KINDS = ['airport', 'fir'] as const;
const COVERAGE_DESCRIPTIONS = {
  airport: "This airport's NOTAMs",
  fir: "Doesn't include its airports",
};

interface TargetFieldProps {
  value: LocationId | null;
  errorMessage: string | undefined;
  onChange(target: LocationId): void;
}

export function TargetField({ value, errorMessage, onChange }: TargetFieldProps): ReactNode {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [location] = useLocationNames(value?.kind ?? 'airport', value ? [value.code] : []);
  const title = location ? formatLocationTitle(location) : 'Choose airport or FIR';

  return (
    <Section title="Airport or FIR">
      <Touchable
        accessibilityLabel={location ? `Change airport or FIR, ${title}` : title}
        onPress={() => setIsPickerVisible(true)}
        className={`${CARD_CLASSES} flex-row items-center gap-3 p-4`}
      >
        {value ? (
          <TargetTile kind={value.kind} />
        ) : (
          <GradientTile icon="search" gradient="information" size={44} />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="headline">{title}</Text>
          <Text variant="caption" tone="secondary">
            {value ? COVERAGE_DESCRIPTIONS[value.kind] : 'By code, name or city'}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Touchable>
      <FieldError message={errorMessage} />
      <LocationPickerSheet
        isVisible={isPickerVisible}
        title="Alert for"
        kinds={TARGET_KINDS}
        onSelect={({ kind, code }) => onChange({ kind, code })}
        onClose={() => setIsPickerVisible(false)}
      />
    </Section>
  );
}
