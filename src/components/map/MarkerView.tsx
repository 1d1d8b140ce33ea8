import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, MARKER_COLORS } from '@/constants/mapStyles';
import type { DotMarker, MapMarker } from '@/domain/map/overlays';

import { AirportMarkerView } from './AirportMarkerView';
import { getMarkerLayout } from './markerLayout';
import { MarkerText } from './MarkerText';
import { Disc, NotamMarkerView } from './NotamMarkerView';

const DOTS: Record<DotMarker['role'], ReactNode> = {
  airport: <View className="size-2 rounded-full border border-background bg-accent" />,
  waypoint: <View className="size-4 rounded-full border-4 border-brand bg-inverse" />,
  device: (
    <Disc size={32} color={applyOpacity(MARKER_COLORS.device, 0.3)}>
      <Disc size={17} color={MARKER_COLORS.device} className="border-[2.5px] border-inverse" />
    </Disc>
  ),
};

function renderContent(marker: MapMarker): ReactNode {
  switch (marker.type) {
    case 'notams':
      return <NotamMarkerView marker={marker} />;
    case 'airport':
      return <AirportMarkerView marker={marker} />;
    case 'dot':
      return DOTS[marker.role];
    case 'fir':
      return (
        <MarkerText
          variant={marker.isOnRoute ? 'codeBold' : 'code'}
          tone={marker.isOnRoute ? 'accent' : 'secondary'}
        >
          {marker.code}
        </MarkerText>
      );
  }
}

interface MarkerViewProps {
  marker: MapMarker;
  onLayout?(): void;
}

export const MarkerView = memo(function MarkerView({ marker, onLayout }: MarkerViewProps): ReactNode {
  const { width, height } = getMarkerLayout(marker);
  return (
    // The native marker takes its size from this view, so it must not be flattened away.
    <View
      collapsable={false}
      onLayout={onLayout}
      className="items-center justify-center"
      style={{ width, height }}
    >
      {renderContent(marker)}
    </View>
  );
});
