import { getNetworkStateAsync } from 'expo-network';

import { networkStatus } from './networkStatus';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  ['no connection', false, { isConnected: false, isInternetReachable: false }],
  [
    "a network that blocks Android's connectivity check",
    true,
    { isConnected: true, isInternetReachable: false },
  ],
  ['a working connection of an unknown type', true, { isConnected: false, isInternetReachable: true }],
  ['an unknown state', true, {}],
])('reports %s as isOnline %s', async (_, expectedIsOnline, state) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await networkStatus.isOnline()).toBe(expectedIsOnline);
});
