import { MS_PER_HOUR } from '@/domain/time/time';
import { captureScreen, clickButton, test } from '@tests/browser/fixtures';
import {
  clickOption,
  getNotamRows,
  openSampleRoute,
  scrollDown,
  startWithSampleRoute,
} from '@tests/browser/notamActions';

test.beforeEach(({ page }) => startWithSampleRoute(page));

test('layouts', async ({ page }) => {
  await openSampleRoute(page);
  await getNotamRows(page).first().waitFor();
  await captureScreen(page, 'notams-grouped', { isFullScreen: true });
  await scrollDown(page, 900);
  await captureScreen(page, 'notams-sticky-header');
  await page
    .getByRole('button', { name: /^EGLL · / })
    .last()
    .click();
  await captureScreen(page, 'notams-collapsed-header');
  await scrollDown(page, -2000);
  await clickOption(page, 'radio', 'Compact');
  await captureScreen(page, 'notams-compact', { isFullScreen: true });
  await clickOption(page, 'radio', 'Chronological');
  await clickButton(page, /^Started before today/);
  await captureScreen(page, 'notams-chronological');
  await clickButton(page, 'Route menu');
  await captureScreen(page, 'notams-menu');
});

test('filters and search', async ({ page }) => {
  await openSampleRoute(page);
  await clickButton(page, 'Filters');
  await clickOption(page, 'checkbox', /^Runway, /);
  await clickOption(page, 'checkbox', /^Aerodrome, /);
  await clickOption(page, 'checkbox', 'Custom');
  await page.getByText('Hide expired').scrollIntoViewIfNeeded();
  await captureScreen(page, 'filters-custom-window');
  await page.getByLabel('To date', { exact: true }).fill('2027-02-28');
  await page.getByText('The end must be after the start').waitFor();
  await captureScreen(page, 'filters-invalid-window');
  await clickOption(page, 'checkbox', '24 h');
  await captureScreen(page, 'filters', { isFullScreen: true });
  await clickButton(page, /^Apply/);
  await page.getByRole('button', { name: 'Clear' }).waitFor();
  await captureScreen(page, 'notams-filtered');
  await clickButton(page, 'Clear');
  await clickButton(page, 'Search NOTAMs');
  await page.getByRole('textbox').fill('u/s');
  await captureScreen(page, 'notams-search');
  await page.getByRole('textbox').fill('zeppelin');
  await captureScreen(page, 'notams-no-match');
});

test('flight and selection', async ({ page }) => {
  await openSampleRoute(page);
  await clickButton(page, /^Flight details/);
  await page.getByLabel('Departure hour').selectOption('10');
  await page.getByLabel('Duration').fill('1h35');
  await page.getByLabel('Highest level').fill('FL350');
  await clickOption(page, 'radio', 'IFR');
  await clickButton(page, 'Save flight');
  await page.getByText('During your flight').first().waitFor();
  await captureScreen(page, 'notams-flight');
  await getNotamRows(page).first().click({ delay: 900 });
  await captureScreen(page, 'notams-selection');
  await clickButton(page, 'Done');
  await clickButton(page, 'Search NOTAMs');
  await page.getByRole('textbox').fill('clsd rwy');
  await page
    .getByRole('button', { name: /^\d+ outside your flight time/ })
    .first()
    .click();
  await captureScreen(page, 'notams-exclusions');
  await scrollDown(page, -2000);
  await clickOption(page, 'radio', 'Compact');
  await captureScreen(page, 'notams-exclusions-compact');
  await clickButton(page, 'Close search');
  await page.evaluate((durationMs) => clearwayDev.clock.advanceBy(durationMs), 30 * MS_PER_HOUR);
  await captureScreen(page, 'notams-flight-ended-stale');
});

test('loading and unreadable', async ({ page }) => {
  await page.evaluate(() => clearwayDev.setDatabaseFault('hanging'));
  await openSampleRoute(page);
  await captureScreen(page, 'notams-loading');
  await page.evaluate(() => clearwayDev.setDatabaseFault('failing'));
  await captureScreen(page, 'notams-read-error');
});

test('offline, failed, empty and deleted', async ({ page }) => {
  await openSampleRoute(page);
  await page.evaluate(() => clearwayDev.network.setAirplaneMode(true));
  await captureScreen(page, 'notams-offline');
  await page.evaluate((durationMs) => {
    clearwayDev.clock.advanceBy(durationMs);
    clearwayDev.notamSource.setFailure('unavailable', ['EGLL']);
    clearwayDev.network.setAirplaneMode(false);
  }, 3 * MS_PER_HOUR);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'notams-failed');
  await clickButton(page, 'Route menu');
  await clickButton(page, 'Changes');
  await captureScreen(page, 'changes-unconfirmed');
  await clickButton(page, 'Back');
  await getNotamRows(page).first().click();
  await page.evaluate(async () => {
    await clearwayDev.context.database.write(['notams'], (orm) => orm.run('DELETE FROM notams'));
  });
  await captureScreen(page, 'detail-missing');
  await clickButton(page, 'Back');
  await captureScreen(page, 'notams-empty');
  await page.evaluate(async () => {
    await clearwayDev.context.database.write(['routes'], (orm) => orm.run('DELETE FROM routes'));
  });
  await page.getByText('This route was deleted').waitFor();
  await captureScreen(page, 'notams-deleted-route');
});
