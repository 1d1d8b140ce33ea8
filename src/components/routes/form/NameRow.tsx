import type { ReactNode } from 'react';

import type { RouteFormState } from '@/hooks/routes/useRouteForm';

import { InputRow } from './InputRow';

export function NameRow({ form }: { form: RouteFormState }): ReactNode {
  return (
    <InputRow
      icon="text"
      label="Route name"
      placeholder={form.values.name === null ? 'Automatic, or type your own' : undefined}
      autoCapitalize="words"
      selectTextOnFocus={form.values.name === null}
      value={form.draft.name}
      onChangeText={(name) => form.updateValues({ name })}
      errorMessage={form.errors.name?.message}
    />
  );
}
