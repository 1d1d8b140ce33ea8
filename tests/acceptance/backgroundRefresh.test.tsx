import { screen, waitFor } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/time/time';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { RUNWAY_RECORD, saveListRoute, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp, setSwitch } from '@tests/support/renderApp';
import { chooseRouteOption } from '@tests/support/routeActions';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

async function enableBackgroundRefresh(context: TestContext): Promise<void> {
  await renderApp(context);
  await pressControl('Settings');
  await setSwitch('Background refresh', true);
}

it('check 10: posts one notification for the route when the background task finds a new NOTAM', async () => {
  const context = await createTestContext({ records: [TAXIWAY_RECORD] });
  const route = await saveListRoute(context, ['EGLL'], { name: 'Home' });
  await saveListRoute(context, ['EGLL'], { name: 'Silent' });
  await refreshRoutes(context);
  await enableBackgroundRefresh(context);
  await pressControl('Back');
  await chooseRouteOption('Home', 'Edit route');
  await setSwitch('Notify on new NOTAMs', true);
  await pressControl('Save route');
  await screen.findByRole('button', { name: /^Home, .*Not read yet/ });

  await applyExternalChange(() => {
    context.clock.advanceBy(MS_PER_HOUR);
    context.notamSource.addRecord(RUNWAY_RECORD);
    return context.backgroundScheduler.runTask();
  });

  expect(context.notifier.getDelivered()).toMatchObject([
    { title: 'Home: 1 new NOTAM', target: { type: 'route', routeId: route.id } },
  ]);
  expect(await screen.findByRole('button', { name: /^Home, .*1 new/ })).toBeOnTheScreen();
});

it('registers the task at the chosen interval', async () => {
  const context = await createTestContext();
  await enableBackgroundRefresh(context);

  await pressControl('240 min', 'radio');

  await waitFor(() => expect(context.backgroundScheduler.getIntervalMinutes()).toBe(240));
});

it('unregisters the task when the switch is turned off', async () => {
  const context = await createTestContext();
  await enableBackgroundRefresh(context);
  await waitFor(() => expect(context.backgroundScheduler.getIntervalMinutes()).toBe(60));

  await setSwitch('Background refresh', false);

  await waitFor(() => expect(context.backgroundScheduler.getIntervalMinutes()).toBeNull());
});

it('says so when the system refuses the registration', async () => {
  const context = await createTestContext();
  jest.spyOn(context.backgroundScheduler, 'registerTask').mockRejectedValue(new Error('Restricted'));

  await enableBackgroundRefresh(context);

  expect(await screen.findByText(/^Background refresh isn't available/)).toBeOnTheScreen();
});
