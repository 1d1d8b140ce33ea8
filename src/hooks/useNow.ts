import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import { MS_PER_MINUTE, type Timestamp } from '@/domain/time/time';

import { useIsScreenVisible } from './useIsScreenVisible';

function isSameMinute(first: Timestamp, second: Timestamp): boolean {
  return Math.floor(first / MS_PER_MINUTE) === Math.floor(second / MS_PER_MINUTE);
}

/** The current time, updated on each tick of the clock and at the end of a pause. Works outside a screen. */
export function useClockTime({ isPaused = false } = {}): Timestamp {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(
    () => (isPaused ? undefined : clock.addTickListener(() => setNow(clock.getNow()))),
    [clock, isPaused],
  );
  // Updating during the render means that no frame after a pause shows an outdated status.
  if (!isPaused && !isSameMinute(now, clock.getNow())) setNow(clock.getNow());
  return now;
}

/** The current time for a screen. A covered screen ignores the clock until it is visible again. */
export function useNow(): Timestamp {
  return useClockTime({ isPaused: !useIsScreenVisible() });
}
