import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { openSystemSettings } from '@/hooks/alerts/openSystemSettings';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';

/** Renders only while the notification permission is denied. */
export function PermissionWarning(): ReactNode {
  const { status } = useNotificationPermission();
  if (status !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off"
      message="Notifications are off, so alerts can't reach you."
      action={{ label: 'Open settings', onPress: openSystemSettings }}
    />
  );
}
