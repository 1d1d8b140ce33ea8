import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { describeRoute } from '@/domain/route/describeRoute';
import type { Route } from '@/domain/route/route';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useDeleteRoute } from '@/hooks/routes/useDeleteRoute';
import { useReverseRoute } from '@/hooks/routes/useReverseRoute';

interface RouteOptionsSheetProps {
  route: Route;
  isVisible: boolean;
  onClose(): void;
  /** Actions on the route's NOTAMs, listed after Refresh. */
  briefingActions?: SheetAction[];
  /** Each move is listed only when its callback is given. */
  onMoveUp?(): void;
  onMoveDown?(): void;
  onDeleted?(): void;
}

/** Includes an alternative to each gesture of the list: pull, drag and swipe. */
export function RouteOptionsSheet({
  route,
  briefingActions = [],
  onMoveUp,
  onMoveDown,
  onDeleted,
  ...sheetProps
}: RouteOptionsSheetProps): ReactNode {
  const navigation = useNavigation();
  const { refreshRoutes } = useRefresh();
  const reverseRoute = useReverseRoute();
  const deleteRoute = useDeleteRoute();
  const isFlightPath = route.geometry.type === 'flightpath';

  async function requestDeletion(): Promise<void> {
    if (await deleteRoute(route)) onDeleted?.();
  }

  const actions = compact<SheetAction | false | undefined>([
    { title: 'Refresh', icon: 'refresh', onPress: () => void refreshRoutes({ routeIds: [route.id] }) },
    ...briefingActions,
    {
      title: 'Edit route',
      icon: 'create-outline',
      onPress: () => navigation.navigate('RouteForm', { routeId: route.id }),
    },
    isFlightPath && {
      title: 'Reverse route',
      icon: 'swap-horizontal',
      onPress: () => reverseRoute(route.id),
    },
    onMoveUp && { title: 'Move up', icon: 'arrow-up', onPress: onMoveUp },
    onMoveDown && { title: 'Move down', icon: 'arrow-down', onPress: onMoveDown },
    {
      title: 'Delete route',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void requestDeletion(),
    },
  ]);
  return <ActionSheet {...sheetProps} title={route.name} subtitle={describeRoute(route)} actions={actions} />;
}
