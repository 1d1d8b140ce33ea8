import { describeQCode } from './qCodes';
import { readQLine } from './qLine';

it('reads a line that is padded with spaces', () => {
  expect(readQLine('EGTT/QOBCE/IV/M  /AE/000/004/5130N00015W002', {})).toEqual({
    firId: 'EGTT',
    qCode: 'QOBCE',
    traffic: 'IV',
    purpose: 'M',
    scope: 'AE',
    lowerLevel: '000',
    upperLevel: '004',
    center: { lat: 51.5, lon: -0.25 },
    radiusNm: 2,
    isFirWide: false,
  });
});

it('reads a line with empty fields', () => {
  expect(readQLine('YMMM/QMRLC////000/999/3730S14445E005', {})).toMatchObject({
    traffic: null,
    center: { lat: -37.5, lon: 144.75 },
  });
});

it('does not take shifted fields for the traffic or the scope', () => {
  expect(readQLine('EGTT/QAFXX/E/050/195///', {})).toMatchObject({
    traffic: null,
    scope: null,
    lowerLevel: '050',
    upperLevel: '195',
  });
});

it('takes what the line lacks from the fields of the record', () => {
  const record = {
    affectedFir: 'EDGG',
    selectionCode: 'QWPLW',
    purpose: 'BO ',
    minimumFl: '000',
    maximumFl: '045',
    coordinates: '5000N00830E',
    radius: '3',
  };

  expect(readQLine(undefined, record)).toMatchObject({
    firId: 'EDGG',
    qCode: 'QWPLW',
    purpose: 'BO',
    upperLevel: '045',
    center: { lat: 50, lon: 8.5 },
    radiusNm: 3,
  });
});

it('prefers a specific selection code to QXXXX', () => {
  expect(readQLine('EGTT/QXXXX', { selectionCode: 'QMRLC' }).qCode).toBe('QMRLC');
});

it('reads radius 999 as FIR-wide instead of as a circle', () => {
  expect(readQLine('EGTT/QKKKK/K/K/K/000/999/5200N00100W999', {})).toMatchObject({
    isFirWide: true,
    radiusNm: null,
  });
});

it.each(['XYZ', '000', undefined])('gives a point without a circle for radius %p', (radius) => {
  expect(readQLine(undefined, { coordinates: '5000N00830E', radius })).toMatchObject({
    center: { lat: 50, lon: 8.5 },
    radiusNm: null,
  });
});

it.each(['0000N00000E005', '9530N00015W005', '5175N00015W005'])('gives no position for %s', (circle) => {
  expect(readQLine(`EGTT/QWPLW/IV/M/W/000/050/${circle}`, {})).toMatchObject({
    center: null,
    radiusNm: null,
  });
});

it('gives no position for the circle of a US centre', () => {
  expect(readQLine('KZBW/QRTCA////000/999/4245N07130W005', { location: 'ZBW' })).toMatchObject({
    center: null,
    radiusNm: null,
  });
});

it.each([
  ['QMRLC', 'Runway, closed'],
  ['QICXX', 'ILS'],
  ['QWQLW', 'Navigation warning, will take place'],
  ['QKKKK', 'Checklist'],
  ['QXXXX', null],
  [null, null],
])('describes Q-code %p as %p', (qCode, expected) => {
  expect(describeQCode(qCode)).toBe(expected);
});
