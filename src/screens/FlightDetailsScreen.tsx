import type { ReactNode } from 'react';

import { FlightDetailsForm } from '@/components/flight/FlightDetailsForm';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useRoute } from '@/hooks/routes/useRoute';
import type { ScreenProps } from '@/navigation/screenParams';

export function FlightDetailsScreen({
  navigation,
  route: { params },
}: ScreenProps<'FlightDetails'>): ReactNode {
  const routeQuery = useRoute(params.routeId);
  if (routeQuery.data) return <FlightDetailsForm route={routeQuery.data} onClose={navigation.goBack} />;

  return (
    <SheetPanel title="Flight details" onClose={navigation.goBack} isFullHeight={!routeQuery.isSuccess}>
      <QueryState query={routeQuery} subject="this route">
        {() => <Banner icon="trash-outline" message="This route has been deleted." />}
      </QueryState>
    </SheetPanel>
  );
}
