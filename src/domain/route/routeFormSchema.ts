import { z } from 'zod';

import { convertToDraft, type RouteFormValues } from './routeFormValues';
import { routeDraftSchema } from './routeSchema';

/** The form field that shows the error of each geometry field. */
const FORM_FIELDS: Record<string, keyof RouteFormValues> = {
  departureIcao: 'departure',
  arrivalIcao: 'arrival',
  alternateIcaos: 'alternates',
  corridorNm: 'corridorText',
  centerIcao: 'center',
  radiusNm: 'radiusText',
  listedIcaos: 'listedAirports',
};

function getFormField(
  [draftField, geometryField]: PropertyKey[],
  values: RouteFormValues,
): keyof RouteFormValues {
  if (draftField === 'geometry' && values.type === 'mapArea') return 'drawing';
  return FORM_FIELDS[String(geometryField)] ?? 'name';
}

/** Applies `routeDraftSchema` to the form, and reports each error at the field that causes it. */
export const routeFormSchema = z.custom<RouteFormValues>().transform((values, context) => {
  const result = routeDraftSchema.safeParse(convertToDraft(values));
  if (result.success) return result.data;

  const issues = result.error.issues.map(({ path, message }) => ({
    field: getFormField(path, values),
    message,
  }));
  const geometryIssues = issues.filter(({ field }) => field !== 'name');
  // An untouched name is suggested once the geometry is complete, so the user need not be asked for it.
  const isNamePending = values.name === null && geometryIssues.length > 0;
  for (const { field, message } of isNamePending ? geometryIssues : issues) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
  return z.NEVER;
});
