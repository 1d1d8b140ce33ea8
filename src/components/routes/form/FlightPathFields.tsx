import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/Row';
import { reverseAirports } from '@/domain/route/reverseAirports';
import { DEFAULT_CORRIDOR_NM } from '@/domain/route/routeSchema';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

import { AirportPickerRow } from './AirportPickerRow';
import { DistanceRow } from './DistanceRow';
import { NameRow } from './NameRow';

export function FlightPathFields({ form }: { form: RouteFormState }): ReactNode {
  const { values, errors, updateValues } = form;
  const reverseButton = (values.departure ?? values.arrival) && (
    <IconButton
      icon="swap-vertical"
      variant="plain"
      accessibilityLabel="Reverse route"
      onPress={() => updateValues(reverseAirports(values))}
    />
  );

  return (
    <RowGroup>
      <NameRow form={form} />
      <AirportPickerRow
        icon="arrow-up"
        label="Departure"
        value={values.departure}
        onSelect={(departure) => updateValues({ departure })}
        errorMessage={errors.departure?.message}
      />
      <AirportPickerRow
        icon="arrow-down"
        label="Arrival"
        value={values.arrival}
        onSelect={(arrival) => updateValues({ arrival })}
        errorMessage={errors.arrival?.message}
        buttons={reverseButton}
      />
      <DistanceRow
        label="Corridor"
        hint="Each side"
        placeholder={String(DEFAULT_CORRIDOR_NM)}
        value={values.corridorText}
        onChangeText={(corridorText) => updateValues({ corridorText })}
        errorMessage={errors.corridorText?.message}
      />
    </RowGroup>
  );
}
