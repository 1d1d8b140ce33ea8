import { type ReactNode, useState } from 'react';

import { LocationPickerSheet } from '@/components/locations/LocationPickerSheet';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { formatLocationTitle } from '@/domain/airport/names';
import type { NamedLocation } from '@/domain/location/location';

import { FieldRow, type FieldRowProps } from './FieldRow';

interface AirportPickerRowProps extends Omit<FieldRowProps, 'children'> {
  icon: IconName;
  label: string;
  /** Shown below the label until an airport is chosen. */
  hint?: string;
  value?: NamedLocation | null;
  onSelect(airport: NamedLocation): void;
}

export function AirportPickerRow(props: AirportPickerRowProps): ReactNode {
  const { icon, label, hint = 'Choose an airport', value, onSelect, buttons, errorMessage } = props;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = value ? formatLocationTitle(value) : label;
  const emptySubtitle = errorMessage ? undefined : hint;

  return (
    <FieldRow buttons={buttons} errorMessage={errorMessage}>
      <Row
        icon={icon}
        title={title}
        subtitle={value ? label : emptySubtitle}
        accessibilityLabel={value ? `${label}, ${title}` : label}
        isDestructive={Boolean(errorMessage)}
        trailing={buttons ? null : undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <LocationPickerSheet
        isVisible={isPickerVisible}
        title={label}
        kinds={['airport']}
        onSelect={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldRow>
  );
}
