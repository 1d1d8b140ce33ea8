import { expect } from '@playwright/test';

import { clickButton, openApp, test } from '@tests/browser/fixtures';
import { dragStroke, getMarker, increaseRadius, openDrawMode, openRouteMap } from '@tests/browser/mapActions';
import {
  getNotamRows,
  PREVIEW_PARAMETERS,
  SAMPLE_ROUTE_NAME,
  startWithSampleRoute,
} from '@tests/browser/notamActions';
import { fillField, getRouteCard } from '@tests/browser/routeActions';

test('check 4: a dragged line with 100 nm and a name is saved and listed', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await openDrawMode(page, 'LSZH');

  await dragStroke(page);
  await page.mouse.up();
  await increaseRadius(page, 15);
  await fillField(page, 'Route name', 'Across the Alps');
  await clickButton(page, 'Save route');

  await expect(getRouteCard(page, 'Across the Alps')).toContainText('Drawn line · 100 nm');
});

test('an airport on the map leads to the detail of its NOTAMs', async ({ page }) => {
  await startWithSampleRoute(page);
  await openRouteMap(page, SAMPLE_ROUTE_NAME);

  await getMarker(page, /^EGLL, /).click();
  await getNotamRows(page).click();

  await expect(getMarker(page, /^Map of the NOTAM/)).toBeVisible();
});
