import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { usePlatformComponents } from '@/components/platformComponents';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Section } from '@/components/ui/SectionLabel';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { FieldError, TextField } from '@/components/ui/TextField';
import { type FlightDetails, getApplicableFlight } from '@/domain/flight/flight';
import { createFlightSchema, getFlightFormValues } from '@/domain/flight/flightSchema';
import type { Route } from '@/domain/route/route';
import { useSaveFlightDetails } from '@/hooks/flight/useSaveFlightDetails';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useNow } from '@/hooks/useNow';

import { FlightPreview } from './FlightPreview';
import { FlightRulesField } from './FlightRulesField';

const TEXT_FIELDS = [
  { name: 'durationMinutes', label: 'Duration', placeholder: '1:35 or 95 min' },
  { name: 'maxAltitudeFt', label: 'Highest level', placeholder: 'Feet or FL' },
] as const;

export function FlightDetailsForm({ route, onClose }: { route: Route; onClose(): void }): ReactNode {
  const now = useNow();
  const { DateTimeField } = usePlatformComponents();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFlightSchema(now)),
    defaultValues: getFlightFormValues(route.flight, now),
  });
  const values = useWatch({ control });
  const saveMutation = useSaveFlightDetails(route.id);
  const markSaved = useDiscardConfirmation(formState.isDirty);

  function saveFlight(flight: FlightDetails | null): void {
    saveMutation.mutate(flight, {
      onSuccess: () => {
        playHaptic('success');
        markSaved();
        onClose();
      },
    });
  }

  const footer = (
    <View className="flex-row gap-3">
      {route.flight && (
        <Button
          label="Clear"
          variant="secondary"
          isDisabled={saveMutation.isPending}
          onPress={() => saveFlight(null)}
        />
      )}
      <Button
        label="Save flight"
        className="flex-1"
        isBusy={saveMutation.isPending}
        onPress={handleSubmit(saveFlight)}
      />
    </View>
  );

  return (
    <SheetPanel
      title="Flight details"
      subtitle="Collapses only what certainly doesn't apply"
      onClose={onClose}
      footer={footer}
    >
      {route.flight && !getApplicableFlight(route, now) && (
        <Banner
          tone="secondary"
          icon="flag-outline"
          message="Your last flight has ended. Set a new departure."
        />
      )}
      <Controller
        control={control}
        name="departureAt"
        render={({ field, fieldState }) => (
          <View className="gap-1.5">
            <DateTimeField label="Departure" value={field.value} onChange={field.onChange} />
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
      <View className="flex-row flex-wrap gap-3">
        {TEXT_FIELDS.map(({ name, ...labels }) => (
          <View key={name} className="grow basis-40">
            <Controller
              control={control}
              name={name}
              render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
                <TextField
                  {...labels}
                  ref={ref}
                  value={value}
                  onChangeText={onChange}
                  onBlur={onBlur}
                  errorMessage={fieldState.error?.message}
                  keyboardType="numbers-and-punctuation"
                  autoCapitalize="none"
                  selectTextOnFocus
                />
              )}
            />
          </View>
        ))}
      </View>
      <Controller
        control={control}
        name="flightRules"
        render={({ field, fieldState }) => (
          <FlightRulesField
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Section title="Stays in view">
        <FlightPreview values={values} route={route} now={now} />
      </Section>
    </SheetPanel>
  );
}
