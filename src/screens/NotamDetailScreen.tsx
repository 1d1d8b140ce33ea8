import type { ReactNode } from 'react';

import { BriefingStatus } from '@/components/briefing/BriefingStatus';
import { DetailActions } from '@/components/detail/DetailActions';
import { DetailFields } from '@/components/detail/DetailFields';
import { MessageCard } from '@/components/detail/MessageCard';
import { PredecessorSection, SuccessorSection } from '@/components/detail/RelatedNotams';
import { SummaryCard } from '@/components/detail/SummaryCard';
import { NotamPreviewMap } from '@/components/map/NotamPreviewMap';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { formatLocationTitle } from '@/domain/airport/names';
import type { NotamDetail } from '@/domain/briefing/briefing';
import { useNotamDetail } from '@/hooks/briefing/useNotamDetail';
import { useRefresh } from '@/hooks/refresh/useRefresh';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screenParams';

function DetailContent({ detail }: { detail: NotamDetail }): ReactNode {
  const { notam, location } = detail;
  const now = useNow();
  const { refreshLocations } = useRefresh();

  return (
    <>
      <ScrollContent hasFloatingBar>
        <BriefingStatus locations={[location]} onRetry={() => void refreshLocations([location])} />
        <SummaryCard notam={notam} now={now} />
        <SuccessorSection detail={detail} now={now} />
        <MessageCard notam={notam} />
        <DetailFields notam={notam} location={location} now={now} />
        <NotamPreviewMap notam={notam} airport={location.airport} />
        <PredecessorSection detail={detail} now={now} />
      </ScrollContent>
      <DetailActions notam={notam} location={location} />
    </>
  );
}

export function NotamDetailScreen({ route: { params }, navigation }: ScreenProps<'NotamDetail'>): ReactNode {
  const query = useNotamDetail(params.notamKey);

  return (
    <Screen
      title={query.data?.notam.notamId ?? 'NOTAM'}
      titleVariant="heading"
      subtitle={query.data ? formatLocationTitle(query.data.location) : undefined}
    >
      <QueryState query={query} subject="this NOTAM">
        {(detail) =>
          detail ? (
            <DetailContent detail={detail} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="document-text"
                gradient="information"
                title="No longer on this device"
                message="This NOTAM has ended, or your cached NOTAMs were cleared. Refresh its route to see what applies now."
                action={{ label: 'Go back', onPress: () => navigation.goBack() }}
              />
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
