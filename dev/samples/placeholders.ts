import { deburr, range } from 'es-toolkit';

import type { Airport } from '@/domain/airport/airport';
import { createAirportLocation, getCityName, getShortName } from '@/domain/airport/names';
import { getDestination, type Position } from '@/domain/geo/sphere';

import { formatLevel, formatPosition, padNumber } from './formatFields';
import type { Random } from './random';

/** The values that a NOTAM's text must share with its other fields. */
export interface PlaceholderInput {
  /** The NOTAM's airport, or the airport near a FIR's NOTAM. Null far from any airport. */
  airport: Airport | null;
  position: Position;
  radiusNm: number;
  levels: { lower: number; upper: number } | null;
  year: number;
}

/** Example: `{runway}`. */
const PLACEHOLDER = /\{(\w+)\}/g;
/** Examples: `16/34`, `09L/27R`. Excludes helipads and water or glider strips, such as `01H/19H`. */
const STANDARD_RUNWAY = /^\d\d[LCR]?\/\d\d[LCR]?$/;
const CONSONANTS = [...'BDGKLMNPRSTV'];
const VOWELS = [...'AEIOU'];

export function getStandardRunways(airport: Airport | null): string[] {
  return airport?.runways.filter((runway) => STANDARD_RUNWAY.test(runway)) ?? [];
}

function createPolygon({ position, radiusNm }: PlaceholderInput, random: Random): Position[] {
  const cornerCount = random.getInteger(4, 6);
  return range(cornerCount).map((index) => {
    const bearingDegrees = (360 * (index + random.getFraction() / 2)) / cornerCount;
    return getDestination(position, bearingDegrees, radiusNm * (0.65 + 0.25 * random.getFraction()));
  });
}

function createGenerators(input: PlaceholderInput, random: Random): Record<string, () => string | number> {
  const { airport, position, levels } = input;
  const { getInteger, pickItem } = random;
  const heightFt = getInteger(110, 420);
  const pickLetters = (...alphabets: string[][]): string => alphabets.map(pickItem).join('');
  const runways = getStandardRunways(airport);

  return {
    runway: () => pickItem(runways),
    firstRunway: () => runways[0] ?? '',
    lastRunway: () => runways.at(-1) ?? '',
    runwayEnd: () => pickItem(pickItem(runways).split('/')),
    taxiway: () => `${pickItem([...'ABCDEFGHJKLMNS'])}${pickItem(['', '', '1', '2', '3', '4', '7'])}`,
    stand: () => getInteger(17, 98),
    digit: () => getInteger(1, 6),
    year: () => input.year,
    serials: () =>
      range(30)
        .map((index) => padNumber(index * 20 + getInteger(1, 19), 4))
        .join(' '),
    height: () => heightFt,
    elevation: () => heightFt + (airport?.elevationFt ?? 0),
    navaid: () => pickLetters(CONSONANTS, VOWELS, CONSONANTS),
    waypoint: () => pickLetters(CONSONANTS, VOWELS, CONSONANTS, VOWELS, CONSONANTS),
    airway: () => `${pickItem([...'LMNTY'])}${getInteger(10, 870)}`,
    navFrequency: () => `${getInteger(112, 117)}.${getInteger(1, 9)}0`,
    radioFrequency: () => `${getInteger(123, 135)}.${getInteger(0, 9)}${pickItem(['25', '50', '75'])}`,
    airportName: () =>
      deburr(airport ? getShortName(airport) : '')
        .replaceAll('.', '')
        .toUpperCase(),
    locality: () =>
      airport
        ? deburr(getCityName(createAirportLocation(airport.icao, airport))).toUpperCase()
        : `SECTOR ${getInteger(1, 9)}`,
    radius: () => input.radiusNm,
    levelRange: () => (levels ? `${formatLevel(levels.lower, true)}-${formatLevel(levels.upper, true)}` : ''),
    position: () => formatPosition(position),
    joinedPosition: () => formatPosition(position, { separator: '' }),
    polygon() {
      const corners = createPolygon(input, random).map((corner) => formatPosition(corner));
      return [...corners, corners[0]].join(' - ');
    },
    domesticPolygon() {
      const corners = createPolygon(input, random).map((corner) => formatPosition(corner, { separator: '' }));
      return [...corners, 'POINT OF ORIGIN'].join(' TO ');
    },
  };
}

export function fillPlaceholders(text: string, input: PlaceholderInput, random: Random): string {
  const generators = createGenerators(input, random);
  return text.replace(PLACEHOLDER, (_, name: string) => {
    const generateValue = generators[name];
    if (!generateValue) throw new RangeError(`Unknown placeholder "${name}" in template "${text}"`);
    return String(generateValue());
  });
}
