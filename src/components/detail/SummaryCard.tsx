import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  CATEGORY_ICONS,
  getColorSeverity,
  getStatusBadge,
  SEVERITY_TONES,
} from '@/components/notams/notamAppearance';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import { CATEGORY_LABELS, SEVERITY_LABELS } from '@/domain/list/labels';
import { describeWithdrawal } from '@/domain/list/statusLabel';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';

import { WeekBar } from './WeekBar';

export function SummaryCard({ notam, now }: { notam: Notam; now: Timestamp }): ReactNode {
  const withdrawalMessage = describeWithdrawal(notam);
  const colorSeverity = getColorSeverity(notam, now);
  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row gap-3.5">
        <GradientTile icon={CATEGORY_ICONS[notam.category]} gradient={colorSeverity} size={52} />
        <View className="flex-1 justify-center">
          <Text variant="heading" selectable>
            {notam.summary}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={SEVERITY_LABELS[notam.severity]} tone={SEVERITY_TONES[colorSeverity]} />
        <Badge label={CATEGORY_LABELS[notam.category]} />
        <Badge {...getStatusBadge(notam, now)} />
      </View>
      {withdrawalMessage ? (
        <Banner icon="warning" message={withdrawalMessage} />
      ) : (
        <WeekBar notam={notam} now={now} />
      )}
    </Card>
  );
}
