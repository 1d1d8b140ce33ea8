import { expect } from '@playwright/test';

import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import { PREVIEW_PARAMETERS } from '@tests/browser/notamActions';
import {
  dragRouteCard,
  fillField,
  getRouteCard,
  getSearchField,
  openRouteForm,
} from '@tests/browser/routeActions';

const LONGEST_NAME = 'Wednesday Mediterranean summer programme';

test('routes', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.getByText('No routes yet').waitFor();
  await captureScreen(page, 'routes-empty', { isFullScreen: true });

  await page.evaluate(() => clearwayDev.addSampleRoutes());
  await getRouteCard(page, 'London – Zurich').click();
  await clickButton(page, 'Back');
  await getRouteCard(page, 'Alpine tour').waitFor();
  await page.evaluate(async () => {
    clearwayDev.clock.advanceBy(8 * 60_000);
    ['EGLL', 'LSZH', 'EGTT'].forEach((code) => clearwayDev.addSampleNotam(code));
    await clearwayDev.refreshRoutes();
    clearwayDev.clock.advanceBy(4 * 60_000);
  });
  await page.getByText('4 min ago').first().waitFor();
  await captureScreen(page, 'routes', { isFullScreen: true });

  await clickButton(page, 'Options for London – Zurich');
  await captureScreen(page, 'routes-menu');

  await page.evaluate(() => clearwayDev.notamSource.setFailure('timeout', ['LSZH']));
  const resumeResponses = await page.evaluateHandle(() => clearwayDev.notamSource.pauseResponses());
  await clickButton(page, 'Refresh');
  await page.getByRole('progressbar', { name: 'Updating NOTAMs' }).waitFor();
  await captureScreen(page, 'routes-refreshing');

  await resumeResponses.evaluate((resume) => resume());
  await page.getByText('LSZH not updated').first().waitFor();
  await captureScreen(page, 'routes-failed');
});

test('routes while offline', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.evaluate(async () => {
    await clearwayDev.addSampleRoutes(['London – Zurich']);
    clearwayDev.network.setAirplaneMode(true);
    clearwayDev.clock.advanceBy(3 * 3_600_000);
  });
  await page.getByText('Offline', { exact: true }).waitFor();
  await captureScreen(page, 'routes-offline');

  await openRouteForm(page, 'Airport list');
  await fillField(page, 'Route name', LONGEST_NAME);
  await fillField(page, 'Paste codes', 'LEPA LFMN LIRF LGAV LMML');
  await clickButton(page, 'Save route');
  await expect(getRouteCard(page, LONGEST_NAME)).toContainText('Not loaded');
  await captureScreen(page, 'routes-not-loaded', { isFullScreen: true });

  await dragRouteCard(page, 'London – Zurich', { offsetX: -120 });
  await page.getByRole('button', { name: 'Delete London – Zurich' }).waitFor();
  await captureScreen(page, 'routes-swipe');
});

test('routes while the database does not respond', async ({ page }) => {
  await openApp(page, { ...PREVIEW_PARAMETERS, database: 'hanging' });
  await page.getByRole('progressbar', { name: 'Loading your routes' }).waitFor();
  await captureScreen(page, 'routes-loading');

  await page.evaluate(() => clearwayDev.setDatabaseFault('failing'));
  await page.getByText("Couldn't read your routes").waitFor();
  await captureScreen(page, 'routes-error');
});

test('quick look-up', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.evaluate(() => clearwayDev.addSampleRoutes(['London – Zurich']));
  await clickButton(page, 'Look up an airport or FIR');
  await page.getByText('From your routes').waitFor();
  await captureScreen(page, 'search-suggestions');

  await getSearchField(page).fill('london');
  await page.getByText('London FIR').waitFor();
  await captureScreen(page, 'search', { isFullScreen: true });

  await getSearchField(page).fill('Atlantis Spaceport');
  await page.getByText(/^Nothing found/).waitFor();
  await captureScreen(page, 'search-empty');
});
