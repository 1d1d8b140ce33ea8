import { compact, isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IndexEntry } from '@/domain/list/locationIndex';
import { formatCount, formatInteger } from '@/domain/text/formatCount';

interface IndexButtonProps {
  entry: IndexEntry;
  onSelectRow(rowIndex: number): Promise<void>;
}

/** Compared by value, because each search keystroke rebuilds the entry of every location. */
const IndexButton = memo(function IndexButton({ entry, onSelectRow }: IndexButtonProps): ReactNode {
  const { code, rowIndex, shownCount, closureCount } = entry;
  const closureLabel = closureCount > 0 && formatCount(closureCount, 'closure');
  const countLabel = shownCount === null ? 'Not loaded' : formatCount(shownCount, 'NOTAM');
  return (
    <Touchable
      accessibilityLabel={compact([`Go to ${code}`, countLabel, closureLabel]).join(', ')}
      hitSlop={4}
      onPress={() => void onSelectRow(rowIndex)}
      className={`min-h-9 flex-row items-center gap-1.5 rounded-xl px-2.5 ${closureLabel ? 'bg-critical-soft' : 'bg-track'}`}
    >
      <Text variant="codeBold">{code}</Text>
      {closureLabel ? (
        <Text variant="badge" tone="critical">
          {closureLabel}
        </Text>
      ) : (
        <Text variant="caption" tone={shownCount === null ? 'caution' : 'secondary'}>
          {shownCount === null ? countLabel : formatInteger(shownCount)}
        </Text>
      )}
    </Touchable>
  );
}, isEqual);

interface LocationIndexProps {
  entries: IndexEntry[];
  onSelectRow(rowIndex: number): Promise<void>;
}

/** One button for each location of a list. It shows closures that are many screens further down. */
export function LocationIndex({ entries, onSelectRow }: LocationIndexProps): ReactNode {
  if (entries.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1"
      contentContainerClassName="gap-1.5 px-5 py-1"
    >
      {entries.map((entry) => (
        <IndexButton key={entry.key} entry={entry} onSelectRow={onSelectRow} />
      ))}
    </ScrollView>
  );
}
