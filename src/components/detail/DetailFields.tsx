import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { listDetailFields } from '@/domain/list/detailFields';
import type { FetchState, NamedLocation } from '@/domain/location/location';
import { describeFreshness } from '@/domain/location/locationStatus';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';
import { useLocationNames } from '@/hooks/airports/useLocationNames';
import { useLocalTimeZone } from '@/hooks/notams/useLocalTimeZone';

interface DetailFieldsProps {
  notam: Notam;
  location: NamedLocation & FetchState;
  now: Timestamp;
}

export function DetailFields({ notam, location, now }: DetailFieldsProps): ReactNode {
  const timeZone = useLocalTimeZone(location);
  const [fir] = useLocationNames('fir', compact([notam.firId]));
  const fields = listDetailFields(notam, { location, firName: fir?.name ?? null, timeZone, now });

  return (
    <Section
      title="Details"
      detail={location.fetchedAt === null ? undefined : describeFreshness([location], now)}
    >
      <RowGroup>
        {fields.map(({ label, value, notes }) => (
          <View key={label} accessible className="flex-row gap-4 py-3">
            <Text variant="label" tone="secondary" className="max-w-[45%]">
              {label}
            </Text>
            <View className="flex-1">
              <Text variant="label" selectable className="text-right">
                {value}
              </Text>
              {notes.map((note) => (
                <Text key={note} variant="caption" tone="secondary" className="text-right">
                  {note}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
