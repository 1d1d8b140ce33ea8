import type { Plan } from './billing';

function getMonthlyPrice(plan: Plan): number {
  return plan.price / plan.monthCount;
}

/** In the device's locale, like the store's own `displayPrice`. */
export function formatMonthlyPrice(plan: Plan): string {
  return getMonthlyPrice(plan).toLocaleString(undefined, { style: 'currency', currency: plan.currencyCode });
}

/** The saving against the highest monthly price of `plans`, rounded down so that it is never overstated. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  return Math.floor(100 - (100 * getMonthlyPrice(plan)) / Math.max(...plans.map(getMonthlyPrice)));
}
