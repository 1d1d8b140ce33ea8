import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocationKind } from '@/domain/location/location';
import type { Severity } from '@/domain/notam/notam';

export const alertRules = sqliteTable('alert_rules', {
  id: text('id').primaryKey(),
  targetType: text('target_type').$type<LocationKind>().notNull(),
  targetId: text('target_id').notNull(),
  leadHours: integer('lead_hours').notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
});

export const scheduledAlerts = sqliteTable('scheduled_alerts', {
  alertRuleId: text('alert_rule_id').notNull(),
  notamKey: text('notam_key').notNull(),
  notamId: text('notam_id').notNull(),
  summary: text('summary').notNull(),
  severity: text('severity').$type<Severity>().notNull(),
  effectiveStart: integer('effective_start').notNull(),
  fireAt: integer('fire_at').notNull(),
  localNotificationId: text('local_notification_id'),
  isDelivered: integer('is_delivered', { mode: 'boolean' }).notNull(),
});
