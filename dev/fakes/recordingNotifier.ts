import type { Clock } from '@/ports/device';
import type { Notifier } from '@/ports/notifier';

import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';

/**
 * Passes every call to `deviceNotifier` and records it for the dev panel. Times on the adjustable `clock` are
 * converted to system time. The permission is the device's, so `setPermissionStatus` affects only the record.
 */
export function createRecordingNotifier(deviceNotifier: Notifier, clock: Clock): FakeNotifier {
  const recorder = createFakeNotifier(clock, 'granted');

  return {
    ...recorder,
    ...deviceNotifier,
    async schedule(at, ...content) {
      await deviceNotifier.schedule(Date.now() + at - clock.getNow(), ...content);
      return recorder.schedule(at, ...content);
    },
    async cancel(identifier) {
      await deviceNotifier.cancel(identifier);
      await recorder.cancel(identifier);
    },
    async post(...content) {
      await deviceNotifier.post(...content);
      await recorder.post(...content);
    },
    addResponseListener(listener) {
      const removers = [deviceNotifier, recorder].map((notifier) => notifier.addResponseListener(listener));
      return () => removers.forEach((removeListener) => removeListener());
    },
  };
}
