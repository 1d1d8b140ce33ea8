import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import type { NotificationTarget } from '@/ports/notifier';

import type { ScreenParams } from './screenParams';

type Destination = {
  [Name in keyof ScreenParams]: { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

function getDestination(target: NotificationTarget): Destination {
  switch (target.type) {
    case 'route':
      return { name: 'RouteNotams', params: { routeId: target.routeId } };
    case 'notam':
      return { name: 'NotamDetail', params: { notamKey: target.notamKey } };
    case 'notams':
      return { name: 'Lookup', params: { location: target.location, notamKeys: target.notamKeys } };
  }
}

/**
 * Opens the target of a tapped notification on top of the current screen, so an unsaved form is kept. Each
 * destination screen explains a target that no longer exists.
 */
export function useNotificationLinks(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.addResponseListener((target) => {
        const { name, params } = getDestination(target);
        navigation.dispatch(StackActions.push(name, params));
      }),
    [notifier, navigation],
  );
}
