import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getShortName } from '@/domain/airport/names';
import type { NamedLocation } from '@/domain/location/location';
import { moveItem } from '@/domain/route/moveItem';

import { FieldRow } from './FieldRow';

interface ListedAirportsProps {
  airports: NamedLocation[];
  onChange(airports: NamedLocation[]): void;
}

export function ListedAirports({ airports, onChange }: ListedAirportsProps): ReactNode {
  function moveAirport(fromIndex: number, toIndex: number): void {
    playHaptic('selection');
    onChange(moveItem(airports, fromIndex, toIndex));
  }

  function renderButtons(airport: NamedLocation, index: number): ReactNode {
    return (
      <>
        <IconButton
          icon="chevron-up"
          variant="plain"
          accessibilityLabel={`Move ${airport.code} up`}
          isDisabled={index === 0}
          onPress={() => moveAirport(index, index - 1)}
        />
        <IconButton
          icon="chevron-down"
          variant="plain"
          accessibilityLabel={`Move ${airport.code} down`}
          isDisabled={index === airports.length - 1}
          onPress={() => moveAirport(index, index + 1)}
        />
        <IconButton
          icon="close"
          variant="plain"
          tone="secondary"
          accessibilityLabel={`Remove airport ${airport.code}`}
          onPress={() => onChange(without(airports, airport))}
        />
      </>
    );
  }

  return (
    <RowGroup>
      {airports.map((location, index) => (
        <FieldRow key={location.code} buttons={renderButtons(location, index)}>
          <View accessible className="py-2.5">
            <Text variant="codeBold">{location.code}</Text>
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {location.airport ? getShortName(location) : 'Unknown airport'}
            </Text>
          </View>
        </FieldRow>
      ))}
    </RowGroup>
  );
}
