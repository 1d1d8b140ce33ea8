import { groupBy } from 'es-toolkit';

import { selectNotamLocation } from '@/domain/location/locationKind';
import { type Notam, SEVERITY_RANK } from '@/domain/notam/notam';

import type { Briefing, BriefingItem, BriefingLocation } from './briefing';

export type SourceLocation = Omit<BriefingLocation, 'mergedNotamCount'>;
export type FlaggedNotam = Pick<BriefingItem, 'notam' | 'isNew'>;

/** A US notice and its international copy can decode differently, so the more alarming one sorts first. */
function compareCopies(first: BriefingItem, second: BriefingItem, locations: BriefingLocation[]): number {
  return (
    Number(second.notam.closure !== null) - Number(first.notam.closure !== null) ||
    SEVERITY_RANK[first.notam.severity] - SEVERITY_RANK[second.notam.severity] ||
    locations.indexOf(first.location) - locations.indexOf(second.location) ||
    Number(second.notam.format === 'domestic') - Number(first.notam.format === 'domestic') ||
    (first.notam.key < second.notam.key ? -1 : 1)
  );
}

/** A further copy of a notice that the user has seen is not new. */
function mergeCopies(listed: BriefingItem, merged: BriefingItem): BriefingItem {
  return {
    ...listed,
    copies: [...listed.copies, merged.notam, ...merged.copies],
    isNew: listed.isNew && merged.isNew,
  };
}

function createLocationGetter(locations: BriefingLocation[]): (notam: Notam) => BriefingLocation {
  const locationsByCode = groupBy(locations, ({ code }) => code);
  return (notam) => selectNotamLocation(notam, locationsByCode[notam.location]);
}

function createItems(locations: BriefingLocation[], notams: readonly FlaggedNotam[]): BriefingItem[] {
  const getLocation = createLocationGetter(locations);
  const itemsByDuplicateKey = new Map<string, BriefingItem>();
  for (const { notam, isNew } of notams) {
    let item: BriefingItem = { notam, location: getLocation(notam), copies: [], isNew };
    const copy = itemsByDuplicateKey.get(notam.duplicateKey);
    if (copy) {
      item = compareCopies(item, copy, locations) < 0 ? mergeCopies(item, copy) : mergeCopies(copy, item);
    }
    itemsByDuplicateKey.set(notam.duplicateKey, item);
  }
  return [...itemsByDuplicateKey.values()];
}

/** Lists each notice once. The location code of every NOTAM must be among `sourceLocations`. */
export function assembleBriefing(
  sourceLocations: readonly SourceLocation[],
  notams: readonly FlaggedNotam[],
): Briefing {
  const locations = sourceLocations.map((location) => ({ ...location, mergedNotamCount: 0 }));
  const getLocation = createLocationGetter(locations);
  const items = createItems(locations, notams);
  for (const item of items) {
    for (const location of item.copies.map(getLocation)) {
      if (location !== item.location) location.mergedNotamCount++;
    }
  }
  return { locations, items };
}

/** Leaves out a notice of which `briefing` still lists a copy: it must not read as cancelled. */
export function assembleWithdrawnItems(
  { locations, items }: Briefing,
  notams: readonly Notam[],
): BriefingItem[] {
  const listedKeys = new Set(items.map(({ notam }) => notam.duplicateKey));
  const withdrawnNotams = notams
    .filter(({ duplicateKey }) => !listedKeys.has(duplicateKey))
    .map((notam) => ({ notam, isNew: false }));
  return createItems(locations, withdrawnNotams);
}
