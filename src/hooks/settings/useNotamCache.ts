import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/showToast';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { clearCachedNotams, loadStorageUsage, type StorageUsage } from '@/services/refresh/notamCache';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useStoredQuery({
    queryKey: ['storageUsage'],
    topics: ['notams', 'airports'],
    loadData: loadStorageUsage,
  });
}

/** `requestClearing` asks for confirmation first. */
export function useClearCachedNotams(): { isClearing: boolean; requestClearing(): Promise<void> } {
  const { dialogs } = useServices();
  const { mutate, isPending } = useServiceMutation(async (context) => {
    await clearCachedNotams(context);
    showToast('Cached NOTAMs cleared.', 'success');
  }, "Couldn't finish clearing the cached NOTAMs.");

  async function requestClearing(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Clear cached NOTAMs?',
      message:
        "You'll need a connection to read NOTAMs again. Your routes, bookmarks, alerts and settings are kept.",
      confirmLabel: 'Clear',
    });
    if (isConfirmed) mutate();
  }

  return { isClearing: isPending, requestClearing };
}
