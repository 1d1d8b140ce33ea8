import { maxBy, minBy } from 'es-toolkit';

import type { Airport, AirportSize, Fir } from '@/domain/airport/airport';
import { containsPosition, getBoundedPolygons, type Ring } from '@/domain/geo/polygon';
import { getDestination, getDistanceNm, type Position } from '@/domain/geo/sphere';

import type { Random } from './random';

export interface Site {
  position: Position;
  /** The airport at or near `position`. */
  airport: Airport | null;
}

const NEAR_AIRPORT_PROBABILITY = 0.7;
const MAX_AIRPORT_DISTANCE_NM = 25;
const MAX_ATTEMPT_COUNT = 30;
/** Routes mostly connect larger airports, so areas near those are the ones that a route meets. */
const AIRPORT_WEIGHTS: Record<AirportSize, number> = { large: 12, medium: 3, small: 1, other: 0 };

export function pickSiteNearAirport(airport: Airport, maxDistanceNm: number, random: Random): Site {
  const distanceNm = maxDistanceNm * (0.2 + 0.8 * random.getFraction());
  return { airport, position: getDestination(airport, random.getInteger(0, 359), distanceNm) };
}

/** A point between two vertices of `ring`. */
function pickSiteOnChord(ring: Ring, airports: Airport[], random: Random): Site {
  const [startLon, startLat] = random.pickItem(ring);
  const [endLon, endLat] = random.pickItem(ring);
  const fraction = 0.2 + 0.6 * random.getFraction();
  const position = {
    lat: startLat + (endLat - startLat) * fraction,
    lon: startLon + (endLon - startLon) * fraction,
  };
  const airport = minBy(airports, (candidate) => getDistanceNm(candidate, position));
  return {
    position,
    airport: airport && getDistanceNm(airport, position) <= MAX_AIRPORT_DISTANCE_NM ? airport : null,
  };
}

/** `airports` are those of `fir`. */
export function createFirSitePicker(fir: Fir, airports: Airport[]): (random: Random) => Site {
  const polygons = getBoundedPolygons(fir.boundary);
  const mainRing =
    maxBy(
      polygons.flatMap(({ rings }) => rings),
      ({ length }) => length,
    ) ?? [];
  const weightedAirports = airports.flatMap((airport) =>
    Array<Airport>(AIRPORT_WEIGHTS[airport.size]).fill(airport),
  );

  return (random) => {
    for (let attemptNumber = 1; ; attemptNumber++) {
      const site =
        weightedAirports.length > 0 && random.getFraction() < NEAR_AIRPORT_PROBABILITY
          ? pickSiteNearAirport(random.pickItem(weightedAirports), MAX_AIRPORT_DISTANCE_NM, random)
          : pickSiteOnChord(mainRing, airports, random);
      const isInside = polygons.some((polygon) => containsPosition(polygon, site.position));
      if (isInside || attemptNumber === MAX_ATTEMPT_COUNT) return site;
    }
  };
}
