import type { Notam, Severity } from '@/domain/notam/notam';
import { getConditionCode, getSubjectCode } from '@/domain/notam/qCodes';

/** The input of every summary rule. */
export interface Notice extends Pick<Notam, 'upperLimit'> {
  /** The text in capitals on one line, without its preamble. */
  wholeText: string;
  /** `wholeText` without the citation of a publication at its start or end. */
  text: string;
  /** The start of `text`, which says what the notice is about. */
  opening: string;
  firstSentence: string;
  /** `XX` when the Q-code does not give it. */
  subjectCode: string;
  conditionCode: string;
  isTrigger: boolean;
}

export interface Headline {
  summary: string;
  /** Omitted when the rule leaves the rating to `rateSeverity`. */
  severity?: Severity;
}

const OPENING_LENGTH = 240;

/** Removed from the start of the text, in this order. */
const PREAMBLES = [
  /-? ?TESTO .*? ENGLISH (?:TEXT|VERSION)[ :]+/, // TESTO ITALIANO: ... ENGLISH TEXT:
  /PART \d+ OF \d+ /, // PART 1 OF 2
  /\[US DOD[A-Z ]*\] /, // [US DOD PROCEDURAL NOTAM]
  /\/[A-Z]{3}\/ /, // /ABC/
  /[A-Z]{2}\.\. ?/, // NY..
  /[-.*] ?|1[.)] ?(?=[A-Z])/, // 1.
];
const PREAMBLE_SEQUENCE = new RegExp(`^${PREAMBLES.map(({ source }) => `(?:${source})?`).join('')}`);

/** A full stop, but not that of an initial or of `NO. 5`. Example: `CLSD. USE`. */
const SENTENCE_END = /[.;](?= |$)(?<!\b(?:NO|NR|ST|REF|MAX|FREQ|[A-Z]\.[A-Z])[.;])/;

/** Example: `REF AIP AD 2.12. `. */
const LEADING_CITATION = /^REF(?:ER|ERENCE)?\b.{8,100}?[.:] (?=[A-Z]{2}.{16})/;
/** Example: ` REF: AIP AD 2.12`. */
const TRAILING_CITATION = / REF[ :.]+(?:AIP|AIRAC|AD|MIL)[^.]{0,40}(?:\.\d[^.]{0,40}){0,4}\.?$/;
/** Examples: `TRIGGER NOTAM`, `NOTAM TRIGGER`. */
const TRIGGER_OPENING = /^(?:NOTAM )?TRIGGER\b/;
/** Keywords that are not part of the sentence. Examples: `AD AP `, `NAV ABC NAV `. */
const US_KEYWORD = /^(?:AD AP|NAV \w{3} NAV|NAV|COM|SVC|AIRSPACE) /;

export function removeUsKeyword(text: string): string {
  return text.replace(US_KEYWORD, '');
}

export function getFirstSentence(text: string): string {
  const endIndex = text.search(SENTENCE_END);
  return endIndex < 0 ? text : text.slice(0, endIndex);
}

function removeCitations(text: string): string {
  return text.includes('REF') ? text.replace(LEADING_CITATION, '').replace(TRAILING_CITATION, '') : text;
}

/** `body` is the result of `normalizeBody`. */
export function createNotice(
  body: string,
  { qCode, upperLimit }: Pick<Notam, 'qCode' | 'upperLimit'>,
): Notice {
  const wholeText = body.toUpperCase().replace(PREAMBLE_SEQUENCE, '');
  const text = removeCitations(wholeText);
  const conditionCode = getConditionCode(qCode);
  const opening = text.slice(0, OPENING_LENGTH);
  return {
    wholeText,
    text,
    opening,
    firstSentence: getFirstSentence(opening),
    subjectCode: getSubjectCode(qCode),
    conditionCode,
    isTrigger: conditionCode === 'TT' || TRIGGER_OPENING.test(opening),
    upperLimit,
  };
}
