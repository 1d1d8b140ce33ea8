import { z } from 'zod';

import { DATABASE_FAULTS } from './fakes/faultyDatabase';

const launchOptionsSchema = z.object({
  routes: z.literal('samples').optional(),
  now: z.iso
    .datetime()
    .or(z.iso.datetime({ precision: -1 }))
    .transform(Date.parse)
    .optional(),
  panel: z.literal('hidden').optional(),
  subscription: z.enum(['active', 'none', 'restorable']).default('active'),
  store: z.enum(['available', 'unreachable', 'unresponsive']).default('available'),
  permission: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  database: z.enum(DATABASE_FAULTS).optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** `queryString` is that of the preview's URL. Its `now` overrides `startTime`; both are ISO 8601 in UTC. */
export function parseLaunchOptions(queryString: string, startTime: string | undefined): LaunchOptions {
  const values = { now: startTime || undefined, ...Object.fromEntries(new URLSearchParams(queryString)) };
  const { data, error } = launchOptionsSchema.safeParse(values);
  if (error) throw new Error(`Invalid launch options ${JSON.stringify(values)}\n${z.prettifyError(error)}`);
  return data;
}
