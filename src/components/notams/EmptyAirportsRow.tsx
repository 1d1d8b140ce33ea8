import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { LocationId } from '@/domain/location/location';

export function EmptyAirportsRow({ locations }: { locations: LocationId[] }): ReactNode {
  return (
    <Card accessible className="mt-2 gap-2 p-3.5">
      <Text variant="caption" tone="secondary">
        No NOTAMs returned; the source may not cover these airfields
      </Text>
      <Text variant="codeBold">{locations.map(({ code }) => code).join(' ')}</Text>
    </Card>
  );
}
