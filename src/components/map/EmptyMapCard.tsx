import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import type { FetchState } from '@/domain/location/location';

const TEXTS = {
  nothingStored: {
    title: 'Nothing stored yet',
    message: 'Add a route, or draw one here, and its NOTAMs appear on the map.',
  },
  notLoaded: {
    title: 'NOTAMs not loaded',
    message: "The map is empty because they haven't loaded, not because there are none.",
  },
  emptyResult: {
    title: 'No NOTAMs returned',
    message: 'The source may not cover these locations.',
  },
};

function getEmptyReason(locations: readonly FetchState[]): keyof typeof TEXTS {
  if (locations.length === 0) return 'nothingStored';
  const isComplete = locations.every(({ fetchedAt, failure }) => fetchedAt !== null && failure === null);
  return isComplete ? 'emptyResult' : 'notLoaded';
}

/** Says why a briefing has no NOTAMs, so that a failure never looks like a clear map. */
export function EmptyMapCard({ locations }: { locations: readonly FetchState[] }): ReactNode {
  const reason = getEmptyReason(locations);
  const isWarning = reason === 'notLoaded';
  return (
    <Glass className="flex-row items-center gap-3.5 p-4">
      <GradientTile icon={isWarning ? 'warning' : 'map'} gradient={isWarning ? 'caution' : 'violet'} />
      <View className="flex-1 gap-0.5">
        <Text variant="headline">{TEXTS[reason].title}</Text>
        <Text variant="caption" tone="secondary">
          {TEXTS[reason].message}
        </Text>
      </View>
    </Glass>
  );
}
