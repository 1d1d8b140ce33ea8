import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/tokens';
import {
  describeGroupCount,
  describeGroupTitle,
  describeGroupWarning,
  splitGroupTitle,
} from '@/domain/list/groupLabels';
import type { RowGroup } from '@/domain/list/rowGroups';
import type { Timestamp } from '@/domain/time/time';

import { getColorSeverity } from './notamAppearance';

interface GroupHeaderProps {
  group: RowGroup;
  isExpanded: boolean;
  /** The copy that stays at the top of the list, over the rows. */
  isSticky: boolean;
  now: Timestamp;
  onPress(): void;
  onScrollToTop(): void;
}

/** A collapsed group reports its new NOTAMs, and the critical ones that have not ended. */
function getBadges({ group, isExpanded, now }: GroupHeaderProps): BadgeProps[] {
  const warning = describeGroupWarning(group, now);
  const collapsedItems = isExpanded ? [] : group.shownEntries.map(({ item }) => item);
  const criticalCount = collapsedItems.filter(
    ({ notam }) => getColorSeverity(notam, now) === 'critical',
  ).length;
  const newCount = collapsedItems.filter(({ isNew }) => isNew).length;
  return compact<BadgeProps | false>([
    warning !== null && { label: warning, tone: 'caution', icon: 'warning' },
    criticalCount > 0 && { label: `${criticalCount} critical`, tone: 'critical' },
    newCount > 0 && { label: `${newCount} new`, tone: 'accent' },
  ]);
}

export function GroupHeader(props: GroupHeaderProps): ReactNode {
  const { group, isExpanded, isSticky, onPress, onScrollToTop } = props;
  const title = describeGroupTitle(group);
  const count = describeGroupCount(group);
  const badges = getBadges(props);

  const header = (
    <Touchable
      accessibilityLabel={compact([title, count, ...badges.map(({ label }) => label)]).join(', ')}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-11 justify-center gap-1.5 py-2"
    >
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <SectionLabel {...splitGroupTitle(group)} detail={count} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="secondary" />
      </View>
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pl-[11px]">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Touchable>
  );
  if (!isSticky) return header;

  return (
    <View
      className="mx-2 -mt-px flex-row rounded-control border border-stroke bg-solid pl-[11px]"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View className="flex-1 border-r border-stroke pr-2.5">{header}</View>
      <IconButton
        icon="arrow-up"
        variant="plain"
        accessibilityLabel="Go to the top"
        onPress={onScrollToTop}
      />
    </View>
  );
}
