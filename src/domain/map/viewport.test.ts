import fc from 'fast-check';

import { buildViewport, PHONE_SIZE } from '@tests/support/mapFixtures';

import { convertToPosition, convertToScreenPoint, fitViewport } from './viewport';

const FIT_OPTIONS = { insets: { top: 200, right: 50, bottom: 100, left: 30 }, maxZoom: 9 };

describe('fitViewport', () => {
  it('shows every position inside the insets', () => {
    const position = fc.record({
      lat: fc.integer({ min: -40, max: 60 }),
      lon: fc.integer({ min: -30, max: 30 }),
    });

    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const viewport = fitViewport(PHONE_SIZE, positions, FIT_OPTIONS);

        const points = positions.map((each) => convertToScreenPoint(viewport, each));
        expect(points.filter(({ x, y }) => x < 29 || x > 341 || y < 199 || y > 745)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('centres on the antimeridian for positions on both sides of it', () => {
    const positions = [
      { lat: -17, lon: 177 },
      { lat: -14, lon: -177 },
    ];
    const insets = { top: 0, right: 0, bottom: 0, left: 0 };

    const { center } = fitViewport(PHONE_SIZE, positions, { insets, maxZoom: 9 });

    expect(Math.abs(center.lon)).toBeCloseTo(180);
  });

  it('stops at maxZoom for a single position', () => {
    expect(fitViewport(PHONE_SIZE, [{ lat: 50, lon: 0 }], FIT_OPTIONS).zoom).toBe(9);
  });

  it('stays within the projection for a position at the pole', () => {
    const viewport = fitViewport(PHONE_SIZE, [{ lat: -90, lon: 0 }], FIT_OPTIONS);

    expect(convertToPosition(viewport, { x: 0, y: PHONE_SIZE.height }).lat).toBeCloseTo(-85.05, 1);
  });
});

describe('convertToPosition', () => {
  it('wraps a point beyond the antimeridian', () => {
    const pixelsPerDegree = (256 * 2 ** 6) / 360;

    const { lon } = convertToPosition(buildViewport({ lat: 0, lon: 179 }, 6), {
      x: 195 + 3 * pixelsPerDegree,
      y: 0,
    });

    expect(lon).toBeCloseTo(-178);
  });

  it('inverts convertToScreenPoint', () => {
    const viewport = buildViewport({ lat: 60, lon: 10 }, 5.3);

    const position = convertToPosition(viewport, convertToScreenPoint(viewport, { lat: 63, lon: 7 }));

    expect(position).toEqual({ lat: expect.closeTo(63), lon: expect.closeTo(7) });
  });
});
