import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
} from 'react';
import { RefreshControl, View } from 'react-native';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { SourceNote } from '@/components/briefing/SourceNote';
import { useListPadding } from '@/components/ui/Screen';
import { useRefreshControlProps } from '@/components/ui/useRefreshControlProps';
import type { ListRow } from '@/domain/list/listRows';
import { buildLocationIndex } from '@/domain/list/locationIndex';
import { type ListSource, useListRows } from '@/hooks/notams/useListRows';
import type { NotamSelection } from '@/hooks/notams/useNotamSelection';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useSetting } from '@/hooks/useSettings';

import { LayoutSwitch } from './LayoutSwitch';
import { LocationIndex } from './LocationIndex';
import { NotamListRow } from './NotamListRow';

/** Keeping the first visible row in place could leave newly arrived or unhidden NOTAMs above the viewport. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface NotamListProps extends PropsWithChildren<ListSource> {
  selection?: NotamSelection;
  onRefresh(): void;
}

/** The NOTAMs of a briefing. `children` are controls that scroll with the list, below the layout switch. */
export function NotamList({ selection, onRefresh, children, ...source }: NotamListProps): ReactNode {
  const refreshControlProps = useRefreshControlProps();
  const { refreshLocations } = useRefresh();
  const padding = useListPadding({ hasFloatingBar: true });
  const isCompact = useSetting('listLayout') === 'compact';
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const { rows, toggleRow } = useListRows(source);
  const headerIndices = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'header' ? index : [])),
    [rows],
  );

  const indexEntries = useMemo(() => buildLocationIndex(rows, source.now), [rows, source.now]);

  const scrollToHeader = useCallback(async (index: number): Promise<void> => {
    // One pixel further, so that rounding cannot leave the previous header as the sticky one.
    await listRef.current?.scrollToIndex({ index, animated: false, viewOffset: 1 });
  }, []);

  async function toggleStickyHeader(row: ListRow, index: number): Promise<void> {
    // Collapsing from the middle of a group would otherwise skip the start of the following groups.
    await scrollToHeader(index);
    toggleRow(row.key);
  }

  function renderRow({ item: row, index, target }: ListRenderItemInfo<ListRow>): ReactElement {
    const isSticky = target === 'StickyHeader';
    return (
      <NotamListRow
        row={row}
        isCompact={isCompact}
        isSticky={isSticky}
        now={source.now}
        selection={selection}
        onToggle={() => (isSticky ? void toggleStickyHeader(row, index) : toggleRow(row.key))}
        onScrollToTop={() => listRef.current?.scrollToTop({ animated: false })}
        onRetry={(location) => void refreshLocations([location])}
      />
    );
  }

  // No keyExtractor: with one, FlashList 2 can keep a cell past the end of `data` that has shrunk, which throws.
  // Index keys are safe because rows hold no state.
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => (isCompact ? `compact:${row.type}` : row.type)}
      stickyHeaderIndices={headerIndices}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      refreshControl={<RefreshControl {...refreshControlProps} onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View className="gap-2.5 pb-1">
          <BriefingStatus locations={source.briefing.locations} onRetry={onRefresh} />
          <LayoutSwitch />
          {children}
          <LocationIndex entries={indexEntries} onSelectRow={scrollToHeader} />
        </View>
      }
      ListFooterComponent={SourceNote}
    />
  );
}
