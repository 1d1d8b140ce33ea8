import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServiceMutation } from '@/hooks/useServiceMutation';
import { markRouteViewed } from '@/services/routes/routeActions';

/** Clears the route's new dots when its screen is removed. A screen opened on top of it leaves them. */
export function useMarkViewedOnLeave(routeId: string): void {
  const navigation = useNavigation();
  const { mutate } = useServiceMutation(markRouteViewed, "Couldn't mark the route as read.");
  useEffect(
    () => navigation.addListener('beforeRemove', () => mutate(routeId)),
    [navigation, mutate, routeId],
  );
}
