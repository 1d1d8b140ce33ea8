import { buildAirport } from '@tests/support/factories';

import type { Airport } from './airport';
import { airportDatabaseFileSchema, convertToAirportDatabase, convertToAirportTuple } from './databaseFile';

const RING = [
  [-5, 50],
  [2, 50],
  [2, 55],
  [-5, 50],
];
const META = { version: '2026-06-13', updatedAt: '2026-06-13T00:00:00.000Z', recordCount: 1 };
const LONDON = {
  type: 'Feature',
  properties: { id: 'EGTT', name: 'London' },
  geometry: { type: 'Polygon', coordinates: [RING] },
};

function buildTuple(overrides: Partial<Airport> = {}) {
  return convertToAirportTuple(buildAirport(overrides));
}

function buildFirs(...features: object[]) {
  return { type: 'FeatureCollection', features };
}

function buildFirsWithRing(ring: number[][]) {
  return buildFirs({ ...LONDON, geometry: { type: 'Polygon', coordinates: [ring] } });
}

function buildFile(overrides: object = {}) {
  return { formatVersion: 1, meta: META, airports: [buildTuple()], firs: buildFirs(LONDON), ...overrides };
}

function getFirstIssue(file: unknown) {
  return airportDatabaseFileSchema.safeParse(file).error?.issues[0];
}

describe('convertToAirportDatabase', () => {
  it('restores every field of an airport from its tuple', () => {
    const airport = buildAirport({
      icao: 'KW63',
      faaId: 'W63',
      sourceCode: 'W63',
      keywords: 'Marks',
      longestRunwayFt: 4007,
    });
    const file = airportDatabaseFileSchema.parse(buildFile({ airports: [convertToAirportTuple(airport)] }));

    expect(convertToAirportDatabase(file).airports).toEqual([airport]);
  });

  it('converts a feature to a FIR', () => {
    const { firs } = convertToAirportDatabase(airportDatabaseFileSchema.parse(buildFile()));

    expect(firs).toEqual([{ id: 'EGTT', name: 'London', boundary: LONDON.geometry }]);
  });
});

describe('airportDatabaseFileSchema', () => {
  it.each([[null], ['<html>'], [[]]])('rejects %j as the whole file', (value) => {
    expect(getFirstIssue(value)?.code).toBe('invalid_type');
  });

  it.each([
    ['a later format', { formatVersion: 2 }, 'formatVersion'],
    ['a version that is not a date', { meta: { ...META, version: 'latest' } }, 'meta.version'],
    ['zero records', { meta: { ...META, recordCount: 0 }, airports: [] }, 'meta.recordCount'],
    ['a missing airport list', { airports: undefined }, 'airports'],
    ['a truncated tuple', { airports: [buildTuple().slice(0, 5)] }, 'airports.0'],
    ['a lowercase code', { airports: [buildTuple({ icao: 'egll' })] }, 'airports.0.0'],
    ['a latitude above 90', { airports: [buildTuple({ lat: 91 })] }, 'airports.0.7'],
    ['an airport without a FIR', { airports: [buildTuple({ firIds: [] })] }, 'airports.0.13'],
    ['an empty FIR collection', { firs: buildFirs() }, 'firs.features'],
    [
      'an open ring',
      { firs: buildFirsWithRing([...RING, [0, 0]]) },
      'firs.features.0.geometry.coordinates.0',
    ],
    [
      'a longitude above 180',
      { firs: buildFirsWithRing([[190, 0], ...RING, [190, 0]]) },
      'firs.features.0.geometry.coordinates.0.0.0',
    ],
  ])('rejects %s', (_description, overrides, expectedPath) => {
    expect(getFirstIssue(buildFile(overrides))?.path.join('.')).toBe(expectedPath);
  });

  it.each([
    ['meta.recordCount is 2, but the file holds 1 airports', { meta: { ...META, recordCount: 2 } }],
    [
      'Duplicate airport code EGLL',
      { meta: { ...META, recordCount: 2 }, airports: [buildTuple(), buildTuple()] },
    ],
    ['Duplicate FIR code EGTT', { firs: buildFirs(LONDON, LONDON) }],
    ['Airport EGLL refers to unknown FIR EGPX', { airports: [buildTuple({ firIds: ['EGTT', 'EGPX'] })] }],
  ])('reports "%s"', (expectedMessage, overrides) => {
    expect(getFirstIssue(buildFile(overrides))?.message).toBe(expectedMessage);
  });
});
