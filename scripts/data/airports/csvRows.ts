import { z } from 'zod';

const textSchema = z.string().trim();
const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, { error: ({ input }) => `Expected a number, received "${input}"` })
  .transform(Number);
const optionalDecimalSchema = textSchema.transform((text) => text || null).pipe(decimalSchema.nullable());

/** The columns that the builder reads from OurAirports' airports.csv. */
export const airportRowSchema = z.object({
  id: textSchema,
  type: z.enum([
    'large_airport',
    'medium_airport',
    'small_airport',
    'heliport',
    'seaplane_base',
    'balloonport',
    'closed',
  ]),
  name: textSchema.min(1),
  latitude_deg: decimalSchema.pipe(z.number().min(-90).max(90)),
  longitude_deg: decimalSchema.pipe(z.number().min(-180).max(180)),
  elevation_ft: optionalDecimalSchema,
  iso_country: textSchema.length(2),
  municipality: textSchema,
  scheduled_service: textSchema,
  icao_code: textSchema,
  iata_code: textSchema,
  gps_code: textSchema,
  local_code: textSchema,
  keywords: textSchema,
});
export type AirportRow = z.output<typeof airportRowSchema>;

/** The columns that the builder reads from runways.csv. `le` and `he` are the low and high ends. */
export const runwayRowSchema = z.object({
  airport_ref: textSchema,
  length_ft: optionalDecimalSchema,
  closed: z.stringbool(),
  le_ident: textSchema,
  he_ident: textSchema,
});
export type RunwayRow = z.output<typeof runwayRowSchema>;
