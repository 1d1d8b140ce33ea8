import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { MarkedText } from '@/components/notams/MarkedText';
import { NotamCard } from '@/components/notams/NotamCard';
import { getPreviewText } from '@/domain/list/displayText';
import type { MapEntry } from '@/domain/map/mapContent';
import { describePlacement } from '@/domain/map/placement';
import type { Timestamp } from '@/domain/time/time';

/** The list's card with a shorter preview. Its note says why the NOTAM is hidden and how exactly it is drawn. */
export function MapEntryCard({ entry, now }: { entry: MapEntry; now: Timestamp }): ReactNode {
  const { notam, location, isNew } = entry.item;
  const note = compact([entry.hiddenReason, describePlacement(notam, location.airport)]).join(' · ');
  return (
    <NotamCard
      notam={notam}
      location={location}
      now={now}
      isNew={isNew}
      isDuringFlight={entry.isActiveDuringFlight}
      note={note}
    >
      <MarkedText text={getPreviewText(notam)} numberOfLines={2} />
    </NotamCard>
  );
}
