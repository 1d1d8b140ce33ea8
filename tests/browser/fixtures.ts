import { test as baseTest, expect, type Page } from '@playwright/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const EXTRA_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const FIRST_BUNDLE_TIMEOUT_MS = 200_000;
/** Long enough for a layout pass and the re-render that follows it. */
const LAYOUT_DELAY_MS = 400;

/** Fails a test that logs a console error or throws in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // An intercepted socket never connects, so editing a source file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

/** Opens the preview. `parameters` are the query parameters that the dev entry point reads. */
export async function openApp(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(() => {
    if (!localStorage.getItem('settings')) localStorage.setItem('settings', '{"appearance":"system"}');
  });
  await page.goto(`/?${new URLSearchParams(parameters)}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Captures the current state in dark and light. `isFullScreen` adds a small phone and a tablet in both orientations. */
export async function captureScreen(page: Page, name: string, { isFullScreen = false } = {}): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
  if (!isFullScreen) return;
  for (const viewport of EXTRA_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${viewport.width}`);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
