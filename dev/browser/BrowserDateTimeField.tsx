import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { DateTimeFieldProps } from '@/components/platformComponents';
import { DateTimeFrame } from '@/components/ui/DateTimeFrame';
import { useTheme } from '@/contexts/theme';
import { formatUtcDate } from '@/domain/time/formatTime';
import { getUtcDayStart } from '@/domain/time/time';

const PILL_CLASSES = 'relative rounded-xl bg-track px-3 py-2 focus-within:text-accent';

interface ClockSelectProps {
  label: string;
  value: number;
  optionCount: number;
  onChange(value: number): void;
}

function ClockSelect({ label, value, optionCount, onChange }: ClockSelectProps): ReactNode {
  return (
    <select
      aria-label={label}
      className="cursor-pointer appearance-none bg-transparent text-center"
      value={value}
      onChange={({ target }) => onChange(Number(target.value))}
    >
      {range(optionCount).map((option) => (
        <option key={option} value={option} className="bg-solid">
          {String(option).padStart(2, '0')}
        </option>
      ))}
    </select>
  );
}

/** Imitates the compact iOS picker. A time input would follow the browser's locale, often a 12-hour clock. */
export function BrowserDateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const { scheme } = useTheme();
  const timeOfDayMs = value - getUtcDayStart(value);
  return (
    <DateTimeFrame label={label}>
      <div className="flex gap-1.5 font-label text-[15px] text-primary" style={{ colorScheme: scheme }}>
        <div className={PILL_CLASSES}>
          {formatUtcDate(value)}
          <input
            type="date"
            aria-label={`${label} date`}
            className="absolute inset-0 w-full cursor-pointer opacity-0"
            value={new Date(value).toISOString().slice(0, 'YYYY-MM-DD'.length)}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
            onChange={({ target }) => {
              if (target.value) onChange(target.valueAsNumber + timeOfDayMs);
            }}
          />
        </div>
        <div className={PILL_CLASSES}>
          <ClockSelect
            label={`${label} hour`}
            value={new Date(value).getUTCHours()}
            optionCount={24}
            onChange={(hour) => onChange(new Date(value).setUTCHours(hour))}
          />
          :
          <ClockSelect
            label={`${label} minute`}
            value={new Date(value).getUTCMinutes()}
            optionCount={60}
            onChange={(minute) => onChange(new Date(value).setUTCMinutes(minute))}
          />
        </div>
      </div>
    </DateTimeFrame>
  );
}
