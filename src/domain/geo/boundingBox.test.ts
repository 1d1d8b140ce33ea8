import fc from 'fast-check';

import { corridorArbitrary } from '@tests/support/corridorArbitrary';

import { type BoundingBox, getCoveringBoxes } from './boundingBox';
import type { Position } from './sphere';

function isCovered(boxes: BoundingBox[], { lat, lon }: Position): boolean {
  return boxes.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
}

describe('getCoveringBoxes', () => {
  it('covers the far side of the antimeridian', () => {
    expect(isCovered(getCoveringBoxes([{ lat: -17, lon: 179.5 }], 100), { lat: -17, lon: -179 })).toBe(true);
  });

  it('does not span all longitudes at the antimeridian', () => {
    expect(isCovered(getCoveringBoxes([{ lat: -17, lon: 179.5 }], 100), { lat: -17, lon: 0 })).toBe(false);
  });

  it('covers the far side of a pole', () => {
    expect(isCovered(getCoveringBoxes([{ lat: -88, lon: 0 }], 300), { lat: -88, lon: 179 })).toBe(true);
  });

  it('covers every position on the edge of a corridor', () => {
    fc.assert(
      fc.property(corridorArbitrary, ({ path, bufferNm, position }) => {
        expect(isCovered(getCoveringBoxes(path, bufferNm), position)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
