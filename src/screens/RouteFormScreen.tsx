import type { ReactNode } from 'react';

import { RouteForm } from '@/components/routes/form/RouteForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { MapAreaGeometry } from '@/domain/route/route';
import { NEW_ROUTE_VALUES } from '@/domain/route/routeFormValues';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import type { ScreenProps } from '@/navigation/screenParams';
import { loadRouteForm } from '@/services/routes/loadRouteForm';

function SavedRouteForm({ routeId, drawing }: { routeId: string; drawing?: MapAreaGeometry }): ReactNode {
  const sourceQuery = useStoredQuery({
    queryKey: ['routeForm', routeId],
    // The form owns its values once it is open, so no write reloads them.
    topics: [],
    loadData: (context) => loadRouteForm(context, routeId),
    isDiscardedOnUnmount: true,
  });
  return (
    <QueryState query={sourceQuery} subject="the route">
      {(source) => <RouteForm {...source} drawing={drawing} />}
    </QueryState>
  );
}

export function RouteFormScreen({ route: { params } }: ScreenProps<'RouteForm'>): ReactNode {
  const { routeId, drawing } = params ?? {};
  return (
    <Screen title={routeId ? 'Edit route' : 'New route'} subtitle="NOTAMs load when you save" leading="close">
      {routeId ? (
        <SavedRouteForm routeId={routeId} drawing={drawing} />
      ) : (
        <RouteForm savedRoute={null} initialValues={NEW_ROUTE_VALUES} drawing={drawing} />
      )}
    </Screen>
  );
}
