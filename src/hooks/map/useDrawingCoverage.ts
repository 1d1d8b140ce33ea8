import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { MapAreaGeometry } from '@/domain/route/route';
import { useRouteCoverage } from '@/hooks/routes/useRouteCoverage';
import type { DerivedCoverage } from '@/services/routes/deriveCoverage';

/** A large area takes longer to search than the slider takes to move one step. */
const DEBOUNCE_DELAY_MS = 120;

/** The airports and FIRs of a drawing. The data is null while nothing is drawn. */
export function useDrawingCoverage(
  geometry: MapAreaGeometry,
  addedAirportIcaos: string[],
): UseQueryResult<DerivedCoverage | null> {
  const [radiusNm, setRadiusNm] = useState(geometry.radiusNm);
  useEffect(() => {
    const timeoutId = setTimeout(() => setRadiusNm(geometry.radiusNm), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [geometry.radiusNm]);

  return useRouteCoverage({
    geometry: { ...geometry, radiusNm },
    addedAirportIcaos,
    addedFirIds: [],
    removedFirIds: [],
  });
}
