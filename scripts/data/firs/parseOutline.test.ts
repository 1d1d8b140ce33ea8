import { getDistanceNm } from '@/domain/geo/sphere';

import { parseOutline } from './parseOutline';
import { getAreaSquareDegrees } from './planarGeometry';

describe('parseOutline', () => {
  it('converts degrees and minutes to a closed ring', () => {
    expect(parseOutline('0130S00215W 0130S00300E 0445N00300E')).toEqual([
      [
        [
          [-2.25, -1.5],
          [3, -1.5],
          [3, 4.75],
          [-2.25, -1.5],
        ],
      ],
    ]);
  });

  it('splits an outline at the antimeridian', () => {
    const polygons = parseOutline('0000N17000E 0000N17500W 1000N17500W 1000N17000E');

    expect(polygons.map(getAreaSquareDegrees)).toEqual([50, 100]);
  });

  it('puts every vertex of a circle at its radius', () => {
    const vertices = parseOutline({ center: '6000N01000E', radiusNm: 100 }).flat(2);

    const distancesNm = vertices.map(([lon, lat]) =>
      Math.round(getDistanceNm({ lat: 60, lon: 10 }, { lat, lon })),
    );
    expect(new Set(distancesNm)).toEqual(new Set([100]));
  });

  it.each(['5130N0200E', '5160N00200E', '9100N00200E', '5130N18100E'])('rejects the corner %s', (corner) => {
    expect(() => parseOutline(`0000N00000E 0000N00100E ${corner}`)).toThrow(`received "${corner}"`);
  });
});
