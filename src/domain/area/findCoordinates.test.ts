import { findCoordinates } from './findCoordinates';

function findPositions(text: string) {
  return findCoordinates(text).map(({ position }) => position);
}

describe('findCoordinates', () => {
  it.each([
    '461530N0074530E',
    '461530N 0074530E',
    '461530.00N0074530.00E',
    '461530,00N0074530,00E',
    '461530N/0074530E',
    '461530N, 0074530E',
    '461530N - 0074530E',
    '461530N074530E',
    '461530.0 N 0074530.0 E',
    '4615.50N 00745.50E',
    '46153000N007453000E',
    '46 15 30N 007 45 30E',
    '46.15.30N 7.45.30E',
    '46.25833N007.75833E',
    `46°15'30.0"N 7°45'30.0"E`,
    `46DEG15'30''N 007DEG45'30''E`,
    'N461530 E0074530',
    'N46 15 30.0 E007 45\n30.0',
    'N46 155000 E007 455000',
    'LAT 461530N LONGITUDE: 0074530E',
    '46153\n0N0074530E',
    '461530N007\n4530E',
    '1.461530N 0074530E',
    '(ASR 1234567) 461530N0074530E',
  ])('reads %j', (text) => {
    expect(findPositions(`MAST AT ${text} UNLIT`)).toEqual([
      { lat: expect.closeTo(46.2583, 3), lon: expect.closeTo(7.7583, 3) },
    ]);
  });

  it('reads the southern and western hemispheres', () => {
    expect(findPositions('1230S07715W')).toEqual([{ lat: -12.5, lon: -77.25 }]);
  });

  it.each(['467730N 0074530E', '961530N 0074530E', '46153N 0074530E', '4615300N 0074530E', '0000N00000E'])(
    'marks %j as unreadable',
    (text) => {
      expect(findPositions(text)).toEqual([null]);
    },
  );

  it.each(['STANDS N101, E102 CLSD', 'TWY N 1200 EAST OF APRON', 'UNTIL SUN 1800 EST', 'RWY 09/27 CLSD'])(
    'finds nothing in %j',
    (text) => {
      expect(findPositions(text)).toEqual([]);
    },
  );
});
