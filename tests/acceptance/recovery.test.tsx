import { screen } from '@testing-library/react-native';

import { saveRoute } from '@/services/routes/saveRoute';
import { startServices } from '@/services/startServices';
import { buildRouteDraft } from '@tests/support/factories';
import { mountApp, pressControl } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testPorts';

async function createDeviceWithRoute() {
  const context = await createTestContext();
  await saveRoute(context, { draft: buildRouteDraft({ name: 'Home' }) });
  return context;
}

afterEach(() => jest.restoreAllMocks());

it('recovers with the routes intact from a database that did not open', async () => {
  const ports = await createDeviceWithRoute();
  jest.spyOn(ports, 'openDatabaseConnection').mockRejectedValueOnce(new Error('database is locked'));
  mountApp(startServices(ports));
  await screen.findByText("Couldn't open your data");

  await pressControl('Try again');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

it('recovers with the routes intact from a render error', async () => {
  const ports = await createDeviceWithRoute();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getNow = jest.spyOn(ports.clock, 'getNow').mockImplementation(() => {
    throw new Error('render failure');
  });
  mountApp(startServices(ports));
  await screen.findByText('Something went wrong');
  getNow.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
