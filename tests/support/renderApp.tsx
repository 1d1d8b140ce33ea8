import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App, type AppProps } from '@/App';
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

/** Renders the whole app with the phone's components. */
export function mountApp(
  getServiceContext: AppProps['getServiceContext'],
  { hasGoogleMapsApiKey = true }: RenderAppOptions = {},
): void {
  render(
    <App
      getServiceContext={getServiceContext}
      components={createNativeComponents({ hasGoogleMapsApiKey })}
    />,
  );
}

/** Mounts the app and waits for its first screen, which the target of a notification can cover. */
export async function renderApp(context: TestContext, options?: RenderAppOptions): Promise<void> {
  wrapProgressInAct(context);
  mountApp(async () => context, options);
  await screen.findByRole('button', { name: 'Settings', includeHiddenElements: true });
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

export async function setSwitch(name: string, isOn: boolean): Promise<void> {
  const control = await screen.findByRole('switch', { name });
  await applyExternalChange(() => fireEvent(control, 'valueChange', isOn));
}
