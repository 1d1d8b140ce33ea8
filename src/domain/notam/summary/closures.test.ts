import { decodeDomesticText, decodeText } from '@tests/support/decodeRecord';

it.each([
  'RWY 09/27 CLSD',
  'RWY09/27 CLOSED DUE TO RESURFACING.',
  'RUNWAY 9 - 27 WILL BE TEMPO CLOSED',
  'GRASS RWY 09/27 CLSD TO ALL TFC',
  'RWY 09/27 CLSD FOR LDG AND TKOF',
  'RWY 09/27 CLSD FOR ACFT RECOVERY',
  'RWY 09/27 CLSD AFT THE FINAL ARR. TIME GIVEN BY ATIS.',
  'RWY 09/27 CLSD. AVBL AS TWY BTN TWY A AND TWY B',
  'RWY 09/27 NOT AVBL',
  'PHASE 2 OF THE WORKS. TWY A CLSD. RWY 09/27\nCLSD',
  'Runway 09/27 closed',
  'PISTE 09/27 FERMEE',
])('reads a full runway closure from %p', (text) => {
  expect(decodeText(text)).toMatchObject({
    summary: 'Runway 09/27 closed',
    severity: 'critical',
    closure: 'runway',
    closedRunways: ['09/27'],
  });
});

it.each(['RWY 09/27 AND RWY 14/32 CLSD', 'RWY 09/27 CLSD. RWY 14/32 CLSD.'])(
  'lists both runways of %p',
  (text) => {
    expect(decodeText(text)).toMatchObject({
      summary: 'Runways 09/27 and 14/32 closed',
      closedRunways: ['09/27', '14/32'],
    });
  },
);

it.each(['H', 'W', 'G', 'U', 'T'])('reads a designator with the suffix %s', (suffix) => {
  expect(decodeText(`RWY 01${suffix}/19${suffix} CLSD`).summary).toBe(
    `Runway 01${suffix}/19${suffix} closed`,
  );
});

it('puts a full closure before a partial one', () => {
  expect(decodeText('RWY 09/27 W 300M CLSD. RWY 14/32 CLSD')).toMatchObject({
    summary: 'Runway 14/32 closed, and more',
    closedRunways: ['14/32'],
  });
});

it('leaves the schedule of a US closure out of its summary', () => {
  expect(decodeDomesticText('RWY 11/29 CLSD DLY 0300-0900')).toMatchObject({
    summary: 'Runway 11/29 closed',
    closedRunways: ['11/29'],
  });
});

it.each([
  ['RWY 09/27 CLSD EXC HEL', 'Runway 09/27 closed, with exceptions'],
  ['RWY 09/27 CLSD. AVBL WITH 20 MIN PN', 'Runway 09/27 closed, with exceptions'],
  ['RWY 09/27 CLSD EXC TAX', 'Runway 09/27 closed except for taxiing'],
  ['RWY 09/27 CLSD TO JET ACFT', 'Runway 09/27 closed to jet aircraft'],
  ['RWY 09/27 CLSD TO ACFT WINGSPAN MORE THAN 86FT', 'Runway 09/27 closed to wingspans over 86 ft'],
  ['RWY 09/27 CLSD TO VISITING ACFT HEAVIER THAN 5700KG', 'Runway 09/27 closed to some traffic'],
  ['RWY 09 CLSD FOR LDG', 'Runway 09 closed for landing'],
  ['RWY 09/27 CLSD AT NIGHT', 'Runway 09/27 closed at night'],
  ['RWY 09/27 CLSD BTN 0800-1000', 'Runway 09/27 closed at times'],
  ['RWY 09/27 CLSD BTN TWY A AND TWY B', 'Runway 09/27 partly closed'],
  ['RWY 09/27 EAST OF RWY 14/32 CLSD', 'Runway 09/27 partly closed'],
  ['FIRST 300M OF RWY 09 CLSD', 'Runway 09 partly closed'],
  ['RWY 09/27 AND TWY A CLSD', 'Runway 09/27 closed, and more'],
])('qualifies the runway closure %p', (text, summary) => {
  expect(decodeText(text)).toMatchObject({
    summary,
    severity: 'critical',
    closure: 'runway',
    closedRunways: [],
  });
});

it.each([
  ['AD CLSD DUE TO SNOW', 'Aerodrome closed'],
  ['ATZ DEACTIVATED. AIRFIELD CLOSED.', 'Aerodrome closed'],
  ['AD AP CLSD EXC 2HR PPR', 'Aerodrome closed, with exceptions'],
  ['AD NOT AVBL FOR IFR FLT', 'Aerodrome closed for IFR flight'],
  ['CIV PART OF AD CLSD', 'Aerodrome partly closed'],
])('reads an aerodrome closure from %p', (text, summary) => {
  expect(decodeText(text)).toMatchObject({ summary, severity: 'critical', closure: 'aerodrome' });
});

it.each([
  'TWY A BTN RWY 09/27 AND RWY 14/32 CLSD',
  'TWY A EAST OF RWY 09/27 CLSD',
  'HOLDING BAY RWY 09 CLSD',
  'RWY 09 TURN PAD CLSD',
  'ILS RWY 09 NOT AVBL',
  'RWY 09/27 BTN TWY A AND TWY B CL LGT U/S',
  'CRANE RAISED ONLY WHEN RWY 09/27 IS CLSD',
  'RWY 09/27 PROHIBITED IN CROSSWIND ABV 20KT',
  'AD CONTROL TOWER CLSD',
  'AD NOT AVBL AS ALTN',
  'EXPECT DLA DUE TO CLOSURE OF RWY 09/27',
])('finds no aerodrome or runway closure in %p', (text) => {
  expect(decodeText(text)).toMatchObject({ closure: null, closedRunways: [] });
});

it('trusts a taxiway in the text over a runway closure in the Q-code', () => {
  expect(decodeText('TWY A CLSD', 'QMRLC')).toMatchObject({ summary: 'Taxiway A closed', closure: null });
});

it('reports a possible closure when only the Q-code says closed', () => {
  expect(decodeText('RWY 09/27 GESPERRT', 'QMRLC')).toMatchObject({
    summary: 'Possible runway 09/27 closure',
    severity: 'critical',
    closure: 'runway',
    closedRunways: [],
  });
});

it.each(['CLSD DUE TO FLOODING', 'AD LAKE CITY CLSD'])('takes the subject of %p from the Q-code', (text) => {
  expect(decodeText(text, 'QFALC').summary).toBe('Aerodrome closed');
});

it('gives a miscoded runway closure the runway category', () => {
  expect(decodeText('RWY 09/27 CLSD', 'QMXLC').category).toBe('runway');
});

it.each([
  ['RWY 09/27 CLSD', 'AIP supplement: runway 09/27 closed'],
  ['CLOSURE OF RWY 09/27', 'AIP supplement: possible runway 09/27 closure'],
])('rates a trigger NOTAM that announces %p as critical', (announcement, summary) => {
  expect(decodeText(`TRIGGER NOTAM - AIP SUP 12/27 WEF 18 MAR 2027. ${announcement}`, 'QFATT')).toMatchObject(
    { summary, severity: 'critical', isTrigger: true, isChecklist: false },
  );
});

it.each(['RWY\t09/27\tCLSD', 'RWY&nbsp;09/27&nbsp;CLSD'])('finds the closure in %j', (text) => {
  expect(decodeText(text).closedRunways).toEqual(['09/27']);
});
