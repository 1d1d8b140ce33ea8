import { type AlertRule, getRuleDraft } from '@/domain/alert/alertRule';
import type { LocationId } from '@/domain/location/location';
import { deleteAlertRule, saveAlertRule } from '@/services/alerts/alertRules';
import { syncAlerts } from '@/services/alerts/syncAlerts';
import { toggleBookmark } from '@/services/bookmarks/toggleBookmark';
import { loadLocationBriefing } from '@/services/briefing/loadLocationBriefing';
import { deleteRoute, markRouteViewed } from '@/services/routes/routeActions';
import type { ServiceContext } from '@/services/serviceContext';
import type { Random } from '@dev/samples/random';
import { saveListRoute } from '@tests/support/refreshFixtures';

import { AIRPORT_CODES, FIR_CODE, LOCATION_CODES } from './simulatedSource';

const MAX_ROUTE_COUNT = 3;

/** The expected stored data. An action updates it only after its service resolves. */
export interface UserData {
  airportCodesByRouteId: Map<string, string[]>;
  bookmarkedKeys: Set<string>;
  rulesByCode: Map<string, AlertRule>;
}

type UserAction = (context: ServiceContext, userData: UserData, random: Random) => Promise<void>;

export function getLocationId(code: string): LocationId {
  return { kind: code === FIR_CODE ? 'fir' : 'airport', code };
}

const changeRoutes: UserAction = async (context, { airportCodesByRouteId }, random) => {
  const routeId = [...airportCodesByRouteId.keys()][random.getInteger(0, MAX_ROUTE_COUNT - 1)];
  const operation = random.pickItem(['save', 'view', 'delete']);
  if (routeId && operation === 'view') return markRouteViewed(context, routeId);
  if (routeId && operation === 'delete') {
    await deleteRoute(context, routeId);
    airportCodesByRouteId.delete(routeId);
    return;
  }
  const airportCodes = random.shuffleItems(AIRPORT_CODES).slice(0, random.getInteger(1, 2));
  const { id } = await saveListRoute(context, airportCodes, {
    routeId,
    notifyNew: random.getFraction() < 0.8,
  });
  airportCodesByRouteId.set(id, airportCodes);
};

const changeBookmarks: UserAction = async (context, { bookmarkedKeys }, random) => {
  const { items } = await loadLocationBriefing(context, LOCATION_CODES.map(getLocationId));
  if (items.length === 0) return;
  const { notam } = random.pickItem(items);
  await toggleBookmark(context, notam);
  if (!bookmarkedKeys.delete(notam.key)) bookmarkedKeys.add(notam.key);
};

const changeRules: UserAction = async (context, { rulesByCode }, random) => {
  const code = random.pickItem(LOCATION_CODES);
  const rule = rulesByCode.get(code);
  if (rule && random.getFraction() < 0.3) {
    await deleteAlertRule(context, rule.id);
    rulesByCode.delete(code);
  } else {
    const draft = rule
      ? { ...getRuleDraft(rule), enabled: !rule.enabled }
      : { target: getLocationId(code), leadHours: random.getInteger(1, 6), enabled: true };
    rulesByCode.set(code, await saveAlertRule(context, { draft, ruleId: rule?.id }));
  }
  await syncAlerts(context);
};

export const USER_ACTIONS = [changeRoutes, changeBookmarks, changeRules];
