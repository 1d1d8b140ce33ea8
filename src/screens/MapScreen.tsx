import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { BriefingMap } from '@/components/map/BriefingMap';
import { ListMapToggle } from '@/components/map/ListMapToggle';
import { MapHeader, MapTitle } from '@/components/map/MapChrome';
import { MapUnavailable } from '@/components/map/MapUnavailable';
import { DeletedRouteState } from '@/components/notams/DeletedRouteState';
import { usePlatformComponents } from '@/components/platformComponents';
import { Button } from '@/components/ui/Button';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { FloatingBar, Screen } from '@/components/ui/Screen';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/theme';
import type { Briefing } from '@/domain/briefing/briefing';
import { describeFilter } from '@/domain/filter/applyFilter';
import { useRouteBriefing } from '@/hooks/briefing/useRouteBriefing';
import { useStoredBriefing } from '@/hooks/briefing/useStoredBriefing';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import type { ScreenProps } from '@/navigation/screenParams';

type Scope = 'route' | 'stored';

const SCOPE_SEGMENTS: Segment<Scope>[] = [
  { value: 'route', label: 'This route' },
  { value: 'stored', label: 'All stored' },
];

function LoadingIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Glass className="flex-row items-center gap-3 px-5 py-3">
        <ActivityIndicator color={colors.accent} />
        <Text variant="control">Loading NOTAMs…</Text>
      </Glass>
    </View>
  );
}

interface MapPageProps {
  query: UseQueryResult<Briefing | null>;
  title: ReactNode;
  action: ReactNode;
  footer: ReactNode;
}

function MapPage({ query, title, action, footer }: MapPageProps): ReactNode {
  const navigation = useNavigation();
  const { refreshLocations } = useRefresh();
  const briefing = query.data;

  if (query.isError || briefing === null) {
    return (
      <Screen title="Map">
        <QueryState query={query} subject="your NOTAMs">
          {() => <DeletedRouteState />}
        </QueryState>
      </Screen>
    );
  }

  const backButton = (
    <IconButton
      icon="arrow-back"
      variant="floating"
      accessibilityLabel="Back"
      onPress={() => navigation.goBack()}
    />
  );
  const header = (
    <>
      <MapHeader leading={backButton} trailing={action}>
        {title}
      </MapHeader>
      {briefing && briefing.locations.length > 0 && (
        <BriefingStatus
          isSlim
          locations={briefing.locations}
          onRetry={() => void refreshLocations(briefing.locations)}
        />
      )}
    </>
  );
  return (
    <>
      <BriefingMap briefing={briefing} header={header} footer={footer} />
      {!briefing && <LoadingIndicator />}
    </>
  );
}

function RouteMap({ routeId }: { routeId: string }): ReactNode {
  const navigation = useNavigation();
  const [scope, setScope] = useState<Scope>('route');
  const routeQuery = useRouteBriefing(routeId);
  const storedQuery = useStoredBriefing(scope === 'stored');
  const hasFilter = Boolean(routeQuery.data && describeFilter(routeQuery.data.route.filter));

  return (
    <MapPage
      query={scope === 'route' ? routeQuery : storedQuery}
      title={
        <SegmentedControl
          isFloating
          accessibilityLabel="NOTAMs shown"
          segments={SCOPE_SEGMENTS}
          value={scope}
          onChange={setScope}
        />
      }
      action={
        scope === 'route' ? (
          <IconButton
            icon="options-outline"
            variant={hasFilter ? 'primary' : 'floating'}
            accessibilityLabel="Filters"
            onPress={() => navigation.navigate('Filters', { routeId })}
          />
        ) : (
          <IconButton
            icon="create-outline"
            variant="floating"
            accessibilityLabel="Draw a route"
            onPress={() => navigation.navigate('DrawArea')}
          />
        )
      }
      footer={<ListMapToggle value="map" routeId={routeId} />}
    />
  );
}

function StoredMap(): ReactNode {
  const navigation = useNavigation();
  return (
    <MapPage
      query={useStoredBriefing(true)}
      title={<MapTitle title="All stored NOTAMs" />}
      action={
        <IconButton
          icon="add"
          variant="floating"
          accessibilityLabel="New route"
          onPress={() => navigation.navigate('RouteForm')}
        />
      }
      footer={
        <FloatingBar>
          <Button
            label="Draw a route"
            icon="create-outline"
            onPress={() => navigation.navigate('DrawArea')}
          />
        </FloatingBar>
      }
    />
  );
}

export function MapScreen({ route: { params } }: ScreenProps<'Map'>): ReactNode {
  const { MapCanvas } = usePlatformComponents();
  if (!MapCanvas) return <MapUnavailable />;
  return params?.routeId ? <RouteMap routeId={params.routeId} /> : <StoredMap />;
}
