import type { ReactNode } from 'react';

import { ActionPill } from '@/components/notams/ActionPill';
import { useBookmarkButton } from '@/components/notams/BookmarkStar';
import { useAlertAction } from '@/components/notams/useAlertAction';
import type { LocationId } from '@/domain/location/location';
import type { Notam } from '@/domain/notam/notam';
import { useShareNotam } from '@/hooks/notams/useShareNotam';

export function DetailActions({ notam, location }: { notam: Notam; location: LocationId }): ReactNode {
  const alertAction = useAlertAction(location);
  const shareNotam = useShareNotam();
  const { isBookmarked, actionLabel, icon, onPress } = useBookmarkButton(notam);

  return (
    <ActionPill
      actions={[
        { label: isBookmarked ? 'Bookmarked' : 'Bookmark', accessibilityLabel: actionLabel, icon, onPress },
        { label: 'Share', icon: 'share-outline', onPress: () => shareNotam(notam) },
        alertAction,
      ]}
    />
  );
}
