import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import type { RouteDraft } from '@/domain/route/route';
import { routeFormSchema } from '@/domain/route/routeFormSchema';
import { convertToDraft, type RouteFormValues } from '@/domain/route/routeFormValues';
import { EMPTY_COVERAGE_MESSAGE, isCoverageEmpty } from '@/domain/route/routeSchema';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { addAirportCodes } from '@/services/routes/addAirportCodes';
import type { DerivedCoverage } from '@/services/routes/deriveCoverage';
import type { RouteFormSource } from '@/services/routes/loadRouteForm';

import { useRouteCoverage } from './useRouteCoverage';
import { useSaveRoute } from './useSaveRoute';

export interface RouteFormState {
  values: RouteFormValues;
  /** The values as a route, before validation. */
  draft: RouteDraft;
  errors: FieldErrors<RouteFormValues>;
  coverageQuery: UseQueryResult<DerivedCoverage | null>;
  isSaving: boolean;
  updateValues(changes: Partial<RouteFormValues>): void;
  /** Moves the typed codes into the airport list. Resolves with whether all of them were added. */
  addTypedCodes(): Promise<boolean>;
  submitForm(callbacks: { onSaved(): void; onInvalid(invalidFields: string[]): void }): Promise<void>;
}

export function useRouteForm({ savedRoute, initialValues }: RouteFormSource): RouteFormState {
  const form = useForm<RouteFormValues, unknown, RouteDraft>({
    defaultValues: initialValues,
    resolver: zodResolver(routeFormSchema),
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const values = useWatch({
    control: form.control,
    compute: (currentValues: RouteFormValues) => currentValues,
  });
  const draft = convertToDraft(values);
  const coverageQuery = useRouteCoverage(draft, savedRoute);
  const saveMutation = useSaveRoute();
  const codesMutation = useServiceMutation(addAirportCodes, "Couldn't read the airport database. Try again.");
  // Browsing the types of a new, empty route enters nothing that could be lost.
  const unchangedValues = savedRoute ? initialValues : { ...initialValues, type: values.type };
  const markSaved = useDiscardConfirmation(!isEqual(values, unchangedValues));

  function updateValues(changes: Partial<RouteFormValues>): void {
    form.setValues(changes);
    form.clearErrors(['codesText', 'drawing']);
    if (isSubmitted) void form.trigger();
  }

  async function addTypedCodes(): Promise<boolean> {
    const { listedAirports, codesText } = form.getValues();
    // The mutation reports its own failure in a toast.
    const result = await codesMutation.mutateAsync({ listedAirports, codesText }).catch(() => null);
    if (!result) return false;
    form.setValues(result.values);
    if (isSubmitted) await form.trigger();
    if (result.errorMessage) form.setError('codesText', { message: result.errorMessage });
    return !result.errorMessage;
  }

  const submitForm: RouteFormState['submitForm'] = async ({ onSaved, onInvalid }) => {
    const hasTypedCodes = values.type === 'airportList' && values.codesText !== '';
    if (hasTypedCodes && !(await addTypedCodes())) return onInvalid(['codesText']);

    // The schema cannot tell that a drawn area has no airport and that all of its FIRs were removed.
    if (values.type === 'mapArea' && coverageQuery.data && isCoverageEmpty(coverageQuery.data)) {
      form.setError('drawing', { message: EMPTY_COVERAGE_MESSAGE });
      return onInvalid(['drawing']);
    }

    function closeForm(): void {
      markSaved();
      onSaved();
    }
    await form.handleSubmit(
      (validDraft) =>
        saveMutation.mutate({ draft: validDraft, routeId: savedRoute?.id }, { onSuccess: closeForm }),
      (fieldErrors) => onInvalid(Object.keys(fieldErrors)),
    )();
  };

  const isSaving = isSubmitting || saveMutation.isPending || saveMutation.isSuccess;
  return { values, draft, errors, coverageQuery, isSaving, updateValues, addTypedCodes, submitForm };
}
