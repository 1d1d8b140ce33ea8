import { useServices } from '@/contexts/services';
import type { Route } from '@/domain/route/route';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { deleteRoute } from '@/services/routes/routeActions';

/** The returned function asks for confirmation, and resolves with whether the route was deleted. */
export function useDeleteRoute(): (route: Pick<Route, 'id' | 'name'>) => Promise<boolean> {
  const { dialogs } = useServices();
  const { mutateAsync } = useServiceMutation(deleteRoute, "Couldn't delete the route. Try again.");

  return async ({ id, name }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'Your bookmarks and alerts are kept.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return false;
    // The mutation reports its own failure in a toast.
    return mutateAsync(id).then(
      () => true,
      () => false,
    );
  };
}
