import type { ReactNode } from 'react';

import { AlertRuleList } from '@/components/alerts/AlertRuleList';
import { PermissionWarning } from '@/components/alerts/PermissionWarning';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { MAX_LEAD_HOURS, MIN_LEAD_HOURS } from '@/domain/alert/alertRule';
import { useAlertOverview } from '@/hooks/alerts/useAlertQueries';
import type { ScreenProps } from '@/navigation/screenParams';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const overviewQuery = useAlertOverview();

  function openForm(): void {
    navigation.navigate('AlertForm');
  }

  return (
    <Screen
      title="Alerts"
      subtitle="Before a NOTAM takes effect"
      actions={<IconButton icon="add" variant="primary" accessibilityLabel="Add alert" onPress={openForm} />}
    >
      <QueryState query={overviewQuery} subject="your alerts">
        {(overviews) =>
          overviews.length > 0 ? (
            <AlertRuleList overviews={overviews} />
          ) : (
            <ScrollContent>
              <PermissionWarning />
              <EmptyState
                icon="notifications"
                title="No alerts yet"
                message={`Choose an airport or a FIR, and get a notification ${MIN_LEAD_HOURS} to ${MAX_LEAD_HOURS} hours before each of its NOTAMs takes effect.`}
                action={{ label: 'New alert', icon: 'add', onPress: openForm }}
              />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
