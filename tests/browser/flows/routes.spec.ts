import { expect, type Page } from '@playwright/test';

import { clickButton, openApp, test } from '@tests/browser/fixtures';
import { chooseLocation, dragRouteCard, getRouteCard, openRouteForm } from '@tests/browser/routeActions';

const PARAMETERS = { panel: 'hidden' };

async function expectRouteOrder(page: Page, routeNames: string[]): Promise<void> {
  await expect(page.getByRole('button', { name: /\d NOTAMs, / })).toContainText(routeNames);
}

test('creates a route and edits it', async ({ page }) => {
  await openApp(page, PARAMETERS);
  await openRouteForm(page);
  await chooseLocation(page, 'Departure', 'EGLL');
  await chooseLocation(page, 'Arrival', 'LSZH');
  await clickButton(page, 'Save route');
  await expect(getRouteCard(page, 'London – Zurich')).toHaveAccessibleName(/, [1-9][\d,]* NOTAMs/);

  await clickButton(page, 'Options for London – Zurich');
  await clickButton(page, 'Edit route');
  await chooseLocation(page, 'Arrival', 'EIDW');
  await clickButton(page, 'Save route');

  await expect(getRouteCard(page, 'London – Dublin')).toContainText('EGLL → EIDW');
  await expect(getRouteCard(page, 'London – Zurich')).toBeHidden();
});

test('keeps a dragged order after a restart', async ({ page }) => {
  await openApp(page, PARAMETERS);
  await page.evaluate(() => clearwayDev.addSampleRoutes(['London – Zurich', 'East Coast bases']));
  await expectRouteOrder(page, ['London – Zurich', 'East Coast bases']);

  await dragRouteCard(page, 'London – Zurich', { offsetY: 160, holdMs: 1000 });
  await expectRouteOrder(page, ['East Coast bases', 'London – Zurich']);
  // A read waits for the pending write, which the reload would otherwise interrupt.
  await page.evaluate(() => clearwayDev.context.database.read(async () => {}));
  await page.reload();

  await expectRouteOrder(page, ['East Coast bases', 'London – Zurich']);
});

test('deletes a swiped route after confirmation', async ({ page }) => {
  await openApp(page, PARAMETERS);
  await page.evaluate(() => clearwayDev.addSampleRoutes(['London – Zurich']));
  await expectRouteOrder(page, ['London – Zurich']);

  await dragRouteCard(page, 'London – Zurich', { offsetX: -120 });
  await clickButton(page, 'Delete London – Zurich');
  await clickButton(page, 'Delete');

  await expect(page.getByText('No routes yet')).toBeVisible();
});
