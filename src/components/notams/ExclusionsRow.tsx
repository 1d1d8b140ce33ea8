import { compact, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeExclusions } from '@/domain/flight/flight';
import type { ListEntry } from '@/domain/list/sections';
import { formatCount, formatInteger } from '@/domain/text/formatCount';

interface ExclusionsRowProps {
  entries: ListEntry[];
  isExpanded: boolean;
  onPress(): void;
}

/** The counted row for the NOTAMs of one location that do not apply. */
export function ExclusionsRow({ entries, isExpanded, onPress }: ExclusionsRowProps): ReactNode {
  const exclusions = entries.flatMap(({ exclusion }) => exclusion ?? []);
  const hasSeveralReasons = uniqBy(exclusions, ({ reason }) => reason).length > 1;
  const closureCount = entries.filter(({ item }) => item.notam.closure !== null).length;
  const [title, ...notes] = compact([
    hasSeveralReasons && `${formatInteger(entries.length)} don't apply to your flight`,
    describeExclusions(exclusions),
    closureCount > 0 && `Includes ${formatCount(closureCount, 'closure')}`,
  ]);

  return (
    <Touchable
      accessibilityLabel={[title, ...notes].join('. ')}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-2"
    >
      <Icon name="albums-outline" size={18} />
      <View className="flex-1">
        <Text variant="control" tone="accent">
          {title}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="footnote" tone="secondary">
            {note}
          </Text>
        ))}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}
