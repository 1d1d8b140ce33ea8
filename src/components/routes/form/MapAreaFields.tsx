import type { ReactNode } from 'react';

import { Row, RowGroup } from '@/components/ui/Row';
import { describeMapArea } from '@/domain/route/describeRoute';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';

import { FieldRow } from './FieldRow';
import { NameRow } from './NameRow';

export function MapAreaFields({ form, onDraw }: { form: RouteFormState; onDraw(): void }): ReactNode {
  const { drawing } = form.values;
  return (
    <RowGroup>
      <NameRow form={form} />
      <FieldRow errorMessage={form.errors.drawing?.message}>
        <Row
          icon="map-outline"
          title={drawing ? describeMapArea(drawing) : 'Draw on the map'}
          subtitle={drawing ? 'Edit on the map' : 'A line or a point, with a radius'}
          onPress={onDraw}
        />
      </FieldRow>
    </RowGroup>
  );
}
