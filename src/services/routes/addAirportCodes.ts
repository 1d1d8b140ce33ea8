import { compact } from 'es-toolkit';

import type { Airport } from '@/domain/airport/airport';
import { filterByCode, parseCodeList } from '@/domain/airport/airportCodes';
import { createAirportLocation } from '@/domain/airport/names';
import type { RouteFormValues } from '@/domain/route/routeFormValues';
import { MAX_LISTED_AIRPORT_COUNT } from '@/domain/route/routeSchema';
import type { ServiceContext } from '@/services/serviceContext';
import { findAirportsByCodes } from '@/storage/airportRepository';

const MAX_CODES_TEXT_LENGTH = 500;

type ListValues = Pick<RouteFormValues, 'listedAirports' | 'codesText'>;

interface AddedCodesResult {
  /** `codesText` keeps the codes that were not added. */
  values: ListValues;
  /** Why codes were not added. Empty when all were. */
  errorMessage: string;
}

function appendAirports(values: ListValues, codes: string[], matchingAirports: Airport[]): AddedCodesResult {
  const locationsByIcao = new Map(values.listedAirports.map((location) => [location.code, location]));
  const unknownCodes: string[] = [];
  const excessCodes: string[] = [];
  for (const code of codes) {
    const [airport] = filterByCode(matchingAirports, code);
    if (!airport) {
      unknownCodes.push(code);
    } else if (locationsByIcao.has(airport.icao) || locationsByIcao.size < MAX_LISTED_AIRPORT_COUNT) {
      locationsByIcao.set(airport.icao, createAirportLocation(airport.icao, airport));
    } else {
      excessCodes.push(code);
    }
  }

  const errorMessages = compact([
    unknownCodes.length > 0 && `No airport found for ${unknownCodes.join(', ')}.`,
    excessCodes.length > 0 &&
      `A list holds at most ${MAX_LISTED_AIRPORT_COUNT} airports. Not added: ${excessCodes.join(', ')}.`,
  ]);
  return {
    values: {
      listedAirports: [...locationsByIcao.values()],
      codesText: [...unknownCodes, ...excessCodes].join(' '),
    },
    errorMessage: errorMessages.join(' '),
  };
}

/** Moves the airports whose ICAO, IATA or FAA codes are in `codesText` to the end of `listedAirports`. */
export async function addAirportCodes(
  context: ServiceContext,
  values: ListValues,
): Promise<AddedCodesResult> {
  if (values.codesText.length > MAX_CODES_TEXT_LENGTH) {
    return { values, errorMessage: `Paste only airport codes, at most ${MAX_CODES_TEXT_LENGTH} characters.` };
  }
  const codes = parseCodeList(values.codesText);
  return appendAirports(values, codes, await context.database.read((orm) => findAirportsByCodes(orm, codes)));
}
