import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/time/time';
import type { Clock } from '@/ports/device';

/** Ticks on each minute boundary, the resolution of NOTAM times, and on return from the background. */
export const systemClock: Clock = {
  getNow: () => Date.now(),
  addTickListener(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timeoutId = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  },
};
