import { type CalendarDay, MINUTES_PER_DAY, type SunEvent, type TimeOfDay } from './schedule';

interface DayToken {
  kind: keyof CalendarDay;
  value: number;
}

export type ScheduleToken =
  | DayToken
  | { kind: 'time'; time: TimeOfDay }
  | { kind: 'month'; value: number }
  | { kind: 'daily' | 'except' | 'dash' | 'slash' | 'comma' | 'and' };

/** Examples: `SR MINUS30`, `SS+15`. */
const SUN_OFFSET = /(S[RS])\s?(PLUS|MINUS|\+)\s?(\d{1,3})(?:\s?MIN\b)?/;
/** A sun event with its offset, `H24`, a word, a number or a symbol. Example: `SR MINUS30`, `-`, `1800`. */
const LEXEME = new RegExp(`${SUN_OFFSET.source}|H24|[A-Z]+|\\d+|\\S`, 'g');
const EVERY_DAY = /\bEV(?:ERY)?\s+DAY\b/g;
/** Example: `0730`. */
const DIGITS = /^\d+$/;

/** English first. Spanish and French names occur in Latin American and African NOTAMs. */
const MONTH_SPELLINGS = [
  'JAN JANUARY ENE ENERO JANVIER',
  'FEB FEBRUARY FEBRERO FEVRIER',
  'MAR MARCH MARZO MARS',
  'APR APRIL ABR ABRIL AVRIL',
  'MAY MAYO MAI',
  'JUN JUNE JUNIO JUIN',
  'JUL JULY JULIO JUILLET',
  'AUG AUGUST AGO AGOSTO AOUT',
  'SEP SEPT SEPTEMBER SEPTIEMBRE SEPTEMBRE',
  'OCT OCTOBER OCTUBRE OCTOBRE',
  'NOV NOVEMBER NOVIEMBRE NOVEMBRE',
  'DEC DECEMBER DIC DICIEMBRE DECEMBRE',
];
const WEEKDAY_SPELLINGS = [
  'SUN SUNDAY SUNDAYS DOMINGO DIMANCHE',
  'MON MONDAY MONDAYS LUNES LUNDI',
  'TUE TUES TUESDAY TUESDAYS MARTES MARDI',
  'WED WEDNESDAY WEDNESDAYS MIERCOLES MERCREDI',
  'THU THR THUR THURS THURSDAY THURSDAYS JUEVES JEUDI',
  'FRI FRIDAY FRIDAYS VIERNES VENDREDI',
  'SAT SATURDAY SATURDAYS SABADO SAMEDI',
];

const DASH: ScheduleToken = { kind: 'dash' };

function createClockToken(minutes: number): ScheduleToken {
  return { kind: 'time', time: { minutes } };
}

function createSunToken(sunEvent: SunEvent, minutes = 0): ScheduleToken {
  return { kind: 'time', time: { minutes, sunEvent } };
}

type VocabularyEntry = [spellings: string, tokens: ScheduleToken[]];

const VOCABULARY: VocabularyEntry[] = [
  ...MONTH_SPELLINGS.map((words, index): VocabularyEntry => [words, [{ kind: 'month', value: index + 1 }]]),
  ...WEEKDAY_SPELLINGS.map((words, index): VocabularyEntry => [words, [{ kind: 'weekday', value: index }]]),
  ['DAILY DLY EVERYDAY DIARIO JOURS', [{ kind: 'daily' }]],
  ['EXC EXCEPT EXCL EXCLUDING', [{ kind: 'except' }]],
  ['- – TO TIL TILL UNTIL THRU', [DASH]],
  ['/', [{ kind: 'slash' }]],
  [', ; .', [{ kind: 'comma' }]],
  ['AND & Y ET', [{ kind: 'and' }]],
  ['SR SUNRISE', [createSunToken('sunrise')]],
  ['SS SUNSET', [createSunToken('sunset')]],
  // The Spanish abbreviations for the start and the end of civil twilight.
  ['CCCM', [createSunToken('dawn')]],
  ['FCCV', [createSunToken('dusk')]],
  ['H24', [createClockToken(0), DASH, createClockToken(MINUTES_PER_DAY)]],
  ['HJ', [createSunToken('sunrise'), DASH, createSunToken('sunset')]],
  ['HN', [createSunToken('sunset'), DASH, createSunToken('sunrise')]],
  ['BTN BTW BETWEEN FM FROM ON EV EVERY NEXT DAY TOUS LES HR HRS UTC Z : ( )', []],
];

const TOKENS_BY_WORD = new Map(
  VOCABULARY.flatMap(([spellings, tokens]) => spellings.split(' ').map((word) => [word, tokens] as const)),
);

export function isDayToken(token: ScheduleToken | undefined): token is DayToken {
  return token?.kind === 'weekday' || token?.kind === 'dayOfMonth' || token?.kind === 'monthAndDay';
}

function tokenizeClockTime(digits: string): ScheduleToken[] | null {
  const minuteOfHour = Number(digits.slice(2));
  const minutes = Number(digits.slice(0, 2)) * 60 + minuteOfHour;
  return minuteOfHour < 60 && minutes <= MINUTES_PER_DAY ? [createClockToken(minutes)] : null;
}

/** Reads a day (`07`), a time (`0730`) or a full timestamp (`2703070730`). */
function tokenizeNumber(digits: string): ScheduleToken[] | null {
  if (digits.length === 4) return tokenizeClockTime(digits);
  if (digits.length === 10) {
    const month = Number(digits.slice(2, 4));
    const dayTokens = tokenizeNumber(digits.slice(4, 6));
    const timeTokens = tokenizeClockTime(digits.slice(6));
    if (month < 1 || month > 12 || !dayTokens || !timeTokens) return null;
    return [{ kind: 'month', value: month }, ...dayTokens, ...timeTokens];
  }
  const value = Number(digits);
  return digits.length <= 2 && value >= 1 && value <= 31 ? [{ kind: 'dayOfMonth', value }] : null;
}

function tokenizeSunOffset(lexeme: string): ScheduleToken[] | null {
  const [, sunWord, sign, minutes] = SUN_OFFSET.exec(lexeme) ?? [];
  if (!sunWord) return null;
  const offsetMinutes = sign === 'MINUS' ? -Number(minutes) : Number(minutes);
  return [createSunToken(sunWord === 'SR' ? 'sunrise' : 'sunset', offsetMinutes)];
}

function tokenizeLexeme(lexeme: string): ScheduleToken[] | null {
  if (DIGITS.test(lexeme)) return tokenizeNumber(lexeme);
  return TOKENS_BY_WORD.get(lexeme) ?? tokenizeSunOffset(lexeme);
}

/** Returns null when `text` has an unknown word or an impossible number, since either can change its meaning. */
export function tokenizeSchedule(text: string): ScheduleToken[] | null {
  const tokens: ScheduleToken[] = [];
  for (const lexeme of text.toUpperCase().replace(EVERY_DAY, 'DAILY').match(LEXEME) ?? []) {
    const lexemeTokens = tokenizeLexeme(lexeme);
    if (!lexemeTokens) return null;
    tokens.push(...lexemeTokens);
  }
  return tokens;
}
