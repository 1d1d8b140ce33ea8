import { union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatLocationTitle } from '@/domain/airport/names';
import { formatNearbyCap, type NearbyCap } from '@/domain/route/nearbyAirports';
import { formatCount } from '@/domain/text/formatCount';
import { useLocationNames } from '@/hooks/airports/useLocationNames';

const PAGE_SIZE = 12;

export function NearbyCapBanner({
  cap,
  action,
}: { cap: NearbyCap } & Pick<BannerProps, 'action'>): ReactNode {
  return (
    <Banner
      icon="warning"
      message={`${formatNearbyCap(cap)}. Farther airports are left out.`}
      action={action}
    />
  );
}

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

  function renderChip(airport: { code: string; name: string }): ReactNode {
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
  }

  return (
    <View className="gap-2.5">
      {cap && <NearbyCapBanner cap={cap} />}
      {airports.length > 0 && (
        <View className="gap-1">
          <Text variant="caption" tone="secondary">
            {omittedIcaos.length > 0
              ? `${formatCount(omittedIcaos.length, 'large airport')} farther out. Tap to add.`
              : 'Airports you added'}
          </Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            className="-mx-5"
            contentContainerClassName="gap-2 px-5 py-1"
          >
            {airports.map(renderChip)}
            {hiddenCount > 0 && (
              <Chip
                label={`${hiddenCount} more`}
                trailingIcon="chevron-forward"
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
