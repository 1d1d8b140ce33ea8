import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { SourceNote } from '@/components/briefing/SourceNote';
import { useListPadding } from '@/components/ui/Screen';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import type { Bookmark } from '@/domain/bookmark/bookmark';
import { getLocationKey } from '@/domain/list/groupItems';
import { describeWithdrawal } from '@/domain/list/statusLabel';
import { isLiveNotam } from '@/domain/refresh/withdrawal';
import { useToggleBookmark } from '@/hooks/bookmarks/useToggleBookmark';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useNow } from '@/hooks/useNow';

import { NotamCard } from './NotamCard';

/** A FlatList, because a recycled row would keep the swipe offset of the bookmark that it last showed. */
export function BookmarkList({ bookmarks }: { bookmarks: Bookmark[] }): ReactNode {
  const now = useNow();
  const padding = useListPadding();
  const toggleBookmark = useToggleBookmark();
  const { refreshLocations } = useRefresh();
  const liveLocations = uniqBy(
    bookmarks.filter(({ notam }) => isLiveNotam(notam, now)).map(({ location }) => location),
    getLocationKey,
  );

  return (
    <FlatList
      data={bookmarks}
      keyExtractor={({ notam }) => notam.key}
      contentContainerStyle={padding}
      ListHeaderComponent={
        liveLocations.length > 0 ? (
          <BriefingStatus locations={liveLocations} onRetry={() => void refreshLocations(liveLocations)} />
        ) : null
      }
      ListFooterComponent={SourceNote}
      renderItem={({ item: { notam, location } }) => (
        <View className="pt-2.5">
          <SwipeToDelete
            label="Remove"
            accessibilityLabel={`Remove ${notam.notamId}`}
            onDelete={() => toggleBookmark(notam)}
          >
            <NotamCard notam={notam} location={location} now={now} note={describeWithdrawal(notam)} />
          </SwipeToDelete>
        </View>
      )}
    />
  );
}
