import { ENGLISH_STEMS } from './englishStems';

/** An inflected ending, and what replaces it in the stem. */
const INFLECTIONS = [
  ['S', ''],
  ['ES', ''],
  ['IES', 'Y'],
  ['ED', ''],
  ['ED', 'E'],
  ['IED', 'Y'],
  ['ING', ''],
  ['ING', 'E'],
  ['INGS', ''],
  ['ER', ''],
  ['ER', 'E'],
  ['ERS', ''],
  ['ERS', 'E'],
  ['EST', ''],
  ['LY', ''],
  ['ILY', 'Y'],
] as const;

/** A shorter stem would turn identifiers into words: `ITS`, `ATS`, `BED`. */
const MIN_STEM_LENGTH = 3;

/** Endings that names rarely have. Examples: `CALIBRATION`, `EQUIPMENT`, `RESURFACED`. */
const ENGLISH_SUFFIX = /.{4}(?:[ST]ION|MENT|[AE]NCE|[AI]BLE|ILITY|IVE|OUS|ICAL|IONAL|..ED|...ING|...LY)S?$/;
/** Example: `STOPP`, from `STOPPED`. */
const DOUBLED_LAST_LETTER = /(.)\1$/;

function isStem(stem: string): boolean {
  return (
    stem.length >= MIN_STEM_LENGTH &&
    (ENGLISH_STEMS.has(stem) || ENGLISH_STEMS.has(stem.replace(DOUBLED_LAST_LETTER, '$1')))
  );
}

/** `word` is in capitals. */
export function isEnglishWord(word: string): boolean {
  return (
    ENGLISH_STEMS.has(word) ||
    INFLECTIONS.some(
      ([ending, stemEnding]) => word.endsWith(ending) && isStem(word.slice(0, -ending.length) + stemEnding),
    ) ||
    ENGLISH_SUFFIX.test(word)
  );
}
