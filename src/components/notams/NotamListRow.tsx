import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LocationNotice } from '@/components/briefing/LocationNotice';
import { Banner } from '@/components/ui/Banner';
import type { ListRow, RowPosition } from '@/domain/list/listRows';
import type { ListEntry } from '@/domain/list/sections';
import type { LocationId } from '@/domain/location/location';
import { describeEmptyResult } from '@/domain/location/sourceMessages';
import type { Timestamp } from '@/domain/time/time';
import type { NotamSelection } from '@/hooks/notams/useNotamSelection';

import { CompactNotamRow } from './CompactNotamRow';
import { EmptyAirportsRow } from './EmptyAirportsRow';
import { ExclusionsRow } from './ExclusionsRow';
import { GroupHeader } from './GroupHeader';
import { HiddenLocationsRow } from './HiddenLocationsRow';
import { JoinedRow } from './JoinedRow';
import { NotamCard, type NotamCardProps } from './NotamCard';

const STANDALONE_POSITION: RowPosition = { isFirst: true, isLast: true };

interface NotamListRowProps {
  row: ListRow;
  isCompact: boolean;
  isSticky: boolean;
  now: Timestamp;
  selection?: NotamSelection;
  onToggle(): void;
  onScrollToTop(): void;
  onRetry(location: LocationId): void;
}

function getCardProps(entry: ListEntry, { now, selection }: NotamListRowProps): NotamCardProps {
  const { notam, location, copies, isNew } = entry.item;
  return {
    notam,
    location,
    copies,
    now,
    isNew,
    isDuringFlight: entry.isActiveDuringFlight && entry.exclusion === null,
    note: entry.exclusion?.label,
    isSelected: selection?.selectedKeys?.has(notam.key),
    onToggleSelection: selection?.toggleSelection,
  };
}

export function NotamListRow(props: NotamListRowProps): ReactNode {
  const { row, isCompact, isSticky, now, onToggle, onRetry } = props;
  switch (row.type) {
    case 'header':
      return (
        <GroupHeader
          group={row.group}
          isExpanded={row.isExpanded}
          isSticky={isSticky}
          now={now}
          onPress={onToggle}
          onScrollToTop={props.onScrollToTop}
        />
      );
    case 'notam':
      return isCompact ? (
        <JoinedRow {...row.position}>
          <CompactNotamRow {...getCardProps(row.entry, props)} />
        </JoinedRow>
      ) : (
        <View className="pb-2.5">
          <NotamCard {...getCardProps(row.entry, props)} />
        </View>
      );
    case 'exclusions':
      return (
        <JoinedRow {...(isCompact ? row.position : STANDALONE_POSITION)}>
          <ExclusionsRow entries={row.group.excludedEntries} isExpanded={row.isExpanded} onPress={onToggle} />
        </JoinedRow>
      );
    case 'locationNotice':
      return (
        <View className="pb-2.5">
          <LocationNotice location={row.location} onRetry={() => onRetry(row.location)} />
        </View>
      );
    case 'mergedNotice':
      return (
        <View className="pb-2.5">
          <Banner tone="secondary" icon="copy-outline" message={describeEmptyResult(row.location)} />
        </View>
      );
    case 'emptyAirports':
      return <EmptyAirportsRow locations={row.locations} />;
    case 'hiddenLocations':
      return <HiddenLocationsRow sections={row.sections} />;
  }
}
