import { expect } from '@playwright/test';

import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';

test('dev panel', async ({ page }) => {
  await openApp(page, { now: '2027-03-01T09:00:00Z', permission: 'granted' });
  await page.evaluate(() => clearwayDev.addSampleRoutes());
  await captureScreen(page, 'dev-tab');

  await clickButton(page, 'Open dev panel');
  await clickButton(page, 'Add NOTAM');
  await captureScreen(page, 'dev-panel');

  await clickButton(page, /^Run background task/);
  await expect(page.getByText('London – Zurich: 1 new NOTAM')).toBeVisible();
  await page.getByRole('radio', { name: 'Fails' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dev-panel-notifications');
});
