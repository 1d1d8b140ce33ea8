import fc from 'fast-check';

import { MS_PER_DAY } from '@/domain/time/time';

import { expandSchedule } from './expandSchedule';
import { parseSchedule, type ScheduleContext } from './parseSchedule';

const LONDON = { lat: 51.5, lon: 0 };
const SYDNEY = { lat: -33.9, lon: 151.2 };
const SEATTLE = { lat: 47.4, lon: -122.3 };
const SVALBARD = { lat: 78.2, lon: 15.5 };

/** 1 March 2027 is a Monday. Example: `03-01 09:00`. */
function parseInstant(text: string): number {
  return Date.parse(`2027-${text.replace(' ', 'T')}Z`);
}

const CONTEXT: ScheduleContext = {
  effectiveStart: parseInstant('03-01 00:00'),
  effectiveEnd: parseInstant('05-31 23:59'),
  position: LONDON,
};

function isActiveAt(
  text: string,
  instant: string | number,
  overrides: Partial<ScheduleContext> = {},
): boolean {
  const schedule = parseSchedule(text, { ...CONTEXT, ...overrides });
  if (!schedule) throw new Error(`text is unreadable: "${text}"`);
  const startAt = typeof instant === 'string' ? parseInstant(instant) : instant;
  return expandSchedule(schedule, { startAt, endAt: startAt + 1 }).length > 0;
}

describe('parseSchedule', () => {
  it.each([
    ['0815-1145', '03-09 08:15', '03-09 11:45'],
    ['DLY BTN 0815/1145', '03-09 09:00', '03-09 08:14'],
    ['daily  0815 -\n1145', '03-09 09:00', '03-09 12:00'],
    ['DLY FM 0815Z TO 1145Z.', '03-09 09:00', '03-09 12:00'],
    ['BTN 0815 AND 1145', '03-09 09:00', '03-09 12:00'],
    ['TUE 0615-0715, 0915-1015 AND 1215-1315', '03-02 12:30', '03-03 12:30'],
    ['DAILY 2115-2359', '03-09 23:59', '03-10 00:00'],
    ['DAILY 2115-0000', '03-09 23:59', '03-10 00:00'],
    ['APR 06 2015-0445', '04-07 03:00', '04-06 03:00'],
    ['FRI-MON H24', '03-07 12:00', '03-09 12:00'],
    ['EVERY TUE THU 0815-1145', '03-04 09:00', '03-03 09:00'],
    ['02-04 09 0815-1145', '03-09 09:00', '03-05 09:00'],
    ['02 0815-1145 03 1315-1445', '03-03 14:00', '03-03 09:00'],
    ['MAR 29-APR 02 0815-1145', '04-01 09:00', '04-29 09:00'],
    ['APR 02 0815-1145, 05-07 1315-1445', '04-06 14:00', '03-06 14:00'],
    ['MAR 09 11 0815-1145, 10 1315-1445', '03-10 14:00', '04-10 14:00'],
    ['MAR 30 31 02 0815-1145', '04-02 09:00', '03-02 09:00'],
    ['29 APR 02 0815-1145', '03-29 09:00', '04-29 09:00'],
    ['09 10 MAR 0815-1145, 12 APR-14 APR 1315-1445', '04-13 14:00', '03-13 14:00'],
    ['3 ABRIL 0815-1145', '04-03 09:00', '03-03 09:00'],
    ['MAR 08-31 MON-FRI 0815-1145', '03-09 09:00', '03-13 09:00'],
    ['SAT SUN AND APR 06-07 0815-1145', '04-06 09:00', '04-08 09:00'],
    ['MAR 01 1015-1145, DLY 0615-0715', '03-20 07:00', '03-20 11:00'],
    ['0815-1145 EXC SAT, SUN', '03-05 09:00', '03-07 09:00'],
    ['DAILY EXC WED 0815-1145', '03-02 09:00', '03-03 09:00'],
    ['MAR 01-31 0815-1145 EXC SUN, APR 01-30 0815-1145', '04-04 09:00', '03-07 09:00'],
    ['DAILY 0815-1145 EXC FRI MAR 12', '03-05 09:00', '03-12 09:00'],
    ['DAILY 2215-0415 EXC MAR 10', '03-10 03:00', '03-11 03:00'],
    ['0815-1145 ON MON,WED AND 1315-1445 ON SAT', '03-06 14:00', '03-03 14:00'],
    ['0815-1145 DLY FM 05 TO 09 APR 2027', '04-07 09:00', '04-10 09:00'],
    ['MAR 09 1815-12 0645', '03-10 12:00', '03-12 07:00'],
    ['MAR 09 1815-10 0000', '03-09 23:00', '03-10 12:00'],
    ['FRI 1615 - MON 0545', '03-07 12:00', '03-05 16:00'],
    ['2703091815 TO 2703100645 2703311815 TO 2704020645', '04-01 12:00', '03-10 12:00'],
    ['SR-SS', '03-20 06:30', '03-20 05:45'],
    ['SR MINUS30-SS PLUS30', '03-20 05:45', '03-20 19:00'],
    ['0915-SS', '03-20 18:00', '03-20 18:30'],
    ['TUE-THU HJ', '03-02 12:00', '03-02 20:00'],
    ['HN', '03-21 03:00', '03-21 12:00'],
  ])('reads %j as active at %s and inactive at %s', (text, activeInstant, inactiveInstant) => {
    expect(isActiveAt(text, activeInstant)).toBe(true);
    expect(isActiveAt(text, inactiveInstant)).toBe(false);
  });

  it.each([
    ['an unknown word', 'MON-FRI 0815-1145 LOCAL'],
    ['holidays', 'SAT SUN HOL 0815-1145'],
    ['an impossible time', '0875-1145'],
    ['a missing digit', '0815-145'],
    ['a time without a range', 'MON 0815'],
    ['days without hours', 'MON TUE'],
    ['a range of mixed units', 'MON-15 0815-1145'],
    ['days on both sides of the times', 'MON 0815-1145 SAT'],
    ['no period in the validity', 'AUG 02 0815-1145'],
    ['empty text', ''],
  ])('is unreadable with %s', (_, text) => {
    expect(parseSchedule(text, CONTEXT)).toBeNull();
  });

  it('continues bare day numbers into the next month', () => {
    const validity = {
      effectiveStart: parseInstant('03-30 08:15'),
      effectiveEnd: parseInstant('04-03 11:45'),
    };
    expect(isActiveAt('30 31 02 03 0815-1145', '04-02 09:00', validity)).toBe(true);
  });

  it('continues months into the next year', () => {
    const validity = { effectiveStart: parseInstant('12-20 08:15'), effectiveEnd: Date.parse('2028-01-06') };
    expect(isActiveAt('DEC 20-JAN 05 0815-1145', Date.parse('2028-01-03T09:00Z'), validity)).toBe(true);
  });

  it('stays active on an excepted day whose month is ambiguous', () => {
    expect(isActiveAt('DAILY 0815-1145 EXC 10', '04-10 09:00')).toBe(true);
  });

  it('keeps both sets of hours active when an exception has its own', () => {
    const text = 'DAILY 0815-1145 EXC SAT 1315-1445';
    expect([isActiveAt(text, '03-06 09:00'), isActiveAt(text, '03-06 14:00')]).toEqual([true, true]);
  });
});

