import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { IconTile } from '@/components/ui/Tile';
import { MAX_LEAD_HOURS, MIN_LEAD_HOURS } from '@/domain/alert/alertRule';
import { getAlertTime } from '@/domain/alert/scheduledAlert';
import { formatUtcTime, formatUtcWeekday } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

const PRESETS = [1, 2, 6, 12, 24, 48].map((value) => ({ value, label: `${value} h` }));
/** A Wednesday at 22:00Z. Only its weekday and time are shown. */
const EXAMPLE_START = Date.UTC(2025, 0, 1, 22);

function TimelinePoint({ icon, label, time }: { icon: IconName; label: string; time: Timestamp }): ReactNode {
  return (
    <View accessible className="flex-1 items-center">
      <IconTile icon={icon} />
      <Text variant="codeBold" className="mt-1.5 text-center">
        {formatUtcWeekday(time)} {formatUtcTime(time)}
      </Text>
      <Text variant="footnote" tone="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

function LeadTimeExample({ leadHours }: { leadHours: number }): ReactNode {
  return (
    <Section title="For example">
      <Card className="gap-3.5 p-4">
        <View className="flex-row">
          <View className="absolute inset-x-[25%] top-[17px] mx-7 h-0.5 rounded-full bg-accent" />
          <TimelinePoint
            icon="notifications"
            label="You're told"
            time={getAlertTime(EXAMPLE_START, leadHours)}
          />
          <TimelinePoint icon="flag" label="NOTAM starts" time={EXAMPLE_START} />
        </View>
        <View className="h-px bg-stroke" />
        <Text variant="caption" tone="secondary">
          {
            "You're told straight away about a NOTAM that starts sooner. One with a daily schedule alerts you once, not every day."
          }
        </Text>
      </Card>
    </Section>
  );
}

interface LeadTimeFieldProps {
  value: number;
  errorMessage: string | undefined;
  onChange(leadHours: number): void;
}

export function LeadTimeField({ value, errorMessage, onChange }: LeadTimeFieldProps): ReactNode {
  return (
    <>
      <Section title="Lead time">
        <Card className="gap-3.5 p-4">
          <Stepper
            name="lead time"
            value={value}
            valueLabel={`${value} h before`}
            minimum={MIN_LEAD_HOURS}
            maximum={MAX_LEAD_HOURS}
            onChange={onChange}
          />
          <SegmentedControl
            accessibilityLabel="Common lead times"
            segments={PRESETS}
            value={value}
            onChange={onChange}
          />
        </Card>
        <FieldError message={errorMessage} />
      </Section>
      <LeadTimeExample leadHours={value} />
    </>
  );
}
