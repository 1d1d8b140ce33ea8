import { useServiceMutation } from '@/hooks/useServiceMutation';
import { syncAlerts } from '@/services/alerts/syncAlerts';

/** The returned function is stable, and reports a failure in a toast. */
export function useStartAlertSync(): () => void {
  return useServiceMutation(syncAlerts, "Couldn't set your alerts. Clearway tries again at the next refresh.")
    .mutate;
}
