import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import type { BriefingItem } from '@/domain/briefing/briefing';
import { listClosureNames } from '@/domain/filter/filterSummary';
import { formatInteger } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

interface AlreadyInForceRowProps {
  /** The NOTAMs that the time window hides because they started before it. */
  items: BriefingItem[];
  now: Timestamp;
  onAdd(): void;
}

export function AlreadyInForceRow({ items, now, onAdd }: AlreadyInForceRowProps): ReactNode {
  if (items.length === 0) return null;
  const title = `${formatInteger(items.length)} already in force`;
  const closureNames = listClosureNames(items, now);

  return (
    <Touchable
      accessibilityLabel={[`Add ${title}`, ...closureNames].join(', ')}
      onPress={() => onAdd()}
      className={`gap-2.5 p-3.5 ${CARD_CLASSES}`}
    >
      <View className="flex-row items-center gap-3">
        <GradientTile icon="time" gradient={closureNames.length > 0 ? 'caution' : 'violet'} size={38} />
        <View className="flex-1">
          <Text variant="headline">{title}</Text>
          <Text variant="footnote" tone="secondary">
            Started before your window
          </Text>
        </View>
        <View className="flex-row items-center gap-0.5 rounded-full bg-brand py-2 pl-2.5 pr-3.5">
          <Icon name="add" size={17} tone="inverse" />
          <Text variant="control" tone="inverse">
            Add
          </Text>
        </View>
      </View>
      {closureNames.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {closureNames.map((name) => (
            <Badge key={name} label={name} tone="critical" />
          ))}
        </View>
      )}
    </Touchable>
  );
}
