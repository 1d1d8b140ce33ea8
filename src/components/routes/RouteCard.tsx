import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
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
import type { Timestamp } from '@/domain/time/time';
import { useRefreshProgress } from '@/hooks/refresh/useRefreshProgress';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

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

/** Puts `trailing` at the end of the line, or below it when the text is large. */
function CardLine({ trailing, children }: PropsWithChildren<{ trailing: ReactNode }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'flex-col gap-1' : 'flex-row gap-2'}>
      <View className={hasLargeText ? 'flex-none' : 'flex-1'}>{children}</View>
      <View className={hasLargeText ? 'flex-row items-baseline gap-2' : 'flex-col items-end justify-center'}>
        {trailing}
      </View>
    </View>
  );
}

export interface RouteCardProps {
  summary: RouteSummary;
  now: Timestamp;
  isDragged: boolean;
  onDragStart(): void;
  onOpenMenu(routeId: string): void;
}

export function RouteCard({ summary, now, isDragged, onDragStart, onOpenMenu }: RouteCardProps): ReactNode {
  const navigation = useNavigation();
  const { route, locations } = summary;
  const status = getRouteStatus(summary, {
    now,
    isOnline: useIsOnline(),
    progress: useRefreshProgress(locations),
  });
  const { icon, gradient } = ROUTE_APPEARANCES[route.geometry.type];
  const count = (
    <>
      <Text variant="heading" tone={status.countLabel ? 'primary' : 'secondary'}>
        {status.countLabel ?? '–'}
      </Text>
      <Text variant="footnote" tone="secondary">
        {status.countCaption}
      </Text>
    </>
  );
  const age = (
    <Text variant="caption" tone="secondary" className="mt-auto py-0.5">
      {status.ageLabel}
    </Text>
  );

  return (
    <View className={isDragged ? 'rounded-card border border-accent bg-solid' : CARD_CLASSES}>
      <Touchable
        accessibilityLabel={getAccessibilityLabel(route, status)}
        onPress={() => navigation.navigate('RouteNotams', { routeId: route.id })}
        onLongPress={onDragStart}
        delayLongPress={DRAG_DELAY_MS}
        className="gap-3 p-4"
      >
        <CardLine trailing={count}>
          <View className="flex-row items-center gap-3">
            <GradientTile icon={icon} gradient={gradient} />
            <View className="flex-1 gap-0.5">
              <Text variant="headline">{route.name}</Text>
              <Text variant="code" tone="secondary" className="tracking-[-0.4px]">
                {describeRoute(route).replace(' nm', `${NO_BREAK_SPACE}nm`)}
              </Text>
            </View>
          </View>
        </CardLine>
        <View className="pr-8">
          <CardLine trailing={age}>
            <View className="flex-row flex-wrap gap-1.5">
              {status.badges.map(({ kind, label }) => (
                <Badge key={label} label={label} {...BADGE_APPEARANCES[kind]} />
              ))}
            </View>
          </CardLine>
        </View>
      </Touchable>
      <View className="absolute bottom-[5px] right-1">
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          tone="secondary"
          accessibilityLabel={`Options for ${route.name}`}
          onPress={() => onOpenMenu(route.id)}
        />
      </View>
    </View>
  );
}
