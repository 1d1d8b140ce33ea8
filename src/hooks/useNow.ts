import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import type { Timestamp } from '@/domain/time/time';

/** The current time, updated on each tick of the clock. */
export function useNow(): Timestamp {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => clock.addTickListener(() => setNow(clock.getNow())), [clock]);
  return now;
}
