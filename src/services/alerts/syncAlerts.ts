import { isEqual } from 'es-toolkit';

import { getRuleTarget, type AlertRule } from '@/domain/alert/alertRule';
import { planAlerts, type RuleNotams } from '@/domain/alert/planAlerts';
import { hasAccess } from '@/domain/billing/access';
import { loadLocationBriefing } from '@/services/briefing/loadLocationBriefing';
import type { ServiceContext } from '@/services/serviceContext';
import {
  getAlertRules,
  getScheduledAlerts,
  markAlertsUnsent,
  replaceScheduledAlerts,
} from '@/storage/alertRepository';

import { applyNotifierChanges, getNotifierChanges } from './notifierChanges';

/** Without access a rule acts as if it were off, because a notification would show data behind the paywall. */
async function loadRuleNotams(context: ServiceContext, rule: AlertRule): Promise<RuleNotams> {
  if (!rule.enabled || !hasAccess(context.entitlementStore.getState(), context.clock.getNow())) {
    return { rule: { ...rule, enabled: false }, items: null };
  }
  const { locations, items } = await loadLocationBriefing(context, [getRuleTarget(rule)]);
  return { rule, items: locations.some(({ fetchedAt }) => fetchedAt !== null) ? items : null };
}

async function runSync(context: ServiceContext): Promise<void> {
  const { database, notifier, clock } = context;
  const rules = await Promise.all(
    (await database.read(getAlertRules)).map((rule) => loadRuleNotams(context, rule)),
  );
  const storedAlerts = await database.read(getScheduledAlerts);
  const isPermissionGranted = (await notifier.getPermissionStatus()) === 'granted';
  const pendingIdentifiers = new Set(await notifier.getPendingIdentifiers());

  const plan = planAlerts({
    rules,
    storedAlerts,
    pendingIdentifiers,
    isPermissionGranted,
    now: clock.getNow(),
  });
  const changes = getNotifierChanges(plan, pendingIdentifiers);
  if (changes.length === 0 && isEqual(plan.alerts, storedAlerts)) return;

  // Notifying between the write and its commit means that a failed write sends nothing, and that an interrupted
  // run marks nothing as sent.
  const failures = await database.write(['alerts'], async (orm) => {
    await replaceScheduledAlerts(orm, plan.alerts);
    const failedChanges = await applyNotifierChanges(notifier, changes);
    for (const { change } of failedChanges) {
      if (change.type !== 'cancel') await markAlertsUnsent(orm, change.notification);
    }
    return failedChanges;
  });

  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${changes.length} Notifier calls failed`, {
      cause: failures[0]?.error,
    });
  }
}

/**
 * Makes the system's notifications match the rules and the stored NOTAMs. Idempotent. Acquires
 * `notificationMutex`. When it rejects, the next run sends whatever this one could not.
 */
export function syncAlerts(context: ServiceContext): Promise<void> {
  return context.notificationMutex.runExclusive(() => runSync(context));
}
