import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Filter } from '@/domain/filter/filter';
import type { FlightDetails } from '@/domain/flight/flight';
import type { RouteGeometry, RouteShape } from '@/domain/route/route';

export const routes = sqliteTable('routes', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  geometry: text('geometry', { mode: 'json' }).$type<RouteGeometry>().notNull(),
  addedAirportIcaos: text('added_airport_icaos', { mode: 'json' }).$type<string[]>().notNull(),
  addedFirIds: text('added_fir_ids', { mode: 'json' }).$type<string[]>().notNull(),
  removedFirIds: text('removed_fir_ids', { mode: 'json' }).$type<string[]>().notNull(),
  notifyNew: integer('notify_new', { mode: 'boolean' }).notNull(),
  shape: text('shape', { mode: 'json' }).$type<RouteShape>().notNull(),
  airportIcaos: text('airport_icaos', { mode: 'json' }).$type<string[]>().notNull(),
  firIds: text('fir_ids', { mode: 'json' }).$type<string[]>().notNull(),
  sortIndex: integer('sort_index').notNull(),
  filter: text('filter', { mode: 'json' }).$type<Filter>().notNull(),
  flight: text('flight', { mode: 'json' }).$type<FlightDetails>(),
  lastViewedAt: integer('last_viewed_at'),
  createdAt: integer('created_at').notNull(),
});