describe('sun events', () => {
  it('are unreadable without a position', () => {
    expect(parseSchedule('SR-SS', { ...CONTEXT, position: null })).toBeNull();
  });

  it('follow daylight past UTC midnight in the west', () => {
    expect(isActiveAt('MON SR-SS', '03-09 01:00', { position: SEATTLE })).toBe(true);
  });

  it('cover both the local and the UTC reading of a weekday in the east', () => {
    const instants = ['03-08 02:00', '03-08 12:00', '03-09 02:00'];
    expect(instants.map((at) => isActiveAt('MON SR-SS', at, { position: SYDNEY }))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('leave the whole day active when the sun does not set', () => {
    expect(isActiveAt('SR-SS', '05-20 23:30', { position: SVALBARD })).toBe(true);
  });

  it('cover every instant with either HJ or HN, at any position', () => {
    const position = fc.record({
      lat: fc.integer({ min: -89, max: 89 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const instant = fc.integer({ min: CONTEXT.effectiveStart, max: parseInstant('12-31 00:00') });
    fc.assert(
      fc.property(position, fc.noBias(instant), (position, at) => {
        expect(isActiveAt('HJ', at, { position }) || isActiveAt('HN', at, { position })).toBe(true);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('any input', () => {
  const word = fc.constantFrom(
    ...'MON FRI MAR APR 01 15 31 0000 0815 2359 2400 2027 2703091815 SR SS PLUS30 H24 HN DLY EXC AND - - / , X'.split(
      ' ',
    ),
    '0815-1145',
    '2215-SR',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word, { maxLength: 8 }).map((words) => words.join(' ')),
  );

  it('is unreadable, or gives ordered and disjoint periods', () => {
    const range = { startAt: CONTEXT.effectiveStart, endAt: CONTEXT.effectiveStart + 92 * MS_PER_DAY };
    fc.assert(
      fc.property(text, (input) => {
        const schedule = parseSchedule(input, CONTEXT);
        if (!schedule) return;
        const bounds = expandSchedule(schedule, range).flatMap(({ startAt, endAt }) => [startAt, endAt]);
        expect(bounds).not.toHaveLength(0);
        expect(bounds).toEqual([...new Set(bounds)].sort((first, second) => first - second));
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
