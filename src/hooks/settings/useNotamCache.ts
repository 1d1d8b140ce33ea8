import type { UseQueryResult } from '@tanstack/react-query';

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

/** The returned function asks for confirmation first. */
export function useClearCachedNotams(): () => void {
  return useServiceMutation(async (context) => {
    const isConfirmed = await context.dialogs.requestConfirmation({
      title: 'Clear cached NOTAMs?',
      message:
        "You'll need a connection to read NOTAMs again. Your routes, bookmarks, alerts and settings are kept.",
      confirmLabel: 'Clear',
    });
    if (!isConfirmed) return;
    await clearCachedNotams(context);
    showToast('Cached NOTAMs cleared.', 'success');
  }, "Couldn't finish clearing the cached NOTAMs.").mutate;
}
