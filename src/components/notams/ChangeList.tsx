import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SourceNote } from '@/components/briefing/SourceNote';
import { useListPadding } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { type Change, CHANGE_KINDS, type ChangeKind, type RouteChanges } from '@/domain/changes/routeChanges';
import { describeWithdrawal } from '@/domain/list/statusLabel';
import { formatInteger } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

import { NotamCard } from './NotamCard';
import { ReplacementDiff } from './ReplacementDiff';

const SECTION_TITLES: Record<ChangeKind, string> = {
  new: 'New',
  replaced: 'Replaced',
  cancelled: 'Cancelled early',
};

function ChangeCard({ change: { item, previous }, now }: { change: Change; now: Timestamp }): ReactNode {
  const { notam, location, isNew } = item;
  const note = previous ? `Replaces ${previous.notamId}` : describeWithdrawal(notam);
  return (
    <NotamCard notam={notam} location={location} now={now} isNew={isNew} note={note}>
      {previous && <ReplacementDiff previous={previous} current={notam} now={now} />}
    </NotamCard>
  );
}

interface ChangeListProps {
  changes: RouteChanges;
  header: ReactElement;
  now: Timestamp;
}

export function ChangeList({ changes, header, now }: ChangeListProps): ReactNode {
  const padding = useListPadding();
  const rows = CHANGE_KINDS.flatMap((kind) =>
    changes[kind].map((change, index) => ({ kind, change, index })),
  );

  // No keyExtractor, for the reason given in NotamList.
  return (
    <FlashList
      data={rows}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListFooterComponent={SourceNote}
      renderItem={({ item: { kind, change, index } }) => (
        <View className="pb-2.5">
          {index === 0 && (
            <View className="py-3">
              <SectionLabel title={SECTION_TITLES[kind]} detail={formatInteger(changes[kind].length)} />
            </View>
          )}
          <ChangeCard change={change} now={now} />
        </View>
      )}
    />
  );
}
