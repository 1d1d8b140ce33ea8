import { Fragment, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { findFieldChanges } from '@/domain/changes/fieldChanges';
import { type DiffSegment, diffTexts } from '@/domain/changes/textDiff';
import { getBodyText } from '@/domain/list/displayText';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';

const SEGMENT_STYLES: Record<DiffSegment['kind'], TextProps> = {
  unchanged: { variant: 'code' },
  removed: { variant: 'code', tone: 'secondary', className: 'line-through' },
  added: { variant: 'codeBold', tone: 'accent', className: 'bg-accent-soft' },
};

interface ReplacementDiffProps {
  previous: Notam;
  current: Notam;
  now: Timestamp;
}

/** The text of `current` with removed words struck through and added words marked, then the changed fields. */
export function ReplacementDiff({ previous, current, now }: ReplacementDiffProps): ReactNode {
  const segments = useMemo(() => diffTexts(getBodyText(previous), getBodyText(current)), [previous, current]);
  const spokenText = segments.map(({ kind, text }) => `${kind}: ${text}`).join(', ');

  return (
    <View className="gap-1.5">
      <Text variant="code" accessibilityLabel={spokenText}>
        {segments.map(({ kind, text }, index) => (
          <Fragment key={`${index}:${kind}`}>
            {index > 0 && ' '}
            <Text {...SEGMENT_STYLES[kind]}>{text}</Text>
          </Fragment>
        ))}
      </Text>
      {findFieldChanges(previous, current, { now }).map(({ label, previousValue, currentValue }) => (
        <Text
          key={label}
          variant="caption"
          accessibilityLabel={`${label} was ${previousValue}, now ${currentValue}`}
        >
          {`${label}: `}
          <Text variant="caption" tone="secondary" className="line-through">
            {previousValue}
          </Text>
          {' → '}
          <Text variant="caption" tone="accent">
            {currentValue}
          </Text>
        </Text>
      ))}
    </View>
  );
}
