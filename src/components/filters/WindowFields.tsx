import type { ReactNode } from 'react';

import { usePlatformComponents } from '@/components/platformComponents';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/SectionLabel';
import { FieldError } from '@/components/ui/TextField';
import type { Filter } from '@/domain/filter/filter';
import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '@/domain/time/time';

const PRESET_HOURS = [6, 12, 24, 48];
const NO_WINDOW = { windowHours: null, windowStartAt: null, windowEndAt: null };

interface WindowFieldsProps {
  filter: Filter;
  now: Timestamp;
  errorMessage?: string;
  onChange(changes: Partial<Filter>): void;
}

/** Pressing the selected chip removes the window. */
export function WindowFields({ filter, now, errorMessage, onChange }: WindowFieldsProps): ReactNode {
  const { DateTimeField } = usePlatformComponents();
  const { windowHours, windowStartAt, windowEndAt } = filter;
  const isCustom = windowStartAt !== null && windowEndAt !== null;

  function toggleCustomWindow(): void {
    const startAt = now - (now % MS_PER_MINUTE);
    onChange(
      isCustom ? NO_WINDOW : { windowHours: null, windowStartAt: startAt, windowEndAt: startAt + MS_PER_DAY },
    );
  }

  return (
    <Section title={isCustom ? 'Starting between' : 'Starting in the next'}>
      <ChipGroup>
        {PRESET_HOURS.map((hours) => (
          <Chip
            key={hours}
            role="checkbox"
            label={`${hours} h`}
            isSelected={hours === windowHours}
            onPress={() => onChange({ ...NO_WINDOW, windowHours: hours === windowHours ? null : hours })}
          />
        ))}
        <Chip role="checkbox" label="Custom" isSelected={isCustom} onPress={toggleCustomWindow} />
      </ChipGroup>
      {isCustom && (
        <>
          <DateTimeField
            label="From"
            value={windowStartAt}
            onChange={(value) => onChange({ windowStartAt: value })}
          />
          <DateTimeField
            label="To"
            value={windowEndAt}
            onChange={(value) => onChange({ windowEndAt: value })}
          />
          <FieldError message={errorMessage} />
        </>
      )}
    </Section>
  );
}
