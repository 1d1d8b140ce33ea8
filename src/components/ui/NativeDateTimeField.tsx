import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import type { DateTimeFieldProps } from '@/components/platformComponents';
import { useTheme } from '@/contexts/theme';
import { formatUtcDate, formatUtcTime } from '@/domain/time/formatTime';

import { Chip } from './Chip';
import { DateTimeFrame } from './DateTimeFrame';

function IosPicker({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      timeZoneName="UTC"
      // This locale gives the 24-hour clock that UTC times use.
      locale="en-GB"
      themeVariant={scheme}
      accentColor={colors.accent}
      value={new Date(value)}
      onValueChange={(_, date) => onChange(date.getTime())}
    />
  );
}

/** Android has no combined picker, so the date and the time each open their own dialog. */
function AndroidPicker({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const parts = [
    { mode: 'date', text: formatUtcDate(value) },
    { mode: 'time', text: formatUtcTime(value) },
  ] as const;

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      timeZoneName: 'UTC',
      value: new Date(value),
      onValueChange: (_, date) => onChange(date.getTime()),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {parts.map(({ mode, text }) => (
        <Chip
          key={mode}
          label={text}
          accessibilityLabel={`${label} ${mode}, ${text}`}
          onPress={() => openDialog(mode)}
        />
      ))}
    </View>
  );
}

export function NativeDateTimeField(props: DateTimeFieldProps): ReactNode {
  return (
    <DateTimeFrame label={props.label}>
      {Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />}
    </DateTimeFrame>
  );
}
