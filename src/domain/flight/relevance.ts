import type { BriefingItem } from '@/domain/briefing/briefing';
import type { Notam, NotamCategory } from '@/domain/notam/notam';
import type { Route } from '@/domain/route/route';
import { getActivePeriods } from '@/domain/schedule/activePeriods';

import { findDistanceExclusion } from './distanceExclusion';
import { type Exclusion, type FlightDetails, type FlightRelevance, getFlightPeriod } from './flight';
import { findTimeExclusion } from './timeExclusion';

export const CHECKLIST_EXCLUSION: Exclusion = { reason: 'checklist', label: 'Checklist of NOTAM numbers' };

export const LEVEL_MARGIN_FT = 2000;

/** Every flight uses the ground, whatever limits and traffic the Q-line gives. */
const GROUND_CATEGORIES: NotamCategory[] = ['aerodrome', 'runway', 'taxiway', 'obstacle'];

/** A band in the text that is measured from the ground. Examples: `SFC-FL100`, `GND/2000FT`, `500FT AGL`. */
const GROUND_REFERENCE = /\b(?:SFC|GND)\s?(?:[-/]|TO\b|UP\b)|(?:\b|FT|M)(?:AGL|ASFC)\b/;
/** Example: `ACTIVITY MAY ALSO OCCUR BLW THE AREA`. */
const BELOW_WORD = /\b(?:BLW|BELOW|BENEATH)\b/;
/** Restrictions (`QR`), warnings (`QW`), obstacles (`QO`) and limitations such as closures. Example: `QMRLC`. */
const HAZARD_Q_CODE = /^Q(?:[RWO]|..L)/;
/** Examples: `CLSD`, `RESTRICTED`, `PROHIBITED`. */
const RESTRICTION_WORD = /\b(?:CLSD|CLOS[EU]|RESTRICT|PROHIBIT|FORBID|SEGREGAT)/;
/** Examples: `WARNING`, `JAMMING`, `OBSTACLE`. */
const WARNING_WORD = /\b(?:DANGER|WARNING|WRNG|HAZARD|JAMM|SPOOF|INTERFERENCE|OBST|CRANE)/;

function concernsGround({ closure, category }: Notam): boolean {
  return closure !== null || GROUND_CATEGORIES.includes(category);
}

function findLevelExclusion(notam: Notam, flight: FlightDetails): Exclusion | null {
  const { lowerLimit, upperLimit } = notam;
  if (lowerLimit?.datum !== 'FL' && lowerLimit?.datum !== 'AMSL') return null;
  if (lowerLimit.feet === null || lowerLimit.feet <= flight.maxAltitudeFt + LEVEL_MARGIN_FT) return null;

  const isInverted = lowerLimit.feet > (upperLimit?.feet ?? Infinity);
  const mentionsLowerLevels = GROUND_REFERENCE.test(notam.text) || BELOW_WORD.test(notam.text);
  if (isInverted || mentionsLowerLevels || concernsGround(notam)) return null;
  return { reason: 'level', label: `Above your flight, from ${lowerLimit.label}` };
}

/** Closures, restrictions, warnings and obstacles are often coded for the wrong traffic. */
function isHazard(notam: Notam): boolean {
  const { severity, qCode, text } = notam;
  if (concernsGround(notam) || severity === 'critical') return true;
  return HAZARD_Q_CODE.test(qCode ?? '') || RESTRICTION_WORD.test(text) || WARNING_WORD.test(text);
}

function findFlightRulesExclusion(notam: Notam, { flightRules }: FlightDetails): Exclusion | null {
  const otherRules = flightRules === 'VFR' ? 'IFR' : 'VFR';
  const isCodedForOtherRules = notam.traffic === otherRules.charAt(0);
  if (!isCodedForOtherRules || notam.text.includes(flightRules) || isHazard(notam)) return null;
  return { reason: 'flightRules', label: `${otherRules} flights only` };
}

function findExclusion(item: BriefingItem, route: Route, flight: FlightDetails): Exclusion | null {
  const { notam } = item;
  if (notam.isChecklist) return CHECKLIST_EXCLUSION;
  return (
    findTimeExclusion(notam, flight) ??
    findLevelExclusion(notam, flight) ??
    findDistanceExclusion(item, route) ??
    findFlightRulesExclusion(notam, flight)
  );
}

function isActiveDuringFlight(notam: Notam, flight: FlightDetails): boolean {
  if (notam.withdrawal || notam.messageType === 'cancellation' || notam.hasUnreadableStart) return false;
  return (getActivePeriods(notam, getFlightPeriod(flight)) ?? []).length > 0;
}

/** A NOTAM is excluded only when it certainly does not apply. Doubt disables the one reason that it concerns. */
export function assessRelevance(item: BriefingItem, route: Route, flight: FlightDetails): FlightRelevance {
  if (!item.notam.isDecoded) return { exclusion: null, isActiveDuringFlight: false };
  return {
    exclusion: findExclusion(item, route, flight),
    isActiveDuringFlight: isActiveDuringFlight(item.notam, flight),
  };
}
