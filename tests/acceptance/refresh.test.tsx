import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';

import { MS_PER_HOUR } from '@/domain/time/time';
import { clearCachedNotams } from '@/services/refresh/notamCache';
import {
  createLoadedRoute,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testPorts';

const EMPTY_RESULT_MESSAGE = 'No NOTAMs returned; the source may not cover this airfield';
const showToast = jest.spyOn(Toast, 'show').mockImplementation();

function getToastMessages(): (string | undefined)[] {
  return showToast.mock.calls.map(([{ text1 }]) => text1);
}

function returnToForeground(): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  return applyExternalChange(() => listeners.forEach((listener) => listener('active')));
}

/** A route that was loaded three hours ago. Its airport has published a closure since. */
async function createStaleContext() {
  const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
  context.clock.advanceBy(3 * MS_PER_HOUR);
  context.notamSource.addRecord(RUNWAY_RECORD);
  return context;
}

beforeEach(() => jest.clearAllMocks());

it('refreshes a stale route when the app returns to the foreground', async () => {
  const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
  await renderApp(context);
  await screen.findByText('Not read yet');
  context.notamSource.addRecord(RUNWAY_RECORD);
  await applyExternalChange(() => context.clock.advanceBy(MS_PER_HOUR));

  await returnToForeground();

  expect(await screen.findByText('1 closure')).toBeOnTheScreen();
});

it('refreshes a stale route when the connection returns, without a toast while offline', async () => {
  const context = await createStaleContext();
  context.network.setAirplaneMode(true);
  await renderApp(context);
  await screen.findByText(/^Offline – showing data from/);

  await applyExternalChange(() => context.network.setAirplaneMode(false));

  expect(await screen.findByText('1 closure')).toBeOnTheScreen();
  expect(getToastMessages()).toEqual([]);
});

it('shows one toast for a refresh in which every location fails', async () => {
  const context = await createStaleContext();
  context.notamSource.setFailure('unavailable');

  await renderApp(context);

  await waitFor(() =>
    expect(getToastMessages()).toEqual(["Couldn't update EGLL and EGTT. The NOTAM source is down."]),
  );
});

it('loads the failed location on Retry', async () => {
  const context = await createStaleContext();
  context.notamSource.setFailure('timeout', ['EGLL']);
  await renderApp(context);
  await pressControl(/^Home, /);
  await screen.findByText('1 of 2 up to date · 09:00Z');
  context.notamSource.setFailure(null);

  await pressControl('Retry');

  expect(await screen.findByText('2 of 2 up to date · 12:00Z')).toBeOnTheScreen();
});

it('shows the progress of a refresh', async () => {
  const context = await createStaleContext();
  jest
    .spyOn(context.notamSource, 'fetchNotams')
    .mockResolvedValueOnce([TAXIWAY_RECORD])
    .mockReturnValue(new Promise(() => {}));

  await renderApp(context);

  const progressBar = await screen.findByRole('progressbar', { name: 'Updating NOTAMs' });
  await waitFor(() => expect(progressBar).toHaveAccessibilityValue({ now: 50 }));
});

it('says that the source may not cover an airfield that returns nothing', async () => {
  const { context } = await createLoadedRoute([]);
  await renderApp(context);

  await pressControl(/^Home, /);

  expect(await screen.findByText(EMPTY_RESULT_MESSAGE)).toBeOnTheScreen();
});

it('does not present a failed first load as "no NOTAMs"', async () => {
  const context = await createTestContext();
  await saveListRoute(context, ['EGLL']);
  context.notamSource.setFailure('unavailable', ['EGLL']);
  await renderApp(context);

  await pressControl(/^Home, /);

  expect(await screen.findByText('Not loaded. The NOTAM source is down.')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_RESULT_MESSAGE)).toBeNull();
});

it('reports the locations as not loaded after the cache is cleared', async () => {
  const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
  await renderApp(context);
  await screen.findByText('Not read yet');

  await applyExternalChange(() => clearCachedNotams(context));

  expect(await screen.findByText('EGLL and EGTT not loaded yet.')).toBeOnTheScreen();
});

it('counts a closure on the route card when the clock reaches its start', async () => {
  const { context } = await createLoadedRoute([{ ...RUNWAY_RECORD, effectiveStart: '2027-03-01T09:30:00Z' }]);
  await renderApp(context);
  await screen.findByText('Not read yet');
  expect(screen.queryByText('1 closure')).toBeNull();

  await applyExternalChange(() => context.clock.advanceBy(MS_PER_HOUR));

  expect(await screen.findByText('1 closure')).toBeOnTheScreen();
});
