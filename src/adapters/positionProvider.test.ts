import * as Location from 'expo-location';

import { positionProvider } from './positionProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const locationModule = jest.mocked(Location);

function setPermission(granted: boolean): void {
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Location.LocationPermissionResponse);
}

beforeEach(() => {
  jest.useFakeTimers();
  setPermission(true);
  locationModule.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

it('returns the current position', async () => {
  const location = { coords: { latitude: 47, longitude: 8 } } as Location.LocationObject;
  locationModule.getCurrentPositionAsync.mockResolvedValue(location);

  expect(await positionProvider.requestPosition()).toEqual({
    status: 'found',
    position: { lat: 47, lon: 8 },
  });
});

it('reports a refused permission', async () => {
  setPermission(false);

  expect(await positionProvider.requestPosition()).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable', async () => {
  locationModule.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await positionProvider.requestPosition()).toEqual({ status: 'unavailable' });
});

it('times out when there is no fix', async () => {
  locationModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = positionProvider.requestPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
