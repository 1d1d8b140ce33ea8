import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import { describeRouteChanges, findRouteChanges } from '@/domain/changes/routeChanges';
import type { Timestamp } from '@/domain/time/time';

/** Opens Changes. Renders nothing when the route is unchanged since it was last viewed. */
export function ChangesLink({ briefing, now }: { briefing: RouteBriefing; now: Timestamp }): ReactNode {
  const navigation = useNavigation();
  const description = useMemo(() => describeRouteChanges(findRouteChanges(briefing, now)), [briefing, now]);
  if (description === null) return null;

  return (
    <Touchable
      accessibilityLabel={`Changes: ${description}`}
      onPress={() => navigation.navigate('Changes', { routeId: briefing.route.id })}
      className="min-h-11 flex-row items-center gap-2 rounded-control bg-accent-soft py-2 pl-3.5 pr-2.5"
    >
      <Icon name="sparkles" size={16} />
      <Text variant="caption" className="flex-1">
        {description}
      </Text>
      <Text variant="control" tone="accent" className="-mr-1.5">
        Changes
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}
