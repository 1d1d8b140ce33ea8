import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { CARD_CLASSES } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import type { RouteSummary } from '@/domain/briefing/routeSummary';
import { describeRoute } from '@/domain/route/describeRoute';
import type { Route } from '@/domain/route/route';
import { getRouteStatus, type RouteBadge, type RouteStatus } from '@/domain/route/routeStatus';
import { useRefreshProgress } from '@/hooks/refresh/useRefreshProgress';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { ROUTE_APPEARANCES } from './routeAppearance';

const BADGE_APPEARANCES: Record<RouteBadge['kind'], Omit<BadgeProps, 'label'>> = {
  new: { tone: 'accent' },
  closure: { tone: 'critical', icon: 'close-circle' },
  loading: { tone: 'secondary', icon: 'sync' },
  offline: { tone: 'caution', icon: 'cloud-offline' },
  failed: { tone: 'caution', icon: 'warning' },
  stale: { tone: 'caution', icon: 'time' },
  unchanged: { tone: 'secondary' },
};

const DRAG_DELAY_MS = 300;
const NO_BREAK_SPACE = '\u00a0';

function getAccessibilityLabel(
  route: Route,
  { countLabel, countCaption, badges, ageLabel }: RouteStatus,
): string {
  return compact([
    route.name,
    ROUTE_APPEARANCES[route.geometry.type].label,
    describeRoute(route),
    compact([countLabel, countCaption]).join(' '),
    ...badges.map(({ label }) => label),
    ageLabel && `updated ${ageLabel}`,
  ]).join(', ');
}

interface RouteCardProps {
  summary: RouteSummary;
  isDragged: boolean;
  onDragStart(): void;
  onOpenMenu(): void;
}

export function RouteCard({ summary, isDragged, onDragStart, onOpenMenu }: RouteCardProps): ReactNode {
  const navigation = useNavigation();
  const { route, locations } = summary;
  const status = getRouteStatus(summary, {
    now: useNow(),
    isOnline: useIsOnline(),
    progress: useRefreshProgress(locations),
  });
  const { icon, gradient } = ROUTE_APPEARANCES[route.geometry.type];

  return (
    <View className={isDragged ? 'rounded-card border border-accent bg-solid' : CARD_CLASSES}>
      <Touchable
        accessibilityLabel={getAccessibilityLabel(route, status)}
        onPress={() => navigation.navigate('RouteNotams', { routeId: route.id })}
        onLongPress={onDragStart}
        delayLongPress={DRAG_DELAY_MS}
        className="gap-3 p-4"
      >
        <View className="flex-row items-center gap-3">
          <GradientTile icon={icon} gradient={gradient} />
          <View className="flex-1">
            <View className="flex-row items-center gap-3">
              <Text variant="headline" numberOfLines={3} className="flex-1">
                {route.name}
              </Text>
              <Text variant="heading" tone={status.countLabel ? 'primary' : 'secondary'}>
                {status.countLabel ?? '–'}
              </Text>
            </View>
            <View className="flex-row items-baseline gap-2">
              <Text variant="code" tone="secondary" className="flex-1 tracking-[-0.4px]">
                {describeRoute(route).replace(' nm', `${NO_BREAK_SPACE}nm`)}
              </Text>
              <Text variant="footnote" tone="secondary">
                {status.countCaption}
              </Text>
            </View>
          </View>
        </View>
        <View className="flex-row items-end gap-2 pr-8">
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            {status.badges.map(({ kind, label }) => (
              <Badge key={label} label={label} {...BADGE_APPEARANCES[kind]} />
            ))}
          </View>
          <Text variant="caption" tone="secondary" className="py-0.5">
            {status.ageLabel}
          </Text>
        </View>
      </Touchable>
      <View className="absolute bottom-[5px] right-1">
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          tone="secondary"
          accessibilityLabel={`Options for ${route.name}`}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
