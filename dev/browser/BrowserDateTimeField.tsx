import type { ReactNode } from 'react';

import type { DateTimeFieldProps } from '@/components/platformComponents';
import { DateTimeFrame } from '@/components/ui/DateTimeFrame';
import { useTheme } from '@/contexts/theme';

export function BrowserDateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <DateTimeFrame label={label}>
      <input
        type="datetime-local"
        aria-label={label}
        className="rounded-xl bg-track px-2.5 py-2 font-label text-[14px] text-primary"
        style={{ colorScheme: scheme }}
        value={new Date(value).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length)}
        onChange={({ target }) => {
          if (target.value) onChange(Date.parse(`${target.value}Z`));
        }}
      />
    </DateTimeFrame>
  );
}
