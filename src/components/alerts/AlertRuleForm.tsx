import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Row, RowGroup } from '@/components/ui/Row';
import { Footer, ScrollContent } from '@/components/ui/Screen';
import {
  type AlertRule,
  type AlertRuleDraft,
  createAlertRuleSchema,
  DEFAULT_LEAD_HOURS,
  getRuleDraft,
} from '@/domain/alert/alertRule';
import type { LocationId } from '@/domain/location/location';
import { useDeleteAlertRule, useSaveAlertRule } from '@/hooks/alerts/useAlertRuleActions';
import { showToast } from '@/hooks/showToast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { LeadTimeField } from './LeadTimeField';
import { PermissionWarning } from './PermissionWarning';
import { TargetField } from './TargetField';

interface AlertRuleFormProps {
  rules: AlertRule[];
  /** The rule to edit. Without it, the form adds a rule. */
  ruleId?: string;
  initialTarget?: LocationId;
}

export function AlertRuleForm({ rules, ruleId, initialTarget }: AlertRuleFormProps): ReactNode {
  const navigation = useNavigation();
  const savedRule = rules.find(({ id }) => id === ruleId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createAlertRuleSchema(rules, ruleId)),
    defaultValues: savedRule
      ? getRuleDraft(savedRule)
      : { target: initialTarget ?? null, leadHours: DEFAULT_LEAD_HOURS, enabled: true },
  });
  // The duplicate check reports on the lead time but also depends on the target.
  const target = useController({ control, name: 'target', rules: { deps: 'leadHours' } });
  const leadHours = useController({ control, name: 'leadHours' });
  const markSaved = useDiscardConfirmation(formState.isDirty);
  const saveMutation = useSaveAlertRule();
  const deleteMutation = useDeleteAlertRule();

  function closeForm(): void {
    markSaved();
    navigation.goBack();
  }

  function saveDraft(draft: AlertRuleDraft): void {
    saveMutation.mutate(
      { draft, ruleId },
      {
        onSuccess() {
          playHaptic('success');
          // A prefilled form returns to a screen that does not list the rule.
          if (initialTarget)
            showToast(`Alert saved for ${draft.target.code}, ${draft.leadHours} h before`, 'success');
          closeForm();
        },
      },
    );
  }

  function deleteRule(rule: AlertRule): void {
    deleteMutation.mutate(rule, { onSuccess: (isDeleted) => isDeleted && closeForm() });
  }

  return (
    <>
      <ScrollContent>
        <PermissionWarning />
        <TargetField
          value={target.field.value}
          errorMessage={target.fieldState.error?.message}
          onChange={target.field.onChange}
        />
        <LeadTimeField
          value={leadHours.field.value}
          errorMessage={leadHours.fieldState.error?.message}
          onChange={leadHours.field.onChange}
        />
        {savedRule && (
          <RowGroup>
            <Row
              isDestructive
              icon="trash"
              title="Delete alert"
              trailing={null}
              onPress={() => deleteRule(savedRule)}
            />
          </RowGroup>
        )}
      </ScrollContent>
      <Footer>
        <Button label="Save alert" isBusy={saveMutation.isPending} onPress={handleSubmit(saveDraft)} />
      </Footer>
    </>
  );
}
