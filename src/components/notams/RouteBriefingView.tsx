import { type ReactNode, useMemo, useState } from 'react';

import { ListMapToggle } from '@/components/map/ListMapToggle';
import { ShareBriefingSheet } from '@/components/share/ShareBriefingSheet';
import { Screen } from '@/components/ui/Screen';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import { applyFilter } from '@/domain/filter/applyFilter';
import { describeFreshness } from '@/domain/location/locationStatus';
import { useMarkViewedOnLeave } from '@/hooks/notams/useMarkViewedOnLeave';
import { useNotamSelection } from '@/hooks/notams/useNotamSelection';
import { useQuickSearch } from '@/hooks/notams/useQuickSearch';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useNow } from '@/hooks/useNow';

import { ActionPill } from './ActionPill';
import { NotamList } from './NotamList';
import { RouteControls } from './RouteControls';
import { RouteMenu } from './RouteMenu';

export function RouteBriefingView({ briefing }: { briefing: RouteBriefing }): ReactNode {
  const { route, items, locations } = briefing;
  const now = useNow();
  const { refreshRoutes } = useRefresh();
  const selection = useNotamSelection(items);
  const { selectedKeys } = selection;
  const [isSharing, setIsSharing] = useState(false);
  const filteredItems = useMemo(() => applyFilter(items, route.filter, now), [items, route.filter, now]);
  const { query, setQuery, visibleItems } = useQuickSearch(filteredItems);
  useMarkViewedOnLeave(route.id, { isRemovalPrevented: selectedKeys !== null });

  return (
    <Screen
      title={route.name}
      titleVariant="heading"
      subtitle={selectedKeys ? 'Tap the NOTAMs to share' : describeFreshness(locations, now)}
      actions={
        !selectedKeys && (
          <RouteMenu route={route} onShare={() => setIsSharing(true)} onSelect={selection.startSelection} />
        )
      }
    >
      <NotamList
        briefing={briefing}
        route={route}
        visibleItems={visibleItems}
        selection={selection}
        now={now}
        onRefresh={() => void refreshRoutes({ routeIds: [route.id] })}
      >
        <RouteControls
          briefing={briefing}
          visibleItems={visibleItems}
          query={query}
          now={now}
          onChangeQuery={setQuery}
        />
      </NotamList>
      {selectedKeys ? (
        <ActionPill
          actions={[
            { label: 'Done', icon: 'close', onPress: selection.endSelection },
            {
              label: `Share ${selectedKeys.size} selected`,
              icon: 'share-outline',
              isPrimary: true,
              isDisabled: selectedKeys.size === 0,
              onPress: () => setIsSharing(true),
            },
          ]}
        />
      ) : (
        <ListMapToggle value="list" routeId={route.id} />
      )}
      <ShareBriefingSheet
        isVisible={isSharing}
        briefing={briefing}
        selectedKeys={selectedKeys}
        onClose={() => setIsSharing(false)}
      />
    </Screen>
  );
}
