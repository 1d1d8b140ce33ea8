import { union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatLocationTitle } from '@/domain/airport/names';
import { formatNearbyCap, type NearbyCap } from '@/domain/route/nearbyAirports';
import { useLocationNames } from '@/hooks/airports/useLocationNames';

const PAGE_SIZE = 8;

interface NearbyCapNoticeProps {
  cap: NearbyCap | null;
  addedAirportIcaos: string[];
  onChange(addedAirportIcaos: string[]): void;
}

/** Says what the cap on nearby airports left out, and offers the large ones. Added airports stay removable. */
export function NearbyCapNotice({ cap, addedAirportIcaos, onChange }: NearbyCapNoticeProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const omittedIcaos = cap?.omittedLargeIcaos ?? [];
  const airports = useLocationNames('airport', union(omittedIcaos.slice(0, visibleCount), addedAirportIcaos));
  const hiddenCount = union(omittedIcaos, addedAirportIcaos).length - airports.length;
  if (!cap && airports.length === 0) return null;

  return (
    <View className="gap-2.5">
      {cap && (
        <Banner icon="warning" message={`${formatNearbyCap(cap)}. Airports farther out are left out.`} />
      )}
      {airports.length > 0 && (
        <>
          <Text variant="caption" tone="secondary">
            {omittedIcaos.length > 0 ? 'Tap to add a large airport that was left out' : 'Airports you added'}
          </Text>
          <ChipGroup>
            {airports.map((airport) => {
              const isAdded = addedAirportIcaos.includes(airport.code);
              return (
                <Chip
                  key={airport.code}
                  role="checkbox"
                  label={formatLocationTitle(airport)}
                  icon={isAdded ? 'checkmark' : 'add'}
                  isSelected={isAdded}
                  onPress={() => onChange(xor(addedAirportIcaos, [airport.code]))}
                />
              );
            })}
            {hiddenCount > 0 && (
              <Chip
                label={`${hiddenCount} more`}
                trailingIcon="chevron-down"
                onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
              />
            )}
          </ChipGroup>
        </>
      )}
    </View>
  );
}
