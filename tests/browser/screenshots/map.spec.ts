import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import { enterFlight } from '@tests/browser/flightActions';
import { dragStroke, getMarker, increaseRadius, openDrawMode, openRouteMap } from '@tests/browser/mapActions';
import {
  clickOption,
  getNotamRows,
  PREVIEW_PARAMETERS,
  SAMPLE_ROUTE_NAME,
  startWithSampleRoute,
} from '@tests/browser/notamActions';
import { chooseLocation, fillField, openRouteForm } from '@tests/browser/routeActions';

const ERROR_TOAST_DURATION_MS = 8000;

test('route map', async ({ page }) => {
  await startWithSampleRoute(page);
  await openRouteMap(page, SAMPLE_ROUTE_NAME);
  await captureScreen(page, 'map', { isFullScreen: true });
  await getMarker(page, /^EGLL, /).click();
  await captureScreen(page, 'map-card', { isFullScreen: true });
  await clickButton(page, 'List all here');
  await captureScreen(page, 'map-card-list');
  await clickButton(page, 'Close sheet');
  await clickButton(page, 'Close card');
  await clickButton(page, /not drawn$/);
  await captureScreen(page, 'map-not-drawn');
  await clickButton(page, 'Close sheet');
  await clickButton(page, 'Map key');
  await captureScreen(page, 'map-key');
  await clickButton(page, 'Close sheet');

  await getMarker(page, /^EGLL, /).click();
  await getNotamRows(page).click();
  await getMarker(page, /^Map of the NOTAM/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-notam-preview');
});

test('map of a flight', async ({ page }) => {
  await startWithSampleRoute(page);
  await openRouteMap(page, SAMPLE_ROUTE_NAME);
  await clickOption(page, 'radio', 'List');
  await clickButton(page, /^Flight details/);
  await enterFlight(page, 'IFR');
  await clickButton(page, 'Save flight');
  await clickOption(page, 'radio', 'Map');
  await getMarker(page, /^EGLL, /).waitFor();
  await captureScreen(page, 'map-flight');
  await clickButton(page, /^\d+ hidden$/);
  await captureScreen(page, 'map-hidden');
  await clickButton(page, 'Show them on the map');

  await page.evaluate(() => clearwayDev.network.setAirplaneMode(true));
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await captureScreen(page, 'map-offline', { isFullScreen: true });
});

test('all stored NOTAMs', async ({ page, context }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await clickButton(page, 'Map');
  await page.getByText('Nothing stored yet').waitFor();
  await captureScreen(page, 'map-empty');
  await context.grantPermissions([]);
  await clickButton(page, 'Locate me');
  await page.getByText('Location access is off').waitFor();
  await captureScreen(page, 'map-location-denied');
  await clickButton(page, 'Close sheet');

  await page.evaluate(() => clearwayDev.addSampleRoutes(['Around Shoreham', 'East Coast bases']));
  await getMarker(page, /^K[A-Z]{3}, /)
    .first()
    .waitFor();
  await clickButton(page, 'Fit to all');
  await captureScreen(page, 'map-stored');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51, longitude: -0.6 });
  await clickButton(page, 'Locate me');
  await getMarker(page, 'Your position').waitFor();
  await captureScreen(page, 'map-located');
});

test('map with unreadable storage', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.getByText('No routes yet').waitFor();
  await page.evaluate(() => clearwayDev.setDatabaseFault('hanging'));
  await clickButton(page, 'Map');
  await captureScreen(page, 'map-loading');
  await page.evaluate(() => clearwayDev.setDatabaseFault('failing'));
  await page.getByText("Couldn't read your NOTAMs").waitFor();
  await captureScreen(page, 'map-error');
});

test('route across the antimeridian that has not loaded', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.evaluate(() => clearwayDev.notamSource.setFailure('refused'));
  await openRouteForm(page);
  await chooseLocation(page, 'Departure', 'RJTT');
  await chooseLocation(page, 'Arrival', 'PANC');
  await getMarker(page, 'Map of the route').scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-route-preview');
  await clickButton(page, 'Save route');
  await openRouteMap(page, 'Tokyo – Anchorage');
  await page.waitForTimeout(ERROR_TOAST_DURATION_MS);
  await captureScreen(page, 'map-not-loaded');
});

test('draw mode', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await openDrawMode(page, 'ESNZ');
  await captureScreen(page, 'draw-empty');
  await dragStroke(page);
  await captureScreen(page, 'draw-stroke');
  await page.mouse.up();
  await clickButton(page, 'Save route');
  await captureScreen(page, 'draw-name-missing');
  await fillField(page, 'Route name', 'Jämtland tour');
  await captureScreen(page, 'draw', { isFullScreen: true });

  await increaseRadius(page, 25);
  await clickOption(page, 'radio', 'Move');
  await clickButton(page, 'Zoom out');
  await clickButton(page, 'Zoom out');
  await page.getByRole('button', { name: 'Review' }).waitFor();
  await captureScreen(page, 'draw-capped');
  await clickButton(page, 'Review');
  await captureScreen(page, 'draw-capped-review');
});
