import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useDeleteRoute } from '@/hooks/routes/useDeleteRoute';

import { RouteCard, type RouteCardProps } from './RouteCard';

/** Memoized, so that each location of a refresh renders only the routes that contain it. */
export const RouteListRow = memo(function RouteListRow(props: RouteCardProps): ReactNode {
  const { route } = props.summary;
  const deleteRoute = useDeleteRoute();
  return (
    <View className="pb-3">
      <SwipeToDelete
        label="Delete"
        accessibilityLabel={`Delete ${route.name}`}
        onDelete={() => void deleteRoute(route)}
      >
        <RouteCard {...props} />
      </SwipeToDelete>
    </View>
  );
});
