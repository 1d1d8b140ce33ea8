import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { REFRESH_INTERVALS_MINUTES } from '@/domain/settings/settings';
import { formatDuration, formatShortUtcDateTime } from '@/domain/time/formatTime';
import { MS_PER_MINUTE } from '@/domain/time/time';
import { openSystemSettings } from '@/hooks/alerts/openSystemSettings';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';
import type { PermissionStatus } from '@/ports/notifier';

const INTERVAL_SEGMENTS = REFRESH_INTERVALS_MINUTES.map((value) => ({ value, label: `${value} min` }));
const NARROW_INTERVAL_SEGMENTS = REFRESH_INTERVALS_MINUTES.map((value) => ({
  value,
  label: formatDuration(value * MS_PER_MINUTE),
}));

const PERMISSION_BADGES: Record<PermissionStatus, BadgeProps> = {
  granted: { label: 'Allowed', tone: 'live' },
  denied: { label: 'Off', tone: 'caution' },
  undetermined: { label: 'Not set up' },
};

function NotificationsRow(): ReactNode {
  const { status, requestPermission } = useNotificationPermission();
  const isUndetermined = status === 'undetermined';
  const subtitle = isUndetermined ? 'Tap to allow' : 'Open system settings';

  return (
    <Row
      icon="notifications-outline"
      title="Notifications"
      subtitle={subtitle}
      accessibilityLabel={`Notifications, ${PERMISSION_BADGES[status].label}, ${subtitle}`}
      trailing={<Badge {...PERMISSION_BADGES[status]} />}
      onPress={isUndetermined ? requestPermission : openSystemSettings}
    />
  );
}

export function RefreshSection(): ReactNode {
  const isEnabled = useSetting('backgroundRefresh');
  const refreshMinutes = useSetting('refreshMinutes');
  const lastRunAt = useSetting('lastBackgroundRunAt');
  const saveSettings = useSaveSettings();
  const now = useNow();
  const isNarrow = useIsNarrow();

  return (
    <Section title="Refresh">
      <RowGroup>
        <View>
          <SwitchRow
            icon="sync-outline"
            title="Background refresh"
            subtitle={
              lastRunAt === null ? "Hasn't run yet" : `Last ran ${formatShortUtcDateTime(lastRunAt, now)}`
            }
            value={isEnabled}
            onValueChange={(value) => saveSettings({ backgroundRefresh: value })}
          />
          {isEnabled && (
            <View className="gap-2 pb-3.5">
              <SegmentedControl
                accessibilityLabel="Refresh interval"
                segments={isNarrow ? NARROW_INTERVAL_SEGMENTS : INTERVAL_SEGMENTS}
                value={refreshMinutes}
                onChange={(value) => saveSettings({ refreshMinutes: value })}
              />
              <Text variant="footnote" tone="secondary">
                Your device decides when it runs, and can wait much longer. Always refresh before you fly.
              </Text>
            </View>
          )}
        </View>
        <NotificationsRow />
      </RowGroup>
    </Section>
  );
}
