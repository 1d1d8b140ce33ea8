import type { Page } from '@playwright/test';

import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import {
  clickOption,
  getNotamRows,
  openSampleRoute,
  PREVIEW_PARAMETERS,
  scrollDown,
  startWithSampleRoute,
  swipeLeft,
} from '@tests/browser/notamActions';
import { chooseLocation } from '@tests/browser/routeActions';

function lookUpLocation(page: Page, code: string): Promise<void> {
  return chooseLocation(page, 'Look up an airport or FIR', code);
}

test('detail', async ({ page }) => {
  await startWithSampleRoute(page);
  await page.evaluate(() => clearwayDev.context.settingsStore.saveChanges({ showLocalTime: true }));
  await openSampleRoute(page);
  await getNotamRows(page).first().waitFor();
  await captureScreen(page, 'notams-local-time');
  await page
    .getByRole('button', { name: /\(UTC\)/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Original' }).waitFor();
  await captureScreen(page, 'detail', { isFullScreen: true });
  await clickOption(page, 'radio', 'Plain language');
  await clickButton(page, 'Bookmark');
  await captureScreen(page, 'detail-plain-language');
  await scrollDown(page, 3000);
  await captureScreen(page, 'detail-fields');
});

test('changes and bookmarks', async ({ page }) => {
  await startWithSampleRoute(page);
  await clickButton(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks-empty');
  await clickButton(page, 'Back');
  await openSampleRoute(page);
  await clickButton(page, 'Route menu');
  await clickButton(page, 'Changes');
  await captureScreen(page, 'changes-empty');
  await page.evaluate(async () => {
    clearwayDev.addSampleNotam('EGLL');
    clearwayDev.replaceSampleNotam('LSZH');
    clearwayDev.cancelSampleNotam('EGLL');
    await clearwayDev.refreshRoutes();
  });
  await page.getByText('Cancelled early').waitFor();
  await captureScreen(page, 'changes', { isFullScreen: true });
  for (const index of [0, 1, 2]) {
    await page
      .getByRole('button', { name: /^(Remove b|B)ookmark / })
      .nth(index)
      .click();
  }
  await page.getByRole('button', { name: /Replaces / }).click();
  await page.getByText('What changed').waitFor();
  await scrollDown(page, 3000);
  await captureScreen(page, 'detail-replacement');
  await getNotamRows(page).click();
  await captureScreen(page, 'detail-replaced');
  for (let screenCount = 0; screenCount < 3; screenCount++) await clickButton(page, 'Back');
  await captureScreen(page, 'notams-new');
  await clickButton(page, 'Back');
  await clickButton(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks', { isFullScreen: true });
  await swipeLeft(page, getNotamRows(page).first());
  await captureScreen(page, 'bookmarks-swiped');
});

test('lookup', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  await lookUpLocation(page, 'KJFK');
  await getNotamRows(page).first().waitFor();
  await captureScreen(page, 'lookup', { isFullScreen: true });
  await clickButton(page, 'Back');

  await page.evaluate(() => clearwayDev.notamSource.setRecords('EGKA', []));
  await lookUpLocation(page, 'EGKA');
  await page.getByText(/^No NOTAMs returned/).waitFor();
  await captureScreen(page, 'lookup-empty');
  await clickButton(page, 'Back');

  await page.evaluate(() => {
    const text = 'TWY A BTN TWY B AND STAND 12 CLSD EXC FOR ACFT UNDER TOW.\n'.repeat(90);
    clearwayDev.notamSource.setRecords('SBGR', [
      { number: 'A0001/27', text, isMalformed: true },
      { number: 'A0002/27', text: '', effectiveStart: '2027-02-01T00:00:00Z', effectiveEnd: 'PERM' },
    ]);
  });
  await lookUpLocation(page, 'SBGR');
  await getNotamRows(page).first().waitFor();
  await captureScreen(page, 'lookup-longest-text');
  await clickButton(page, /SBGR A0001\/27/);
  await captureScreen(page, 'detail-longest-text');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await page.evaluate(() => clearwayDev.notamSource.setFailure('unavailable'));
  await lookUpLocation(page, 'EGTT');
  await page.getByText("Couldn't load EGTT").waitFor();
  await captureScreen(page, 'lookup-failed');
  await page.evaluate(() => void clearwayDev.notamSource.pauseResponses());
  await clickButton(page, 'Try again');
  await captureScreen(page, 'lookup-loading');
});
