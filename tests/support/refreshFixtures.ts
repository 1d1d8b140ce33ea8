import type { RouteBriefing } from '@/domain/briefing/briefing';
import type { Notam } from '@/domain/notam/notam';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { Route, RouteDraft } from '@/domain/route/route';
import { MS_PER_MINUTE } from '@/domain/time/time';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveRoute } from '@/services/routes/saveRoute';
import type { ServiceContext } from '@/services/serviceContext';

import { buildNotamRecord, buildRouteDraft } from './factories';
import { createTestContext, type TestContext } from './testPorts';

export const TAXIWAY_RECORD = buildNotamRecord({ number: 'A0101/27', text: 'TWY A CLSD' });
export const RUNWAY_RECORD = buildNotamRecord({ number: 'A0102/27', text: 'RWY 09L/27R CLSD' });
export const CRANE_RECORD = buildNotamRecord({ number: 'A0103/27', text: 'CRANE ERECTED 150FT AGL' });

/** A NOTAMR or NOTAMC with `number` that names `target` and repeats its other fields. */
export function buildSuccessorRecord(target: NotamRecord, type: 'R' | 'C', number: string): NotamRecord {
  const icaoMessage = `${number} NOTAM${type} ${target.number}\nA) ${target.location}\nE) ${target.text}`;
  return { ...target, number, type, icaoMessage };
}

export function saveListRoute(
  context: ServiceContext,
  listedIcaos: string[],
  { routeId, ...overrides }: Partial<RouteDraft> & { routeId?: string } = {},
): Promise<Route> {
  const draft = buildRouteDraft({ geometry: { type: 'airportList', listedIcaos }, ...overrides });
  return saveRoute(context, { draft, routeId });
}

export interface LoadedRoute {
  context: TestContext;
  route: Route;
  loadBriefing(): Promise<RouteBriefing>;
  /** Advances the clock by a minute, makes `records` the source's list for EGLL, and refreshes all routes. */
  refreshWith(records: NotamRecord[]): ReturnType<typeof refreshRoutes>;
}

/** A route named "Home" over `listedIcaos`, after its first load of `records`. */
export async function createLoadedRoute(
  records: NotamRecord[],
  listedIcaos = ['EGLL'],
): Promise<LoadedRoute> {
  const context = await createTestContext({ records });
  const route = await saveListRoute(context, listedIcaos, { notifyNew: true });
  await refreshRoutes(context);

  return {
    context,
    route,
    loadBriefing: async () => (await loadRouteBriefing(context, route.id))!,
    refreshWith(nextRecords) {
      context.clock.advanceBy(MS_PER_MINUTE);
      context.notamSource.setRecords('EGLL', nextRecords);
      return refreshRoutes(context);
    },
  };
}

export function getSortedIds(items: readonly { notam: Notam }[]): string[] {
  return items.map(({ notam }) => notam.notamId).sort();
}
