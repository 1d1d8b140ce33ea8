import type { Page } from '@playwright/test';

import { captureScreen, clickButton, test } from '@tests/browser/fixtures';
import { enterFlight } from '@tests/browser/flightActions';
import {
  clickOption,
  getNotamRows,
  openSampleRoute,
  startWithSampleRoute,
} from '@tests/browser/notamActions';

async function openShareSheet(page: Page): Promise<void> {
  await clickButton(page, 'Route menu');
  await clickButton(page, 'Share briefing');
  await page.getByRole('button', { name: 'As PDF' }).waitFor();
}

test.beforeEach(async ({ page }) => {
  await startWithSampleRoute(page);
  await openSampleRoute(page);
});

test('flight details', async ({ page }) => {
  await clickButton(page, /^Flight details/);
  await captureScreen(page, 'flight-empty');
  await clickButton(page, 'Save flight');
  await captureScreen(page, 'flight-errors');
  await enterFlight(page, 'VFR');
  await captureScreen(page, 'flight', { isFullScreen: true });
  await clickOption(page, 'radio', 'IFR');
  await clickButton(page, 'Save flight');
  await page.getByRole('button', { name: /FL350 · IFR/ }).waitFor();
  await page.evaluate(() => clearwayDev.clock.setNow(Date.parse('2027-03-01T15:00Z')));
  await clickButton(page, 'Flight details: Flight ended');
  await captureScreen(page, 'flight-ended');
});

test('share briefing', async ({ page }) => {
  await clickButton(page, /^Flight details/);
  await enterFlight(page, 'IFR');
  await clickButton(page, 'Save flight');
  await openShareSheet(page);
  await captureScreen(page, 'share', { isFullScreen: true });
  await clickButton(page, 'Close sheet');
  await page.evaluate(() => {
    clearwayDev.notamSource.setFailure('timeout', ['LSZH']);
    return clearwayDev.refreshRoutes();
  });
  await openShareSheet(page);
  await page.getByRole('switch', { name: 'Include everything' }).click();
  await captureScreen(page, 'share-outdated');
  await clickButton(page, 'Close sheet');
  await clickButton(page, 'Route menu');
  await clickButton(page, 'Select NOTAMs');
  await page.getByRole('checkbox').or(getNotamRows(page)).first().click();
  await clickButton(page, 'Share 1 selected');
  await captureScreen(page, 'share-selection');
});
