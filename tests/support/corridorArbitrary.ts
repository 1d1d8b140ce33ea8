import fc from 'fast-check';

import { getDestination } from '@/domain/geo/sphere';

/** Generates a great-circle corridor anywhere on earth, and a position `bufferNm` from a point of its path. */
export const corridorArbitrary = fc
  .record({
    start: fc.record({ lat: fc.integer({ min: -89, max: 89 }), lon: fc.integer({ min: -180, max: 179 }) }),
    bearing: fc.nat(359),
    lengthNm: fc.nat(9000),
    bufferNm: fc.integer({ min: 1, max: 500 }),
    alongTrackPercent: fc.nat(100),
    offsetBearing: fc.nat(359),
  })
  .map(({ start, bearing, lengthNm, bufferNm, alongTrackPercent, offsetBearing }) => {
    const trackPosition = getDestination(start, bearing, (lengthNm * alongTrackPercent) / 100);
    return {
      path: [start, getDestination(start, bearing, lengthNm)],
      bufferNm,
      position: getDestination(trackPosition, offsetBearing, bufferNm),
    };
  });
