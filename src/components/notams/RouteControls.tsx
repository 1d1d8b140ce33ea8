import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { AlreadyInForceRow } from '@/components/filters/AlreadyInForceRow';
import { HiddenSummary } from '@/components/filters/HiddenSummary';
import { NotamSearchField } from '@/components/filters/NotamSearchField';
import { FlightChip } from '@/components/flight/FlightChip';
import { RouteCapBanner } from '@/components/routes/RouteCapBanner';
import { Banner } from '@/components/ui/Banner';
import { Chip, ChipGroup, getSelectionClasses } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { BriefingItem, RouteBriefing } from '@/domain/briefing/briefing';
import { describeFilter, findAlreadyInForce, listFilterCriteria } from '@/domain/filter/applyFilter';
import { DEFAULT_FILTER } from '@/domain/filter/filter';
import { getApplicableFlight } from '@/domain/flight/flight';
import type { Timestamp } from '@/domain/time/time';
import { useSaveFilter } from '@/hooks/notams/useSaveFilter';

import { ChangesLink } from './ChangesLink';

interface RouteControlsProps {
  briefing: RouteBriefing;
  visibleItems: BriefingItem[];
  /** The quick search, which is not saved with the route. */
  query: string;
  now: Timestamp;
  onChangeQuery(query: string): void;
}

/** What narrows a route's list, and the rows that report what it leaves out. */
export function RouteControls({
  briefing,
  visibleItems,
  query,
  now,
  onChangeQuery,
}: RouteControlsProps): ReactNode {
  const { route, items } = briefing;
  const { id: routeId, filter } = route;
  const navigation = useNavigation();
  const saveFilter = useSaveFilter().mutate;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const inForceItems = useMemo(() => findAlreadyInForce(items, filter, now), [items, filter, now]);
  const criterionCount = listFilterCriteria(filter).length;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    onChangeQuery('');
  }

  function clearFilterAndSearch(): void {
    onChangeQuery('');
    saveFilter({ routeId, filter: DEFAULT_FILTER });
  }

  return (
    <>
      <ChipGroup>
        <Chip
          label="Filters"
          icon="options-outline"
          isSelected={criterionCount > 0}
          count={criterionCount || undefined}
          onPress={() => navigation.navigate('Filters', { routeId })}
        />
        <Touchable
          accessibilityLabel={isSearchOpen ? 'Close search' : 'Search NOTAMs'}
          hitSlop={3}
          onPress={toggleSearch}
          className={`min-h-[38px] w-11 items-center justify-center rounded-full ${getSelectionClasses(isSearchOpen)}`}
        >
          <Icon name="search" size={17} tone={isSearchOpen ? 'accent' : 'primary'} />
        </Touchable>
        <FlightChip route={route} now={now} />
      </ChipGroup>
      {isSearchOpen && <NotamSearchField autoFocus value={query} onChangeText={onChangeQuery} />}
      {route.flight && !getApplicableFlight(route, now) && (
        <Banner
          tone="secondary"
          icon="airplane"
          message="Your flight has ended, so its details no longer apply."
          action={{ label: 'Update', onPress: () => navigation.navigate('FlightDetails', { routeId }) }}
        />
      )}
      <RouteCapBanner route={route} />
      <ChangesLink briefing={briefing} now={now} />
      <HiddenSummary
        items={items}
        visibleItems={visibleItems}
        filterDescription={describeFilter(filter)}
        now={now}
        onClear={clearFilterAndSearch}
      />
      <AlreadyInForceRow
        items={inForceItems}
        now={now}
        onAdd={() => saveFilter({ routeId, filter: { ...filter, includeInForce: true } })}
      />
    </>
  );
}
