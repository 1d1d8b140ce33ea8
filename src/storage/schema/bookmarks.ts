import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Notam } from '@/domain/notam/notam';
import type { NotamRecord } from '@/domain/notam/notamRecord';

export const bookmarks = sqliteTable('bookmarks', {
  notamKey: text('notam_key').primaryKey(),
  location: text('location').notNull(),
  createdAt: integer('created_at').notNull(),
  decoderVersion: integer('decoder_version').notNull(),
  notam: text('notam', { mode: 'json' }).$type<Notam>().notNull(),
  /** Null when the NOTAM had left the cache before it was bookmarked. */
  record: text('record', { mode: 'json' }).$type<NotamRecord>(),
});
