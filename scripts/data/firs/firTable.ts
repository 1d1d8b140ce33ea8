import type { FirDefinition } from './firDefinition';
import { CANADA_FIRS } from './regions/canada';
import { CENTRAL_AMERICA_FIRS } from './regions/centralAmerica';
import { CENTRAL_ASIA_FIRS } from './regions/centralAsia';
import { EAST_ASIA_FIRS } from './regions/eastAsia';
import { EASTERN_EUROPE_FIRS } from './regions/easternEurope';
import { MIDDLE_EAST_FIRS } from './regions/middleEast';
import { NORTH_ATLANTIC_FIRS } from './regions/northAtlantic';
import { NORTHERN_AFRICA_FIRS } from './regions/northernAfrica';
import { NORTHERN_EUROPE_FIRS } from './regions/northernEurope';
import { PACIFIC_FIRS } from './regions/pacific';
import { RUSSIA_FIRS } from './regions/russia';
import { SOUTH_AMERICA_FIRS } from './regions/southAmerica';
import { SOUTH_ASIA_FIRS } from './regions/southAsia';
import { SOUTHEAST_ASIA_FIRS } from './regions/southeastAsia';
import { SOUTHERN_AFRICA_FIRS } from './regions/southernAfrica';
import { SOUTHERN_EUROPE_FIRS } from './regions/southernEurope';
import { UNITED_STATES_FIRS } from './regions/unitedStates';
import { WESTERN_EUROPE_FIRS } from './regions/westernEurope';

/** The order is significant: where outlines overlap, the earlier definition has priority. */
export const FIR_TABLE: FirDefinition[] = [
  ...NORTH_ATLANTIC_FIRS,
  ...NORTHERN_EUROPE_FIRS,
  ...WESTERN_EUROPE_FIRS,
  ...SOUTHERN_EUROPE_FIRS,
  ...EASTERN_EUROPE_FIRS,
  ...MIDDLE_EAST_FIRS,
  ...NORTHERN_AFRICA_FIRS,
  ...SOUTHERN_AFRICA_FIRS,
  ...CENTRAL_ASIA_FIRS,
  ...EAST_ASIA_FIRS,
  ...RUSSIA_FIRS,
  ...SOUTH_ASIA_FIRS,
  ...SOUTHEAST_ASIA_FIRS,
  ...UNITED_STATES_FIRS,
  ...CANADA_FIRS,
  ...CENTRAL_AMERICA_FIRS,
  ...SOUTH_AMERICA_FIRS,
  ...PACIFIC_FIRS,
];
