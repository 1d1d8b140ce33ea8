import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/notams/notamAppearance';
import { Icon } from '@/components/ui/Icon';
import { applyOpacity, MARKER_COLORS } from '@/constants/mapStyles';
import { SEVERITY_COLORS } from '@/constants/tokens';
import type { NotamMarker } from '@/domain/map/overlays';
import type { Notam } from '@/domain/notam/notam';

import { formatMarkerCount, MarkerText } from './MarkerText';

interface DiscProps extends PropsWithChildren {
  size: number;
  color: string;
  className?: string;
}

export function Disc({ size, color, className = '', children }: DiscProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size, backgroundColor: color }}
    >
      {children}
    </View>
  );
}

/** Marks a cluster that holds a critical NOTAM in effect. */
export function CriticalDot({ className }: { className: string }): ReactNode {
  return (
    <Disc
      size={11}
      color={SEVERITY_COLORS.critical}
      className={`absolute border-[1.5px] border-inverse ${className}`}
    />
  );
}

function getHaloClasses(isSelected: boolean): string {
  return isSelected ? 'border-2 border-primary' : 'border-0 border-primary';
}

interface ClusterProps extends Pick<NotamMarker, 'severity' | 'isSelected'> {
  notamCount: number;
}

export function Cluster({ notamCount, severity, isSelected }: ClusterProps): ReactNode {
  const digitCount = Math.min(String(notamCount).length, 3);
  const coreSize = 19 + 5 * digitCount;
  return (
    <Disc
      size={coreSize + 14}
      color={applyOpacity(MARKER_COLORS.brand, 0.2)}
      className={getHaloClasses(isSelected)}
    >
      <Disc size={coreSize + 7} color={applyOpacity(MARKER_COLORS.brand, 0.42)}>
        <Disc size={coreSize} color={MARKER_COLORS.brand} className="border-[1.5px] border-inverse">
          <MarkerText>{formatMarkerCount(notamCount)}</MarkerText>
        </Disc>
        {severity === 'critical' && <CriticalDot className="right-0 top-0" />}
      </Disc>
    </Disc>
  );
}

function Pin({ notam, marker }: { notam: Notam; marker: NotamMarker }): ReactNode {
  const color = MARKER_COLORS[notam.severity];
  const isInEffect = marker.severity !== null;
  return (
    <Disc
      size={marker.isSelected ? 38 : 32}
      color={applyOpacity(color, 0.26)}
      className={getHaloClasses(marker.isSelected)}
    >
      <Disc
        size={24}
        color={isInEffect ? color : MARKER_COLORS.inactive}
        className="border-[1.5px] border-inverse"
      >
        <Icon name={CATEGORY_ICONS[notam.category]} size={12} tone="inverse" />
      </Disc>
    </Disc>
  );
}

export function NotamMarkerView({ marker }: { marker: NotamMarker }): ReactNode {
  const { notams, severity, isSelected } = marker;
  if (notams[0] && notams.length === 1) return <Pin notam={notams[0]} marker={marker} />;
  return <Cluster notamCount={notams.length} severity={severity} isSelected={isSelected} />;
}
