import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useListPadding } from '@/components/ui/Screen';
import { SheetPanel } from '@/components/ui/SheetPanel';
import type { MapEntry } from '@/domain/map/mapContent';
import { formatCount } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';
import { useBackHandler } from '@/hooks/map/useBackHandler';

import { MapEntryCard } from './MapEntryCard';

/** `description` follows the number of NOTAMs. */
const LIST_TEXTS = {
  hidden: { title: 'Hidden from the map', description: 'left out by your filter or flight' },
  undrawn: { title: 'Not drawn', description: 'too wide or too vague to draw' },
  surrounding: { title: 'Areas around this view', description: 'covering everything on screen' },
  selection: { title: 'NOTAMs here', description: 'where you tapped' },
};

export type MapListName = keyof typeof LIST_TEXTS;

interface MapListSheetProps {
  name: MapListName;
  entries: MapEntry[];
  now: Timestamp;
  footer?: ReactNode;
  onClose(): void;
}

/** Part of the screen instead of a modal, so a NOTAM's detail opens above it and the list keeps its position. */
export function MapListSheet({ name, entries, now, footer, onClose }: MapListSheetProps): ReactNode {
  const { title, description } = LIST_TEXTS[name];
  const subtitle = `${formatCount(entries.length, 'NOTAM')} ${description}`;
  const listPadding = useListPadding();
  useBackHandler(onClose);

  return (
    <View className="absolute inset-0">
      <SheetPanel title={title} subtitle={subtitle} footer={footer} onClose={onClose} isFullHeight>
        <FlashList
          data={entries}
          contentContainerStyle={listPadding}
          renderItem={({ item: entry }) => (
            <View className="pt-2.5">
              <MapEntryCard entry={entry} now={now} />
            </View>
          )}
        />
      </SheetPanel>
    </View>
  );
}
