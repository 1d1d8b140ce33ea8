import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AirportSize, Fir } from '@/domain/airport/airport';
import type { LocationKind } from '@/domain/location/location';

/** Has one row once a database is installed. */
export const airportDatabaseMeta = sqliteTable('airport_database_meta', {
  version: text('version').notNull(),
  updatedAt: text('updated_at').notNull(),
  recordCount: integer('record_count').notNull(),
});

export const airports = sqliteTable('airports', {
  icao: text('icao').primaryKey(),
  iata: text('iata'),
  faaId: text('faa_id'),
  sourceCode: text('source_code').notNull(),
  name: text('name').notNull(),
  city: text('city').notNull(),
  countryCode: text('country_code').notNull(),
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  elevationFt: integer('elevation_ft'),
  timezone: text('timezone').notNull(),
  size: text('size').$type<AirportSize>().notNull(),
  runways: text('runways', { mode: 'json' }).$type<string[]>().notNull(),
  firIds: text('fir_ids', { mode: 'json' }).$type<string[]>().notNull(),
});

export const firs = sqliteTable('firs', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  boundary: text('boundary', { mode: 'json' }).$type<Fir['boundary']>().notNull(),
});

/** Stored in `rank` order, so a search that fills its limit with large airports reads no further. */
export const searchEntries = sqliteTable('search_entries', {
  rank: integer('rank').notNull(),
  code: text('code').notNull(),
  kind: text('kind').$type<LocationKind>().notNull(),
  longestRunwayFt: integer('longest_runway_ft').notNull(),
  searchText: text('search_text').notNull(),
});
