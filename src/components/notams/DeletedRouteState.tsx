import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/Screen';

export function DeletedRouteState(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="trash"
        gradient="information"
        title="This route was deleted"
        message="Your bookmarks and alerts are kept."
        action={{
          label: 'Back to routes',
          onPress: () => navigation.navigate('Routes', undefined, { pop: true }),
        }}
      />
    </ScrollContent>
  );
}
