import { unionBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import type { NamedLocation } from '@/domain/location/location';
import { MAX_LISTED_AIRPORT_COUNT } from '@/domain/route/routeSchema';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

import { AirportPickerRow } from './AirportPickerRow';
import { InputRow } from './InputRow';
import { ListedAirports } from './ListedAirports';
import { NameRow } from './NameRow';

export function AirportListFields({ form }: { form: RouteFormState }): ReactNode {
  const { values, errors, updateValues, addTypedCodes } = form;
  const airportCount = values.listedAirports.length;

  function setAirports(listedAirports: NamedLocation[]): void {
    updateValues({ listedAirports });
  }

  return (
    <>
      <RowGroup>
        <NameRow form={form} />
        {airportCount < MAX_LISTED_AIRPORT_COUNT && (
          <AirportPickerRow
            icon="search"
            label="Add airport"
            hint="By code, name or city"
            onSelect={(airport) => setAirports(unionBy(values.listedAirports, [airport], ({ code }) => code))}
            errorMessage={errors.listedAirports?.message}
          />
        )}
        <InputRow
          icon="clipboard-outline"
          label="Paste codes"
          placeholder="e.g. EGLL, ZRH, JFK"
          autoCapitalize="characters"
          submitBehavior="submit"
          value={values.codesText}
          onChangeText={(codesText) => updateValues({ codesText })}
          onSubmitEditing={() => void addTypedCodes()}
          errorMessage={errors.codesText?.message}
        />
        {values.codesText.trim() !== '' && (
          <Button variant="link" icon="add" label="Add to list" onPress={() => void addTypedCodes()} />
        )}
      </RowGroup>
      {airportCount > 0 && (
        <Section title="Airports" detail={`${airportCount} of ${MAX_LISTED_AIRPORT_COUNT}`}>
          <ListedAirports airports={values.listedAirports} onChange={setAirports} />
        </Section>
      )}
    </>
  );
}
