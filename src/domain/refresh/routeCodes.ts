import { partition, uniq } from 'es-toolkit';

import type { Route } from '@/domain/route/route';
import { getRouteLocations } from '@/domain/route/routeLocations';

/** The codes to request for `route`, in flight order, with up to 50 nearby airports moved to the end. */
export function getRouteCodes(route: Route): string[] {
  const [nearby, others] = partition(getRouteLocations(route), ({ role }) => role === 'nearby');
  return uniq([...others, ...nearby].map(({ code }) => code));
}
