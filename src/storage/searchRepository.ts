import { and, desc, inArray, type SQL, sql } from 'drizzle-orm';

import type { SearchPattern } from '@/domain/airport/searchEntries';
import type { LocationId, LocationKind } from '@/domain/location/location';

import type { Orm } from './database';
import { searchEntries } from './schema/airports';

interface SearchOptions extends SearchPattern {
  kinds: readonly LocationKind[];
  maxCount: number;
}

/** GLOB scans faster than `instr` and LIKE. Normalized text has no wildcard characters. */
function containsSubstring(substring: string): SQL {
  return sql`${searchEntries.searchText} GLOB ${`*${substring}*`}`;
}

export async function findLocationIds(orm: Orm, options: SearchOptions): Promise<LocationId[]> {
  const { requiredSubstrings, preferredSubstrings, kinds, maxCount } = options;
  return orm
    .select({ kind: searchEntries.kind, code: searchEntries.code })
    .from(searchEntries)
    .where(and(...requiredSubstrings.map(containsSubstring), inArray(searchEntries.kind, kinds)))
    .orderBy(
      searchEntries.rank,
      ...preferredSubstrings.map((substring) => desc(containsSubstring(substring))),
      desc(searchEntries.longestRunwayFt),
      searchEntries.code,
    )
    .limit(maxCount);
}
