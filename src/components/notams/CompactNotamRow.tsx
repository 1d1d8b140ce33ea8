import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SEVERITY_COLORS } from '@/constants/tokens';
import { getPreviewText } from '@/domain/list/displayText';
import { SEVERITY_LABELS } from '@/domain/list/labels';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { MarkedText } from './MarkedText';
import { getColorSeverity, getStatusBadge, SEVERITY_TONES } from './notamAppearance';
import { DURING_FLIGHT_LABEL, type NotamCardProps } from './NotamCard';
import { NotamTouchable } from './NotamTouchable';

export const CompactNotamRow = memo(function CompactNotamRow(props: NotamCardProps): ReactNode {
  const { notam, now, isNew, isDuringFlight, note, isSelected, onToggleSelection } = props;
  const isNarrow = useIsNarrow();
  const colorSeverity = getColorSeverity(notam, now);
  const state = note ?? (isDuringFlight ? DURING_FLIGHT_LABEL : getStatusBadge(notam, now).label);

  return (
    <NotamTouchable
      notam={notam}
      isSelected={isSelected}
      onToggleSelection={onToggleSelection}
      spokenDetails={[isNew && 'New', state]}
      className={`flex-row gap-2.5 py-2 pl-3.5 pr-11 ${isSelected ? 'bg-accent-soft' : 'bg-transparent'}`}
      accessoryClassName="right-0.5 top-1"
    >
      <View className="my-0.5 w-1 rounded-full" style={{ backgroundColor: SEVERITY_COLORS[colorSeverity] }} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          {isNew && <View className="-mr-0.5 size-2 rounded-full bg-accent" />}
          <Text variant="codeBold" tone={isNew ? 'accent' : 'primary'}>
            {notam.notamId}
          </Text>
          <MarkedText text={getPreviewText(notam)} numberOfLines={1} className="flex-1" />
        </View>
        <Text variant="footnote" tone="secondary" numberOfLines={isNarrow ? 3 : 1}>
          <Text variant="badge" tone={SEVERITY_TONES[colorSeverity]}>
            {SEVERITY_LABELS[notam.severity]}
          </Text>
          {` · ${state} · ${notam.summary}`}
        </Text>
      </View>
    </NotamTouchable>
  );
});
