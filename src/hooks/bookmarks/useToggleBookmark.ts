import type { Notam } from '@/domain/notam/notam';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { toggleBookmark } from '@/services/bookmarks/toggleBookmark';

export function useToggleBookmark(): (notam: Notam) => void {
  return useServiceMutation(
    toggleBookmark,
    "Couldn't save the bookmark. Check that your device has free storage.",
  ).mutate;
}
