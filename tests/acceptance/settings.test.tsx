import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';
import { createFakeFileDownloader } from '@dev/fakes/fakeFileDownloader';
import { addHoursToNow } from '@tests/support/factories';
import { createLoadedRoute, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { pressControl, renderApp, setSwitch } from '@tests/support/renderApp';
import { createTestContext, startTestContext } from '@tests/support/testPorts';

async function openSettings(context) {
  await renderApp(context);
  await pressControl('Settings');
}

it('keeps the appearance across a restart', async () => {
  const context = await createTestContext();
  await openSettings(context);

  await pressControl('Light', 'radio');
  await screen.findByRole('radio', { name: 'Light', checked: true });

  expect((await startTestContext(context)).settingsStore.getState().appearance).toBe('light');
});

it('reports a setting that could not be saved and leaves it unchanged', async () => {
  const context = await createTestContext();
  await openSettings(context);
  context.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));

  await setSwitch('Local time', true);

  expect(await screen.findByText(/^Couldn't save the setting/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Local time' })).not.toBeChecked();
});

it('shows the last background run', async () => {
  const context = await createTestContext();
  await context.settingsStore.saveChanges({ lastBackgroundRunAt: addHoursToNow(-2) });

  await openSettings(context);

  expect(await screen.findByText('Last ran 07:00Z')).toBeOnTheScreen();
});

it('links a denied notification permission to the system settings', async () => {
  const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue(undefined);
  const context = await createTestContext();
  context.notifier.setPermissionStatus('denied');
  await openSettings(context);

  await pressControl(/^Notifications, Off/);

  expect(openSystemSettings).toHaveBeenCalled();
});

it('says that the store was unreachable', async () => {
  const context = await createTestContext();
  context.billing.setState({ availability: 'unreachable' });

  await openSettings(context);

  expect(await screen.findByText(/^Couldn't reach the store/)).toBeOnTheScreen();
});

describe('Clear cached NOTAMs', () => {
  it('leaves the route as not loaded', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    await openSettings(context);

    await pressControl(/^Clear cached NOTAMs, 1 NOTAM/);
    await screen.findByText('Cached NOTAMs cleared.');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Home, .*not loaded/i })).toBeOnTheScreen();
  });

  it('shows that it is working until the space is freed', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    const vacuum = jest.spyOn(context.database, 'vacuum').mockReturnValue(new Promise(() => {}));
    await openSettings(context);

    await pressControl(/^Clear cached NOTAMs, 1 NOTAM/);
    await waitFor(() => expect(vacuum).toHaveBeenCalled());

    expect(await screen.findByRole('button', { name: 'Clear cached NOTAMs, Clearing…' })).toBeDisabled();
  });

  it('clears nothing when the confirmation is declined', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    const requestConfirmation = jest.spyOn(context.dialogs, 'requestConfirmation').mockResolvedValue(false);
    await openSettings(context);

    await pressControl(/^Clear cached NOTAMs, 1 NOTAM/);
    await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());

    expect(context.sqlite.prepare('SELECT count(*) FROM notams').pluck().get()).toBe(1);
  });
});

describe('Update database', () => {
  it('shows the installed version', async () => {
    const file = loadBundledDatabaseFile();
    const fileText = JSON.stringify({ ...file, meta: { ...file.meta, version: '2099-02-03' } });
    await openSettings({
      ...(await createTestContext()),
      fileDownloader: createFakeFileDownloader(() => fileText),
    });

    await pressControl('Update database');

    expect(await screen.findByText(/^3 Feb 2099 · /)).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await openSettings({
      ...(await createTestContext()),
      fileDownloader: createFakeFileDownloader(() => '<html>'),
    });

    await pressControl('Update database');

    expect(await screen.findByText(/^A web page arrived instead/)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await openSettings({
      ...(await createTestContext()),
      fileDownloader: createFakeFileDownloader(() => '{}', 60_000),
    });

    await pressControl('Update database');
    await pressControl('Cancel');

    expect(await screen.findByText(/^Update cancelled/)).toBeOnTheScreen();
  });
});
