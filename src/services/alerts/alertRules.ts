import {
  type AlertRule,
  type AlertRuleDraft,
  createAlertRuleSchema,
  hasTarget,
} from '@/domain/alert/alertRule';
import type { ServiceContext } from '@/services/serviceContext';
import {
  deleteAlertRuleRow,
  deleteScheduledAlerts,
  getAlertRules,
  upsertAlertRule,
} from '@/storage/alertRepository';
import type { Orm } from '@/storage/database';

export interface SaveAlertRuleInput {
  draft: AlertRuleDraft;
  /** The rule to replace. Without it, a new rule is added. */
  ruleId?: string;
}

/** Waits for a running `syncAlerts`, which would otherwise store alerts for the rules as they were. */
function writeRules<Result>(
  context: ServiceContext,
  callback: (orm: Orm) => Promise<Result>,
): Promise<Result> {
  return context.notificationMutex.runExclusive(() => context.database.write(['alerts'], callback));
}

/** Rejects an invalid or duplicate draft. Like a deletion, it takes effect with the next `syncAlerts`. */
export function saveAlertRule(
  context: ServiceContext,
  { draft, ruleId }: SaveAlertRuleInput,
): Promise<AlertRule> {
  return writeRules(context, async (orm) => {
    const rules = await getAlertRules(orm);
    const { target, ...fields } = createAlertRuleSchema(rules, ruleId).parse(draft);
    const savedRule = rules.find(({ id }) => id === ruleId);
    if (savedRule && !hasTarget(savedRule, target)) await deleteScheduledAlerts(orm, savedRule.id);

    const rule = {
      ...fields,
      id: ruleId ?? context.createUuid(),
      targetType: target.kind,
      targetId: target.code,
    };
    await upsertAlertRule(orm, rule);
    return rule;
  });
}

export function deleteAlertRule(context: ServiceContext, ruleId: string): Promise<void> {
  return writeRules(context, (orm) => deleteAlertRuleRow(orm, ruleId));
}
