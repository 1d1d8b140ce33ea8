import type { NamedLocation } from '@/domain/location/location';

import type { Airport } from './airport';
import { NATIONAL_LIST_NAMES } from './nationalLists';

/** Matches ` International Airport` in `Denver International Airport`. */
const GENERIC_SUFFIX = /( (International|Regional|Municipal))? (Airport|Airfield|Aerodrome)$/;
/** Matches from the bracket in `Paris (Orly)`, and from the comma in `Luton, Bedfordshire`. */
const CITY_QUALIFIER = /\s*[(,/].*$/;

export function createAirportLocation(code: string, airport: Airport | undefined): NamedLocation {
  return { kind: 'airport', code, name: airport?.name ?? code, airport: airport ?? null };
}

/** `storedName` is `Fir.name`, or undefined for a national list or a FIR that the database lacks. */
export function createFirLocation(code: string, storedName: string | undefined): NamedLocation {
  const name = storedName ? `${storedName} FIR` : (NATIONAL_LIST_NAMES.get(code) ?? code);
  return { kind: 'fir', code, name, airport: null };
}

/** Examples: `Zurich`, `London Heathrow`, `London FIR`. */
export function getShortName(location: Pick<NamedLocation, 'name'>): string {
  return location.name.replace(GENERIC_SUFFIX, '');
}

/** The city without its region, or the short name when the city is unknown. */
export function getCityName(location: NamedLocation): string {
  return location.airport?.city.replace(CITY_QUALIFIER, '') || getShortName(location);
}

/** `EGLL · London Heathrow`, or only the code when the name is unknown. */
export function formatLocationTitle(location: Pick<NamedLocation, 'code' | 'name'>): string {
  return location.name === location.code ? location.code : `${location.code} · ${getShortName(location)}`;
}
