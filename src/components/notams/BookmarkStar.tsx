import type { ReactNode } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { Notam } from '@/domain/notam/notam';
import { useIsBookmarked } from '@/hooks/bookmarks/useIsBookmarked';
import { useToggleBookmark } from '@/hooks/bookmarks/useToggleBookmark';

interface BookmarkButton {
  isBookmarked: boolean;
  actionLabel: string;
  icon: IconName;
  onPress(): void;
}

export function useBookmarkButton(notam: Notam): BookmarkButton {
  const isBookmarked = useIsBookmarked(notam.key);
  const toggleBookmark = useToggleBookmark();
  return {
    isBookmarked,
    actionLabel: isBookmarked ? 'Remove bookmark' : 'Bookmark',
    icon: isBookmarked ? 'star' : 'star-outline',
    onPress() {
      playHaptic('impact');
      toggleBookmark(notam);
    },
  };
}

/** Subscribes to its own bookmark, so that starring a NOTAM re-renders no other row. */
export function BookmarkStar({ notam }: { notam: Notam }): ReactNode {
  const { isBookmarked, actionLabel, icon, onPress } = useBookmarkButton(notam);
  return (
    <IconButton
      variant="plain"
      icon={icon}
      tone={isBookmarked ? 'accent' : 'secondary'}
      accessibilityLabel={`${actionLabel} ${notam.notamId}`}
      onPress={onPress}
    />
  );
}
