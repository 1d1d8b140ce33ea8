import type { ReactNode } from 'react';

import { ActionPill } from '@/components/notams/ActionPill';
import { LocationBriefingView } from '@/components/notams/LocationBriefingView';
import { useAlertAction } from '@/components/notams/useAlertAction';
import { playHaptic } from '@/components/ui/haptics';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getShortName } from '@/domain/airport/names';
import { createLookupDraft } from '@/domain/list/lookupDraft';
import type { NamedLocation } from '@/domain/location/location';
import { describeFreshness } from '@/domain/location/locationStatus';
import { useLocationBriefing } from '@/hooks/briefing/useLocationBriefing';
import { useSaveRoute } from '@/hooks/routes/useSaveRoute';
import { showToast } from '@/hooks/showToast';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screenParams';

export function LookupScreen({ route: { params }, navigation }: ScreenProps<'Lookup'>): ReactNode {
  const { code } = params.location;
  const query = useLocationBriefing(params.location);
  const saveRoute = useSaveRoute();
  const alertAction = useAlertAction(params.location);
  const now = useNow();
  const location = query.data?.locations[0];

  function saveAsRoute(namedLocation: NamedLocation): void {
    saveRoute.mutate(
      { draft: createLookupDraft(namedLocation) },
      {
        onSuccess(route) {
          playHaptic('success');
          showToast(`Saved “${route.name}” to your routes`, 'success');
          navigation.replace('RouteNotams', { routeId: route.id });
        },
      },
    );
  }

  return (
    <Screen
      title={location ? getShortName(location) : code}
      titleVariant="heading"
      subtitle={location && `${code} · ${describeFreshness([location], now)}`}
    >
      <QueryState query={query} subject={`the NOTAMs for ${code}`}>
        {(briefing) => (
          <LocationBriefingView key={code} briefing={briefing} pinnedKeys={params.notamKeys} now={now} />
        )}
      </QueryState>
      {location && (
        <ActionPill
          actions={[
            {
              label: 'Save as route',
              icon: 'add',
              isPrimary: true,
              isDisabled: saveRoute.isPending,
              onPress: () => saveAsRoute(location),
            },
            alertAction,
          ]}
        />
      )}
    </Screen>
  );
}
