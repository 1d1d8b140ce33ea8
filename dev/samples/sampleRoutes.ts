import type { RouteDraft, RouteGeometry } from '@/domain/route/route';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveRoute } from '@/services/routes/saveRoute';
import type { ServiceContext } from '@/services/serviceContext';
import { getRoutes } from '@/storage/routeRepository';

/** One route of each type. */
const SAMPLE_GEOMETRIES: Record<string, RouteGeometry> = {
  'London – Zurich': {
    type: 'flightpath',
    departureIcao: 'EGLL',
    arrivalIcao: 'LSZH',
    alternateIcaos: [],
    corridorNm: 25,
    includeEnRouteAirports: false,
  },
  'Around Shoreham': { type: 'airportRadius', centerIcao: 'EGKA', radiusNm: 40 },
  'East Coast bases': { type: 'airportList', listedIcaos: ['KJFK', 'KBOS', 'KIAD', 'KPHL', 'KTEB', 'KHPN'] },
  'Alpine tour': {
    type: 'mapArea',
    pathCoords: [
      { lat: 46.2, lon: 7.3 },
      { lat: 46.6, lon: 8.6 },
      { lat: 46.5, lon: 9.9 },
    ],
    radiusNm: 30,
  },
};

/** Saves those of the sample routes `names` that do not exist, then fetches their NOTAMs. */
export async function addSampleRoutes(
  context: ServiceContext,
  names = Object.keys(SAMPLE_GEOMETRIES),
): Promise<void> {
  const routes = await context.database.read(getRoutes);
  for (const [name, geometry] of Object.entries(SAMPLE_GEOMETRIES)) {
    if (!names.includes(name) || routes.some((route) => route.name === name)) continue;
    const draft: RouteDraft = {
      name,
      geometry,
      addedAirportIcaos: [],
      addedFirIds: [],
      removedFirIds: [],
      notifyNew: true,
    };
    await saveRoute(context, { draft });
  }
  await refreshRoutes(context, { isStaleOnly: true });
}
