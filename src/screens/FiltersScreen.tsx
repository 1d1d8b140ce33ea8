import type { ReactNode } from 'react';

import { FilterForm } from '@/components/filters/FilterForm';
import { DeletedRouteState } from '@/components/notams/DeletedRouteState';
import { QueryState } from '@/components/ui/QueryState';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useRouteBriefing } from '@/hooks/briefing/useRouteBriefing';
import type { ScreenProps } from '@/navigation/screenParams';

export function FiltersScreen({ route: { params }, navigation }: ScreenProps<'Filters'>): ReactNode {
  const query = useRouteBriefing(params.routeId);
  const closeSheet = (): void => navigation.goBack();

  if (query.data) return <FilterForm briefing={query.data} onClose={closeSheet} />;
  return (
    <SheetPanel title="Filters" isFullHeight onClose={closeSheet}>
      <QueryState query={query} subject="this route">
        {() => <DeletedRouteState />}
      </QueryState>
    </SheetPanel>
  );
}
