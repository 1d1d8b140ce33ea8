import type { ReactNode } from 'react';

import { BookmarkList } from '@/components/notams/BookmarkList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { formatCount } from '@/domain/text/formatCount';
import { useBookmarks } from '@/hooks/bookmarks/useBookmarks';
import type { ScreenProps } from '@/navigation/screenParams';

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>): ReactNode {
  const query = useBookmarks();
  const bookmarkCount = query.data?.length ?? 0;

  return (
    <Screen
      title="Bookmarks"
      subtitle={
        bookmarkCount > 0 ? `${formatCount(bookmarkCount, 'NOTAM')} kept for later` : 'NOTAMs kept for later'
      }
    >
      <QueryState query={query} subject="your bookmarks">
        {(bookmarks) =>
          bookmarks.length > 0 ? (
            <BookmarkList bookmarks={bookmarks} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="star"
                title="Star a NOTAM to keep it here"
                message="A bookmark stays on your device, even after the NOTAM ends or you delete its route."
                action={{ label: 'Go to routes', onPress: () => navigation.popTo('Routes') }}
              />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
