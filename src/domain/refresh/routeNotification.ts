import { sortBy } from 'es-toolkit';

import type { BriefingItem, RouteBriefing } from '@/domain/briefing/briefing';
import { SEVERITY_RANK } from '@/domain/notam/notam';
import { formatCount } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

import { isLiveNotam } from './withdrawal';

export interface RouteNotification {
  identifier: string;
  title: string;
  body: string;
  /** The announced NOTAMs and their copies. */
  notamKeys: string[];
}

function getItemKeys({ notam, copies }: BriefingItem): string[] {
  return [notam, ...copies].map(({ key }) => key);
}

/** The notification for the new, unexpired NOTAMs that are not among `notifiedKeys`. Null when there are none. */
export function createRouteNotification(
  { route, items }: RouteBriefing,
  notifiedKeys: ReadonlySet<string>,
  now: Timestamp,
): RouteNotification | null {
  const newItems = items.filter(
    (item) =>
      item.isNew && isLiveNotam(item.notam, now) && !getItemKeys(item).some((key) => notifiedKeys.has(key)),
  );
  const [mostSevere] = sortBy(
    newItems.map(({ notam }) => notam),
    [({ severity }) => SEVERITY_RANK[severity], ({ closure }) => closure === null, 'effectiveStart', 'key'],
  );
  // A checklist is administrative, so it is counted but never the only reason to notify.
  if (!mostSevere || newItems.every(({ notam }) => notam.isChecklist)) return null;

  return {
    identifier: `route|${route.id}|${mostSevere.key}`,
    title: `${route.name}: ${formatCount(newItems.length, 'new NOTAM')}`,
    body: `${mostSevere.location}: ${mostSevere.summary}`,
    notamKeys: newItems.flatMap(getItemKeys),
  };
}
