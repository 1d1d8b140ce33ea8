import type { ReactNode } from 'react';

import { usePlatformComponents } from '@/components/platformComponents';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/SectionLabel';
import { MS_PER_HOUR, type Timestamp } from '@/domain/time/time';
import { useClockTime } from '@/hooks/useNow';
import { syncAlerts } from '@/services/alerts/syncAlerts';

import type { SectionProps } from './sectionProps';

const STEP_HOURS = [1, 6, 24];

export function ClockSection({ controls, runAction }: SectionProps): ReactNode {
  const { DateTimeField } = usePlatformComponents();
  const now = useClockTime();

  function setClock(nextNow: Timestamp): void {
    controls.clock.setNow(nextNow);
    // A phone delivers notifications by system time, so the sync posts the alerts that the jump made due.
    runAction(() => syncAlerts(controls.context));
  }

  return (
    <Section title="Clock">
      <DateTimeField label="Now" value={now} onChange={setClock} />
      <ChipGroup>
        {STEP_HOURS.map((hourCount) => (
          <Chip
            key={hourCount}
            label={`+${hourCount} h`}
            onPress={() => setClock(controls.clock.getNow() + hourCount * MS_PER_HOUR)}
          />
        ))}
        <Chip label="System time" onPress={() => setClock(Date.now())} />
      </ChipGroup>
    </Section>
  );
}
