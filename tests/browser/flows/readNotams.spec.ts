import { expect } from '@playwright/test';

import { clickButton, test } from '@tests/browser/fixtures';
import {
  clickOption,
  getNotamRows,
  openSampleRoute,
  startWithSampleRoute,
} from '@tests/browser/notamActions';

test('keeps NOTAMs, a filter and a bookmark across a reload without a connection', async ({ page }) => {
  const closureCard = page.getByRole('button', { name: /^Runway 09R\/27L closed, Critical, EGLL/ });
  await startWithSampleRoute(page);

  await test.step('filter the route', async () => {
    await openSampleRoute(page);
    await clickButton(page, 'Filters');
    await clickOption(page, 'checkbox', /^Runway, /);
    await page.getByRole('textbox').fill('egll rwy09r clsd');
    await clickButton(page, 'Apply · 1 NOTAM');
    await expect(getNotamRows(page)).toHaveCount(1);
  });

  await test.step('bookmark the closure', async () => {
    await closureCard.click();
    await clickButton(page, 'Bookmark');
    await expect(page.getByText('Bookmarked')).toBeVisible();
  });

  await test.step('reload and read offline', async () => {
    await page.reload();
    await page.getByRole('heading', { name: 'Routes' }).waitFor();
    await page.evaluate(() => clearwayDev.network.setAirplaneMode(true));
    await openSampleRoute(page);
    await expect(page.getByText(/^Offline – showing data from 1 Mar/).last()).toBeVisible();
    await expect(getNotamRows(page)).toHaveCount(1);
    expect(await page.evaluate(() => clearwayDev.notamSource.requestedCodes)).toEqual([]);
  });

  await test.step('find the bookmark', async () => {
    await clickButton(page, 'Back');
    await clickButton(page, 'Bookmarks');
    await expect(closureCard).toBeVisible();
  });
});

test('lists every NOTAM again when the colour scheme changes just as a search is closed', async ({
  page,
}) => {
  await startWithSampleRoute(page);
  await openSampleRoute(page);
  await clickOption(page, 'radio', 'Compact');
  await clickButton(page, 'Search NOTAMs');
  await page.getByRole('textbox').fill('egll rwy09r clsd');
  await expect(page.getByText(/^No matches at/)).toBeVisible();

  await clickButton(page, 'Close search');
  // A synchronous update, which interrupts any concurrent render of the list.
  await page.emulateMedia({ colorScheme: 'light' });

  await expect(getNotamRows(page).nth(5)).toBeVisible();
});
