import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { NearbyCapNotice } from '@/components/routes/NearbyCapNotice';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { isCoverageEmpty } from '@/domain/route/routeSchema';
import { formatCount } from '@/domain/text/formatCount';
import type { DerivedCoverage } from '@/services/routes/deriveCoverage';

interface CoverageSummaryProps {
  query: UseQueryResult<DerivedCoverage | null>;
  /** Omitted when the route form, and not this screen, offers the airports that the cap leaves out. */
  addedAirports?: { icaos: string[]; onChange(icaos: string[]): void };
}

/** One line in every state, so that the slider beside it never moves under the finger. */
export function CoverageSummary({ query, addedAirports }: CoverageSummaryProps): ReactNode {
  const [isReviewing, setIsReviewing] = useState(false);
  const { data: coverage } = query;

  function getBannerProps(): BannerProps {
    if (query.isError) {
      return {
        icon: 'warning',
        message: "Couldn't count the airports",
        action: { label: 'Retry', onPress: () => void query.refetch() },
      };
    }
    if (!coverage)
      return { icon: 'airplane', tone: 'secondary', message: 'Airports and FIRs appear as you draw' };
    if (isCoverageEmpty(coverage)) return { icon: 'warning', message: 'No airport or FIR in this area' };

    const firCount = formatCount(coverage.firIds.length, 'FIR');
    const airportCount = coverage.airportIcaos.length;
    if (!coverage.cap)
      return {
        icon: 'airplane',
        tone: 'accent',
        message: `${formatCount(airportCount, 'airport')} · ${firCount}`,
      };
    return {
      icon: 'warning',
      message: `Only ${airportCount} of ${formatCount(coverage.cap.totalCount, 'airport')} · ${firCount}`,
      action: addedAirports && { label: 'Review', onPress: () => setIsReviewing(true) },
    };
  }

  return (
    <>
      <Banner {...getBannerProps()} />
      {addedAirports && (
        <Sheet isVisible={isReviewing} title="Airports left out" onClose={() => setIsReviewing(false)}>
          <NearbyCapNotice
            cap={coverage?.cap ?? null}
            addedAirportIcaos={addedAirports.icaos}
            onChange={addedAirports.onChange}
          />
        </Sheet>
      )}
    </>
  );
}
