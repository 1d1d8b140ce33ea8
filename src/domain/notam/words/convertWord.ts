import { capitalize } from 'es-toolkit';

import { splitWords } from '@/domain/text/splitWords';

import contractionTable from './contractions.json';
import { isEnglishWord } from './isEnglishWord';

const CONTRACTIONS = new Map(Object.entries(contractionTable));

const UNITS: Readonly<Record<string, string>> = {
  DEG: 'degrees',
  FT: 'ft',
  HR: 'h',
  HRS: 'h',
  KG: 'kg',
  KHZ: 'kHz',
  KM: 'km',
  KT: 'kt',
  KTS: 'kt',
  LB: 'lb',
  LBS: 'lb',
  M: 'm',
  MHZ: 'MHz',
  MIN: 'min',
  NM: 'nm',
};

/** Waypoints have five letters, and location and navaid codes have fewer. */
const MAX_IDENTIFIER_LENGTH = 5;
const SHORT_NAMES = new Set(
  splitWords(`
    ALFA ALPHA BRAVO DELTA ECHO GOLF HOTEL INDIA KILO LIMA MIKE OSCAR PAPA ROMEO TANGO ZULU MARCH APRIL JUNE
    JULY
  `),
);
const LONG_ACRONYMS = new Set([
  'AIRMET',
  'ASHTAM',
  'MEDEVAC',
  'NOTAMS',
  'SELCAL',
  'SIGMET',
  'SNOWTAM',
  'TRACON',
  'UNICOM',
  'VOLMET',
  'VORDME',
  'VORTAC',
]);

/** `5M` is excluded because it also names a procedure. Example: `400FT`. */
const QUANTITY = /^(?!\dM$)([\d.]+)([A-Z]+)$/;
/** Example: `RWY09L`. */
const JOINED_DESIGNATOR = /^(RWY|THR|TWY)(\d\w*)$/;
const DIGIT = /\d/;

function convertAlphanumericWord(word: string): string {
  const [, amount, unit = ''] = QUANTITY.exec(word) ?? [];
  if (UNITS[unit]) return `${amount} ${UNITS[unit]}`;
  const [, contraction, designator] = JOINED_DESIGNATOR.exec(word) ?? [];
  return contraction ? `${CONTRACTIONS.get(contraction)} ${designator}` : word;
}

/** Converts one word in capitals. An unknown word is a name when it is long, and an identifier otherwise. */
export function convertWord(word: string): string {
  const expansion = CONTRACTIONS.get(word);
  if (expansion) return expansion;
  if (DIGIT.test(word)) return convertAlphanumericWord(word);
  if (isEnglishWord(word)) return word.toLowerCase();
  const isName = word.length > MAX_IDENTIFIER_LENGTH ? !LONG_ACRONYMS.has(word) : SHORT_NAMES.has(word);
  return isName ? capitalize(word) : word;
}
