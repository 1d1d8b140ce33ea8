import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { RouteCoverage, RouteDraft, RouteGeometry } from './route';

export const MAX_NAME_LENGTH = 40;
export const MIN_RADIUS_NM = 5;
export const MAX_RADIUS_NM = 500;
export const DEFAULT_RADIUS_NM = 25;
const MIN_CORRIDOR_NM = 1;
const MAX_CORRIDOR_NM = 500;
export const DEFAULT_CORRIDOR_NM = 25;
export const MAX_ALTERNATE_COUNT = 4;
export const MAX_LISTED_AIRPORT_COUNT = 30;

export const EMPTY_COVERAGE_MESSAGE = 'Add at least one airport or FIR';

function createDistanceSchema(label: string, minNm: number, maxNm: number): z.ZodNumber {
  const message = `${label} must be ${minNm}–${maxNm} nm`;
  return z.number(message).min(minNm, message).max(maxNm, message);
}

function areDistinct(codes: string[]): boolean {
  return uniq(codes).length === codes.length;
}

export const routeNameSchema = z
  .string()
  .trim()
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(1, 'Enter a route name')
  .max(MAX_NAME_LENGTH, `Name must be at most ${MAX_NAME_LENGTH} characters`);

export const radiusSchema = createDistanceSchema('Radius', MIN_RADIUS_NM, MAX_RADIUS_NM);

const flightPathSchema = z
  .object({
    type: z.literal('flightpath'),
    departureIcao: z.string().min(1, 'Choose a departure airport'),
    arrivalIcao: z.string().min(1, 'Choose an arrival airport'),
    alternateIcaos: z
      .array(z.string())
      .max(MAX_ALTERNATE_COUNT, `Add at most ${MAX_ALTERNATE_COUNT} alternates`),
    corridorNm: createDistanceSchema('Corridor', MIN_CORRIDOR_NM, MAX_CORRIDOR_NM),
    includeEnRouteAirports: z.boolean(),
  })
  .refine(({ departureIcao, arrivalIcao }) => departureIcao !== arrivalIcao, {
    path: ['arrivalIcao'],
    error: 'Arrival must differ from departure',
  })
  .refine(({ arrivalIcao, alternateIcaos }) => !alternateIcaos.includes(arrivalIcao), {
    path: ['alternateIcaos'],
    error: 'An alternate must differ from the arrival',
  });

const airportRadiusSchema = z.object({
  type: z.literal('airportRadius'),
  centerIcao: z.string().min(1, 'Choose an airport'),
  radiusNm: radiusSchema,
});

const airportListSchema = z.object({
  type: z.literal('airportList'),
  listedIcaos: z
    .array(z.string())
    .max(MAX_LISTED_AIRPORT_COUNT, `A list holds at most ${MAX_LISTED_AIRPORT_COUNT} airports`)
    .refine(areDistinct, 'List each airport once'),
});

const positionSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

const mapAreaSchema = z.object({
  type: z.literal('mapArea'),
  pathCoords: z.array(positionSchema).min(1, 'Draw a line or tap a point on the map'),
  radiusNm: radiusSchema,
});

export const routeGeometrySchema: z.ZodType<RouteGeometry> = z.discriminatedUnion('type', [
  flightPathSchema,
  airportRadiusSchema,
  airportListSchema,
  mapAreaSchema,
]);

/** The rules of the form and of `saveRoute`. The messages are shown to the user. */
export const routeDraftSchema: z.ZodType<RouteDraft> = z
  .object({
    name: routeNameSchema,
    geometry: routeGeometrySchema,
    addedAirportIcaos: z.array(z.string()),
    addedFirIds: z.array(z.string()),
    removedFirIds: z.array(z.string()),
    notifyNew: z.boolean(),
  })
  .refine(
    ({ geometry, addedFirIds }) =>
      geometry.type !== 'airportList' || geometry.listedIcaos.length + addedFirIds.length > 0,
    {
      path: ['geometry', 'listedIcaos'],
      error: EMPTY_COVERAGE_MESSAGE,
    },
  );

export function isCoverageEmpty({ airportIcaos, firIds }: RouteCoverage): boolean {
  return airportIcaos.length === 0 && firIds.length === 0;
}
