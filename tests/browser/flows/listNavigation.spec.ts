import { expect, type Locator, type Page } from '@playwright/test';

import { clickButton, test } from '@tests/browser/fixtures';
import { openSampleRoute, scrollDown, startWithSampleRoute } from '@tests/browser/notamActions';

function getArrivalClosure(page: Page): Locator {
  return page.getByRole('button', { name: /^Runway 16\/34 closed, Critical, LSZH/ });
}

test.beforeEach(async ({ page }) => {
  await startWithSampleRoute(page);
  await openSampleRoute(page);
  await clickButton(page, /^Go to LSZH, /);
});

test('scrolls to a location from the index, and back to the top', async ({ page }) => {
  await expect(getArrivalClosure(page)).toBeInViewport();

  await scrollDown(page, 100);
  await clickButton(page, 'Go to the top');

  await expect(page.getByRole('button', { name: 'Filters' })).toBeInViewport();
});

test('keeps the scroll position while a NOTAM is open', async ({ page }) => {
  await getArrivalClosure(page).click();
  await page.getByRole('radio', { name: 'Plain language' }).waitFor();

  await clickButton(page, 'Back');

  await expect(getArrivalClosure(page)).toBeInViewport();
});
