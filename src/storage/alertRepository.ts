import { and, eq, inArray, sql } from 'drizzle-orm';

import type { AlertRule } from '@/domain/alert/alertRule';
import type { ScheduledAlert } from '@/domain/alert/scheduledAlert';

import type { Orm } from './database';
import { insertRows } from './insertRows';
import { alertRules, scheduledAlerts } from './schema/alerts';

/** In order of creation. */
export async function getAlertRules(orm: Orm): Promise<AlertRule[]> {
  return orm
    .select()
    .from(alertRules)
    .orderBy(sql`rowid`);
}

export async function upsertAlertRule(orm: Orm, rule: AlertRule): Promise<void> {
  await orm.insert(alertRules).values(rule).onConflictDoUpdate({ target: alertRules.id, set: rule });
}

/** The foreign key also deletes the rule's scheduled alerts. */
export async function deleteAlertRuleRow(orm: Orm, ruleId: string): Promise<void> {
  await orm.delete(alertRules).where(eq(alertRules.id, ruleId));
}

export async function getScheduledAlerts(orm: Orm): Promise<ScheduledAlert[]> {
  return orm
    .select()
    .from(scheduledAlerts)
    .orderBy(sql`rowid`);
}

export async function deleteScheduledAlerts(orm: Orm, ruleId: string): Promise<void> {
  await orm.delete(scheduledAlerts).where(eq(scheduledAlerts.alertRuleId, ruleId));
}

export async function replaceScheduledAlerts(orm: Orm, alerts: ScheduledAlert[]): Promise<void> {
  await orm.delete(scheduledAlerts);
  await insertRows(orm, scheduledAlerts, alerts);
}

export async function markAlertsUnsent(
  orm: Orm,
  { alertRuleId, notamKeys }: { alertRuleId: string; notamKeys: string[] },
): Promise<void> {
  await orm
    .update(scheduledAlerts)
    .set({ localNotificationId: null, isDelivered: false })
    .where(and(eq(scheduledAlerts.alertRuleId, alertRuleId), inArray(scheduledAlerts.notamKey, notamKeys)));
}
