import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FetchFailure } from '@/domain/location/location';

/** One row for each requested code. Deleting a row deletes its NOTAMs and baselines. */
export const locations = sqliteTable('locations', {
  code: text('code').primaryKey(),
  fetchedAt: integer('fetched_at'),
  failure: text('failure').$type<FetchFailure>(),
  attemptedAt: integer('attempted_at').notNull(),
  /** The oldest `DECODER_VERSION` that can have decoded one of the location's NOTAMs. */
  decoderVersion: integer('decoder_version').notNull(),
});

/** When a location was first loaded for a route. No NOTAM stored by then is new to that route. */
export const routeBaselines = sqliteTable('route_baselines', {
  location: text('location').notNull(),
  routeId: text('route_id').notNull(),
  loadedAt: integer('loaded_at').notNull(),
});
