import type { PropsWithChildren, ReactNode } from 'react';

import { FlightChip } from '@/components/flight/FlightChip';
import { Chip } from '@/components/ui/Chip';
import { Glass } from '@/components/ui/Glass';
import { formatCount, formatInteger } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';
import type { MapContentState } from '@/hooks/map/useMapContent';

import { Overlay } from './MapChrome';
import type { MapListName } from './MapListSheet';

function ChipSurface({ children }: PropsWithChildren): ReactNode {
  return <Glass className="max-w-full">{children}</Glass>;
}

interface MapChipsProps {
  content: MapContentState;
  includesHidden: boolean;
  surroundingCount: number;
  now: Timestamp;
  onOpenList(name: MapListName): void;
}

/** Counts everything that the map leaves out or that is easy to overlook. Each count opens its list. */
export function MapChips({
  content,
  includesHidden,
  surroundingCount,
  now,
  onOpenList,
}: MapChipsProps): ReactNode {
  const { route, hiddenEntries, scene } = content;
  return (
    <Overlay className="flex-1 flex-row flex-wrap gap-2">
      {route?.flight && (
        <ChipSurface>
          <FlightChip route={route} now={now} />
        </ChipSurface>
      )}
      {hiddenEntries.length > 0 && (
        <ChipSurface>
          <Chip
            icon={includesHidden ? 'eye-outline' : 'eye-off-outline'}
            label={includesHidden ? 'Showing all' : `${formatInteger(hiddenEntries.length)} hidden`}
            isSelected={includesHidden}
            onPress={() => onOpenList('hidden')}
          />
        </ChipSurface>
      )}
      {scene.undrawnNotams.length > 0 && (
        <ChipSurface>
          <Chip
            icon="reader-outline"
            label={`${formatInteger(scene.undrawnNotams.length)} not drawn`}
            onPress={() => onOpenList('undrawn')}
          />
        </ChipSurface>
      )}
      {surroundingCount > 0 && (
        <ChipSurface>
          <Chip
            icon="layers-outline"
            label={`Inside ${formatCount(surroundingCount, 'area')}`}
            onPress={() => onOpenList('surrounding')}
          />
        </ChipSurface>
      )}
    </Overlay>
  );
}
