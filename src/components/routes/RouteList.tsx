import { uniqBy } from 'es-toolkit';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { SourceNote } from '@/components/briefing/SourceNote';
import { playHaptic } from '@/components/ui/haptics';
import { useListPadding } from '@/components/ui/Screen';
import { useRefreshControlProps } from '@/components/ui/useRefreshControlProps';
import type { RouteSummary } from '@/domain/briefing/routeSummary';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useRouteOrder } from '@/hooks/routes/useRouteOrder';
import { useNow } from '@/hooks/useNow';

import { RouteListRow } from './RouteListRow';
import { RouteOptionsSheet } from './RouteOptionsSheet';

/** Exceeds the distance at which scrolling, pulling and swiping begin, so the drag gesture yields to them. */
const IDLE_ACTIVATION_DISTANCE = 20;
/** After the long press, the card follows the first movement. */
const DRAGGING_ACTIVATION_DISTANCE = 1;

function OverallStatus({ summaries }: { summaries: RouteSummary[] }): ReactNode {
  const { refreshRoutes } = useRefresh();
  const locations = uniqBy(
    summaries.flatMap((summary) => summary.locations),
    ({ code }) => code,
  );
  return (
    // The gap before the empty view exists only while there is a status to show.
    <View className="gap-3">
      <BriefingStatus locations={locations} onRetry={() => void refreshRoutes()} />
      <View />
    </View>
  );
}

export function RouteList({ summaries }: { summaries: RouteSummary[] }): ReactNode {
  const refreshControlProps = useRefreshControlProps();
  const now = useNow();
  const listPadding = useListPadding();
  const { refreshRoutes } = useRefresh();
  const { orderedSummaries, moveRoute } = useRouteOrder(summaries);
  const [isDragging, setIsDragging] = useState(false);
  // The route stays selected after the menu closes, because iOS runs the action once the sheet is dismissed.
  const [menu, setMenu] = useState({ routeId: '', isVisible: false });
  const menuIndex = orderedSummaries.findIndex(({ route }) => route.id === menu.routeId);
  const menuRoute = orderedSummaries[menuIndex]?.route;
  const openMenu = useCallback((routeId: string) => setMenu({ routeId, isVisible: true }), []);

  function finishMove(fromIndex: number, toIndex: number): void {
    setIsDragging(false);
    if (fromIndex === toIndex) return;
    playHaptic('impact');
    moveRoute(fromIndex, toIndex);
  }

  function renderRoute({ item: summary, drag, isActive }: RenderItemParams<RouteSummary>): ReactNode {
    return (
      <RouteListRow
        summary={summary}
        now={now}
        isDragged={isActive}
        onDragStart={drag}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <DraggableFlatList
        data={orderedSummaries}
        keyExtractor={({ route }) => route.id}
        renderItem={renderRoute}
        activationDistance={isDragging ? DRAGGING_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
        onDragBegin={() => {
          playHaptic('selection');
          setIsDragging(true);
        }}
        onDragEnd={({ from, to }) => finishMove(from, to)}
        containerStyle={{ flex: 1 }}
        style={{ height: '100%' }}
        contentContainerStyle={listPadding}
        ListHeaderComponent={<OverallStatus summaries={summaries} />}
        ListFooterComponent={SourceNote}
        refreshControl={
          <RefreshControl
            {...refreshControlProps}
            enabled={!isDragging}
            onRefresh={() => void refreshRoutes()}
          />
        }
      />
      {menuRoute && (
        <RouteOptionsSheet
          route={menuRoute}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          onMoveUp={menuIndex > 0 ? () => finishMove(menuIndex, menuIndex - 1) : undefined}
          onMoveDown={
            menuIndex < summaries.length - 1 ? () => finishMove(menuIndex, menuIndex + 1) : undefined
          }
        />
      )}
    </>
  );
}
