import { screen } from '@testing-library/react-native';

import type { Route } from '@/domain/route/route';
import { saveRoute } from '@/services/routes/saveRoute';
import { getRoutes } from '@/storage/routeRepository';
import { buildRouteDraft } from '@tests/support/factories';
import { layOutMap, moveMap, slideRadius, swipeLine, tapPoint } from '@tests/support/mapActions';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { chooseRouteOption, fillField, findRouteCard } from '@tests/support/routeActions';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

const ZURICH = { lat: 47.46, lon: 8.55 };
const SCREEN_CENTER = { x: 195, y: 422 };
/** From one degree west of the centre to one degree east of it. */
const LINE = [{ x: 97.5, y: 422 }, SCREEN_CENTER, { x: 292.5, y: 422 }];

async function openDrawMode(): Promise<TestContext> {
  const context = await createTestContext();
  await renderApp(context);
  await pressControl('Map');
  await pressControl('Draw a route');
  await layOutMap();
  await moveMap(ZURICH, 4);
  return context;
}

async function saveAs(context: TestContext, name: string): Promise<Route> {
  await fillField('Route name', name);
  await pressControl('Save route');
  await findRouteCard(name);
  const [route] = await context.database.read(getRoutes);
  return route;
}

it('check 4: a line drawn on the map, with 100 nm and a name, is saved and listed', async () => {
  const context = await openDrawMode();

  await swipeLine(LINE);
  await slideRadius(100);
  const route = await saveAs(context, 'Swiss plateau');

  expect(await findRouteCard('Swiss plateau')).toHaveTextContent(/Drawn line · 100 nm/);
  expect(route).toMatchObject({
    geometry: { type: 'mapArea', radiusNm: 100, pathCoords: [{ lon: 7.55 }, { lon: 9.55 }] },
    airportIcaos: expect.arrayContaining(['LSZH']),
    firIds: expect.arrayContaining(['LSAS']),
  });
});

it('saves a tapped point as a circle', async () => {
  const context = await openDrawMode();

  await tapPoint(SCREEN_CENTER);

  expect((await saveAs(context, 'Local')).geometry).toMatchObject({ pathCoords: [{ lon: ZURICH.lon }] });
});

it('continues the line after the map has moved', async () => {
  const context = await openDrawMode();

  await swipeLine(LINE);
  await pressControl('Move', 'radio');
  await moveMap({ lat: 48, lon: 12 }, 4);
  await pressControl('Add a point at the centre');

  const { geometry } = await saveAs(context, 'To Munich');
  expect(geometry).toMatchObject({ pathCoords: [{ lon: 7.55 }, { lon: 9.55 }, { lon: expect.closeTo(12) }] });
});

it('undoes only the last stroke', async () => {
  const context = await openDrawMode();
  await swipeLine(LINE);
  await tapPoint({ x: 300, y: 200 });

  await pressControl('Undo');

  expect((await saveAs(context, 'Short')).geometry).toMatchObject({
    pathCoords: [{ lon: 7.55 }, { lon: 9.55 }],
  });
});

it('says when the cap leaves airports out', async () => {
  await openDrawMode();

  await tapPoint(SCREEN_CENTER);
  await slideRadius(200);

  expect(await screen.findByText(/^Only 50 of \d+ airports · \d+ FIRs$/)).toBeOnTheScreen();
});

it('requires a name', async () => {
  await openDrawMode();
  await swipeLine(LINE);

  await pressControl('Save route');

  expect(await screen.findByText('Enter a route name')).toBeOnTheScreen();
});

it('keeps the drawing when the user declines to discard it', async () => {
  const context = await openDrawMode();
  const requestConfirmation = jest.spyOn(context.dialogs, 'requestConfirmation').mockResolvedValue(false);
  await swipeLine(LINE);

  await pressControl('Close');

  expect(requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

it('edits the drawing of a saved route', async () => {
  const context = await createTestContext();
  const geometry = { type: 'mapArea' as const, pathCoords: [ZURICH], radiusNm: 20 };
  const { id } = await saveRoute(context, { draft: buildRouteDraft({ name: 'Local', geometry }) });
  await renderApp(context);
  await chooseRouteOption('Local', 'Edit route');

  await pressControl(/Edit on the map/);
  await slideRadius(40);
  await pressControl('Use this area');
  await pressControl('Save route');
  await findRouteCard('Local');

  expect(await context.database.read(getRoutes)).toMatchObject([
    { id, geometry: { ...geometry, radiusNm: 40 } },
  ]);
});
