import type { Timestamp } from '@/domain/time/time';
import type { Clock } from '@/ports/device';

import { createListenerSet } from './listenerSet';

export interface AdjustableClock extends Clock {
  /** The clock continues from `now` at the rate of the base clock. */
  setNow(now: Timestamp): void;
  advanceBy(durationMs: number): void;
}

export function createFixedClock(now: Timestamp): Clock {
  return { getNow: () => now, addTickListener: () => () => {} };
}

export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const { addListener, emitEvent } = createListenerSet();
  let offsetMs = 0;
  baseClock.addTickListener(emitEvent);

  function setOffset(nextOffsetMs: number): void {
    offsetMs = nextOffsetMs;
    emitEvent();
  }

  return {
    getNow: () => baseClock.getNow() + offsetMs,
    addTickListener: addListener,
    setNow: (now) => setOffset(now - baseClock.getNow()),
    advanceBy: (durationMs) => setOffset(offsetMs + durationMs),
  };
}
