import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FloatingBar } from '@/components/ui/Screen';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';

type RouteView = 'list' | 'map';

const SEGMENTS: Segment<RouteView>[] = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

/** Floats above the bottom edge of a route's list or map, and opens the other one. */
export function ListMapToggle({ value, routeId }: { value: RouteView; routeId: string }): ReactNode {
  const navigation = useNavigation();

  function openView(view: RouteView): void {
    if (view === value) return;
    if (view === 'map') navigation.navigate('Map', { routeId });
    else navigation.dispatch(StackActions.popTo('RouteNotams', { routeId }));
  }

  return (
    <FloatingBar>
      <SegmentedControl
        isFloating
        accessibilityLabel="View"
        segments={SEGMENTS}
        value={value}
        onChange={openView}
      />
    </FloatingBar>
  );
}
