import { createFaaNotamSource, type FaaApiConfig } from '@/adapters/faa/faaNotamSource';
import type { NotamSource } from '@/ports/notamSource';
import { createSwitchableNetwork, type SwitchableNetwork } from '@dev/fakes/switchableNetwork';
import {
  type MockFaaServer,
  type MockFaaServerOptions,
  startMockFaaServer,
} from '@dev/mockServer/mockFaaServer';
import { convertToFeature } from '@dev/samples/convertToFeature';

import { buildNotamRecord } from './factories';

const openServers: MockFaaServer[] = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** An unthrottled loopback server with one NOTAM for any location. It is closed after the test. */
export async function startTestServer(options: Partial<MockFaaServerOptions> = {}): Promise<MockFaaServer> {
  const server = await startMockFaaServer({
    getFeatures: (location) => [convertToFeature(buildNotamRecord({ location }))],
    minRequestIntervalMs: 0,
    ...options,
  });
  openServers.push(server);
  return server;
}

/** The production client, connected to a new test server. */
export async function connectClient(
  config: Partial<FaaApiConfig> = {},
  serverOptions: Partial<MockFaaServerOptions> = {},
): Promise<{ source: NotamSource; server: MockFaaServer; network: SwitchableNetwork }> {
  const server = await startTestServer(serverOptions);
  const network = createSwitchableNetwork();
  const source = createFaaNotamSource(
    { baseUrl: server.url, ...server.credentials, requestIntervalMs: 0, ...config },
    network,
  );
  return { source, server, network };
}
