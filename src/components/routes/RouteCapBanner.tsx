import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { hasNearbyAirports } from '@/domain/route/nearbyAirports';
import type { Route } from '@/domain/route/route';
import { useRouteCoverage } from '@/hooks/routes/useRouteCoverage';

import { NearbyCapBanner } from './NearbyCapNotice';

/** Renders only when the cap on nearby airports leaves some out of a saved route. */
export function RouteCapBanner({ route }: { route: Route }): ReactNode {
  const navigation = useNavigation();
  const cap = useRouteCoverage(hasNearbyAirports(route.geometry) ? route : null, route).data?.cap;
  if (!cap) return null;
  const action = { label: 'Edit', onPress: () => navigation.navigate('RouteForm', { routeId: route.id }) };
  return <NearbyCapBanner cap={cap} action={action} />;
}
