import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { Entrance } from '@/components/ui/Motion';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';
import { useBackHandler } from '@/hooks/map/useBackHandler';
import type { MapSelection } from '@/hooks/map/useMapSelection';

import { MapEntryCard } from './MapEntryCard';

interface SelectionCardProps {
  selection: MapSelection;
  now: Timestamp;
  onOpenList(): void;
}

/** The pager is below the card, so its buttons stay in position while the card's height changes. */
export function SelectionCard({ selection, now, onOpenList }: SelectionCardProps): ReactNode {
  const { entries, index, selectIndex, selectEntries } = selection;
  const entry = entries[index];
  useBackHandler(() => selectEntries([]), { isEnabled: entry !== undefined });
  if (!entry) return null;

  return (
    <Entrance style={{ flexShrink: 1 }}>
      <Glass className="shrink">
        <ScrollView alwaysBounceVertical={false}>
          <MapEntryCard entry={entry} now={now} />
        </ScrollView>
        <View className="flex-row items-center px-1">
          {entries.length > 1 ? (
            <>
              <IconButton
                icon="list"
                variant="plain"
                accessibilityLabel="List all here"
                onPress={onOpenList}
              />
              <View className="flex-1 flex-row items-center justify-center">
                <IconButton
                  icon="chevron-back"
                  variant="plain"
                  accessibilityLabel="Previous NOTAM"
                  isDisabled={index === 0}
                  onPress={() => selectIndex(index - 1)}
                />
                <Text variant="control" aria-live="polite" className="min-w-24 shrink text-center">
                  {formatInteger(index + 1)} of {formatInteger(entries.length)} here
                </Text>
                <IconButton
                  icon="chevron-forward"
                  variant="plain"
                  accessibilityLabel="Next NOTAM"
                  isDisabled={index === entries.length - 1}
                  onPress={() => selectIndex(index + 1)}
                />
              </View>
            </>
          ) : (
            <Text variant="caption" tone="secondary" className="flex-1 pl-3">
              Tap the card to read it in full
            </Text>
          )}
          <IconButton
            icon="close"
            variant="plain"
            tone="secondary"
            accessibilityLabel="Close card"
            onPress={() => selectEntries([])}
          />
        </View>
      </Glass>
    </Entrance>
  );
}
