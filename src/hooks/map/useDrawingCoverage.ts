import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { MapAreaGeometry } from '@/domain/route/route';
import { useRouteCoverage } from '@/hooks/routes/useRouteCoverage';
import type { DerivedCoverage } from '@/services/routes/deriveCoverage';

/** The airports and FIRs of a drawing. The data is null while nothing is drawn. */
export function useDrawingCoverage(
  geometry: MapAreaGeometry,
  addedAirportIcaos: string[],
): UseQueryResult<DerivedCoverage | null> {
  const [radiusNm, setRadiusNm] = useState(geometry.radiusNm);
  const query = useRouteCoverage({
    geometry: { ...geometry, radiusNm },
    addedAirportIcaos,
    addedFirIds: [],
    removedFirIds: [],
  });
  // The slider moves faster than a large area can be searched, so the steps during a search are skipped.
  if (radiusNm !== geometry.radiusNm && !query.isFetching) setRadiusNm(geometry.radiusNm);
  return query;
}
