import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetPanel } from '@/components/ui/SheetPanel';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import {
  applyFilter,
  findAlreadyInForce,
  getWindow,
  STATUS_FILTER_LABELS,
} from '@/domain/filter/applyFilter';
import { DEFAULT_FILTER, type Filter } from '@/domain/filter/filter';
import { filterSchema } from '@/domain/filter/filterSchema';
import { countByCategory } from '@/domain/filter/filterSummary';
import { CATEGORY_LABELS } from '@/domain/list/labels';
import { NOTAM_CATEGORIES } from '@/domain/notam/notam';
import { formatCount } from '@/domain/text/formatCount';
import { useSaveFilter } from '@/hooks/notams/useSaveFilter';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useNow } from '@/hooks/useNow';

import { NotamSearchField } from './NotamSearchField';
import { WindowFields } from './WindowFields';

const STATUS_SEGMENTS = filterSchema.shape.status.options.map((value) => ({
  value,
  label: STATUS_FILTER_LABELS[value],
}));

/** The filter is one field, because one control can change several of its properties. */
const formSchema = z.object({ filter: filterSchema });

export function FilterForm({ briefing, onClose }: { briefing: RouteBriefing; onClose(): void }): ReactNode {
  const { route, items } = briefing;
  const now = useNow();
  const saveFilter = useSaveFilter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { filter: route.filter },
    mode: 'onChange',
  });
  const { field } = useController({ control, name: 'filter' });
  const filter = field.value;
  const markSaved = useDiscardConfirmation(filter.text !== '' && filter.text !== route.filter.text);

  const categoryCounts = countByCategory(items, filter, now);
  const resultCount = applyFilter(items, filter, now).length;
  const inForceCount = findAlreadyInForce(items, { ...filter, includeInForce: false }, now).length;
  const hasWindow = getWindow(filter, now) !== null;

  function changeFilter(changes: Partial<Filter>): void {
    field.onChange({ ...filter, ...changes });
  }

  function saveAndClose(values: { filter: Filter }): void {
    saveFilter.mutate(
      { routeId: route.id, ...values },
      {
        onSuccess() {
          playHaptic('selection');
          markSaved();
          onClose();
        },
      },
    );
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button label="Reset" variant="secondary" onPress={() => saveAndClose({ filter: DEFAULT_FILTER })} />
      <Button
        label={`Apply · ${formatCount(resultCount, 'NOTAM')}`}
        isBusy={saveFilter.isPending}
        onPress={handleSubmit(saveAndClose)}
        className="flex-1"
      />
    </View>
  );

  return (
    <SheetPanel title="Filters" subtitle={`Saved for ${route.name}`} onClose={onClose} footer={footer}>
      <NotamSearchField value={filter.text} onChangeText={(text) => changeFilter({ text })} />
      <Section title="Categories">
        <ChipGroup>
          {NOTAM_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              label={CATEGORY_LABELS[category]}
              count={categoryCounts[category] ?? 0}
              isSelected={filter.categories.includes(category)}
              onPress={() => changeFilter({ categories: xor(filter.categories, [category]) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title="Status">
        <SegmentedControl
          accessibilityLabel="Status"
          segments={STATUS_SEGMENTS}
          value={filter.status}
          onChange={(status) => changeFilter({ status })}
        />
      </Section>
      <WindowFields
        filter={filter}
        now={now}
        errorMessage={formState.errors.filter?.windowEndAt?.message}
        onChange={changeFilter}
      />
      <RowGroup>
        {hasWindow && (
          <SwitchRow
            icon="time-outline"
            title="Include already in force"
            subtitle={`${formatCount(inForceCount, 'NOTAM')} started earlier`}
            value={filter.includeInForce}
            onValueChange={(includeInForce) => changeFilter({ includeInForce })}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          title="Hide expired"
          value={filter.hideExpired}
          onValueChange={(hideExpired) => changeFilter({ hideExpired })}
        />
      </RowGroup>
    </SheetPanel>
  );
}
