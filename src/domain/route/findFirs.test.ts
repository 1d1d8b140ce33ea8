import { range } from 'es-toolkit';
import fc from 'fast-check';

import type { Fir } from '@/domain/airport/airport';
import { corridorArbitrary } from '@tests/support/corridorArbitrary';

import { findFirIds } from './findFirs';

type Extent = [south: number, west: number, north: number, east: number];

function buildRing([south, west, north, east]: Extent): number[][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function buildFir(id: string, outerExtent: Extent, ...holeExtents: Extent[]): Fir {
  const coordinates = [outerExtent, ...holeExtents].map(buildRing);
  return { id, name: id, boundary: { type: 'Polygon', coordinates } };
}

/** `pathText` is a list of `lat,lon` pairs. */
function findAlongPath(
  firs: Fir[],
  pathText: string,
  bufferNm: number,
  options = { toleranceNm: 0 },
): string[] {
  const path = pathText.split(' ').map((pair) => {
    const [lat, lon] = pair.split(',').map(Number);
    return { lat, lon };
  });
  return findFirIds(firs, { shape: { paths: [path], bufferNm }, namedAirports: [], ...options });
}

describe('findFirIds', () => {
  const ADJACENT_FIRS = [
    buildFir('MIDD', [-5, 10, 5, 20]),
    buildFir('EAST', [-5, 20, 5, 30]),
    buildFir('WEST', [-5, 0, 5, 10]),
  ];
  /** Its southern edge is 30 nm north of the equator. */
  const NORTHERN_FIR = buildFir('NRTH', [0.5, -40, 10, 40]);

  it('lists FIRs in the order crossed', () => {
    expect(findAlongPath(ADJACENT_FIRS, '0,25 0,5', 25)).toEqual(['EAST', 'MIDD', 'WEST']);
  });

  it('follows each leg of a drawn line', () => {
    expect(findAlongPath(ADJACENT_FIRS, '0,5 8,5 8,25 0,25', 5)).toEqual(['WEST', 'EAST']);
  });

  it('finds a FIR that only the edge of the corridor touches, far from any vertex', () => {
    expect(findAlongPath([NORTHERN_FIR], '0,-1 0,1', 31)).toEqual(['NRTH']);
  });

  it('omits a FIR just outside the corridor', () => {
    expect(findAlongPath([NORTHERN_FIR], '0,-1 0,1', 29)).toEqual([]);
  });

  it.each([
    [21, ['NRTH']],
    [19, []],
  ])('adds 10 nm to a radius of %d nm by default', (bufferNm, expectedIds) => {
    const shape = { paths: [[{ lat: 0, lon: 0 }]], bufferNm };

    expect(findFirIds([NORTHERN_FIR], { shape, namedAirports: [] })).toEqual(expectedIds);
  });

  it('finds a narrow FIR across a narrow corridor', () => {
    expect(findAlongPath([buildFir('THIN', [-60, 20, 60, 20.001])], '0,0 0,90', 1)).toEqual(['THIN']);
  });

  it('follows the great circle and not the parallel', () => {
    const firs = [buildFir('POLE', [60, -10, 80, 10]), buildFir('PARA', [45, -10, 55, 10])];

    expect(findAlongPath(firs, '50,-60 50,60', 25)).toEqual(['POLE']);
  });

  it('crosses the antimeridian the short way', () => {
    const firs = [
      ...ADJACENT_FIRS,
      buildFir('DATE', [-5, 175, 5, 180]),
      buildFir('LINE', [-5, -180, 5, -175]),
    ];

    expect(findAlongPath(firs, '0,170 0,-170', 25)).toEqual(['DATE', 'LINE']);
  });

  it('lists a FIR that is split at the antimeridian once', () => {
    const coordinates = [[buildRing([-5, 175, 5, 180])], [buildRing([-5, -180, 5, -175])]];
    const fir: Fir = { id: 'SPLT', name: 'Split', boundary: { type: 'MultiPolygon', coordinates } };

    expect(findAlongPath([fir], '0,170 0,-170', 25)).toEqual(['SPLT']);
  });

  it('finds a sector that meets the track only at the pole', () => {
    const firs = [buildFir('SECT', [70, 80, 90, 100]), buildFir('SHRT', [70, -100, 88, -80])];

    expect(findAlongPath(firs, '60,0 60,180', 25)).toEqual(['SECT']);
  });

  it('finds the FIR that wholly contains a circle', () => {
    expect(findAlongPath(ADJACENT_FIRS, '0,15', 5)).toEqual(['MIDD']);
  });

  it('finds a FIR wholly inside a circle', () => {
    expect(findAlongPath([buildFir('TINY', [2, 2, 2.1, 2.1])], '0,0', 500)).toEqual(['TINY']);
  });

  it.each([
    [100, []],
    [130, ['RING']],
  ])('respects a hole of 120 nm around a circle of %d nm', (radiusNm, expectedIds) => {
    const fir = buildFir('RING', [-10, -10, 10, 10], [-2, -2, 2, 2]);

    expect(findAlongPath([fir], '0,0', radiusNm)).toEqual(expectedIds);
  });

  it("adds an airport's FIR that the shape does not touch", () => {
    const shape = { paths: [[{ lat: 0, lon: 15 }]], bufferNm: 5 };

    expect(findFirIds(ADJACENT_FIRS, { shape, namedAirports: [{ firIds: ['EAST'] }] })).toEqual([
      'MIDD',
      'EAST',
    ]);
  });

  it('never misses the FIR of a position inside the corridor', () => {
    const cellSize = 10;
    const getCellId = (lat: number, lon: number) =>
      `${Math.min(8, Math.floor(lat / cellSize))} ${Math.floor(lon / cellSize)}`;
    const worldGrid = range(-90, 90, cellSize).flatMap((lat) =>
      range(-180, 180, cellSize).map((lon) =>
        buildFir(getCellId(lat, lon), [lat, lon, lat + cellSize, lon + cellSize]),
      ),
    );
    fc.assert(
      fc.property(corridorArbitrary, ({ path, bufferNm, position }) => {
        const shape = { paths: [path], bufferNm };

        const firIds = findFirIds(worldGrid, { shape, namedAirports: [], toleranceNm: 0.5 });

        expect(firIds).toContain(getCellId(position.lat, position.lon));
      }),
      { seed: 1 },
    );
  });
});
