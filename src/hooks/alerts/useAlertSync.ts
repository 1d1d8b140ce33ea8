import { useHasAccess } from '@/hooks/billing/useEntitlement';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { syncAlerts } from '@/services/alerts/syncAlerts';

import { useNotificationPermission } from './useNotificationPermission';

/** The returned function is stable, and reports a failure in a toast. */
export function useStartAlertSync(): () => void {
  return useServiceMutation(syncAlerts, "Couldn't set your alerts. Clearway tries again at the next refresh.")
    .mutate;
}

/** Synchronizes the alerts on launch, on return to the foreground, and when access or the permission changes. */
export function useAlertSync(): void {
  const startAlertSync = useStartAlertSync();
  const hasAccess = useHasAccess();
  const { status } = useNotificationPermission();
  useForegroundEffect(startAlertSync, `${hasAccess} ${status}`);
}
