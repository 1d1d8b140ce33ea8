import type { Notam } from '@/domain/notam/notam';
import { describeSaveFailure } from '@/domain/text/storageMessages';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { toggleBookmark } from '@/services/bookmarks/toggleBookmark';

export function useToggleBookmark(): (notam: Notam) => void {
  return useServiceMutation(toggleBookmark, describeSaveFailure('the bookmark')).mutate;
}
