import { uniq } from 'es-toolkit';

import { getCityName, getShortName } from '@/domain/airport/names';
import type { Position } from '@/domain/geo/sphere';
import type { NamedLocation } from '@/domain/location/location';

import { formatShortList } from './describeRoute';
import { MAX_NAME_LENGTH } from './routeSchema';

/** Labels the airports by city, else by name, else by code: the first that tells them apart and fits. */
function composeName(airports: NamedLocation[], joinLabels: (labels: string[]) => string): string {
  const readableName = [airports.map(getCityName), airports.map(getShortName)]
    .filter((labels) => uniq(labels).length === labels.length)
    .map(joinLabels)
    .find((name) => name.length <= MAX_NAME_LENGTH);
  return readableName ?? joinLabels(airports.map(({ code }) => code));
}

/** Example: `London – Zurich`. */
export function suggestFlightName(departure: NamedLocation, arrival: NamedLocation): string {
  return composeName([departure, arrival], (labels) => labels.join(' – '));
}

/** Example: `Around Zurich`. */
export function suggestRadiusName(center: NamedLocation): string {
  return composeName([center], ([label]) => `Around ${label}`);
}

/** Example: `London, Zurich, New York +2`. Empty for an empty list. */
export function suggestListName(airports: NamedLocation[]): string {
  return composeName(airports, (labels) => formatShortList(labels, ', '));
}

/** Example: `Area near 47°N 8°E`. */
export function suggestAreaName({ lat, lon }: Position): string {
  const latitude = `${Math.round(Math.abs(lat))}°${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.round(Math.abs(lon))}°${lon < 0 ? 'W' : 'E'}`;
  return `Area near ${latitude} ${longitude}`;
}
