import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Notam } from '@/domain/notam/notam';

export const notams = sqliteTable('notams', {
  key: text('key').primaryKey(),
  location: text('location').notNull(),
  firstSeenAt: integer('first_seen_at').notNull(),
  /** A `Withdrawal` as JSON. It overrides the one in `notamJson`. */
  withdrawalJson: text('withdrawal'),
  notamJson: text('notam').notNull(),
  recordJson: text('record').notNull(),

  // SQLite generates these from `notamJson`.
  duplicateKey: text('duplicate_key').notNull(),
  notamId: text('notam_id').notNull(),
  issuer: text('issuer').notNull(),
  messageType: text('message_type').$type<Notam['messageType']>().notNull(),
  referencedNotamId: text('referenced_notam_id'),
  effectiveEnd: integer('effective_end'),
  isEstimatedEnd: integer('is_estimated_end', { mode: 'boolean' }).notNull(),
  isDecoded: integer('is_decoded', { mode: 'boolean' }).notNull(),
  closure: text('closure').$type<Notam['closure']>(),
});

/** The NOTAMs that a route's notifications have announced. The rows outlive the cache. */
export const notifiedNotams = sqliteTable('notified_notams', {
  routeId: text('route_id').notNull(),
  notamKey: text('notam_key').notNull(),
  notifiedAt: integer('notified_at').notNull(),
});
