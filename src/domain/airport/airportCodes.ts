import { uniq } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

import type { Airport } from './airport';

/** In order of precedence: an IATA code can equal another airport's FAA identifier. */
const CODE_FIELDS = ['icao', 'iata', 'faaId'] as const;

/** Returns the airports that have the uppercase `code`, best match first. */
export function filterByCode(airports: Airport[], code: string): Airport[] {
  return uniq(CODE_FIELDS.flatMap((field) => airports.filter((airport) => airport[field] === code)));
}

/** Splits text into distinct uppercase codes: `egll, LSZH; jfk` gives EGLL, LSZH and JFK. */
export function parseCodeList(text: string): string[] {
  return uniq(normalizeSearchText(text).toUpperCase().split(' ').filter(Boolean));
}
