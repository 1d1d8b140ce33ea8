import { createRouteNotification } from '@/domain/refresh/routeNotification';
import { MS_PER_DAY } from '@/domain/time/time';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { loadRouteSummaries } from '@/services/briefing/loadRouteSummaries';
import type { ServiceContext } from '@/services/serviceContext';
import { deleteOldNotifiedKeys, getNotifiedKeys, saveNotifiedKeys } from '@/storage/notifiedNotamRepository';

/** A NOTAM that leaves the cache and returns within this time is not announced again. */
const NOTIFIED_KEY_RETENTION_MS = 30 * MS_PER_DAY;

async function postRouteNotification(context: ServiceContext, routeId: string): Promise<void> {
  const { database, notifier, clock } = context;
  const now = clock.getNow();
  const notifiedKeys = await database.read((orm) => getNotifiedKeys(orm, routeId));
  const briefing = await loadRouteBriefing(context, routeId);
  const notification = briefing && createRouteNotification(briefing, notifiedKeys, now);
  if (!notification) return;

  // Posting is the last step of the transaction: a failed write posts nothing, and a failed post records
  // nothing. If the process ends between the post and the commit, the repeat has the same identifier.
  const { identifier, title, body, notamKeys } = notification;
  await database.write([], async (orm) => {
    await deleteOldNotifiedKeys(orm, now - NOTIFIED_KEY_RETENTION_MS);
    await saveNotifiedKeys(orm, routeId, { keys: notamKeys, now });
    await notifier.post(title, body, { identifier, target: { type: 'route', routeId } });
  });
}

/** Posts one notification for each route with `notifyNew` that has new NOTAMs not announced yet. */
export function postRouteNotifications(context: ServiceContext): Promise<void> {
  return context.notificationMutex.runExclusive(async () => {
    if ((await context.notifier.getPermissionStatus()) !== 'granted') return;
    for (const { route, newCount } of await loadRouteSummaries(context)) {
      if (route.notifyNew && newCount > 0) await postRouteNotification(context, route.id);
    }
  });
}
