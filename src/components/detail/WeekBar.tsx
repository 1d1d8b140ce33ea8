import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SEVERITY_COLORS } from '@/constants/tokens';
import { type DayActivity, describeDayActivity, getWeekActivity } from '@/domain/list/weekActivity';
import type { Notam } from '@/domain/notam/notam';
import { formatUtcDate, formatUtcWeekday } from '@/domain/time/formatTime';
import { getUtcDayStart, MS_PER_DAY, type Timestamp } from '@/domain/time/time';

function getDayPercentage(durationMs: number): `${number}%` {
  return `${(durationMs / MS_PER_DAY) * 100}%`;
}

function describeDay(day: DayActivity, now: Timestamp): string {
  return `${formatUtcWeekday(day.dayStartAt)} ${formatUtcDate(day.dayStartAt, now)} · ${describeDayActivity(day)}`;
}

function DayTrack({ day, color, now }: { day: DayActivity; color: string; now: Timestamp }): ReactNode {
  return (
    <View className="justify-center">
      <View className="h-5 overflow-hidden rounded-md bg-track">
        {day.periods.map(({ startAt, endAt }) => (
          <View
            key={startAt}
            className="absolute inset-y-0 min-w-0.5"
            style={{
              left: getDayPercentage(startAt - day.dayStartAt),
              width: getDayPercentage(endAt - startAt),
              backgroundColor: color,
            }}
          />
        ))}
      </View>
      {day.dayStartAt === getUtcDayStart(now) && (
        <View
          className="absolute -ml-px h-7 w-0.5 rounded-full bg-primary"
          style={{ left: getDayPercentage(now - day.dayStartAt) }}
        />
      )}
    </View>
  );
}

/** The active periods of the next seven UTC days. Pressing a day gives its times. */
export function WeekBar({ notam, now }: { notam: Notam; now: Timestamp }): ReactNode {
  const [selectedDayStartAt, setSelectedDayStartAt] = useState<Timestamp | null>(null);
  const days = getWeekActivity(notam, now);
  if (days === null) {
    return <Banner icon="help-circle" message="Its times couldn't be worked out. Read the text below." />;
  }
  const selectedDay =
    days.find((day) => day.dayStartAt === selectedDayStartAt) ?? days.find((day) => day.periods.length > 0);

  return (
    <View className="gap-1.5">
      <View
        role="radiogroup"
        accessibilityLabel="Active periods in the next seven days"
        className="-mx-0.5 flex-row"
      >
        {days.map((day) => (
          <Touchable
            key={day.dayStartAt}
            role="radio"
            aria-checked={day === selectedDay}
            accessibilityLabel={describeDay(day, now)}
            onPress={() => setSelectedDayStartAt(day.dayStartAt)}
            className="min-h-11 flex-1 gap-1.5 px-0.5 pt-1"
          >
            <DayTrack day={day} color={SEVERITY_COLORS[notam.severity]} now={now} />
            <Text
              variant={day === selectedDay ? 'badge' : 'footnote'}
              tone={day === selectedDay ? 'accent' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center"
            >
              {formatUtcWeekday(day.dayStartAt)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="caption" className="text-center">
        {selectedDay ? describeDay(selectedDay, now) : 'Not active in these seven days'}
      </Text>
    </View>
  );
}
