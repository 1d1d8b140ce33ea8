import type { AppConfig } from '@/adapters/appConfig';
import { createNativeComponents } from '@/components/nativeComponents';
import type { Ports } from '@/ports/ports';
import { startTestServer } from '@tests/support/faaFixtures';
import { createTestPorts, type TestPorts } from '@tests/support/testPorts';

import { createDevDependencies } from './createDevDependencies';

const NO_API = { baseUrl: null, clientId: null, clientSecret: null };

function createPhonePorts(device: TestPorts, notamApi: AppConfig['notamApi'] = NO_API): Ports {
  const config: AppConfig = { appVersion: '1.0.0', notamApi, urls: device.urls, hasGoogleMapsApiKey: true };
  return createDevDependencies({ ports: device, components: createNativeComponents(config) }, config).ports;
}

it('serves samples without an API URL', async () => {
  const { notamSource } = createPhonePorts(await createTestPorts());

  expect((await notamSource.fetchNotams('LSZH')).length).toBeGreaterThan(20);
});

it('uses the production client with an API URL', async () => {
  const { url, credentials } = await startTestServer();
  const { notamSource } = createPhonePorts(await createTestPorts(), {
    baseUrl: url,
    ...credentials,
    requestIntervalMs: 0,
  });

  expect(await notamSource.fetchNotams('LSZH')).toMatchObject([{ number: 'A0101/27' }]);
});

it("posts through the phone's notifier", async () => {
  const device = await createTestPorts();

  await createPhonePorts(device).notifier.post('Title', 'Body', {
    identifier: 'route:1',
    target: { type: 'route', routeId: '1' },
  });

  expect(device.notifier.getDelivered()).toMatchObject([{ title: 'Title' }]);
});

it("follows the phone's network status", async () => {
  const device = await createTestPorts();
  device.network.setAirplaneMode(true);

  await expect(createPhonePorts(device).notamSource.fetchNotams('LSZH')).rejects.toMatchObject({
    failure: 'offline',
  });
});
