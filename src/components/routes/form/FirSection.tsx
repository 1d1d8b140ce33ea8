import { type ReactNode, useState } from 'react';

import { LocationPickerSheet } from '@/components/locations/LocationPickerSheet';
import { Banner } from '@/components/ui/Banner';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatLocationTitle } from '@/domain/airport/names';
import { addFir, removeFir } from '@/domain/route/routeFormValues';
import { useLocationNames } from '@/hooks/airports/useLocationNames';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

export function FirSection({ form }: { form: RouteFormState }): ReactNode {
  const { values, draft, coverageQuery, updateValues } = form;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const firs = useLocationNames('fir', coverageQuery.data?.firIds ?? draft.addedFirIds);
  const hasRemovedFirs = draft.removedFirIds.length > 0;

  return (
    <Section title="Flight information regions" detail={firs.length > 0 ? String(firs.length) : undefined}>
      {coverageQuery.isError && (
        <Banner
          icon="warning"
          message="Couldn't find the FIRs of this route."
          action={{ label: 'Retry', onPress: () => void coverageQuery.refetch() }}
        />
      )}
      {firs.length === 0 && !hasRemovedFirs && !coverageQuery.isError && (
        <Text variant="caption" tone="secondary">
          The FIRs that your route touches are added for you.
        </Text>
      )}
      <ChipGroup>
        {firs.map((fir) => (
          <Chip
            key={fir.code}
            label={fir.code}
            accessibilityLabel={`Remove ${formatLocationTitle(fir)}`}
            isCode
            isSelected
            trailingIcon="close"
            onPress={() => updateValues(removeFir(values, fir.code))}
          />
        ))}
        <Chip label="Add FIR" icon="add" onPress={() => setIsPickerVisible(true)} />
      </ChipGroup>
      {firs.length > 0 && (
        <Text variant="footnote" tone="secondary" aria-hidden>
          {firs.map(({ name }) => name).join(', ')}
        </Text>
      )}
      {hasRemovedFirs && (
        <Banner
          tone="secondary"
          icon="eye-off-outline"
          message={`NOTAMs won't load for ${draft.removedFirIds.join(', ')}.`}
          action={{ label: 'Restore', onPress: () => updateValues({ firRemoval: null }) }}
        />
      )}
      <LocationPickerSheet
        isVisible={isPickerVisible}
        title="Add FIR"
        kinds={['fir']}
        onSelect={({ code }) => updateValues(addFir(values, code))}
        onClose={() => setIsPickerVisible(false)}
      />
    </Section>
  );
}
