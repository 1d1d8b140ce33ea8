import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { formatFlight, getApplicableFlight } from '@/domain/flight/flight';
import type { Route } from '@/domain/route/route';
import type { Timestamp } from '@/domain/time/time';

export function FlightChip({ route, now }: { route: Route; now: Timestamp }): ReactNode {
  const navigation = useNavigation();
  const flight = getApplicableFlight(route, now);
  const inactiveLabel = route.flight ? 'Flight ended' : 'Add flight';
  const label = flight ? formatFlight(flight, now) : inactiveLabel;

  return (
    <Chip
      icon={flight ? 'airplane' : 'airplane-outline'}
      label={label}
      accessibilityLabel={`Flight details: ${label}`}
      isSelected={flight !== null}
      onPress={() => navigation.navigate('FlightDetails', { routeId: route.id })}
    />
  );
}
