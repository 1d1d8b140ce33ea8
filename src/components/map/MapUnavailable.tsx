import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollContent } from '@/components/ui/Screen';

/** Replaces a map screen in a build that has no map. */
export function MapUnavailable(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Map">
      <ScrollContent>
        <EmptyState
          icon="map"
          gradient="information"
          title="The map isn't available"
          message="This version of Clearway was built without Google Maps. Every NOTAM is still in your route lists."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    </Screen>
  );
}
