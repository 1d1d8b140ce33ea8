import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Appearance } from '@/domain/settings/settings';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function DisplaySection(): ReactNode {
  const showLocalTime = useSetting('showLocalTime');
  const appearance = useSetting('appearance');
  const saveSettings = useSaveSettings();

  return (
    <Section title="Display">
      <RowGroup>
        <SwitchRow
          icon="time-outline"
          title="Local time"
          subtitle="For airport NOTAMs"
          value={showLocalTime}
          onValueChange={(value) => saveSettings({ showLocalTime: value })}
        />
        <View className="pb-3.5">
          <Row icon="moon-outline" title="Appearance" />
          <SegmentedControl
            accessibilityLabel="Appearance"
            segments={APPEARANCE_SEGMENTS}
            value={appearance}
            onChange={(value) => saveSettings({ appearance: value })}
          />
        </View>
      </RowGroup>
    </Section>
  );
}
