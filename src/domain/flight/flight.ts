import { countBy } from 'es-toolkit';

import { formatCount, formatInteger } from '@/domain/text/formatCount';
import { formatShortUtcDateTime } from '@/domain/time/formatTime';
import { MS_PER_MINUTE, type Period, type Timestamp } from '@/domain/time/time';

export interface FlightDetails {
  departureAt: Timestamp;
  durationMinutes: number;
  maxAltitudeFt: number;
  flightRules: 'VFR' | 'IFR';
}

export type ExclusionReason = 'time' | 'level' | 'distance' | 'flightRules' | 'checklist';

/** Why a NOTAM certainly does not apply to a flight. */
export interface Exclusion {
  reason: ExclusionReason;
  /** Text for the pilot, such as `42 nm from your route`. */
  label: string;
}

export interface FlightRelevance {
  /** Null when the NOTAM applies or may apply. */
  exclusion: Exclusion | null;
  isActiveDuringFlight: boolean;
}

/** Lower levels are shown in feet. */
const MIN_FLIGHT_LEVEL_FT = 10_000;

/** Singular and plural text that follows a count, in display order. */
const EXCLUSION_PHRASES: [reason: ExclusionReason, singular: string, plural?: string][] = [
  ['time', 'outside your flight time'],
  ['level', 'above your flight'],
  ['distance', 'away from your route'],
  ['flightRules', 'for other flight rules'],
  ['checklist', 'checklist', 'checklists'],
];

export function getFlightPeriod({
  departureAt,
  durationMinutes,
}: Pick<FlightDetails, 'departureAt' | 'durationMinutes'>): Period {
  return { startAt: departureAt, endAt: departureAt + durationMinutes * MS_PER_MINUTE };
}

/** The route's flight details, or null when it has none or the flight has ended. */
export function getApplicableFlight(
  { flight }: { flight: FlightDetails | null },
  now: Timestamp,
): FlightDetails | null {
  return flight && now < getFlightPeriod(flight).endAt ? flight : null;
}

export function isChangeToVfr(savedFlight: FlightDetails | null, flightRules?: string | null): boolean {
  return flightRules === 'VFR' && savedFlight?.flightRules !== 'VFR';
}

/** Examples: `4,500 ft`, `FL350`. */
export function formatAltitude(altitudeFt: number): string {
  const isFlightLevel = altitudeFt >= MIN_FLIGHT_LEVEL_FT && altitudeFt % 100 === 0;
  return isFlightLevel ? `FL${altitudeFt / 100}` : `${formatInteger(altitudeFt)} ft`;
}

/** Example: `20:45Z · FL350 · IFR`. */
export function formatFlight(
  { departureAt, maxAltitudeFt, flightRules }: FlightDetails,
  now: Timestamp,
): string {
  return [formatShortUtcDateTime(departureAt, now), formatAltitude(maxAltitudeFt), flightRules].join(' · ');
}

/** Example: `12 outside your flight time, 1 checklist`. */
export function describeExclusions(exclusions: readonly Exclusion[]): string {
  const countsByReason = countBy(exclusions, ({ reason }) => reason);
  return EXCLUSION_PHRASES.filter(([reason]) => reason in countsByReason)
    .map(([reason, singular, plural = singular]) => formatCount(countsByReason[reason], singular, plural))
    .join(', ');
}
