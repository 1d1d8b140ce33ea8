import type { Locator, Page } from '@playwright/test';

import { clickButton } from './fixtures';

export function getRouteCard(page: Page, routeName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${routeName}, `) });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Search by code/ });
}

export async function openRouteForm(page: Page, typeLabel = 'Flight path'): Promise<void> {
  await page.getByRole('button', { name: 'New route' }).first().click();
  await page.getByRole('radio', { name: typeLabel }).click();
}

/** Opens the picker of the button whose name starts with `label`, and chooses the location with `code`. */
export async function chooseLocation(page: Page, label: string, code: string): Promise<void> {
  await clickButton(page, new RegExp(`^${label}(,|$)`));
  await getSearchField(page).fill(code);
  await clickButton(page, new RegExp(`^${code}, `));
  await getSearchField(page).waitFor({ state: 'detached' });
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Presses the centre of a route's card for `holdMs`, then moves the pointer by the offset and releases it. */
export async function dragRouteCard(
  page: Page,
  routeName: string,
  { offsetX = 0, offsetY = 0, holdMs = 0 },
): Promise<void> {
  await getRouteCard(page, routeName).hover();
  const box = await getRouteCard(page, routeName).boundingBox();
  if (!box) throw new Error(`The card of routeName "${routeName}" has no bounding box`);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, { steps: 20 });
  await page.mouse.up();
}
