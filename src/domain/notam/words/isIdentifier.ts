import { splitWords } from '@/domain/text/splitWords';

/** The text on both sides of a word. */
export interface WordContext {
  before: string;
  after: string;
}

const MAX_CODE_LENGTH = 3;

/** Words that stand beside a taxiway or a navaid without naming it. */
const CONNECTING_WORDS = new Set(
  splitWords(`
    ALL AND ARE ARP AZM BTN BY CL DUE FM FOR IAP IM IN IS LOC NAV NEW NOT NR OF OM ON OPR OR OTS OUT RDL RWY
    THE THR TO U/S USE VIA
  `),
);

/** Examples: `AD`, `36M`. */
const SURFACE_DESIGNATOR = /^(?:[A-Z]{2}|\d+M)$/;
/** Examples: `TWY `, `TWY A1, B AND `. */
const SURFACE_LIST_BEFORE = /\b(?:TWY|TAXIWAY|TXL|STAND|GATE)S?\s(?:\w{1,3}(?:,\s?|\/|\sAND\s))*$/;
/** Precedes the id of a navaid or an airport. Examples: `VOR/DME `, `3NM NE `. */
const CODE_BEFORE = /(?:VOR|DME|NDB|TACAN|VORTAC|IDENT|RADIUS OF|NM [NESW]{1,3})\s$/;
const MAX_CODE_BEFORE_LENGTH = 'RADIUS OF '.length;
/** Follows the id of a navaid. Examples: ` VOR`, ` R-270`. */
const CODE_AFTER = /^\s(?:D?VOR|NDB|TACAN|R-\d{3}\b)/;
/** Examples: `'SAT'`, `(PER)`. */
const ENCLOSING_PAIRS = new Set(["''", '""', '()']);

/** Whether the context shows that `word` names something, even if it is spelled like a contraction. */
export function isIdentifier(word: string, { before, after }: WordContext): boolean {
  if (CONNECTING_WORDS.has(word)) return false;
  if (SURFACE_DESIGNATOR.test(word) && SURFACE_LIST_BEFORE.test(before)) return true;
  return (
    word.length <= MAX_CODE_LENGTH &&
    (CODE_BEFORE.test(before.slice(-MAX_CODE_BEFORE_LENGTH)) ||
      CODE_AFTER.test(after) ||
      ENCLOSING_PAIRS.has(before.slice(-1) + after.charAt(0)))
  );
}
