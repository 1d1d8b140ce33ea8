import type { Locator, Page } from '@playwright/test';

import { clickButton, openApp } from './fixtures';

export const SAMPLE_ROUTE_NAME = 'London – Zurich';
export const PREVIEW_PARAMETERS = { now: '2027-03-01T09:00:00Z', panel: 'hidden' };

/** Ends on the Routes screen, with the sample route loaded. */
export async function startWithSampleRoute(page: Page): Promise<void> {
  await openApp(page, PREVIEW_PARAMETERS);
  await page.evaluate((name) => clearwayDev.addSampleRoutes([name]), SAMPLE_ROUTE_NAME);
}

export async function openSampleRoute(page: Page): Promise<void> {
  await clickButton(page, new RegExp(`^${SAMPLE_ROUTE_NAME}, `));
}

/** The rendered NOTAMs of the screen on top, in no particular order, because the list recycles its rows. */
export function getNotamRows(page: Page): Locator {
  return page.getByRole('button', { name: /, (Critical|Caution|Info), / });
}

export async function clickOption(
  page: Page,
  role: 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  await target.hover({ position: { x: 280, y: 70 } });
  const box = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(150, box!.y + 70, { steps: 12 });
  await page.mouse.up();
}
