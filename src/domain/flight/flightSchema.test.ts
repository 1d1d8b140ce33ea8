import fc from 'fast-check';

import { addHoursToNow, NOW } from '@tests/support/factories';

import { altitudeSchema, createFlightSchema, durationSchema, getFlightFormValues } from './flightSchema';

describe('durationSchema', () => {
  it.each([
    '90',
    '90 min',
    '90m',
    '1:30',
    '01:30',
    '0130',
    '1+30',
    '1h30',
    ' 1 H 30 MIN ',
    '1.5',
    '1,5 hours',
  ])('reads %j as 90 minutes', (text) => {
    expect(durationSchema.parse(text)).toBe(90);
  });

  it('reads a small number without a unit as hours', () => {
    expect(durationSchema.parse('2')).toBe(120);
  });

  it('takes the longer reading of 1.45', () => {
    expect(durationSchema.parse('1.45')).toBe(105);
  });

  it.each([
    ['', 'Enter a duration such as 1:35 or 95 min'],
    ['1:75', 'Enter a duration such as 1:35 or 95 min'],
    ['-30', 'Enter a duration such as 1:35 or 95 min'],
    ['0', 'Duration must be from 5 min to under 24 h'],
    ['30 h', 'Duration must be from 5 min to under 24 h'],
  ])('rejects %j with its cause', (text, message) => {
    expect(durationSchema.safeParse(text).error?.issues[0]?.message).toBe(message);
  });
});

describe('altitudeSchema', () => {
  it.each([
    'FL85',
    'fl 085',
    'F085',
    'A085',
    'flight level 85',
    '85',
    '8500',
    '8,500 ft',
    '8.500',
    '8 500 feet',
    "8500'",
    '8500 ft AMSL',
    '8.5k',
  ])('reads %j as 8,500 ft', (text) => {
    expect(altitudeSchema.parse(text)).toBe(8500);
  });

  it('converts metres', () => {
    expect(altitudeSchema.parse('1500 m')).toBe(4921);
  });

  it('keeps a low altitude that has a unit', () => {
    expect(altitudeSchema.parse('500 ft')).toBe(500);
  });

  it.each([
    ['high', 'Enter a level above sea level, such as 4,500 ft or FL350'],
    ['2000 ft AGL', 'Enter a level above sea level, such as 4,500 ft or FL350'],
    ['FL900', 'Highest level must be from 100 ft to FL660'],
  ])('rejects %j with its cause', (text, message) => {
    expect(altitudeSchema.safeParse(text).error?.issues[0]?.message).toBe(message);
  });
});

describe('createFlightSchema', () => {
  it('rejects a flight that has already ended', () => {
    const values = {
      departureAt: addHoursToNow(-2),
      durationMinutes: '60',
      maxAltitudeFt: '4500',
      flightRules: 'VFR',
    };
    expect(createFlightSchema(NOW).safeParse(values).error?.issues).toMatchObject([
      { path: ['departureAt'] },
    ]);
  });

  it('reads back any saved flight unchanged', () => {
    const flight = fc.record({
      departureAt: fc.nat(100).map(addHoursToNow),
      durationMinutes: fc.integer({ min: 5, max: 1439 }),
      maxAltitudeFt: fc.integer({ min: 100, max: 66_000 }),
      flightRules: fc.constantFrom('VFR', 'IFR'),
    });
    fc.assert(
      fc.property(flight, (savedFlight) => {
        expect(createFlightSchema(NOW).parse(getFlightFormValues(savedFlight, NOW))).toEqual(savedFlight);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
