import type { Notam } from '@/domain/notam/notam';
import { parseSchedule } from '@/domain/schedule/parseSchedule';

import { buildAirport, buildNotam } from './factories';

/** A NOTAM whose `schedule` went through the production parser. */
export function buildScheduledNotam(schedule: string, overrides: Partial<Notam> = {}): Notam {
  const notam = buildNotam(overrides);
  const { effectiveStart, effectiveEnd, lat, lon } = notam;
  const position = lat === null || lon === null ? buildAirport() : { lat, lon };
  return {
    ...notam,
    schedule,
    parsedSchedule: parseSchedule(schedule, { effectiveStart, effectiveEnd, position }),
  };
}
