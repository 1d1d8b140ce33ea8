export type KeywordKind = 'unavailable' | 'warning' | 'itemLabel';

interface TextSegment {
  text: string;
  /** Null for ordinary text. */
  kind: KeywordKind | null;
}

const UNAVAILABLE_PHRASES = [
  'CLSD',
  'CLOSED',
  'U/S',
  'UNSERVICEABLE',
  'UNUSABLE',
  'OTS',
  'OUT OF SERVICE',
  'INOP',
  'NOT AVBL',
  'NOT AVAILABLE',
  'UNAVBL',
  'NOT AUTH',
  'DO NOT USE',
  'PROHIBITED',
  'SUSPENDED',
  'WITHDRAWN',
];

const WARNING_PHRASES = [
  'EXC',
  'EXCEPT',
  'RESTRICTED',
  'DANGER',
  'CAUTION',
  'WARNING',
  'UNRELIABLE',
  'UNREL',
  'JAMMING',
  'INTERFERENCE',
  'DISPLACED',
  'REDUCED',
  'LTD',
  'PPR',
];

function createPhraseGroup(phrases: string[]): string {
  return `\\b(${phrases.join('|').replaceAll(' ', '\\s+')})\\b`;
}

/** Matches the `E)` of an ICAO item, and not the end of `(BTN A AND E)`. */
const ITEM_LABEL_GROUP = '(^[QA-G]\\)|\\b[BC]\\)(?= ?(?:\\d{10}|PERM))|\\bG\\)(?= ?(?:\\d|FL|UNL)))';

const KEYWORD = new RegExp(
  [createPhraseGroup(UNAVAILABLE_PHRASES), createPhraseGroup(WARNING_PHRASES), ITEM_LABEL_GROUP].join('|'),
  'gim',
);

function getKeywordKind([, unavailablePhrase, warningPhrase]: RegExpExecArray): KeywordKind {
  if (unavailablePhrase) return 'unavailable';
  return warningPhrase ? 'warning' : 'itemLabel';
}

/** Splits `text` at its keywords. The segments concatenate to `text`. */
export function splitAtKeywords(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(KEYWORD)) {
    segments.push({ text: text.slice(offset, match.index), kind: null });
    segments.push({ text: match[0], kind: getKeywordKind(match) });
    offset = match.index + match[0].length;
  }
  segments.push({ text: text.slice(offset), kind: null });
  return segments.filter((segment) => segment.text !== '');
}
