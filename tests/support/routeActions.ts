import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { applyExternalChange, pressControl } from './renderApp';

export function findRouteCard(routeName: string): Promise<ReactTestInstance> {
  return screen.findByRole('button', { name: new RegExp(`^${routeName}, .`) });
}

export async function openRouteForm(typeLabel = 'Flight path'): Promise<void> {
  await userEvent.press(screen.getAllByRole('button', { name: 'New route' })[0]);
  await pressControl(typeLabel, 'radio');
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await applyExternalChange(() => fireEvent.changeText(field, text));
}

/** Opens the picker of the button whose name starts with `label`, and chooses the location with `code`. */
export async function chooseLocation(label: string, code: string): Promise<void> {
  await pressControl(new RegExp(`^${label}(,|$)`));
  await fillField(/^Search by code/, code);
  // A suggestion for the same code is unmounted when the results arrive.
  await waitFor(() => expect(screen.queryAllByText(/^(From your routes|National lists)$/).length).toBe(0));
  await pressControl(new RegExp(`^${code}, `));
}

export async function chooseRouteOption(routeName: string, optionTitle: string): Promise<void> {
  await pressControl(`Options for ${routeName}`);
  await pressControl(optionTitle);
}
