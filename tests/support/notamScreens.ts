import { screen } from '@testing-library/react-native';

import type { NotamRecord } from '@/domain/notam/notamRecord';

import { createLoadedRoute, type LoadedRoute } from './refreshFixtures';
import { pressControl, renderApp } from './renderApp';

const NOTAM_ID = /^[A-Z]\d{4}\/\d\d$/;

/** Opens the route named "Home" from the Routes screen. */
export async function openHomeRoute(): Promise<void> {
  await pressControl(/^Home, /);
  await screen.findByRole('button', { name: 'Route menu' });
}

/** Renders the app and opens a route over `listedIcaos` that has loaded `records`. */
export async function renderOpenRoute(records: NotamRecord[], listedIcaos?: string[]): Promise<LoadedRoute> {
  const loadedRoute = await createLoadedRoute(records, listedIcaos);
  await renderApp(loadedRoute.context);
  await openHomeRoute();
  return loadedRoute;
}

/** Matches the accessible name of the card or compact row of `record`. */
export function getRowName(record: NotamRecord, firstDetail = ''): RegExp {
  return new RegExp(`${record.location} ${record.number}, ${firstDetail}`);
}

/** Sorted, because the list recycles its rows and their order in the tree is arbitrary. */
export function getListedIds(): string[] {
  return screen
    .queryAllByText(NOTAM_ID)
    .map((element) => element.props.children)
    .sort();
}

export async function chooseMenuAction(title: string): Promise<void> {
  await pressControl('Route menu');
  await pressControl(title);
}
