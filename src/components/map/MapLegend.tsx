import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SEVERITY_COLORS } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { SEVERITY_LABELS } from '@/domain/list/labels';
import type { AreaShape } from '@/domain/map/overlays';
import { DESCENDING_SEVERITIES } from '@/domain/map/severity';

import { AirportLabel } from './AirportMarkerView';
import { Cluster, Disc } from './NotamMarkerView';
import { getAreaStyle } from './shapeStyle';

function AreaSample({ precision }: Pick<AreaShape, 'precision'>): ReactNode {
  const area = {
    severity: 'critical',
    precision,
    isInEffect: true,
    isLarge: false,
    isSelected: false,
  } as const;
  const { strokeColor, strokeWidth, fillColor } = getAreaStyle(area, useTheme().scheme);
  return (
    <View
      className={precision === 'exact' ? 'h-7 w-10' : 'size-9 rounded-full'}
      style={{ borderColor: strokeColor, borderWidth: strokeWidth, backgroundColor: fillColor }}
    />
  );
}

function LegendRow({
  title,
  description,
  children,
}: PropsWithChildren<{ title: string; description: string }>): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View aria-hidden className="w-[68px] items-center">
        {children}
      </View>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

/** A button that opens the explanation of the map's symbols. */
export function MapLegend(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        variant="plain"
        accessibilityLabel="Map key"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Map key"
        subtitle="Colours apply now, or to your flight"
        onClose={() => setIsOpen(false)}
      >
        <View className="flex-row flex-wrap gap-x-5 gap-y-1">
          {DESCENDING_SEVERITIES.map((severity) => (
            <View key={severity} className="flex-row items-center gap-2">
              <Disc size={12} color={SEVERITY_COLORS[severity]} />
              <Text variant="control">{SEVERITY_LABELS[severity]}</Text>
            </View>
          ))}
        </View>
        <RowGroup>
          <LegendRow
            title="Airport"
            description="Red or amber for its most severe NOTAM. A number with + counts others nearby."
          >
            <AirportLabel code="EGLL" notamCount={8} severity="caution" isNeverLoaded={false} />
          </LegendRow>
          <LegendRow
            title="Several NOTAMs"
            description="A red dot means at least one is critical. Small areas take shape as you zoom in."
          >
            <Cluster notamCount={12} severity="critical" isSelected={false} />
          </LegendRow>
          <LegendRow
            title="Published area"
            description="Drawn from the NOTAM's coordinates. Fainter while it isn't in force."
          >
            <AreaSample precision="exact" />
          </LegendRow>
          <LegendRow
            title="Approximate area"
            description="A thin circle around the area. Read the text for its real shape."
          >
            <AreaSample precision="approximate" />
          </LegendRow>
        </RowGroup>
      </Sheet>
    </>
  );
}
