import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import type { StoreApi } from 'zustand';

import { App, type AppProps } from '@/App';
import { createNativeComponents } from '@/components/nativeComponents';
import type { ServiceContext } from '@/services/serviceContext';

import type { TestContext } from './testPorts';

interface RenderAppOptions {
  hasGoogleMapsApiKey?: boolean;
}

/** The stores change outside the test's own `act` calls. */
function wrapStoresInAct(context: ServiceContext): ServiceContext {
  const stores: Pick<StoreApi<unknown>, 'subscribe'>[] = [
    context.refreshStore,
    context.entitlementStore,
    context.settingsStore,
  ];
  for (const store of stores) {
    const { subscribe } = store;
    store.subscribe = (listener) => subscribe((...states) => act(() => listener(...states)));
  }
  return context;
}

/** Renders the whole app with the phone's components. */
export function mountApp(
  getServiceContext: AppProps['getServiceContext'],
  { hasGoogleMapsApiKey = true }: RenderAppOptions = {},
): void {
  render(
    <App
      getServiceContext={() => getServiceContext().then(wrapStoresInAct)}
      components={createNativeComponents({ hasGoogleMapsApiKey })}
    />,
  );
}

/** Mounts the app and waits for its first screen, which the target of a notification can cover. */
export async function renderApp(context: TestContext, options?: RenderAppOptions): Promise<void> {
  mountApp(async () => context, options);
  await screen.findByLabelText('Settings', { includeHiddenElements: true });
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

/** Presses a button that writes and then navigates. Both run in microtasks, so one macrotask covers them. */
export async function pressSubmitButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await applyExternalChange(async () => {
    fireEvent.press(button);
    await delay(0);
  });
}
