import type { ReactNode } from 'react';

import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { hasNearbyAirports } from '@/domain/route/nearbyAirports';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

/** Lists the airports that a radius or a corridor includes. */
export function NearbyAirportSection({ form }: { form: RouteFormState }): ReactNode {
  const { draft, coverageQuery } = form;
  if (!coverageQuery.data || !hasNearbyAirports(draft.geometry)) return null;
  const { airportIcaos } = coverageQuery.data;

  return (
    <Section title="Airports included" detail={String(airportIcaos.length)}>
      {airportIcaos.length > 0 ? (
        <Text variant="code" tone="secondary">
          {airportIcaos.join(' ')}
        </Text>
      ) : (
        <Text variant="caption" tone="secondary">
          There is no airport in this area.
        </Text>
      )}
    </Section>
  );
}
