import { useEffect } from 'react';

import { useHasAccess } from '@/hooks/billing/useEntitlement';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

import { useNotificationPermission } from './useNotificationPermission';
import { useStartAlertSync } from './useStartAlertSync';

/** Synchronizes the alerts on launch, on return to the foreground, and when access or the permission changes. */
export function useAlertSync(): void {
  const startAlertSync = useStartAlertSync();
  const hasAccess = useHasAccess();
  const { status } = useNotificationPermission();
  useForegroundEffect(startAlertSync);
  useEffect(() => startAlertSync(), [startAlertSync, hasAccess, status]);
}
