import { z } from 'zod';

import { formatDuration } from '@/domain/time/formatTime';
import { MS_PER_MINUTE, type Timestamp } from '@/domain/time/time';

import { type FlightDetails, formatAltitude, getApplicableFlight, getFlightPeriod } from './flight';
import { parseAltitudeFt, parseDurationMinutes } from './parseFlightInput';

const DURATION_RANGE_MESSAGE = 'Duration must be from 5 min to under 24 h';
const ALTITUDE_RANGE_MESSAGE = 'Highest level must be from 100 ft to FL660';
const DEPARTURE_STEP_MS = 15 * MS_PER_MINUTE;

export const durationSchema = z
  .string()
  .transform(parseDurationMinutes)
  .pipe(
    z
      .number('Enter a duration such as 1:35 or 95 min')
      .min(5, DURATION_RANGE_MESSAGE)
      .lt(24 * 60, DURATION_RANGE_MESSAGE),
  );

export const altitudeSchema = z
  .string()
  .transform(parseAltitudeFt)
  .pipe(
    z
      .number('Enter a level above sea level, such as 4,500 ft or FL350')
      .min(100, ALTITUDE_RANGE_MESSAGE)
      .max(66_000, ALTITUDE_RANGE_MESSAGE),
  );

const flightFieldsSchema = z.object({
  departureAt: z.number(),
  durationMinutes: durationSchema,
  maxAltitudeFt: altitudeSchema,
  flightRules: z
    .string()
    .nullable()
    .pipe(z.enum(['VFR', 'IFR'], 'Choose VFR or IFR')),
});

/** The duration and the altitude are the text as typed. */
export type FlightFormValues = z.input<typeof flightFieldsSchema>;

export function createFlightSchema(now: Timestamp): z.ZodType<FlightDetails, FlightFormValues> {
  return flightFieldsSchema.refine((flight) => getFlightPeriod(flight).endAt > now, {
    path: ['departureAt'],
    message: 'This flight has already ended. Check the date, and that the time is in UTC.',
  });
}

/** The flight rules have no default, because a wrong one would collapse NOTAMs that apply. */
export function getFlightFormValues(flight: FlightDetails | null, now: Timestamp): FlightFormValues {
  const nextDepartureAt = (Math.floor(now / DEPARTURE_STEP_MS) + 1) * DEPARTURE_STEP_MS;
  return {
    departureAt: getApplicableFlight({ flight }, now)?.departureAt ?? nextDepartureAt,
    durationMinutes: flight ? formatDuration(flight.durationMinutes * MS_PER_MINUTE) : '',
    maxAltitudeFt: flight ? formatAltitude(flight.maxAltitudeFt) : '',
    flightRules: flight?.flightRules ?? null,
  };
}
