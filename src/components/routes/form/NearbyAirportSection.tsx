import type { ReactNode } from 'react';

import { NearbyCapNotice } from '@/components/routes/NearbyCapNotice';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { hasNearbyAirports } from '@/domain/route/nearbyAirports';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

/** Lists the airports that a radius or a corridor includes, and says what the cap left out. */
export function NearbyAirportSection({ form }: { form: RouteFormState }): ReactNode {
  const { draft, coverageQuery, updateValues } = form;
  if (!coverageQuery.data || !hasNearbyAirports(draft.geometry)) return null;
  const { airportIcaos, cap } = coverageQuery.data;

  return (
    <Section title="Airports" detail={String(airportIcaos.length)}>
      <NearbyCapNotice
        cap={cap}
        addedAirportIcaos={draft.addedAirportIcaos}
        onChange={(addedAirportIcaos) => updateValues({ addedAirportIcaos })}
      />
      {airportIcaos.length > 0 ? (
        <Text variant="code" tone="secondary">
          <Text variant="caption">Included: </Text>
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
