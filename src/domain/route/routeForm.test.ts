import { range } from 'es-toolkit';

import { createAirportLocation } from '@/domain/airport/names';
import type { NamedLocation } from '@/domain/location/location';
import { buildAirport, buildFlightPath, buildRoute, buildRouteDraft } from '@tests/support/factories';

import { convertToFormValues } from './convertToFormValues';
import type { RouteGeometry } from './route';
import { routeFormSchema } from './routeFormSchema';
import { addFir, convertToDraft, NEW_ROUTE_VALUES, removeFir, type RouteFormValues } from './routeFormValues';

type Changes = Partial<RouteFormValues>;

function buildLocation(icao: string, name = `${icao} Airport`, city = ''): NamedLocation {
  return createAirportLocation(icao, buildAirport({ icao, name, city }));
}

function buildLocations(count: number): NamedLocation[] {
  return range(count).map((index) => buildLocation(`XX${10 + index}`));
}

const HEATHROW = buildLocation('EGLL', 'London Heathrow Airport', 'London');
const GATWICK = buildLocation('EGKK', 'London Gatwick Airport', 'London');
const ZURICH = buildLocation('LSZH', 'Zürich Airport', 'Zurich');
const ORLY = buildLocation('LFPO', 'Paris-Orly Airport', 'Paris (Orly, Val-de-Marne)');
const FLIGHT_VALUES: RouteFormValues = { ...NEW_ROUTE_VALUES, departure: HEATHROW, arrival: ZURICH };
const RADIUS_CHANGES: Changes = { type: 'airportRadius', center: ZURICH };

function getErrors(changes: Changes): Record<string, string> {
  const issues = routeFormSchema.safeParse({ ...FLIGHT_VALUES, ...changes }).error?.issues ?? [];
  // The form shows the first error of each field.
  return Object.fromEntries([...issues].reverse().map(({ path, message }) => [path.join('.'), message]));
}

describe('validation', () => {
  it.each<[string, Changes, Record<string, string>]>([
    ['a blank name', { name: '  ' }, { name: 'Enter a route name' }],
    ['a name of 41 characters', { name: 'x'.repeat(41) }, { name: 'Name must be at most 40 characters' }],
    ['a missing departure', { departure: null }, { departure: 'Choose a departure airport' }],
    ['equal departure and arrival', { arrival: HEATHROW }, { arrival: 'Arrival must differ from departure' }],
    ['a corridor of 0', { corridorText: '0' }, { corridorText: 'Corridor must be 1–500 nm' }],
    ['a corridor of 1,000', { corridorText: '1,000' }, { corridorText: 'Corridor must be 1–500 nm' }],
    ['five alternates', { alternates: buildLocations(5) }, { alternates: 'Add at most 4 alternates' }],
    [
      'the arrival as alternate',
      { alternates: [ZURICH] },
      { alternates: 'An alternate must differ from the arrival' },
    ],
    ['a missing centre', { type: 'airportRadius' }, { center: 'Choose an airport' }],
    ['an empty list', { type: 'airportList' }, { listedAirports: 'Add at least one airport or FIR' }],
    [
      'a list of 31',
      { type: 'airportList', listedAirports: buildLocations(31) },
      { listedAirports: 'A list holds at most 30 airports' },
    ],
    ['a missing drawing', { type: 'mapArea' }, { drawing: 'Draw a line or tap a point on the map' }],
  ])('rejects %s', (_, changes, expectedErrors) => {
    expect(getErrors(changes)).toEqual(expectedErrors);
  });

  it.each(['4.9', '501', '', 'ten', '-20', '1e2'])('rejects the radius "%s"', (radiusText) => {
    expect(getErrors({ ...RADIUS_CHANGES, radiusText })).toEqual({ radiusText: 'Radius must be 5–500 nm' });
  });

  it.each([
    ['5', 5],
    ['500', 500],
    [' 40 ', 40],
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['40 NM', 40],
  ])('reads the radius "%s"', (radiusText, radiusNm) => {
    expect(routeFormSchema.parse({ ...FLIGHT_VALUES, ...RADIUS_CHANGES, radiusText }).geometry).toMatchObject(
      { radiusNm },
    );
  });

  it('uses 25 nm for an empty corridor', () => {
    expect(routeFormSchema.parse({ ...FLIGHT_VALUES, corridorText: '' }).geometry).toMatchObject({
      corridorNm: 25,
    });
  });

  it.each<[string, Changes]>([
    ['a list with only a FIR', { type: 'airportList', name: 'London FIR', addedFirIds: ['EGTT'] }],
    ['the departure as alternate', { alternates: [HEATHROW] }],
    ['invalid input of another route type', { radiusText: '600' }],
  ])('accepts %s', (_, changes) => {
    expect(getErrors(changes)).toEqual({});
  });
});

