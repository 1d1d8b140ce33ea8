import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import {
  getNotamRows,
  openSampleRoute,
  PREVIEW_PARAMETERS,
  SAMPLE_ROUTE_NAME,
  startWithSampleRoute,
} from '@tests/browser/notamActions';

test('first load', async ({ page }) => {
  await openApp(page, PREVIEW_PARAMETERS);
  const resumeResponses = await page.evaluateHandle((name) => {
    clearwayDev.notamSource.setFailure('timeout', ['EGLL']);
    clearwayDev.notamSource.setRecords('LSZH', []);
    void clearwayDev.addSampleRoutes([name]);
    return clearwayDev.notamSource.pauseResponses();
  }, SAMPLE_ROUTE_NAME);
  await openSampleRoute(page);
  await page.getByText('Loading NOTAMs…').first().waitFor();
  await captureScreen(page, 'refresh-first-load');

  await resumeResponses.evaluate((resume) => resume());
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'refresh-first-load-failed', { isFullScreen: true });
});

test('unconfirmed empty response', async ({ page }) => {
  await startWithSampleRoute(page);
  await openSampleRoute(page);
  await getNotamRows(page).first().waitFor();
  await page.evaluate(() => {
    clearwayDev.clock.setNow(Date.parse('2027-03-01T12:10:00Z'));
    clearwayDev.notamSource.setRecords('EGLL', []);
  });
  await captureScreen(page, 'refresh-stale');

  await clickButton(page, 'Refresh');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'refresh-unconfirmed-empty');
});
