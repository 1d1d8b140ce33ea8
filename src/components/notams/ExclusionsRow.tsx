import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeExclusions } from '@/domain/flight/flight';
import type { ListEntry } from '@/domain/list/sections';
import { formatCount } from '@/domain/text/formatCount';

interface ExclusionsRowProps {
  entries: ListEntry[];
  isExpanded: boolean;
  onPress(): void;
}

/** The counted row for the NOTAMs of one location that do not apply. */
export function ExclusionsRow({ entries, isExpanded, onPress }: ExclusionsRowProps): ReactNode {
  const label = describeExclusions(entries.flatMap(({ exclusion }) => exclusion ?? []));
  const closureCount = entries.filter(({ item }) => item.notam.closure !== null).length;
  const closureNote = closureCount > 0 ? `Includes ${formatCount(closureCount, 'closure')}` : undefined;

  return (
    <Touchable
      accessibilityLabel={closureNote ? `${label}. ${closureNote}` : label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-2"
    >
      <Icon name="albums-outline" size={18} />
      <View className="flex-1">
        <Text variant="control" tone="accent">
          {label}
        </Text>
        {closureNote !== undefined && (
          <Text variant="footnote" tone="secondary">
            {closureNote}
          </Text>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}
