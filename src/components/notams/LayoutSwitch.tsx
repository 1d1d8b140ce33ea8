import type { ReactNode } from 'react';

import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ListLayout } from '@/domain/settings/settings';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';

const LAYOUT_SEGMENTS: Segment<ListLayout>[] = [
  { value: 'grouped', label: 'Grouped' },
  { value: 'chronological', label: 'Chronological' },
  { value: 'compact', label: 'Compact' },
];

export function LayoutSwitch(): ReactNode {
  const saveSettings = useSaveSettings();
  return (
    <SegmentedControl
      accessibilityLabel="Layout"
      segments={LAYOUT_SEGMENTS}
      value={useSetting('listLayout')}
      onChange={(listLayout) => saveSettings({ listLayout })}
    />
  );
}
