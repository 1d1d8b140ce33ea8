import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { FlightDetails } from '@/domain/flight/flight';
import type { Route, RouteDraft } from '@/domain/route/route';
import { getRoutes } from '@/storage/routeRepository';
import { buildFlight, buildFlightPath, buildRouteDraft } from '@tests/support/factories';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

import { deleteRoute, reorderRoutes, reverseRoute, saveFilter, saveFlightDetails } from './routeActions';
import { saveRoute } from './saveRoute';

const VFR_FLIGHT = buildFlight({ flightRules: 'VFR' });

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function createFlightRoute(overrides: Partial<RouteDraft> = {}): Promise<Route> {
  return saveRoute(context, { draft: buildRouteDraft({ geometry: buildFlightPath(), ...overrides }) });
}

describe('reverseRoute', () => {
  it('swaps departure and arrival and keeps the alternates', async () => {
    const route = await createFlightRoute({ geometry: buildFlightPath({ alternateIcaos: ['LFSB'] }) });

    expect((await reverseRoute(context, route.id)).airportIcaos).toEqual(['LSZH', 'EGLL', 'LFSB']);
  });

  it('keeps a return to the departure as an alternate', async () => {
    const route = await createFlightRoute({ geometry: buildFlightPath({ alternateIcaos: ['EGLL'] }) });

    expect((await reverseRoute(context, route.id)).geometry).toMatchObject({
      departureIcao: 'LSZH',
      alternateIcaos: ['LSZH'],
    });
  });

  it('starts with the FIR of the new departure', async () => {
    const route = await createFlightRoute();

    expect((await reverseRoute(context, route.id)).firIds[0]).toBe('LSAS');
  });

  it.each([
    ['London – Zurich', 'Zurich – London'],
    ['Monday shuttle', 'Monday shuttle'],
  ])('renames "%s" to "%s"', async (name, expectedName) => {
    const route = await createFlightRoute({ name });

    expect((await reverseRoute(context, route.id)).name).toBe(expectedName);
  });

  it('rejects a route that is no flight path', async () => {
    const route = await saveRoute(context, { draft: buildRouteDraft() });

    await expect(reverseRoute(context, route.id)).rejects.toThrow('received "airportList"');
  });
});

describe('saveFlightDetails', () => {
  it('adds the airports along the route when VFR is chosen', async () => {
    const geometry = buildFlightPath({ departureIcao: 'EGKA', arrivalIcao: 'EGBJ', corridorNm: 10 });
    const { id: routeId } = await createFlightRoute({ geometry });

    expect((await saveFlightDetails(context, { routeId, flight: VFR_FLIGHT })).airportIcaos).toContain(
      'EGVO',
    );
  });

  it('changes only the flight when IFR is chosen', async () => {
    const route = await createFlightRoute();
    const flight: FlightDetails = { ...VFR_FLIGHT, flightRules: 'IFR' };

    expect(await saveFlightDetails(context, { routeId: route.id, flight })).toEqual({ ...route, flight });
  });

  it('leaves the airports along the route off when a VFR flight is only edited', async () => {
    const route = await createFlightRoute();
    await saveFlightDetails(context, { routeId: route.id, flight: VFR_FLIGHT });
    await saveRoute(context, { routeId: route.id, draft: route });

    const editedRoute = await saveFlightDetails(context, {
      routeId: route.id,
      flight: { ...VFR_FLIGHT, durationMinutes: 90 },
    });

    expect(editedRoute.airportIcaos).toEqual(['EGLL', 'LSZH']);
  });

  it('clears the flight', async () => {
    const { id: routeId } = await createFlightRoute();
    await saveFlightDetails(context, { routeId, flight: VFR_FLIGHT });

    expect((await saveFlightDetails(context, { routeId, flight: null })).flight).toBeNull();
  });
});

describe('with two routes', () => {
  let first: Route;
  let second: Route;

  beforeEach(async () => {
    first = await createFlightRoute({ name: 'First' });
    second = await createFlightRoute({ name: 'Second' });
  });

  it('saves a filter for one route only', async () => {
    const filter = { ...DEFAULT_FILTER, text: 'crane' };

    await saveFilter(context, { routeId: second.id, filter });

    expect(await context.database.read(getRoutes)).toEqual([first, { ...second, filter }]);
  });

  it('stores a new order', async () => {
    await reorderRoutes(context, [second.id, first.id]);

    expect(await context.database.read(getRoutes)).toMatchObject([{ name: 'Second' }, { name: 'First' }]);
  });

  it('deletes one route only', async () => {
    await deleteRoute(context, first.id);

    expect(await context.database.read(getRoutes)).toEqual([second]);
  });
});
