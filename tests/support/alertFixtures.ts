import type { AlertRule, AlertRuleDraft } from '@/domain/alert/alertRule';
import type { NotamRecord } from '@/domain/notam/notamRecord';

import { buildNotamRecord } from './factories';

export function buildAlertRule(overrides: Partial<AlertRule> = {}): AlertRule {
  return { id: 'rule-1', targetType: 'airport', targetId: 'EGLL', leadHours: 2, enabled: true, ...overrides };
}

export function buildAlertRuleDraft(overrides: Partial<AlertRuleDraft> = {}): AlertRuleDraft {
  return { target: { kind: 'airport', code: 'EGLL' }, leadHours: 2, enabled: true, ...overrides };
}

export function buildClosureRecord(startHours: number): NotamRecord {
  return buildNotamRecord({ number: 'A0200/27', text: 'RWY 09L/27R CLSD', startHours });
}

/** Taxiway closures at EGLL that start an hour apart, the first in 3 h. */
export function buildHourlyRecords(recordCount: number): NotamRecord[] {
  return Array.from({ length: recordCount }, (_, index) =>
    buildNotamRecord({
      number: `A${1000 + index}/27`,
      startHours: 3 + index,
      text: `TWY A${index + 1} CLSD`,
    }),
  );
}
