import { getDistanceNm } from '@/domain/geo/sphere';
import type { Route, RouteDraft, RouteGeometry } from '@/domain/route/route';
import { getRouteLocations } from '@/domain/route/routeLocations';
import { getAirports } from '@/storage/airportRepository';
import { getRoutes } from '@/storage/routeRepository';
import { buildFlightPath, buildRouteDraft } from '@tests/support/factories';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

import { deriveCoverage } from './deriveCoverage';
import { markRouteViewed } from './routeActions';
import { saveRoute } from './saveRoute';

const AROUND_FRANKFURT: RouteGeometry = { type: 'airportRadius', centerIcao: 'EDDF', radiusNm: 100 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function createRoute(geometry: RouteGeometry, overrides: Partial<RouteDraft> = {}): Promise<Route> {
  return saveRoute(context, { draft: buildRouteDraft({ geometry, ...overrides }) });
}

function editRoute(route: Route, changes: Partial<RouteDraft>): Promise<Route> {
  return saveRoute(context, { routeId: route.id, draft: { ...route, ...changes } });
}

function changeAirportDatabase(statement: string): Promise<void> {
  return context.database.write(['airports'], async () => void context.sqlite.exec(statement));
}

describe('flight path', () => {
  it('lists the FIRs from departure to arrival', async () => {
    const { firIds } = await createRoute(buildFlightPath());
    const trackFirIds = ['EGTT', 'LFFF', 'LFEE', 'LSAS'];

    expect(firIds.filter((firId) => trackFirIds.includes(firId))).toEqual(trackFirIds);
  });

  it.each([
    ['the antimeridian', 'NZAA', 'KLAX', ['NZZC', 'NZZO', 'KZAK', 'KZLA']],
    ['the Arctic', 'OMDB', 'KSFO', ['OMAE', 'OIIX', 'CZEG', 'CZVR', 'KZSE', 'KZOA']],
  ])('crosses %s from %s to %s', async (_, departureIcao, arrivalIcao, trackFirIds) => {
    const { firIds } = await createRoute(buildFlightPath({ departureIcao, arrivalIcao }));

    expect(firIds.filter((firId) => trackFirIds.includes(firId))).toEqual(trackFirIds);
  });

  it('lists alternates after the arrival', async () => {
    const route = await createRoute(buildFlightPath({ alternateIcaos: ['LFSB'] }));

    expect(getRouteLocations(route).slice(0, 4)).toMatchObject([
      { code: 'EGLL', role: 'departure' },
      { code: 'LSZH', role: 'arrival' },
      { code: 'LFSB', role: 'alternate' },
      { code: 'EGTT', role: 'fir' },
    ]);
  });

  it('lists a departure that is also an alternate once, as the departure', async () => {
    const route = await createRoute(buildFlightPath({ alternateIcaos: ['EGLL'] }));

    expect(getRouteLocations(route).filter(({ code }) => code === 'EGLL')).toMatchObject([
      { role: 'departure' },
    ]);
  });

  it('adds the FIRs of an alternate and of the leg to it', async () => {
    const { firIds } = await createRoute(buildFlightPath({ alternateIcaos: ['LIRF'] }));

    expect(firIds).toEqual(expect.arrayContaining(['LIMM', 'LIRR']));
  });

  it('adds 50 airports along the route to those of the flight', async () => {
    const route = await createRoute(buildFlightPath({ includeEnRouteAirports: true }));

    expect(getRouteLocations(route).filter(({ role }) => role === 'nearby')).toHaveLength(50);
  });
});

describe('radius', () => {
  it('selects the 50 nearest of all airports by haversine distance', async () => {
    const [center] = await context.database.read((orm) => getAirports(orm, ['EDDF']));
    const allAirports = context.sqlite
      .prepare<[], typeof center>('SELECT icao, lat, lon FROM airports')
      .all();
    allAirports.sort((first, second) => getDistanceNm(center, first) - getDistanceNm(center, second));

    const { airportIcaos } = await createRoute(AROUND_FRANKFURT);

    expect(airportIcaos).toEqual(allAirports.slice(0, 50).map(({ icao }) => icao));
  });

  it('lists a small centre before a large neighbour', async () => {
    const route = await createRoute({ type: 'airportRadius', centerIcao: 'EGTF', radiusNm: 15 });

    const codes = getRouteLocations(route).map(({ code }) => code);
    expect(codes[0]).toBe('EGTF');
    expect(codes).toContain('EGLL');
  });

  it('offers the large airports that the cap leaves out', async () => {
    const { cap } = await deriveCoverage(context, buildRouteDraft({ geometry: AROUND_FRANKFURT }));

    expect(cap?.omittedLargeIcaos).toEqual(expect.arrayContaining(['EDDK', 'EDDS', 'ELLX']));
  });

  it('includes an added airport beyond the cap', async () => {
    const { airportIcaos } = await createRoute(AROUND_FRANKFURT, { addedAirportIcaos: ['EDDK'] });

    expect(airportIcaos.slice(50)).toEqual(['EDDK']);
  });

  it('finds airports on both sides of the antimeridian', async () => {
    const geometry: RouteGeometry = { type: 'mapArea', pathCoords: [{ lat: -17, lon: 180 }], radiusNm: 120 };

    const { airports } = await deriveCoverage(context, buildRouteDraft({ geometry }));

    expect(new Set(airports.map(({ lon }) => Math.sign(lon)))).toEqual(new Set([1, -1]));
  });
});

describe('airport list', () => {
  const LIST: RouteGeometry = { type: 'airportList', listedIcaos: ['LIRF', 'EGLL'] };

  it('has the FIRs of its airports', async () => {
    expect((await createRoute(LIST)).firIds).toEqual(['LIRR', 'EGTT']);
  });

  it('applies added and removed FIRs', async () => {
    expect((await createRoute(LIST, { addedFirIds: ['KFDC'], removedFirIds: ['LIRR'] })).firIds).toEqual([
      'EGTT',
      'KFDC',
    ]);
  });
});

describe('storage', () => {
  it('appends new routes and reads them back unchanged', async () => {
    const savedRoutes = [
      await createRoute(buildFlightPath()),
      await createRoute(AROUND_FRANKFURT, { name: `O'Hare "; --` }),
    ];

    expect(await context.database.read(getRoutes)).toEqual(savedRoutes);
  });

  it('keeps the last view time of an edited route', async () => {
    const route = await createRoute(buildFlightPath());
    await markRouteViewed(context, route.id);

    expect(await editRoute(route, { name: 'Renamed' })).toEqual({
      ...route,
      name: 'Renamed',
      lastViewedAt: context.clock.getNow(),
    });
  });

  it('rejects an invalid draft', async () => {
    await expect(createRoute({ ...AROUND_FRANKFURT, radiusNm: 600 })).rejects.toThrow(
      'Radius must be 5–500 nm',
    );
  });

  it('rejects an area without an airport or a FIR', async () => {
    const geometry: RouteGeometry = { type: 'mapArea', pathCoords: [{ lat: 53, lon: -22 }], radiusNm: 5 };

    await expect(createRoute(geometry, { removedFirIds: ['EGGX'] })).rejects.toThrow(
      'at least one of airportIcaos and firIds',
    );
  });

  it('rejects an edit of a deleted route', async () => {
    await expect(saveRoute(context, { routeId: 'deleted', draft: buildRouteDraft() })).rejects.toThrow(
      '"deleted"',
    );
  });
});

describe('after an airport database update', () => {
  it('does not derive the FIRs again for an unchanged geometry', async () => {
    const route = await createRoute(buildFlightPath());
    await changeAirportDatabase("DELETE FROM firs WHERE id = 'LFFF'");

    expect((await editRoute(route, { name: 'Renamed' })).firIds).toEqual(route.firIds);
  });

  it.each(['EGLL', 'LSZH', 'LFSB'])('derives a new corridor from the saved position of %s', async (icao) => {
    const geometry = buildFlightPath({ alternateIcaos: ['LFSB'] });
    const route = await createRoute(geometry);
    await changeAirportDatabase(`DELETE FROM airports WHERE icao = '${icao}'`);

    const editedRoute = await editRoute(route, { geometry: { ...geometry, corridorNm: 40 } });

    expect(editedRoute).toMatchObject({
      airportIcaos: route.airportIcaos,
      shape: { ...route.shape, bufferNm: 40 },
    });
  });

  it('keeps the FIR of a listed airport that has left the database', async () => {
    const route = await createRoute({ type: 'airportList', listedIcaos: ['LIRF'] });
    await changeAirportDatabase("DELETE FROM airports WHERE icao = 'LIRF'");

    const editedRoute = await editRoute(route, {
      geometry: { type: 'airportList', listedIcaos: ['LIRF', 'EGLL'] },
    });

    expect(editedRoute).toMatchObject({ airportIcaos: ['LIRF', 'EGLL'], firIds: ['EGTT', 'LIRR'] });
  });
});
