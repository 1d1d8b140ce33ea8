import { expect, type Page } from '@playwright/test';

import { MS_PER_HOUR } from '@/domain/time/time';
import { addAlert, chooseAlertTarget } from '@tests/browser/alertActions';
import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import { PREVIEW_PARAMETERS } from '@tests/browser/notamActions';
import { buildHourlyRecords } from '@tests/support/alertFixtures';

async function openAlerts(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  await openApp(page, { ...PREVIEW_PARAMETERS, ...parameters });
  await clickButton(page, 'Alerts');
}

test('empty list and form', async ({ page }) => {
  await openAlerts(page);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');

  await clickButton(page, 'New alert');
  await clickButton(page, 'Save alert');
  await expect(page.getByRole('alert')).toHaveText('Choose an airport or a FIR');
  await captureScreen(page, 'alert-form-invalid');

  await chooseAlertTarget(page, 'LSZH');
  await captureScreen(page, 'alert-form', { isFullScreen: true });
});

test('full list, duplicate and edit', async ({ page }) => {
  await openAlerts(page);
  await page.evaluate(() => clearwayDev.context.settingsStore.saveChanges({ backgroundRefresh: true }));
  await addAlert(page, 'LSZH', 2);
  await addAlert(page, 'EGLL', 12);
  await addAlert(page, 'EGTT', 24);
  await page.getByRole('switch', { name: 'EGTT alert, 24 h before' }).click();
  await expect(page.getByText('24 h before · off')).toBeVisible();
  await captureScreen(page, 'alerts', { isFullScreen: true });

  await clickButton(page, /^EGTT · London FIR/);
  await expect(page.getByText('Delete alert')).toBeVisible();
  await captureScreen(page, 'alert-form-edit');
  await clickButton(page, 'Close');

  await addAlert(page, 'LSZH', 2);
  await expect(page.getByRole('alert')).toContainText('You already have an alert');
  await captureScreen(page, 'alert-form-duplicate');
});

test('denied permission, failed source and offline', async ({ page }) => {
  await openAlerts(page, { permission: 'denied' });
  await addAlert(page, 'LSZH', 2);
  await expect(page.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  await captureScreen(page, 'alerts-denied');

  await page.evaluate(() => clearwayDev.notamSource.setFailure('unavailable'));
  await addAlert(page, 'SBGR', 48);
  await expect(page.getByText('NOTAMs not loaded')).toBeVisible();
  await captureScreen(page, 'alerts-failed-longest');

  await page.evaluate((durationMs) => {
    clearwayDev.network.setAirplaneMode(true);
    clearwayDev.clock.advanceBy(durationMs);
  }, MS_PER_HOUR);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen(page, 'alerts-offline');
});

test('more alerts than the device holds', async ({ page }) => {
  const records = buildHourlyRecords(75);
  await openAlerts(page);
  await page.evaluate((sourceRecords) => clearwayDev.notamSource.setRecords('EGLL', sourceRecords), records);
  await addAlert(page, 'EGLL', 2);
  await expect(page.getByText(/holds the next 60 alerts/)).toBeVisible();
  await captureScreen(page, 'alerts-limit');
});

test('location without NOTAMs', async ({ page }) => {
  await openAlerts(page);
  await page.evaluate(() => clearwayDev.notamSource.setRecords('EGKA', []));
  await addAlert(page, 'EGKA', 6);
  await expect(page.getByText(/^No NOTAMs returned/)).toBeVisible();
  await captureScreen(page, 'alerts-no-notams');
});

test('loading and read error', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await expect(page.getByText('No routes yet')).toBeVisible();
  await page.evaluate(() => clearwayDev.setDatabaseFault('hanging'));
  await clickButton(page, 'Alerts');
  await expect(page.getByRole('progressbar', { name: 'Loading your alerts' })).toBeVisible();
  await captureScreen(page, 'alerts-loading');

  await page.evaluate(() => clearwayDev.setDatabaseFault('failing'));
  await expect(page.getByText("Couldn't read your alerts")).toBeVisible();
  await captureScreen(page, 'alerts-error');
});
