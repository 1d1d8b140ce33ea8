import type { Notam } from '@/domain/notam/notam';
import { getActivePeriods, getValidity, isScheduleUncertain } from '@/domain/schedule/activePeriods';
import { hasOpeningHoursWording } from '@/domain/schedule/findScheduleText';
import { MS_PER_HOUR, type Period } from '@/domain/time/time';

import { type Exclusion, type FlightDetails, getFlightPeriod } from './flight';

export const MARGIN_BEFORE_DEPARTURE_MS = MS_PER_HOUR;
export const MARGIN_AFTER_ARRIVAL_MS = 2 * MS_PER_HOUR;

/** The Q-code condition "hours of service are now". */
const HOURS_OF_SERVICE_CONDITION = 'AH';

/** A schedule of opening hours matters most to a flight that falls outside it. */
function statesOpeningHours({ qCode, text }: Notam): boolean {
  return qCode?.endsWith(HOURS_OF_SERVICE_CONDITION) || hasOpeningHoursWording(text);
}

/** The flight time with its margins for an early departure and a late arrival. */
export function getBriefingWindow({ startAt, endAt }: Period): Period {
  return { startAt: startAt - MARGIN_BEFORE_DEPARTURE_MS, endAt: endAt + MARGIN_AFTER_ARRIVAL_MS };
}

export function findTimeExclusion(notam: Notam, flight: FlightDetails): Exclusion | null {
  const window = getBriefingWindow(getFlightPeriod(flight));
  // A trigger NOTAM ends after 14 days, while the change that it announces continues.
  const timing = notam.isTrigger ? { ...notam, isEstimatedEnd: true } : notam;

  const validity = getValidity(timing);
  if (validity.endAt < validity.startAt) return null;
  if (validity.endAt <= window.startAt) return { reason: 'time', label: 'Ends before your flight' };
  if (validity.startAt >= window.endAt) return { reason: 'time', label: 'Starts after your flight' };

  if (isScheduleUncertain(timing, window.endAt)) return null;
  const isInactive = getActivePeriods(timing, window)?.length === 0;
  return isInactive && !statesOpeningHours(notam)
    ? { reason: 'time', label: 'Not scheduled during your flight' }
    : null;
}
