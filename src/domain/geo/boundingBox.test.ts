import fc from 'fast-check';

import { type BoundingBox, getCoveringBoxes } from './boundingBox';
import { getDestination, type Position } from './sphere';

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
    const corridors = fc.record({
      lat: fc.integer({ min: -89, max: 89 }),
      lon: fc.integer({ min: -180, max: 180 }),
      bearing: fc.nat(359),
      lengthNm: fc.nat(5000),
      bufferNm: fc.integer({ min: 1, max: 500 }),
    });
    fc.assert(
      fc.property(corridors, fc.nat(100), fc.nat(359), (corridor, alongTrackPercent, offsetBearing) => {
        const { bearing, lengthNm, bufferNm, ...start } = corridor;
        const trackPosition = getDestination(start, bearing, (lengthNm * alongTrackPercent) / 100);

        const boxes = getCoveringBoxes([start, getDestination(start, bearing, lengthNm)], bufferNm);

        expect(isCovered(boxes, getDestination(trackPosition, offsetBearing, bufferNm))).toBe(true);
      }),
    );
  });
});
