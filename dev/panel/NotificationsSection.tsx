import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sortBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { formatUtcDateTime } from '@/domain/time/formatTime';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useClockTime } from '@/hooks/useNow';
import type { PermissionStatus } from '@/ports/notifier';
import type { RecordedNotification } from '@dev/fakes/fakeNotifier';

import { ChoiceChips } from './ChoiceChips';
import type { SectionProps } from './sectionProps';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' };

interface NotificationsSectionProps extends SectionProps {
  onNotificationTap(): void;
}

export function NotificationsSection({
  controls,
  isPreview,
  onNotificationTap,
}: NotificationsSectionProps): ReactNode {
  const { notifier } = controls;
  const queryClient = useQueryClient();
  const { status } = useNotificationPermission();
  const now = useClockTime();
  const posted = uniqBy(notifier.getDelivered().reverse(), ({ identifier }) => identifier);
  const pending = sortBy(notifier.getPending(), ['at']);
  // A phone also holds notifications from earlier launches, whose content is not recorded.
  const { data: pendingCount = pending.length } = useQuery({
    queryKey: ['pendingNotificationCount', pending.length],
    queryFn: async () => (await notifier.getPendingIdentifiers()).length,
    staleTime: 0,
  });

  function setPermission(nextStatus: PermissionStatus): void {
    notifier.setPermissionStatus(nextStatus);
    void queryClient.invalidateQueries({ queryKey: ['notificationPermission'] });
  }

  function renderRow(notification: RecordedNotification, stateLabel: string, icon: IconName): ReactNode {
    return (
      <Row
        key={notification.identifier}
        icon={icon}
        title={notification.title}
        subtitle={`${notification.body}\n${stateLabel} ${formatUtcDateTime(notification.at, now)}`}
        onPress={() => {
          onNotificationTap();
          notifier.tapNotification(notification.target);
        }}
      />
    );
  }

  return (
    <Section title="Notifications" detail={`${posted.length} posted · ${pendingCount} pending`}>
      {isPreview && (
        <ChoiceChips title="Permission" labels={PERMISSION_LABELS} value={status} onChange={setPermission} />
      )}
      {posted.length + pending.length > 0 && (
        <RowGroup>
          {posted.map((notification) => renderRow(notification, 'Posted', 'notifications'))}
          {pending.map((notification) => renderRow(notification, 'Pending until', 'time-outline'))}
        </RowGroup>
      )}
    </Section>
  );
}
