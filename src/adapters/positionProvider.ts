import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/time/time';
import type { PositionProvider } from '@/ports/device';

const POSITION_TIMEOUT_MS = 15 * MS_PER_SECOND;
const MAX_POSITION_AGE_MS = MS_PER_MINUTE;

async function getRecentLocation(): Promise<Location.LocationObject> {
  const lastLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return lastLocation ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
}

export const positionProvider: PositionProvider = {
  async requestPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const { coords } = await pTimeout(getRecentLocation(), { milliseconds: POSITION_TIMEOUT_MS });
      return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
    } catch {
      // Location services are off, or there was no fix within the timeout.
      return { status: 'unavailable' };
    }
  },
};
