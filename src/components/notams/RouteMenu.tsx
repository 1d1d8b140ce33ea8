import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { describeRoute } from '@/domain/route/describeRoute';
import type { Route } from '@/domain/route/route';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useDeleteRoute } from '@/hooks/routes/useDeleteRoute';
import { useReverseRoute } from '@/hooks/routes/useReverseRoute';

interface RouteMenuProps {
  route: Route;
  onShare(): void;
  onSelect(): void;
}

/** The header button and the menu that it opens. */
export function RouteMenu({ route, onShare, onSelect }: RouteMenuProps): ReactNode {
  const navigation = useNavigation();
  const { refreshRoutes } = useRefresh();
  const reverseRoute = useReverseRoute();
  const deleteRoute = useDeleteRoute();
  const [isVisible, setIsVisible] = useState(false);
  const routeId = route.id;

  async function deleteAndLeave(): Promise<void> {
    if (await deleteRoute(route)) navigation.goBack();
  }

  const actions = compact<SheetAction | false>([
    { title: 'Refresh', icon: 'refresh', onPress: () => void refreshRoutes({ routeIds: [routeId] }) },
    {
      title: 'Changes',
      icon: 'sparkles-outline',
      onPress: () => navigation.navigate('Changes', { routeId }),
    },
    { title: 'Share briefing', icon: 'share-outline', onPress: onShare },
    { title: 'Select NOTAMs', icon: 'checkmark-circle-outline', onPress: onSelect },
    {
      title: 'Edit route',
      icon: 'create-outline',
      onPress: () => navigation.navigate('RouteForm', { routeId }),
    },
    route.geometry.type === 'flightpath' && {
      title: 'Reverse route',
      icon: 'swap-horizontal',
      onPress: () => reverseRoute(routeId),
    },
    {
      title: 'Delete route',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void deleteAndLeave(),
    },
  ]);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Route menu"
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={route.name}
        subtitle={describeRoute(route)}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
