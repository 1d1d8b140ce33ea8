import {
  getBearingDegrees,
  getDestination,
  getDistanceNm,
  interpolateGreatCircle,
  normalizeLongitude,
} from './sphere';

describe('getDistanceNm', () => {
  it('uses an earth radius of 3440.065 nm', () => {
    expect(getDistanceNm({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo((3440.065 * Math.PI) / 2);
  });

  it('measures the short way across the antimeridian', () => {
    expect(getDistanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(60.04);
  });
});

describe('getDestination', () => {
  it('inverts bearing and distance', () => {
    const [from, to] = [
      { lat: -37, lon: 175 },
      { lat: 34, lon: -118 },
    ];

    const destination = getDestination(from, getBearingDegrees(from, to), getDistanceNm(from, to));

    expect(destination).toEqual({ lat: expect.closeTo(to.lat), lon: expect.closeTo(to.lon) });
  });
});

describe('interpolateGreatCircle', () => {
  it('passes over the pole between opposite meridians', () => {
    const positions = interpolateGreatCircle({ lat: 80, lon: 0 }, { lat: 80, lon: 180 }, 700);

    expect(positions.map(({ lat }) => Math.round(lat))).toEqual([80, 90, 80]);
  });
});

describe('normalizeLongitude', () => {
  it.each([
    [190, -170],
    [-190, 170],
    [180, -180],
    [45, 45],
  ])('wraps %d to %d', (lon, expected) => {
    expect(normalizeLongitude(lon)).toBe(expected);
  });
});
