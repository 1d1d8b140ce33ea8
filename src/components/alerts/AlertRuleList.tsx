import type { ReactNode } from 'react';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { SourceNote } from '@/components/briefing/SourceNote';
import { Banner } from '@/components/ui/Banner';
import { ScrollContent } from '@/components/ui/Screen';
import { getUpcomingNotams, type RuleOverview } from '@/domain/alert/alertOverview';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useNow } from '@/hooks/useNow';

import { AlertRuleCard } from './AlertRuleCard';
import { DeliveryNotices } from './DeliveryNotices';
import { PermissionWarning } from './PermissionWarning';
import { UpcomingNotams } from './UpcomingNotams';

export function AlertRuleList({ overviews }: { overviews: RuleOverview[] }): ReactNode {
  const now = useNow();
  const { status, requestPermission } = useNotificationPermission();
  const { refreshLocations } = useRefresh();
  const enabledLocations = overviews.filter(({ rule }) => rule.enabled).map(({ location }) => location);
  const hasEnabledRule = enabledLocations.length > 0;
  const upcomingNotams = getUpcomingNotams(overviews, now);
  const refreshTargets = (): Promise<void> => refreshLocations(enabledLocations);

  return (
    <ScrollContent>
      <PermissionWarning />
      {hasEnabledRule && status === 'undetermined' && (
        <Banner
          icon="notifications"
          message="Allow notifications, so alerts can reach you."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      )}
      {hasEnabledRule && <BriefingStatus locations={enabledLocations} onRetry={refreshTargets} />}
      {overviews.map((overview) => (
        <AlertRuleCard key={overview.rule.id} overview={overview} now={now} />
      ))}
      {hasEnabledRule && <DeliveryNotices overviews={overviews} now={now} />}
      {upcomingNotams.length > 0 && <UpcomingNotams notams={upcomingNotams} now={now} />}
      <SourceNote />
    </ScrollContent>
  );
}
