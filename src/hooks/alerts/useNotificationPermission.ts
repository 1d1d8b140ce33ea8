import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/showToast';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import type { PermissionStatus } from '@/ports/notifier';

interface NotificationPermission {
  /** `undetermined` until the system has answered. */
  status: PermissionStatus;
  /** Shows the system prompt only when the permission is undetermined. Never rejects. */
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const { data: status = 'undetermined', refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermissionStatus(),
  });
  // The user can change the permission in the system settings while the app is in the background.
  useForegroundEffect(() => void refetch());

  async function requestPermission(): Promise<void> {
    try {
      if ((await notifier.getPermissionStatus()) === 'undetermined') await notifier.requestPermission();
    } catch {
      showToast("Couldn't ask to send notifications. Allow them in your device's settings.", 'error');
    }
    await refetch();
  }

  return { status, requestPermission };
}
