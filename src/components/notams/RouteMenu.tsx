import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { RouteOptionsSheet } from '@/components/routes/RouteOptionsSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Route } from '@/domain/route/route';

interface RouteMenuProps {
  route: Route;
  onShare(): void;
  onSelect(): void;
}

/** The header button and the menu that it opens. */
export function RouteMenu({ route, onShare, onSelect }: RouteMenuProps): ReactNode {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);

  const briefingActions: SheetAction[] = [
    {
      title: 'Changes',
      icon: 'sparkles-outline',
      onPress: () => navigation.navigate('Changes', { routeId: route.id }),
    },
    { title: 'Share briefing', icon: 'share-outline', onPress: onShare },
    { title: 'Select NOTAMs', icon: 'checkmark-circle-outline', onPress: onSelect },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Route menu"
        onPress={() => setIsVisible(true)}
      />
      <RouteOptionsSheet
        route={route}
        isVisible={isVisible}
        briefingActions={briefingActions}
        onClose={() => setIsVisible(false)}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
