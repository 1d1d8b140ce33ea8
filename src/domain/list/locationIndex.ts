import { findClosures } from '@/domain/filter/filterSummary';
import type { Timestamp } from '@/domain/time/time';

import type { ListRow } from './listRows';

export interface IndexEntry {
  key: string;
  code: string;
  /** The index of the location's header. */
  rowIndex: number;
  /** Null when the location has never loaded. */
  shownCount: number | null;
  closureCount: number;
}

/** The locations among `rows` that show a NOTAM or have never loaded, in list order. */
export function buildLocationIndex(rows: ListRow[], now: Timestamp): IndexEntry[] {
  return rows.flatMap((row, rowIndex) => {
    if (row.type !== 'header' || typeof row.group.heading === 'string') return [];
    const { code, fetchedAt } = row.group.heading;
    const items = row.group.shownEntries.map(({ item }) => item);
    if (items.length === 0 && fetchedAt !== null) return [];

    const shownCount = fetchedAt === null ? null : items.length;
    return { key: row.key, code, rowIndex, shownCount, closureCount: findClosures(items, now).length };
  });
}
