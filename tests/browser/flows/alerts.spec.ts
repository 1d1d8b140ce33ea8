import { expect } from '@playwright/test';

import { addAlert } from '@tests/browser/alertActions';
import { clickButton, openApp, test } from '@tests/browser/fixtures';

test('an alert arrives when the dev panel advances the clock, and opens its NOTAM', async ({ page }) => {
  await openApp(page, { now: '2027-03-01T09:10:00Z' });
  const notamId = await page.evaluate(() => clearwayDev.addSampleNotam('EGLL'));
  await clickButton(page, 'Alerts');
  await addAlert(page, 'EGLL', 2);
  await expect(page.getByText(/next today 10:1\dZ/)).toBeVisible();

  await clickButton(page, 'Open dev panel');
  await clickButton(page, '+1 h');
  await page.getByRole('button').filter({ hasText: 'Posted' }).click();

  await expect(page.getByRole('heading', { name: notamId })).toBeVisible();
});
