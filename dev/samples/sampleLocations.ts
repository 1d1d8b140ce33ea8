import { clamp, compact, once } from 'es-toolkit';

import type { Airport, AirportSize, Fir } from '@/domain/airport/airport';
import { convertToAirportDatabase } from '@/domain/airport/databaseFile';
import type { LocationId } from '@/domain/location/location';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';

import { createRandom, type Random } from './random';
import { createFirSitePicker, pickSiteNearAirport, type Site } from './sites';
import {
  LARGE_AIRPORT_TEMPLATES,
  MEDIUM_AIRPORT_TEMPLATES,
  SMALL_AIRPORT_TEMPLATES,
} from './templates/icaoAirports';
import { FIR_TEMPLATES } from './templates/icaoFirs';
import type { Range, TemplateSet } from './templates/template';
import {
  US_CENTER_TEMPLATES,
  US_LARGE_AIRPORT_TEMPLATES,
  US_SMALL_AIRPORT_TEMPLATES,
} from './templates/unitedStates';

export interface SampleLocation extends LocationId {
  /** `JFK` or `ZNY`. Null for a location that does not use the US domestic format. */
  domesticId: string | null;
  firId: string;
  site: Site;
  /** The site of an obstacle or an area. */
  pickNearbySite(random: Random): Site;
  templates: TemplateSet;
  /** A negative minimum makes an empty location more probable. */
  notamCountRange: Range;
}

const AIRPORT_PROFILES: Record<AirportSize, { icao: TemplateSet; domestic: TemplateSet; countRange: Range }> =
  {
    large: { icao: LARGE_AIRPORT_TEMPLATES, domestic: US_LARGE_AIRPORT_TEMPLATES, countRange: [34, 58] },
    medium: { icao: MEDIUM_AIRPORT_TEMPLATES, domestic: US_SMALL_AIRPORT_TEMPLATES, countRange: [5, 12] },
    small: { icao: SMALL_AIRPORT_TEMPLATES, domestic: US_SMALL_AIRPORT_TEMPLATES, countRange: [-2, 3] },
    other: { icao: SMALL_AIRPORT_TEMPLATES, domestic: US_SMALL_AIRPORT_TEMPLATES, countRange: [-3, 1] },
  };

const loadAirportDatabase = once(() => convertToAirportDatabase(loadBundledDatabaseFile()));

function createSampleAirport(airport: Airport): SampleLocation {
  const profile = AIRPORT_PROFILES[airport.size];
  return {
    kind: 'airport',
    code: airport.icao,
    domesticId: airport.faaId,
    firId: airport.firIds[0] ?? airport.icao,
    site: { airport, position: airport },
    pickNearbySite: (random) => pickSiteNearAirport(airport, 4, random),
    templates: airport.faaId ? profile.domestic : profile.icao,
    notamCountRange: profile.countRange,
  };
}

function createSampleFir(fir: Fir): SampleLocation {
  const airports = loadAirportDatabase().airports.filter(({ firIds }) => firIds.includes(fir.id));
  const pickNearbySite = createFirSitePicker(fir, airports);
  const isUsCenter = fir.id.startsWith('KZ');
  const maxNotamCount = clamp(Math.round(airports.length / 2), 30, 95);
  return {
    kind: 'fir',
    code: fir.id,
    domesticId: isUsCenter ? fir.id.slice(1) : null,
    firId: fir.id,
    site: pickNearbySite(createRandom(fir.id)),
    pickNearbySite,
    templates: isUsCenter ? US_CENTER_TEMPLATES : FIR_TEMPLATES,
    notamCountRange: [maxNotamCount - 12, maxNotamCount],
  };
}

/** The bundled airport and FIR that the source files under `sourceCode`. A few codes name one of each. */
export function findSampleLocations(sourceCode: string): SampleLocation[] {
  const { airports, firs } = loadAirportDatabase();
  const airport = airports.find((candidate) => candidate.sourceCode === sourceCode);
  const fir = firs.find(({ id }) => id === sourceCode);
  return compact([airport && createSampleAirport(airport), fir && createSampleFir(fir)]);
}
