import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/notams/notamAppearance';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { formatUpcomingTime } from '@/domain/alert/alertOverview';
import { SEVERITY_LABELS } from '@/domain/list/labels';
import type { Notam } from '@/domain/notam/notam';
import { formatNotamTitle } from '@/domain/share/notamText';
import { formatCount } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

const PAGE_SIZE = 15;

function UpcomingRow({ notam, now }: { notam: Notam; now: Timestamp }): ReactNode {
  const navigation = useNavigation();
  const subtitle = `${formatNotamTitle(notam)} · ${formatUpcomingTime(notam.effectiveStart, now)}`;
  return (
    <Touchable
      accessibilityLabel={`${notam.summary}, ${SEVERITY_LABELS[notam.severity]}, ${subtitle}`}
      onPress={() => navigation.navigate('NotamDetail', { notamKey: notam.key })}
      className="min-h-[58px] flex-row items-center gap-3 py-2.5"
    >
      <GradientTile icon={CATEGORY_ICONS[notam.category]} gradient={notam.severity} size={36} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {notam.summary}
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

export function UpcomingNotams({ notams, now }: { notams: Notam[]; now: Timestamp }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const remainingCount = notams.length - visibleCount;

  return (
    <Section title="Coming up" detail={formatCount(notams.length, 'NOTAM')}>
      <RowGroup>
        {notams.slice(0, visibleCount).map((notam) => (
          <UpcomingRow key={notam.key} notam={notam} now={now} />
        ))}
        {remainingCount > 0 && (
          <Button
            variant="link"
            icon="chevron-down"
            label={`Show later ones (${remainingCount})`}
            className="my-1"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
