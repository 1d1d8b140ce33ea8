import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useBottomMargin } from '@/components/ui/Screen';
import type { Briefing, RouteBriefing } from '@/domain/briefing/briefing';
import type { Position } from '@/domain/geo/sphere';
import { findNotamsAt } from '@/domain/map/hitTest';
import { getEntries, getSortedEntries, type MapEntry } from '@/domain/map/mapContent';
import { isExpandable } from '@/domain/map/notamMarkers';
import type { MapMarker } from '@/domain/map/overlays';
import { getRouteExtent } from '@/domain/map/scene';
import { MAX_ZOOM } from '@/domain/map/viewport';
import type { Notam } from '@/domain/notam/notam';
import { useDevicePosition } from '@/hooks/map/useDevicePosition';
import { useFrame } from '@/hooks/map/useFrame';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapContent } from '@/hooks/map/useMapContent';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useNow } from '@/hooks/useNow';

import { EmptyMapCard } from './EmptyMapCard';
import { MapChips } from './MapChips';
import { MapChrome, Overlay } from './MapChrome';
import { ControlGroup, LocateButton, ZoomButtons } from './MapControls';
import { MapLegend } from './MapLegend';
import { type MapListName, MapListSheet } from './MapListSheet';
import { MapSurface } from './MapSurface';
import { SelectionCard } from './SelectionCard';

const EMPTY_BRIEFING: Briefing = { locations: [], items: [] };
const FOOTER_HEIGHT = 66;
/** Inside the safe area. They keep a fitted route and its labels clear of the controls. */
const FIT_INSETS = { top: 160, right: 56, bottom: FOOTER_HEIGHT + 24, left: 40 };
const MAX_FIT_ZOOM = 9;

interface BriefingMapProps {
  /** Undefined while it is loading. */
  briefing: Briefing | RouteBriefing | undefined;
  header: ReactNode;
  /** A `FloatingBar`. */
  footer: ReactNode;
}

export function BriefingMap({ briefing, header, footer }: BriefingMapProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const safeArea = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const [includesHidden, setIncludesHidden] = useState(false);
  const [listName, setListName] = useState<MapListName | null>(null);

  const content = useMapContent(briefing ?? EMPTY_BRIEFING, includesHidden, now);
  const { route, scene, entriesByKey, isInEffect } = content;
  const extent = useMemo(() => getRouteExtent(scene), [scene]);
  const camera = useMapCamera({
    extent: briefing ? extent : null,
    fitKey: route?.id,
    insets: { ...FIT_INSETS, top: safeArea.top + FIT_INSETS.top, bottom: bottomMargin + FIT_INSETS.bottom },
    maxZoom: MAX_FIT_ZOOM,
  });
  const device = useDevicePosition();
  const selection = useMapSelection(entriesByKey);
  const selectedKey = selection.entries[selection.index]?.item.notam.key;
  const frame = useFrame(scene, camera, { isInEffect, selectedKey });
  const surroundingNotams = frame?.surroundingNotams ?? [];

  const sortEntries = (notams: Notam[]): MapEntry[] => getSortedEntries(notams, entriesByKey, now);
  const listEntryGetters: Record<MapListName, () => MapEntry[]> = {
    hidden: () => content.hiddenEntries,
    undrawn: () => sortEntries(scene.undrawnNotams),
    surrounding: () => sortEntries(surroundingNotams),
    selection: () => selection.entries,
  };

  function selectEntriesAt(position: Position, entries: MapEntry[]): void {
    selection.selectEntries(entries);
    if (entries.length > 0) camera.moveIntoUpperHalf(position);
  }

  function handleMapPress(position: Position): void {
    const notams = findNotamsAt(scene.areas, position, camera.state?.viewport.zoom ?? MAX_ZOOM);
    selectEntriesAt(position, getEntries(notams, entriesByKey));
  }

  function handleMarkerPress(marker: MapMarker): void {
    if (marker.type === 'airport') {
      const entries = [...sortEntries(marker.notams), ...sortEntries(marker.nearby?.notams ?? [])];
      // The airport's own screen says why it has no NOTAMs to show.
      if (marker.isNeverLoaded || entries.length === 0) {
        navigation.navigate('Lookup', { location: { kind: 'airport', code: marker.code } });
      } else {
        selectEntriesAt(marker.position, entries);
      }
    } else if (marker.type !== 'notams') {
      handleMapPress(marker.position);
    } else if (isExpandable(marker)) {
      selection.selectEntries([]);
      camera.fitPositions(marker.extent, MAX_ZOOM);
    } else {
      selectEntriesAt(marker.position, sortEntries(marker.notams));
    }
  }

  function toggleHidden(): void {
    setIncludesHidden(!includesHidden);
    setListName(null);
  }

  return (
    <View className="flex-1">
      <View aria-hidden={listName !== null} className="flex-1">
        <MapSurface
          camera={camera}
          overlays={frame}
          dots={device.dots}
          bottomInset={safeArea.bottom}
          onMapPress={handleMapPress}
          onMarkerPress={handleMarkerPress}
        />
        <MapChrome bottomMargin={bottomMargin + FOOTER_HEIGHT}>
          {header}
          <Overlay className="flex-row items-start gap-2">
            <MapChips
              content={content}
              includesHidden={includesHidden}
              surroundingCount={surroundingNotams.length}
              now={now}
              onOpenList={setListName}
            />
            <ControlGroup>
              <IconButton
                icon="scan-outline"
                variant="plain"
                accessibilityLabel={route ? 'Fit to route' : 'Fit to all'}
                onPress={() => camera.fitPositions(extent)}
              />
              <LocateButton camera={camera} device={device} />
              <MapLegend />
            </ControlGroup>
          </Overlay>
          <Overlay className="absolute inset-x-0 bottom-0 top-14 justify-end gap-2">
            {selection.entries.length === 0 && (
              <Overlay className="items-end landscape:items-start">
                <ZoomButtons camera={camera} />
              </Overlay>
            )}
            <Overlay className="w-full max-w-md shrink">
              {briefing?.items.length === 0 && <EmptyMapCard locations={briefing.locations} />}
              <SelectionCard selection={selection} now={now} onOpenList={() => setListName('selection')} />
            </Overlay>
          </Overlay>
        </MapChrome>
        {footer}
      </View>
      {listName && (
        <MapListSheet
          name={listName}
          entries={listEntryGetters[listName]()}
          now={now}
          footer={
            listName === 'hidden' && (
              <Button
                label={includesHidden ? 'Hide them again' : 'Show them on the map'}
                onPress={toggleHidden}
              />
            )
          }
          onClose={() => setListName(null)}
        />
      )}
    </View>
  );
}
