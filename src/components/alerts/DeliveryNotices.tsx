import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatUpcomingTime, getFirstOverflowTime, type RuleOverview } from '@/domain/alert/alertOverview';
import { MAX_PENDING_NOTIFICATION_COUNT } from '@/domain/alert/planAlerts';
import type { Timestamp } from '@/domain/time/time';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';

/** The limits on which alerts can arrive while the app is closed. */
export function DeliveryNotices({
  overviews,
  now,
}: {
  overviews: RuleOverview[];
  now: Timestamp;
}): ReactNode {
  const saveSettings = useSaveSettings();
  const hasBackgroundRefresh = useSetting('backgroundRefresh');
  const firstOverflowAt = getFirstOverflowTime(overviews, now);

  return (
    <>
      {firstOverflowAt !== null && (
        <Banner
          tone="accent"
          icon="layers-outline"
          message={`Your device holds the next ${MAX_PENDING_NOTIFICATION_COUNT} alerts. Open Clearway shortly before ${formatUpcomingTime(firstOverflowAt, now)} to set the later ones.`}
        />
      )}
      {!hasBackgroundRefresh && (
        <Banner
          tone="secondary"
          icon="sync-outline"
          message="Background refresh is off, so new NOTAMs get alerts only once you open Clearway."
          action={{ label: 'Turn on', onPress: () => saveSettings({ backgroundRefresh: true }) }}
        />
      )}
    </>
  );
}
