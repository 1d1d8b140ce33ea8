import type { UseMutationResult } from '@tanstack/react-query';

import { type AlertRule, getRuleTarget } from '@/domain/alert/alertRule';
import { describeSaveFailure } from '@/domain/text/storageMessages';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { deleteAlertRule, saveAlertRule, type SaveAlertRuleInput } from '@/services/alerts/alertRules';

import { useStartAlertSync } from './useAlertSync';
import { useNotificationPermission } from './useNotificationPermission';

/** The mutation settles once the rule is saved. The permission prompt, the sync and the fetch continue after it. */
export function useSaveAlertRule(): UseMutationResult<void, Error, SaveAlertRuleInput> {
  const startAlertSync = useStartAlertSync();
  const { requestPermission } = useNotificationPermission();
  const { refreshLocations } = useRefresh();

  return useServiceMutation(async (context, input: SaveAlertRuleInput) => {
    const rule = await saveAlertRule(context, input);
    startAlertSync();
    if (!rule.enabled) return;
    void requestPermission();
    void refreshLocations([getRuleTarget(rule)]);
  }, describeSaveFailure('the alert'));
}

/** The mutation asks for confirmation, and its result is whether the rule was deleted. */
export function useDeleteAlertRule(): UseMutationResult<boolean, Error, AlertRule> {
  const startAlertSync = useStartAlertSync();

  return useServiceMutation(async (context, { id, targetId, leadHours }: AlertRule) => {
    const isConfirmed = await context.dialogs.requestConfirmation({
      title: `Delete the alert for ${targetId}?`,
      message: `You'll no longer be told ${leadHours} h before its NOTAMs take effect.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return false;
    await deleteAlertRule(context, id);
    startAlertSync();
    return true;
  }, "Couldn't delete the alert. Try again.");
}
