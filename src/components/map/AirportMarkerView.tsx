import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { applyOpacity, MARKER_COLORS } from '@/constants/mapStyles';
import { useTheme } from '@/contexts/theme';
import type { AirportMarker, NotamMarker } from '@/domain/map/overlays';

import { formatMarkerCount, MarkerText } from './MarkerText';
import { CriticalDot, Disc } from './NotamMarkerView';

type AirportState = Pick<AirportMarker, 'severity' | 'isNeverLoaded'>;

function getAirportColor({ severity, isNeverLoaded }: AirportState): string {
  if (isNeverLoaded) return MARKER_COLORS.inactive;
  return severity === 'critical' || severity === 'caution' ? MARKER_COLORS[severity] : MARKER_COLORS.brand;
}

function NearbyCount({ notams, severity }: NotamMarker): ReactNode {
  return (
    <View className="h-[21px] justify-center rounded-full border-[1.5px] border-inverse bg-brand px-1.5">
      <MarkerText>+{formatMarkerCount(notams.length)}</MarkerText>
      {severity === 'critical' && <CriticalDot className="-right-1.5 -top-1" />}
    </View>
  );
}

interface AirportLabelProps extends AirportState {
  code: string;
  notamCount: number;
  /** Swaps the fill and the text colour. */
  isSelected?: boolean;
}

export function AirportLabel({ code, notamCount, isSelected, ...state }: AirportLabelProps): ReactNode {
  const { inverse } = useTheme().colors;
  const airportColor = getAirportColor(state);
  const [backgroundColor, color] = isSelected ? [inverse, airportColor] : [airportColor, inverse];
  return (
    <View
      className="h-[26px] flex-row items-center gap-1.5 rounded-[9px] border-[1.5px] px-2"
      style={{ backgroundColor, borderColor: color }}
    >
      <MarkerText variant="codeBold" style={{ color }}>
        {code}
      </MarkerText>
      {state.isNeverLoaded && <Icon name="warning" size={13} tone="inverse" />}
      {notamCount > 0 && <MarkerText style={{ color }}>{formatMarkerCount(notamCount)}</MarkerText>}
    </View>
  );
}

export function AirportMarkerView({ marker }: { marker: AirportMarker }): ReactNode {
  const { notams, nearby } = marker;
  const color = getAirportColor(marker);
  return (
    <>
      <AirportLabel {...marker} notamCount={notams.length} />
      <View className="mt-0.5 h-[26px] justify-center">
        {nearby ? (
          <NearbyCount {...nearby} />
        ) : (
          <Disc size={20} color={applyOpacity(color, 0.35)}>
            <Disc size={12} color={color} className="border-2 border-inverse" />
          </Disc>
        )}
      </View>
    </>
  );
}
