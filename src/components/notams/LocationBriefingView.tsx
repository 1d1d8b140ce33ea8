import type { ReactNode } from 'react';

import { HiddenSummary } from '@/components/filters/HiddenSummary';
import { NotamSearchField } from '@/components/filters/NotamSearchField';
import type { Briefing } from '@/domain/briefing/briefing';
import type { Timestamp } from '@/domain/time/time';
import { useQuickSearch } from '@/hooks/notams/useQuickSearch';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useRefreshTrigger } from '@/hooks/refresh/useRefreshTrigger';

import { NotamList } from './NotamList';

interface LocationBriefingViewProps {
  briefing: Briefing;
  pinnedKeys?: readonly string[];
  now: Timestamp;
}

/** A searchable list without a route, so without a filter or a flight. */
export function LocationBriefingView({ briefing, pinnedKeys, now }: LocationBriefingViewProps): ReactNode {
  const { items, locations } = briefing;
  const { refreshLocations } = useRefresh();
  const { query, setQuery, visibleItems } = useQuickSearch(items);
  useRefreshTrigger(() => refreshLocations(locations, { isStaleOnly: true }));

  return (
    <NotamList
      briefing={briefing}
      route={null}
      visibleItems={visibleItems}
      pinnedKeys={pinnedKeys}
      now={now}
      onRefresh={() => refreshLocations(locations)}
    >
      <NotamSearchField value={query} onChangeText={setQuery} />
      <HiddenSummary items={items} visibleItems={visibleItems} now={now} onClear={() => setQuery('')} />
    </NotamList>
  );
}
