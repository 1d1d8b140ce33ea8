import { union } from 'polyclip-ts';

import { buildFirCollection } from './buildFirCollection';
import type { FirDefinition } from './firDefinition';
import type { Countries } from './loadCountries';
import { parseOutline } from './parseOutline';

const WEST_LAND = '0000N00000E 0000N01000E 1000N01000E 1000N00000E';
const EAST_LAND = '0000N01000E 0000N02000E 1000N02000E 1000N01000E';
const COUNTRIES: Countries = new Map([
  ['West', parseOutline(WEST_LAND)],
  ['East', parseOutline(EAST_LAND)],
]);

const WEST: FirDefinition = { id: 'WEST', name: 'West', countries: ['West'] };
const EAST: FirDefinition = { id: 'EAST', name: 'East', countries: ['East'] };

function buildBoundary(id: string, definitions: FirDefinition[]) {
  const { features } = buildFirCollection(definitions, COUNTRIES);
  return features.find((feature) => feature.properties.id === id)?.geometry.coordinates ?? [];
}

/** A union of one operand removes collinear vertices, so equal areas compare as equal. */
function expectBoundary(id: string, definitions: FirDefinition[], expectedOutline: string) {
  expect(union(buildBoundary(id, definitions))).toEqual(parseOutline(expectedOutline));
}

describe('boundaries', () => {
  it('follows the border of a country without an outline', () => {
    expectBoundary('WEST', [WEST, EAST], WEST_LAND);
  });

  it('takes the sea inside an outline, but not the land of another country', () => {
    const west = { ...WEST, outline: '0500N00000E 0500N01500E 1500N01500E 1500N00000E' };

    expectBoundary(
      'WEST',
      [west, EAST],
      '0000N00000E 0000N01000E 1000N01000E 1000N01500E 1500N01500E 1500N00000E',
    );
  });

  it('leaves only the remainder to a later outline that overlaps an earlier one', () => {
    const first = { id: 'AAAA', name: 'First', outline: '2000N00000E 2000N01000E 3000N01000E 3000N00000E' };
    const second = { id: 'BBBB', name: 'Second', outline: '2000N00500E 2000N02000E 3000N02000E 3000N00500E' };

    expectBoundary('BBBB', [WEST, EAST, first, second], '2000N01000E 2000N02000E 3000N02000E 3000N01000E');
  });

  it('removes the part of a country that another FIR lists in partialCountries', () => {
    const east = {
      ...EAST,
      partialCountries: ['West'],
      outline: '0000N00600E 0000N01200E 1000N01200E 1000N00600E',
    };

    expectBoundary('WEST', [WEST, east], '0000N00000E 0000N00600E 1000N00600E 1000N00000E');
  });

  it('fills a small gap between an outline and the coast', () => {
    const west = {
      ...WEST,
      outline: '1000N00000E 1000N00400E 1010N00430E 1000N00500E 1000N01000E 1500N01000E 1500N00000E',
    };

    expectBoundary('WEST', [west, EAST], '0000N00000E 0000N01000E 1500N01000E 1500N00000E');
  });

  it('merges a small detached piece into the FIR around it', () => {
    const east = { ...EAST, partialCountries: ['West'], outline: '0500N00500E 0500N00510E 0510N00510E' };

    expectBoundary('WEST', [WEST, east], WEST_LAND);
  });

  it('keeps a FIR that is as small as a fragment', () => {
    const outline = '0500N00500E 0500N00510E 0510N00510E';

    expectBoundary(
      'TINY',
      [WEST, EAST, { id: 'TINY', name: 'Tiny', partialCountries: ['West'], outline }],
      outline,
    );
  });

  it('extends an upper FIR over the FIR below it', () => {
    expectBoundary(
      'WEST',
      [WEST, { ...EAST, upperFirId: 'WEST' }],
      '0000N00000E 0000N02000E 1000N02000E 1000N00000E',
    );
  });
});

describe('invalid tables', () => {
  it('locates a large gap', () => {
    const west = { ...WEST, outline: '0500S00000E 0500S02500E 1500N02500E 1500N00000E' };

    expect(() => buildFirCollection([west], COUNTRIES)).toThrow(
      'No FIR covers the area around lat 5.0, lon 15.0',
    );
  });

  it.each([
    ['FIR WEST is defined twice', { id: 'WEST' }],
    ['FIR EAST lists the unknown country "Atlantis"', { partialCountries: ['Atlantis'] }],
    ['FIRs WEST and EAST both list "West" in countries', { countries: ['West'] }],
    ['FIR EAST has the unknown upperFirId NONE', { upperFirId: 'NONE' }],
    ['FIR EAST has no area', { countries: [] }],
  ])('reports: %s', (expectedMessage, overrides) => {
    expect(() => buildFirCollection([WEST, { ...EAST, ...overrides }], COUNTRIES)).toThrow(expectedMessage);
  });
});
