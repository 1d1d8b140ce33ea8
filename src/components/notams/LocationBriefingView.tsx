import type { ReactNode } from 'react';

import { HiddenSummary } from '@/components/filters/HiddenSummary';
import { NotamSearchField } from '@/components/filters/NotamSearchField';
import type { Briefing } from '@/domain/briefing/briefing';
import type { Timestamp } from '@/domain/time/time';
import { useQuickSearch } from '@/hooks/notams/useQuickSearch';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useRefreshTrigger } from '@/hooks/refresh/useRefreshTrigger';

import { EmptyLocationState } from './EmptyLocationState';
import { NotamList } from './NotamList';

interface LocationBriefingViewProps {
  briefing: Briefing;
  pinnedKeys?: readonly string[];
  now: Timestamp;
}

/** The searchable list of one location, which it fetches when it is stale. */
export function LocationBriefingView({ briefing, pinnedKeys, now }: LocationBriefingViewProps): ReactNode {
  const { items, locations } = briefing;
  const { refreshLocations } = useRefresh();
  const { query, setQuery, visibleItems } = useQuickSearch(items);
  useRefreshTrigger(() => refreshLocations(locations, { isStaleOnly: true }));
  const refreshLocation = (): void => void refreshLocations(locations);

  const [location] = locations;
  if (location && items.length === 0)
    return <EmptyLocationState location={location} onRetry={refreshLocation} />;

  return (
    <NotamList
      briefing={briefing}
      route={null}
      visibleItems={visibleItems}
      pinnedKeys={pinnedKeys}
      now={now}
      onRefresh={refreshLocation}
    >
      <NotamSearchField value={query} onChangeText={setQuery} />
      <HiddenSummary items={items} visibleItems={visibleItems} now={now} onClear={() => setQuery('')} />
    </NotamList>
  );
}
