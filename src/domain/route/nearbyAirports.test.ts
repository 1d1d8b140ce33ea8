import { range } from 'es-toolkit';

import { getDestination } from '@/domain/geo/sphere';

import { type AirportPoint, formatNearbyCap, selectNearbyAirports } from './nearbyAirports';

const CENTER = { lat: 0, lon: 0 };

/** Airport `An` is n nm from the centre, and every tenth is large. The farthest comes first. */
function buildAirports(count: number): AirportPoint[] {
  return range(count, 0, -1).map((distanceNm) => ({
    icao: `A${distanceNm}`,
    size: distanceNm % 10 === 0 ? 'large' : 'small',
    ...getDestination(CENTER, distanceNm * 37, distanceNm),
  }));
}

describe('selectNearbyAirports', () => {
  it('lists the airports within the radius, nearest first', () => {
    expect(selectNearbyAirports(buildAirports(9), [CENTER], 3.5).icaos).toEqual(['A1', 'A2', 'A3']);
  });

  it('reports no cap for exactly 50 airports', () => {
    expect(selectNearbyAirports(buildAirports(50), [CENTER], 100).cap).toBeNull();
  });

  it('keeps the 50 nearest', () => {
    const { icaos } = selectNearbyAirports(buildAirports(90), [CENTER], 100);

    expect(icaos).toEqual(range(1, 51).map((distanceNm) => `A${distanceNm}`));
  });

  it('reports the total, the reach and the omitted large airports', () => {
    expect(selectNearbyAirports(buildAirports(90), [CENTER], 75.5).cap).toEqual({
      totalCount: 75,
      reachNm: expect.closeTo(50),
      omittedLargeIcaos: ['A60', 'A70'],
    });
  });

  it('lists the airports along a track in the order passed', () => {
    const airports: AirportPoint[] = [
      { icao: 'LATE', size: 'small', lat: 0, lon: 4 },
      { icao: 'SOON', size: 'small', lat: 0.3, lon: 1 },
    ];

    expect(selectNearbyAirports(airports, [CENTER, { lat: 0, lon: 5 }], 25).icaos).toEqual(['SOON', 'LATE']);
  });
});

describe('formatNearbyCap', () => {
  it.each([
    [173, 51.8, '50 nearest of 173, out to 52 nm'],
    [1200, 0.4, '50 nearest of 1,200, out to less than 1 nm'],
  ])('formats %d airports with a reach of %d nm', (totalCount, reachNm, expected) => {
    expect(formatNearbyCap({ totalCount, reachNm, omittedLargeIcaos: [] })).toBe(expected);
  });
});
