import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QuickLookup } from '@/components/locations/QuickLookup';
import { RouteList } from '@/components/routes/RouteList';
import { ScreenShortcuts } from '@/components/routes/ScreenShortcuts';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { formatUtcDate, formatUtcTime, formatUtcWeekday } from '@/domain/time/formatTime';
import { useRouteSummaries } from '@/hooks/briefing/useRouteSummaries';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screenParams';

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>): ReactNode {
  const now = useNow();
  const summariesQuery = useRouteSummaries();

  function openNewRoute(): void {
    navigation.navigate('RouteForm');
  }

  return (
    <Screen
      title="Routes"
      subtitle={`${formatUtcWeekday(now)} ${formatUtcDate(now, now)} · ${formatUtcTime(now)}`}
      leading="none"
      actions={
        <>
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton icon="add" variant="primary" accessibilityLabel="New route" onPress={openNewRoute} />
        </>
      }
    >
      <View className="gap-3 px-5 pb-4 pt-1">
        <QuickLookup />
        <ScreenShortcuts />
      </View>
      <QueryState query={summariesQuery} subject="your routes">
        {(summaries) =>
          summaries.length > 0 ? (
            <RouteList summaries={summaries} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="airplane"
                title="No routes yet"
                message="Add a flight, an airport or an area. Its NOTAMs stay on your device for when you have no signal."
                action={{ label: 'New route', icon: 'add', onPress: openNewRoute }}
              />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
