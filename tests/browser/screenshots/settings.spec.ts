import { captureScreen, clickButton, openApp, test } from '@tests/browser/fixtures';
import { PREVIEW_PARAMETERS } from '@tests/browser/notamActions';

test('settings', async ({ page }) => {
  await openApp(page, { ...PREVIEW_PARAMETERS, permission: 'denied' });
  await page.evaluate(() => clearwayDev.addSampleRoutes(['London – Zurich']));
  await page.evaluate(() => clearwayDev.runBackgroundTask());
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings', { isFullScreen: true });

  await page.evaluate(() => {
    clearwayDev.billing.setState({ subscription: 'active', availability: 'unreachable' });
    clearwayDev.context.fileDownloader.downloadText = (_url, { onProgress }) =>
      new Promise(() => onProgress({ receivedBytes: 62, totalBytes: 100 }));
  });
  await clickButton(page, 'Update database');
  await page.getByRole('button', { name: 'About Clearway' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-downloading');

  await clickButton(page, 'About Clearway');
  await captureScreen(page, 'about', { isFullScreen: true });
});

test('paywall', async ({ page }) => {
  await openApp(page, { ...PREVIEW_PARAMETERS, subscription: 'none' });
  await page.getByRole('button', { name: 'Buy 12 months' }).waitFor();
  await captureScreen(page, 'paywall', { isFullScreen: true });

  for (const purchaseOutcome of ['pending', 'cancelled', 'failed'] as const) {
    await page.evaluate((state) => clearwayDev.billing.setState(state), { purchaseOutcome });
    await clickButton(page, 'Buy 12 months');
    await captureScreen(page, `paywall-${purchaseOutcome}`);
  }

  await page.evaluate(() => clearwayDev.billing.setState({ subscription: 'active' }));
  await page.getByText('No routes yet').waitFor();
  await page.evaluate(() => clearwayDev.billing.setState({ subscription: 'none' }));
  await page.getByText('Your routes are kept').waitFor();
  await captureScreen(page, 'paywall-lapsed');

  await clickButton(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');
});

for (const [store, state] of [
  ['unresponsive', 'loading'],
  ['unreachable', 'unreachable'],
]) {
  test(`paywall with an ${store} store`, async ({ page }) => {
    await openApp(page, { ...PREVIEW_PARAMETERS, subscription: 'none', store });
    await captureScreen(page, `paywall-${state}`);
  });
}

test('recovery', async ({ page }) => {
  await openApp(page, { ...PREVIEW_PARAMETERS, database: 'broken' });
  await captureScreen(page, 'recovery');
});
