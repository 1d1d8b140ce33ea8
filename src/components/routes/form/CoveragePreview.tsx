import { difference } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { RoutePreviewMap } from '@/components/map/RoutePreviewMap';
import { Banner } from '@/components/ui/Banner';
import type { DerivedCoverage } from '@/services/routes/deriveCoverage';

/** Memoized, so that typing a name does not render the map again. */
export const CoveragePreview = memo(function CoveragePreview({
  coverage,
}: {
  coverage: DerivedCoverage;
}): ReactNode {
  const { shape, airports, airportIcaos, firIds } = coverage;
  const knownIcaos = airports.map(({ icao }) => icao);
  const missingIcaos = difference(airportIcaos, knownIcaos);

  return (
    <>
      {missingIcaos.length > 0 && (
        <Banner
          icon="warning"
          message={`No longer in the airport database: ${missingIcaos.join(', ')}. NOTAMs are still requested, but the code may have changed.`}
        />
      )}
      {(shape.paths.length > 0 || airports.length > 0) && (
        <RoutePreviewMap shape={shape} airports={airports} firIds={firIds} />
      )}
    </>
  );
});
