import { unionBy } from 'es-toolkit';

import type { LocationId, NamedLocation } from '@/domain/location/location';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

import type { Airport, AirportDatabase } from './airport';
import { createFirLocation } from './names';
import { NATIONAL_LIST_NAMES } from './nationalLists';

export const MAX_QUERY_LENGTH = 100;

/** A lower rank is listed first. */
const RANKS = { large: 0, fir: 1, medium: 2, small: 3, other: 4 };

interface SearchEntry extends LocationId {
  rank: number;
  /** Orders the airports of one rank. */
  longestRunwayFt: number;
  /** A space precedes each word, and bars enclose each field: `| zurich airport | zurich | lszh zrh |`. */
  searchText: string;
}

/** Conditions on `SearchEntry.searchText`. */
export interface SearchPattern {
  requiredSubstrings: string[];
  /** Sort keys within one rank, most significant first. */
  preferredSubstrings: string[];
}

function createAirportEntry(airport: Airport): SearchEntry {
  const codes = `${airport.icao} ${airport.iata ?? ''} ${airport.faaId ?? ''}`.trimEnd().toLowerCase();
  const keywords = airport.keywords ? ` ${normalizeSearchText(airport.keywords)}` : '';
  return {
    kind: 'airport',
    code: airport.icao,
    rank: RANKS[airport.size],
    longestRunwayFt: airport.longestRunwayFt ?? 0,
    searchText: `| ${normalizeSearchText(airport.name)} | ${normalizeSearchText(airport.city)} | ${codes}${keywords} |`,
  };
}

function createFirEntry({ code, name }: NamedLocation): SearchEntry {
  const searchText = `| ${normalizeSearchText(name)} | ${code.toLowerCase()} |`;
  return { kind: 'fir', code, rank: RANKS.fir, longestRunwayFt: 0, searchText };
}

export function createSearchEntries({ airports, firs }: AirportDatabase): SearchEntry[] {
  const firLocations = unionBy(
    firs.map((fir) => createFirLocation(fir.id, fir.name)),
    [...NATIONAL_LIST_NAMES.keys()].map((code) => createFirLocation(code, undefined)),
    ({ code }) => code,
  );
  return [...airports.map(createAirportEntry), ...firLocations.map(createFirEntry)];
}

/** Matches the entries in which each word of `normalizedQuery` starts a word, in any order. */
export function createPrefixPattern(normalizedQuery: string): SearchPattern {
  return {
    // The bare word rejects most entries in half the time, because spaces are frequent.
    requiredSubstrings: normalizedQuery.split(' ').flatMap((word) => [word, ` ${word}`]),
    preferredSubstrings: [` ${normalizedQuery} `, `| ${normalizedQuery}`],
  };
}

/** Also matches inside words, so `la guardia` finds `LaGuardia`. */
export function createInfixPattern(normalizedQuery: string): SearchPattern {
  const words = normalizedQuery.split(' ');
  return { requiredSubstrings: words, preferredSubstrings: [words.join('')] };
}
