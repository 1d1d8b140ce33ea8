import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServiceMutation } from '@/hooks/useServiceMutation';
import { markRouteViewed } from '@/services/routes/routeActions';

/**
 * Clears the route's new dots when its screen is removed. A screen opened on top of it leaves them.
 * `isRemovalPrevented` is needed because `beforeRemove` also fires for a removal that another listener prevents.
 */
export function useMarkViewedOnLeave(
  routeId: string,
  { isRemovalPrevented }: { isRemovalPrevented: boolean },
): void {
  const navigation = useNavigation();
  const { mutate } = useServiceMutation(markRouteViewed, "Couldn't mark the route as read.");
  useEffect(() => {
    if (isRemovalPrevented) return undefined;
    return navigation.addListener('beforeRemove', () => mutate(routeId));
  }, [navigation, mutate, routeId, isRemovalPrevented]);
}
