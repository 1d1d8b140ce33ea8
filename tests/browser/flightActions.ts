import type { Page } from '@playwright/test';

import { clickOption } from './notamActions';

/** Fills in the open Flight details sheet. */
export async function enterFlight(page: Page, flightRules: 'VFR' | 'IFR'): Promise<void> {
  await page.getByLabel('Duration').fill('1:35');
  await page.getByLabel('Highest level').fill('FL350');
  await clickOption(page, 'radio', flightRules);
}
