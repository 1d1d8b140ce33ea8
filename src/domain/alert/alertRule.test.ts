import { buildAlertRule, buildAlertRuleDraft } from '@tests/support/alertFixtures';

import { type AlertRuleFormValues, createAlertRuleSchema } from './alertRule';

function getErrorMessages(overrides: Partial<AlertRuleFormValues>, editedRuleId?: string): string[] {
  const schema = createAlertRuleSchema([buildAlertRule()], editedRuleId);
  return (
    schema
      .safeParse({ ...buildAlertRuleDraft(), ...overrides })
      .error?.issues.map(({ message }) => message) ?? []
  );
}

it.each([1, 48])('accepts leadHours %d', (leadHours) => {
  expect(getErrorMessages({ leadHours })).toEqual([]);
});

it.each([0, 49, 1.5, NaN])('rejects leadHours %d', (leadHours) => {
  expect(getErrorMessages({ leadHours })).toEqual(['Lead time must be 1–48 whole hours']);
});

it('requires a target', () => {
  expect(getErrorMessages({ target: null })).toEqual(['Choose an airport or a FIR']);
});

it('rejects the target and lead time of another rule', () => {
  expect(getErrorMessages({})).toEqual([
    expect.stringContaining('already have an alert for EGLL 2 h before'),
  ]);
});

it('does not compare an edited rule with itself', () => {
  expect(getErrorMessages({}, 'rule-1')).toEqual([]);
});

it('distinguishes a FIR from an airport with the same code', () => {
  expect(getErrorMessages({ target: { kind: 'fir', code: 'EGLL' } })).toEqual([]);
});
