import { formatEnd, formatStart, type ValidityOptions } from '@/domain/list/validity';
import { formatLimits } from '@/domain/notam/limits';
import type { Notam } from '@/domain/notam/notam';

interface FieldChange {
  label: string;
  previousValue: string;
  currentValue: string;
}

const FIELD_FORMATTERS: Record<string, (notam: Notam, options: ValidityOptions) => string | null> = {
  Start: formatStart,
  End: formatEnd,
  Schedule: (notam) => notam.schedule,
  Limits: formatLimits,
};

/** The fields outside the text that differ between a NOTAM and its replacement. */
export function findFieldChanges(previous: Notam, current: Notam, options: ValidityOptions): FieldChange[] {
  return Object.entries(FIELD_FORMATTERS)
    .map(([label, formatField]) => ({
      label,
      previousValue: formatField(previous, options) ?? 'None',
      currentValue: formatField(current, options) ?? 'None',
    }))
    .filter(({ previousValue, currentValue }) => previousValue !== currentValue);
}
