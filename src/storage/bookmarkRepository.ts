import { desc, eq, ne, sql } from 'drizzle-orm';

import type { StoredBookmark } from '@/domain/bookmark/bookmark';
import { DECODER_VERSION } from '@/domain/notam/decodeNotam';
import type { Notam } from '@/domain/notam/notam';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { Timestamp } from '@/domain/time/time';

import type { Orm } from './database';
import { bookmarks } from './schema/bookmarks';

export interface Snapshot {
  notam: Notam;
  record: NotamRecord | null;
}

const SNAPSHOT_COLUMNS = { notam: bookmarks.notam, record: bookmarks.record };

/** Newest first. */
export function getBookmarks(orm: Orm): Promise<StoredBookmark[]> {
  return orm
    .select({ notam: bookmarks.notam, createdAt: bookmarks.createdAt })
    .from(bookmarks)
    .orderBy(desc(bookmarks.createdAt), desc(sql`rowid`));
}

export async function getBookmarkedKeys(orm: Orm): Promise<Set<string>> {
  const rows = await orm.select({ key: bookmarks.notamKey }).from(bookmarks);
  return new Set(rows.map(({ key }) => key));
}

export async function getBookmarkedNotam(orm: Orm, key: string): Promise<Notam | null> {
  const [row] = await orm
    .select({ notam: bookmarks.notam })
    .from(bookmarks)
    .where(eq(bookmarks.notamKey, key));
  return row?.notam ?? null;
}

export function getLocationSnapshots(orm: Orm, location: string): Promise<Snapshot[]> {
  return orm.select(SNAPSHOT_COLUMNS).from(bookmarks).where(eq(bookmarks.location, location));
}

export function getOutdatedSnapshots(orm: Orm): Promise<Snapshot[]> {
  return orm.select(SNAPSHOT_COLUMNS).from(bookmarks).where(ne(bookmarks.decoderVersion, DECODER_VERSION));
}

export async function insertBookmark(orm: Orm, snapshot: Snapshot, createdAt: Timestamp): Promise<void> {
  const { key, location } = snapshot.notam;
  await orm
    .insert(bookmarks)
    .values({ ...snapshot, notamKey: key, location, createdAt, decoderVersion: DECODER_VERSION });
}

export async function updateSnapshot(orm: Orm, snapshot: Snapshot): Promise<void> {
  await orm.update(bookmarks).set(snapshot).where(eq(bookmarks.notamKey, snapshot.notam.key));
}

export async function markSnapshotsCurrent(orm: Orm): Promise<void> {
  await orm.update(bookmarks).set({ decoderVersion: DECODER_VERSION });
}

export async function deleteBookmark(orm: Orm, key: string): Promise<void> {
  await orm.delete(bookmarks).where(eq(bookmarks.notamKey, key));
}
