import { difference, isEqual, xor } from 'es-toolkit';

import type { Briefing } from '@/domain/briefing/briefing';
import { MS_PER_HOUR } from '@/domain/time/time';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { loadRouteSummaries } from '@/services/briefing/loadRouteSummaries';
import type { ServiceContext } from '@/services/serviceContext';
import { getAlertRules } from '@/storage/alertRepository';
import { getBookmarkedKeys } from '@/storage/bookmarkRepository';
import { getRoutes } from '@/storage/routeRepository';
import type { RecordedNotification } from '@dev/fakes/fakeNotifier';

import { FIR_CODE, LOCATION_CODES, type SimulatedSource } from './simulatedSource';
import type { UserData } from './userActions';

/** The state after one step. */
interface Observation {
  context: ServiceContext;
  source: SimulatedSource;
  userData: UserData;
  briefingsByCode: Map<string, Briefing>;
  isClearRequested: boolean;
  previousBriefingsByCode: Map<string, Briefing>;
  deliveredNotifications: RecordedNotification[];
  pendingNotifications: RecordedNotification[];
}

/** Returns a description of each violation. */
type Invariant = (observation: Observation) => string[] | Promise<string[]>;

function getNotamIds(briefing: Briefing | undefined): string[] {
  return briefing?.items.map(({ notam }) => notam.notamId) ?? [];
}

function getFetchTime(briefing: Briefing | undefined): number | null {
  return briefing?.locations[0]?.fetchedAt ?? null;
}

/** An alert gives `RULE_ID NOTAM_KEY` for each of its NOTAMs, and a route notification its identifier. */
function getSubjects({ identifier, target }: RecordedNotification): string[] {
  if (target.type === 'route') return [identifier];
  const ruleId = identifier.split(':')[1];
  return (target.type === 'notam' ? [target.notamKey] : target.notamKeys).map((key) => `${ruleId} ${key}`);
}

const findLostUserData: Invariant = async ({ context: { database }, userData }) => {
  const storedData: UserData = {
    airportCodesByRouteId: new Map(
      (await database.read(getRoutes)).map((route) => [route.id, route.airportIcaos]),
    ),
    bookmarkedKeys: await database.read(getBookmarkedKeys),
    rulesByCode: new Map((await database.read(getAlertRules)).map((rule) => [rule.targetId, rule])),
  };
  return (Object.keys(userData) as (keyof UserData)[])
    .filter((field) => !isEqual(storedData[field], userData[field]))
    .map((field) => `stored ${field} differs from what was saved`);
};

/** An empty response is valid when no unexpired NOTAM is stored, or when it confirms the previous one. */
function mayAcceptEmptyResponse(code: string, observation: Observation): boolean {
  const { context, previousBriefingsByCode, isClearRequested } = observation;
  const previous = previousBriefingsByCode.get(code);
  const hasUnexpiredNotam = previous?.items.some(({ notam }) => notam.effectiveEnd! > context.clock.getNow());
  return isClearRequested || !hasUnexpiredNotam || previous?.locations[0]?.failure === 'unconfirmedEmpty';
}

/** A location either has a new fetch time and every live NOTAM of the source, or is exactly as it was. */
const findLostNotams: Invariant = (observation) => {
  const { source, userData, briefingsByCode, previousBriefingsByCode, isClearRequested } = observation;
  const routeCodes = [...userData.airportCodesByRouteId.values()].flatMap((codes) => [...codes, FIR_CODE]);
  const usedCodes = LOCATION_CODES.filter(
    (code) => routeCodes.includes(code) || userData.rulesByCode.get(code)?.enabled,
  );
  return usedCodes.flatMap((code) => {
    const [previous, current] = [previousBriefingsByCode.get(code), briefingsByCode.get(code)];
    if (isClearRequested && getFetchTime(current) === null) return [];
    if (source.getFault(code) === 'emptyResult' && mayAcceptEmptyResponse(code, observation)) return [];
    const isRefreshed = getFetchTime(current) !== null && getFetchTime(current) !== getFetchTime(previous);
    const wrongIds = isRefreshed
      ? difference(source.getLiveNumbers(code), getNotamIds(current))
      : xor(getNotamIds(previous), getNotamIds(current));
    return wrongIds.map((notamId) => `${code} ${notamId}, isRefreshed ${isRefreshed}`);
  });
};

const findRepeatedNotifications: Invariant = ({ deliveredNotifications }) => {
  const subjects = deliveredNotifications.flatMap(getSubjects).sort();
  return subjects.filter((subject, index) => subject === subjects[index - 1]);
};

/** The alerts of a location that is not loaded stay as they were, so they are not compared. */
const findMismatchedAlerts: Invariant = ({ context, userData, briefingsByCode, pendingNotifications }) => {
  const rules = [...userData.rulesByCode.values()].filter(({ enabled }) => enabled);
  const unloadedRules = rules.filter(({ targetId }) => getFetchTime(briefingsByCode.get(targetId)) === null);
  const expectedAlerts = rules.flatMap(({ id, targetId, leadHours }) =>
    briefingsByCode.get(targetId)!.items.flatMap(({ notam }) => {
      const fireAt = notam.effectiveStart - leadHours * MS_PER_HOUR;
      return fireAt > context.clock.getNow() ? `${id} ${notam.key} ${fireAt}` : [];
    }),
  );
  const pendingAlerts = pendingNotifications
    .flatMap((notification) => getSubjects(notification).map((subject) => `${subject} ${notification.at}`))
    .filter((alert) => !unloadedRules.some(({ id }) => alert.startsWith(id)));
  return isEqual(pendingAlerts.sort(), expectedAlerts.sort())
    ? []
    : [`pending [${pendingAlerts}], expected [${expectedAlerts}]`];
};

const findMismatchedCounts: Invariant = async ({ context }) => {
  const violations: string[] = [];
  for (const { route, notamCount, newCount } of await loadRouteSummaries(context)) {
    const { items } = (await loadRouteBriefing(context, route.id))!;
    const listCounts = [items.length, items.filter(({ isNew }) => isNew).length];
    if (!isEqual([notamCount, newCount], listCounts)) {
      violations.push(`summary [${notamCount},${newCount}], list [${listCounts}]`);
    }
  }
  return violations;
};

export const INVARIANTS = {
  'no route, bookmark or rule is lost': findLostUserData,
  'no NOTAM is lost to a failure': findLostNotams,
  'no notification is sent twice': findRepeatedNotifications,
  'pending alerts match the rules': findMismatchedAlerts,
  "the counts on Routes equal the lists'": findMismatchedCounts,
};
