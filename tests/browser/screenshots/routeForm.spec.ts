import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import { PREVIEW_PARAMETERS, SAMPLE_ROUTE_NAME, startWithSampleRoute } from '@tests/browser/notamActions';
import { chooseLocation, fillField, openRouteForm } from '@tests/browser/routeActions';

test('flight path form', async ({ page }) => {
  await openApp(page, { ...PREVIEW_PARAMETERS, permission: 'denied' });
  await openRouteForm(page);
  await captureScreen(page, 'route-form-empty');

  await fillField(page, 'Corridor', '0');
  await clickButton(page, 'Save route');
  await page.getByText('Choose a departure airport').waitFor();
  await captureScreen(page, 'route-form-invalid');

  await fillField(page, 'Corridor', '25');
  await chooseLocation(page, 'Departure', 'EGLL');
  await chooseLocation(page, 'Arrival', 'LSZH');
  await page.getByRole('button', { name: /^Remove LSAS/ }).waitFor();
  await captureScreen(page, 'route-form', { isFullScreen: true });

  await chooseLocation(page, 'Add alternate', 'LFSB');
  await clickButton(page, /^Remove LFFF/);
  await page.getByRole('switch', { name: 'Notify on new NOTAMs' }).click();
  await page.getByRole('button', { name: 'Turn on' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'route-form-denied');

  await page.getByRole('switch', { name: 'Airports along the route' }).click();
  await page.getByText(/^50 nearest of/).waitFor();
  await captureScreen(page, 'route-form-en-route');
});

test('radius and list forms', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await openRouteForm(page, 'Airport + radius');
  await chooseLocation(page, 'Airport', 'EDDF');
  await fillField(page, 'Radius', '100');
  await page.getByText(/^50 nearest of/).waitFor();
  await captureScreen(page, 'route-form-radius');

  await page.getByRole('checkbox', { name: /^EDDK/ }).click();
  await page.getByRole('switch', { name: 'Notify on new NOTAMs' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'route-form-radius-airports');

  await page.getByRole('radio', { name: 'Airport list' }).click();
  await fillField(page, 'Paste codes', 'egll, LSZH; cdg QQQQ');
  await clickButton(page, 'Add to list');
  await page.getByText('No airport found for QQQQ.').waitFor();
  await captureScreen(page, 'route-form-list', { isFullScreen: true });
});

test('form of a route that cannot be read', async ({ page }) => {
  await startWithSampleRoute(page);
  await clickButton(page, `Options for ${SAMPLE_ROUTE_NAME}`);
  await page.evaluate(() => clearwayDev.setDatabaseFault('hanging'));
  await clickButton(page, 'Edit route');
  await page.getByRole('progressbar', { name: 'Loading the route' }).waitFor();
  await captureScreen(page, 'route-form-loading');

  await page.evaluate(() => clearwayDev.setDatabaseFault('failing'));
  await page.getByText("Couldn't read the route").waitFor();
  await captureScreen(page, 'route-form-read-error');
});

test('form of a route whose airport has left the database', async ({ page }) => {
  await startWithSampleRoute(page);
  await page.evaluate(async () => {
    await clearwayDev.context.database.write(['airports'], (orm) =>
      orm.run("DELETE FROM airports WHERE icao = 'LSZH'"),
    );
  });
  await clickButton(page, `Options for ${SAMPLE_ROUTE_NAME}`);
  await clickButton(page, 'Edit route');
  await page.getByText(/^No longer in the airport database/).waitFor();
  await captureScreen(page, 'route-form-missing-airport');
});

test('map area form', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.evaluate(() => clearwayDev.addSampleRoutes(['Alpine tour']));
  await clickButton(page, 'Options for Alpine tour');
  await clickButton(page, 'Edit route');
  await page.getByRole('button', { name: /^Remove LSAS/ }).waitFor();
  await captureScreen(page, 'route-form-map-area');

  await fillField(page, 'Route name', 'Alpine tour, day 2');
  await clickButton(page, 'Close');
  await page.getByText('Discard changes?').waitFor();
  await captureScreen(page, 'route-form-discard');
});
