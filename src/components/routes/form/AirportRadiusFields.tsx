import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Row';
import { MAX_RADIUS_NM, MIN_RADIUS_NM } from '@/domain/route/routeSchema';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

import { AirportPickerRow } from './AirportPickerRow';
import { DistanceRow } from './DistanceRow';
import { NameRow } from './NameRow';

export function AirportRadiusFields({ form }: { form: RouteFormState }): ReactNode {
  const { values, errors, updateValues } = form;
  return (
    <RowGroup>
      <NameRow form={form} />
      <AirportPickerRow
        icon="location-outline"
        label="Airport"
        hint="The centre of the circle"
        value={values.center}
        onSelect={(center) => updateValues({ center })}
        errorMessage={errors.center?.message}
      />
      <DistanceRow
        label="Radius"
        hint={`${MIN_RADIUS_NM} to ${MAX_RADIUS_NM} nm`}
        value={values.radiusText}
        onChangeText={(radiusText) => updateValues({ radiusText })}
        errorMessage={errors.radiusText?.message}
      />
    </RowGroup>
  );
}