describe('suggested name', () => {
  it.each<[string, Changes]>([
    ['London – Zurich', {}],
    ['London – Paris', { arrival: ORLY }],
    ['London Heathrow – London Gatwick', { arrival: GATWICK }],
    ['EGLL – XLNG', { arrival: buildLocation('XLNG', 'x'.repeat(40)) }],
    ['Around Zurich', RADIUS_CHANGES],
    [
      'London, Zurich, Paris +2',
      { type: 'airportList', listedAirports: [HEATHROW, ZURICH, ORLY, ...buildLocations(2)] },
    ],
    [
      'Area near 34°S 71°W',
      {
        type: 'mapArea',
        drawing: { type: 'mapArea', pathCoords: [{ lat: -33.6, lon: -70.8 }], radiusNm: 25 },
      },
    ],
  ])('is "%s"', (expectedName, changes) => {
    expect(convertToDraft({ ...FLIGHT_VALUES, ...changes }).name).toBe(expectedName);
  });

  it.each([
    ['London – Zurich', 'London – Paris'],
    ['Monday shuttle', 'Monday shuttle'],
  ])('of a saved route "%s" is "%s" after the arrival changes', (name, expectedName) => {
    const route = buildRoute({ name, geometry: buildFlightPath() });
    const values = convertToFormValues(route, [HEATHROW.airport!, ZURICH.airport!]);

    expect(convertToDraft({ ...values, arrival: ORLY }).name).toBe(expectedName);
  });
});

describe('FIR edits', () => {
  const valuesWithoutParis = { ...FLIGHT_VALUES, ...removeFir(FLIGHT_VALUES, 'LFFF') };

  it.each<Changes>([{ name: 'Renamed' }, { includeEnRouteAirports: true }, { corridorText: '25.0' }])(
    'keeps a removal after %j',
    (changes) => {
      expect(convertToDraft({ ...valuesWithoutParis, ...changes }).removedFirIds).toEqual(['LFFF']);
    },
  );

  it.each<[string, Changes]>([
    ['corridor', { corridorText: '30' }],
    ['arrival', { arrival: ORLY }],
    ['alternate list', { alternates: [ORLY] }],
  ])('ends a removal when the %s changes', (_, changes) => {
    expect(convertToDraft({ ...valuesWithoutParis, ...changes }).removedFirIds).toEqual([]);
  });

  it('keeps a removal when a list is reordered', () => {
    const values: RouteFormValues = {
      ...NEW_ROUTE_VALUES,
      type: 'airportList',
      listedAirports: [HEATHROW, ZURICH],
    };

    const draft = convertToDraft({
      ...values,
      ...removeFir(values, 'EGTT'),
      listedAirports: [ZURICH, HEATHROW],
    });

    expect(draft.removedFirIds).toEqual(['EGTT']);
  });

  it('ends a removal when the FIR is added again', () => {
    const draft = convertToDraft({ ...valuesWithoutParis, ...addFir(valuesWithoutParis, 'LFFF') });

    expect(draft).toMatchObject({ addedFirIds: ['LFFF'], removedFirIds: [] });
  });
});

describe('convertToFormValues', () => {
  it.each<RouteGeometry>([
    buildFlightPath({ alternateIcaos: ['LFSB'], corridorNm: 12.5, includeEnRouteAirports: true }),
    { type: 'airportRadius', centerIcao: 'EGLL', radiusNm: 40 },
    { type: 'airportList', listedIcaos: ['LSZH', 'EGLL'] },
    { type: 'mapArea', pathCoords: [{ lat: 46, lon: 8 }], radiusNm: 30 },
  ])('loses nothing of a route of type $type, even without its airports', (geometry) => {
    const draft = buildRouteDraft({
      geometry,
      addedFirIds: ['KFDC'],
      removedFirIds: ['LFFF'],
      notifyNew: true,
    });

    expect(routeFormSchema.parse(convertToFormValues(buildRoute(draft), []))).toEqual(draft);
  });
});
