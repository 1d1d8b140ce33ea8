import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import type { LocationSection } from '@/domain/list/sections';
import { formatLocationCodes } from '@/domain/location/failureMessages';
import { formatCount } from '@/domain/text/formatCount';

/** Names the locations that have NOTAMs, all of which the filter or the search hides. */
export function HiddenLocationsRow({ sections }: { sections: LocationSection[] }): ReactNode {
  const hiddenCount = sumBy(sections, (section) => section.hiddenCount);
  return (
    <View accessible className="items-center gap-1 pb-3 pt-8">
      <GradientTile icon="eye-off" gradient="information" />
      <Text variant="headline" className="mt-2 text-center">
        No matches at {formatLocationCodes(sections.map(({ location }) => location))}
      </Text>
      <Text variant="caption" tone="secondary" className="text-center">
        {formatCount(hiddenCount, 'NOTAM')} hidden by your filters or search
      </Text>
    </View>
  );
}
