import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import { createNativeComponents } from '@/components/nativeComponents';

import type { TestContext } from './testPorts';

interface RenderAppOptions {
  hasGoogleMapsApiKey?: boolean;
}

/** Refresh progress changes outside the test's own `act` calls. */
function wrapProgressInAct({ refreshStore }: TestContext): void {
  const { subscribe } = refreshStore;
  refreshStore.subscribe = (listener) => subscribe((...states) => act(() => listener(...states)));
}

/** Renders the whole app, with the phone's components, and waits for its first screen. */
export async function renderApp(
  context: TestContext,
  { hasGoogleMapsApiKey = true }: RenderAppOptions = {},
): Promise<void> {
  wrapProgressInAct(context);
  render(
    <App
      getServiceContext={async () => context}
      components={createNativeComponents({ hasGoogleMapsApiKey })}
    />,
  );
  await screen.findByRole('button', { name: 'Settings' });
}

/** Waits for a control with the accessible name `name`, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' | 'link' = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Applies a change from outside the app, such as to the clock or the network, and lets React process it. */
export async function applyExternalChange(change: () => unknown): Promise<void> {
  await act(async () => void (await change()));
}
