import type { ReactNode } from 'react';

import { DeletedRouteState } from '@/components/notams/DeletedRouteState';
import { RouteBriefingView } from '@/components/notams/RouteBriefingView';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useRouteBriefing } from '@/hooks/briefing/useRouteBriefing';
import { useAutomaticRefresh } from '@/hooks/refresh/useAutomaticRefresh';
import { useRoute } from '@/hooks/routes/useRoute';
import type { ScreenProps } from '@/navigation/screenParams';

export function RouteNotamsScreen({ route: { params } }: ScreenProps<'RouteNotams'>): ReactNode {
  const query = useRouteBriefing(params.routeId);
  const routeName = useRoute(params.routeId).data?.name;
  useAutomaticRefresh([params.routeId]);

  if (query.isSuccess && query.data)
    return <RouteBriefingView key={query.data.route.id} briefing={query.data} />;
  return (
    <Screen title={routeName ?? 'NOTAMs'} titleVariant="heading">
      <QueryState query={query} subject="this route">
        {() => <DeletedRouteState />}
      </QueryState>
    </Screen>
  );
}
