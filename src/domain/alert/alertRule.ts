import { z } from 'zod';

import type { LocationId, LocationKind } from '@/domain/location/location';

export const MIN_LEAD_HOURS = 1;
export const MAX_LEAD_HOURS = 48;
export const DEFAULT_LEAD_HOURS = 2;

const LEAD_HOURS_MESSAGE = `Lead time must be ${MIN_LEAD_HOURS}–${MAX_LEAD_HOURS} whole hours`;

export interface AlertRule {
  id: string;
  targetType: LocationKind;
  targetId: string;
  leadHours: number;
  enabled: boolean;
}

/** What the user enters. */
export interface AlertRuleDraft {
  target: LocationId;
  leadHours: number;
  enabled: boolean;
}

export interface AlertRuleFormValues extends Omit<AlertRuleDraft, 'target'> {
  target: LocationId | null;
}

export function getRuleTarget({ targetType, targetId }: AlertRule): LocationId {
  return { kind: targetType, code: targetId };
}

export function getRuleDraft(rule: AlertRule): AlertRuleDraft {
  return { target: getRuleTarget(rule), leadHours: rule.leadHours, enabled: rule.enabled };
}

export function hasTarget(rule: AlertRule, { kind, code }: LocationId): boolean {
  return rule.targetType === kind && rule.targetId === code;
}

/** Rejects a draft with the target and lead time of one of `rules`, except the rule `editedRuleId`. */
export function createAlertRuleSchema(
  rules: AlertRule[],
  editedRuleId?: string,
): z.ZodType<AlertRuleDraft, AlertRuleFormValues> {
  const targetSchema = z.object(
    { kind: z.enum(['airport', 'fir']), code: z.string().min(1) },
    'Choose an airport or a FIR',
  );
  return z
    .object({
      target: targetSchema.nullable().pipe(targetSchema),
      leadHours: z
        .int(LEAD_HOURS_MESSAGE)
        .min(MIN_LEAD_HOURS, LEAD_HOURS_MESSAGE)
        .max(MAX_LEAD_HOURS, LEAD_HOURS_MESSAGE),
      enabled: z.boolean(),
    })
    .superRefine(({ target, leadHours }, refinement) => {
      const isDuplicate = rules.some(
        (rule) => rule.id !== editedRuleId && hasTarget(rule, target) && rule.leadHours === leadHours,
      );
      if (!isDuplicate) return;
      refinement.addIssue({
        code: 'custom',
        path: ['leadHours'],
        message: `You already have an alert for ${target.code} ${leadHours} h before. Choose another lead time.`,
      });
    });
}
