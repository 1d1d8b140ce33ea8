import { unionBy, without } from 'es-toolkit';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { formatLocationTitle } from '@/domain/airport/names';
import { MAX_ALTERNATE_COUNT } from '@/domain/route/routeSchema';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

import { AirportPickerRow } from './AirportPickerRow';
import { FieldRow } from './FieldRow';

/** The airports of a flight besides its departure and arrival. */
export function AlternateFields({ form }: { form: RouteFormState }): ReactNode {
  const { values, errors, updateValues } = form;
  const { alternates } = values;

  return (
    <RowGroup>
      {alternates.map((alternate, index) => (
        <FieldRow
          key={alternate.code}
          errorMessage={alternate === alternates.at(-1) ? errors.alternates?.message : undefined}
          buttons={
            <IconButton
              icon="close"
              variant="plain"
              tone="secondary"
              accessibilityLabel={`Remove alternate ${alternate.code}`}
              onPress={() => updateValues({ alternates: without(alternates, alternate) })}
            />
          }
        >
          <Row
            icon="git-branch-outline"
            title={formatLocationTitle(alternate)}
            subtitle={`Alternate ${index + 1}`}
          />
        </FieldRow>
      ))}
      {alternates.length < MAX_ALTERNATE_COUNT && (
        <AirportPickerRow
          icon="add"
          label="Add alternate"
          hint={`Up to ${MAX_ALTERNATE_COUNT}, with their FIRs`}
          onSelect={(airport) =>
            updateValues({ alternates: unionBy(alternates, [airport], ({ code }) => code) })
          }
        />
      )}
      <SwitchRow
        icon="trail-sign-outline"
        title="Airports along the route"
        subtitle="For low-level warnings"
        value={values.includeEnRouteAirports}
        onValueChange={(includeEnRouteAirports) => updateValues({ includeEnRouteAirports })}
      />
    </RowGroup>
  );
}
