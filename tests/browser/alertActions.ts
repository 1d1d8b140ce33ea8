import type { Page } from '@playwright/test';

import { clickButton } from './fixtures';

export async function chooseAlertTarget(page: Page, code: string): Promise<void> {
  await clickButton(page, 'Choose airport or FIR');
  await page.getByPlaceholder('Search by code, name or city').fill(code);
  await clickButton(page, new RegExp(`^${code}, `));
}

/** Starts on the Alerts screen. `leadHours` must be one of the form's presets. */
export async function addAlert(page: Page, code: string, leadHours: number): Promise<void> {
  await clickButton(page, 'Add alert');
  await chooseAlertTarget(page, code);
  await page.getByRole('radio', { name: `${leadHours} h`, exact: true }).click();
  await clickButton(page, 'Save alert');
}
