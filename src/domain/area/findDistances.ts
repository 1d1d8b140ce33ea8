import { FEET_PER_METER, METERS_PER_NM } from '@/domain/geo/units';

/** A radius or a corridor's half-width, with the indexes of its phrase in the searched text. */
export interface DistancePhrase {
  distanceNm: number;
  startIndex: number;
  endIndex: number;
}

const SEARCH_WINDOW_LENGTH = 40;

/** The first matching prefix applies. A plain mile is read as the longer, nautical one. */
const METERS_BY_UNIT_PREFIX: [prefix: string, meters: number][] = [
  ['N', METERS_PER_NM],
  ['MI', METERS_PER_NM],
  ['K', 1000],
  ['M', 1],
  ['F', 1 / FEET_PER_METER],
  ['S', 1609.344],
];

/** Examples: `NM`, `KILOMETRES`, `NAUTICAL MILES`. */
const UNIT = /NMS?|KMS?|SM|FT|FEET|(?:NAUTICAL\s)?MILES?|(?:KILO)?MET(?:ER|RE|RO)S?|MTR?S?|M/.source;
/** Examples: `5NM`, `.25 NM`, `0,8 KM`. A height such as `400FT AGL` does not match. */
const DISTANCE = `(\\d+(?:[.,]\\d+)?|(?<![\\w.])\\.\\d+)\\s{0,2}(${UNIT})\\b(?!\\s?(?:AGL|A?MSL))`;
/** Example: `800M (0.43NM) OF ` before `RADIUS`. */
const FINAL_DISTANCE = new RegExp(`${DISTANCE}\\)?\\s*(?:(?:OF|IN|DE|ON|TO)\\s+)?$`);
/** Example: ` OF 5NM` after `RADIUS`. */
const LEADING_DISTANCE = new RegExp(`^[\\s:=(-]*(?:(?:OF|DE)\\s+)?${DISTANCE}`);
/** Examples: ` OF JIB 40M`, ` OF BTN 4NM AND 6NM`, of which the outer radius is captured. */
const QUALIFIED_DISTANCE = new RegExp(`^[A-Z\\s:]{1,24}(?:[\\d.]+\\s?[A-Z]+\\sAND\\s)?${DISTANCE}`);
/** English, Spanish, French, Portuguese and Turkish. Examples: `RADIUS`, `RDO`. */
const RADIUS_WORD = /RADIUS|\b(?:RDO|RAD|RADIO|RAYON|RAIO|YARICAPLI)\b/;
/** A radius without the word. Example: `WI` in `WI 2NM OF`. */
const IMPLIED_RADIUS =
  /\b(?:WI|WITHIN)(?=\s[\d.,]{1,6}\s?[A-Z]{1,2}\s(?:OF|AROUND|FM|FROM)\s(?!RADI|\w*\s?(?:LINE|TRACK|ROUTE)))/;
const RADIUS_KEYWORD = new RegExp(`${RADIUS_WORD.source}|${IMPLIED_RADIUS.source}`, 'g');
/** Examples: `EITHER SIDE`, `BOTH SIDES`, `OF A LINE`. */
const CORRIDOR_WORDS = /(?:EITHER|EACH|BOTH)\s+SIDES?|OF\s(?:A\s|THE\s)?(?:LINE|TRACK|ROUTE)\b/g;
/** Example: `1,500`. */
const GROUPED_THOUSANDS = /^[1-9]\d?[.,]\d{3}$/;

function convertToNm([, numberText = '', unit = '']: RegExpExecArray): number {
  const meters = METERS_BY_UNIT_PREFIX.find(([prefix]) => unit.startsWith(prefix))?.[1] ?? METERS_PER_NM;
  const multiplier = meters <= 1 && GROUPED_THOUSANDS.test(numberText) ? 1000 : 1;
  return Number(numberText.replace(',', '.')) * multiplier * (meters / METERS_PER_NM);
}

function readDistanceBefore(text: string, keyword: RegExpExecArray): DistancePhrase | null {
  const match = FINAL_DISTANCE.exec(
    text.slice(Math.max(0, keyword.index - SEARCH_WINDOW_LENGTH), keyword.index),
  );
  if (!match) return null;
  const endIndex = keyword.index + keyword[0].length;
  return { distanceNm: convertToNm(match), startIndex: keyword.index - match[0].length, endIndex };
}

function readDistanceAfter(text: string, keyword: RegExpExecArray, pattern: RegExp): DistancePhrase | null {
  const keywordEndIndex = keyword.index + keyword[0].length;
  const match = pattern.exec(text.slice(keywordEndIndex, keywordEndIndex + SEARCH_WINDOW_LENGTH));
  if (!match) return null;
  const endIndex = keywordEndIndex + match[0].length;
  return { distanceNm: convertToNm(match), startIndex: keyword.index, endIndex };
}

/** Finds phrases such as `RADIUS 2KM` and `.5NM RADIUS`. */
export function findRadii(text: string): DistancePhrase[] {
  const phrases: DistancePhrase[] = [];
  for (let keyword = RADIUS_KEYWORD.exec(text); keyword; keyword = RADIUS_KEYWORD.exec(text)) {
    const phrase =
      readDistanceAfter(text, keyword, LEADING_DISTANCE) ??
      readDistanceBefore(text, keyword) ??
      // `RDO` and `RADIO` also mean a transmitter, as in `RADIO MAST 90M`.
      (keyword[0] === 'RADIUS' ? readDistanceAfter(text, keyword, QUALIFIED_DISTANCE) : null);
    if (phrase && phrase.distanceNm > 0) phrases.push(phrase);
  }
  return phrases;
}

/** Finds phrases such as `5NM EITHER SIDE`. */
export function findHalfWidths(text: string): DistancePhrase[] {
  if (!text.includes('SIDE') && !text.includes('OF')) return [];
  const phrases: DistancePhrase[] = [];
  for (let keyword = CORRIDOR_WORDS.exec(text); keyword; keyword = CORRIDOR_WORDS.exec(text)) {
    const phrase = readDistanceBefore(text, keyword);
    if (phrase && phrase.distanceNm > 0) phrases.push(phrase);
  }
  return phrases;
}
