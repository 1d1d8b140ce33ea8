import type { ReactNode } from 'react';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { ChangeList } from '@/components/notams/ChangeList';
import { DeletedRouteState } from '@/components/notams/DeletedRouteState';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import { describeRouteChanges, findRouteChanges } from '@/domain/changes/routeChanges';
import { getLocationStatus } from '@/domain/location/locationStatus';
import type { Route } from '@/domain/route/route';
import { formatShortUtcDateTime } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';
import { useRouteBriefing } from '@/hooks/briefing/useRouteBriefing';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screenParams';

const UNCHANGED_STATE = {
  icon: 'checkmark-done',
  title: 'Nothing has changed',
  message: 'NOTAMs that are new, replaced or cancelled since you last viewed this route appear here.',
} as const;

const UNCONFIRMED_STATE = {
  icon: 'help',
  gradient: 'caution',
  title: 'Changes may be missing',
  message: "None have reached this device, but the route isn't fully up to date.",
} as const;

function describeBaseline({ name, lastViewedAt }: Route, now: Timestamp): string {
  return `${name} · since ${lastViewedAt === null ? 'first loaded' : formatShortUtcDateTime(lastViewedAt, now)}`;
}

function ChangesContent({ briefing, now }: { briefing: RouteBriefing; now: Timestamp }): ReactNode {
  const { route, locations } = briefing;
  const { refreshRoutes } = useRefresh();
  const refreshRoute = (): void => void refreshRoutes({ routeIds: [route.id] });
  const changes = findRouteChanges(briefing, now);
  const status = <BriefingStatus locations={locations} onRetry={refreshRoute} />;
  if (describeRouteChanges(changes) !== null)
    return <ChangeList changes={changes} header={status} now={now} />;

  const isCurrent = locations.every((location) => getLocationStatus(location, now) === 'current');
  return (
    <ScrollContent>
      {status}
      <EmptyState
        {...(isCurrent ? UNCHANGED_STATE : UNCONFIRMED_STATE)}
        action={{ label: 'Check again', icon: 'refresh', onPress: refreshRoute }}
      />
    </ScrollContent>
  );
}

export function ChangesScreen({ route: { params } }: ScreenProps<'Changes'>): ReactNode {
  const query = useRouteBriefing(params.routeId);
  const now = useNow();

  return (
    <Screen title="Changes" subtitle={query.data ? describeBaseline(query.data.route, now) : undefined}>
      <QueryState query={query} subject="this route">
        {(briefing) => (briefing ? <ChangesContent briefing={briefing} now={now} /> : <DeletedRouteState />)}
      </QueryState>
    </Screen>
  );
}
