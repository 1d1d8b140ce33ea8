import type { Locator, Page } from '@playwright/test';

import { clickButton } from './fixtures';
import { clickOption } from './notamActions';
import { chooseLocation, getRouteCard } from './routeActions';

/** A curve across the middle of the drawing map on a phone. */
const STROKE_POINTS = Array.from({ length: 24 }, (_, index) => ({
  x: 80 + 10 * index,
  y: 350 - 4 * index + 18 * Math.sin(index / 3.5),
}));

export function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByRole('img', { name });
}

export async function openRouteMap(page: Page, routeName: string): Promise<void> {
  await getRouteCard(page, routeName).click();
  await clickOption(page, 'radio', 'Map');
  await getMarker(page, / FIR$/).first().waitFor();
}

/** Opens draw mode from the Routes screen and centres it on an airport. */
export async function openDrawMode(page: Page, airportCode: string): Promise<void> {
  await clickButton(page, 'Map');
  await clickButton(page, 'Draw a route');
  await chooseLocation(page, 'Go to an airport', airportCode);
}

/** Leaves the mouse button pressed. */
export async function dragStroke(page: Page): Promise<void> {
  await page.mouse.move(STROKE_POINTS[0].x, STROKE_POINTS[0].y);
  await page.mouse.down();
  for (const { x, y } of STROKE_POINTS) await page.mouse.move(x, y);
}

export async function increaseRadius(page: Page, stepCount: number): Promise<void> {
  for (let step = 0; step < stepCount; step += 1) await clickButton(page, 'Increase radius');
}
