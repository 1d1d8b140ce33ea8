import fc from 'fast-check';

import { createPathProjector } from './pathProjection';
import { getDestination, getDistanceNm, interpolateGreatCircle, NM_PER_DEGREE } from './sphere';

const BENT_PATH = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 10 },
  { lat: 10, lon: 10 },
];

describe('createPathProjector', () => {
  it.each([
    ['abeam the first leg', { lat: -2, lon: 4 }, 2, 4],
    ['on the second leg', { lat: 3, lon: 10 }, 0, 13],
    ['before the start', { lat: 0, lon: -3 }, 3, 0],
    ['past the end', { lat: 15, lon: 10 }, 5, 20],
  ])('projects a position %s', (_, position, distanceDegrees, alongTrackDegrees) => {
    expect(createPathProjector(BENT_PATH)(position)).toEqual({
      distanceNm: expect.closeTo(distanceDegrees * NM_PER_DEGREE),
      alongTrackNm: expect.closeTo(alongTrackDegrees * NM_PER_DEGREE),
    });
  });

  it('treats a repeated position as a point', () => {
    const point = { lat: 50, lon: 8 };

    expect(createPathProjector([point, point])({ lat: 51, lon: 8 }).distanceNm).toBeCloseTo(NM_PER_DEGREE);
  });

  it('agrees with the haversine distance to the nearest sample of the path', () => {
    const positions = fc.record({
      lat: fc.integer({ min: -89, max: 89 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const sampleSpacingNm = 4;
    fc.assert(
      fc.property(positions, fc.nat(359), fc.nat(9000), positions, (from, bearing, lengthNm, position) => {
        const to = getDestination(from, bearing, lengthNm);
        const samples = interpolateGreatCircle(from, to, sampleSpacingNm);
        const expectedNm = Math.min(...samples.map((sample) => getDistanceNm(sample, position)));

        const { distanceNm } = createPathProjector([from, to])(position);

        expect(Math.abs(distanceNm - expectedNm)).toBeLessThan(sampleSpacingNm);
      }),
      { seed: 1 },
    );
  });
});
