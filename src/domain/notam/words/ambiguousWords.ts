/** A meaning that applies when the neighbouring text matches. Otherwise the word has its usual meaning. */
interface ContextRule {
  meaning: string;
  /** Matches the end of the text before the word. */
  before?: RegExp;
  /** Matches the start of the text after the word. */
  after?: RegExp;
}

/** Example: ` 2.14`. */
const NUMBER_AFTER = /^[\s.-]?\d/;
/** Example: `30 `. */
const NUMBER_BEFORE = /\d\s$/;

const RULES_BY_WORD: Record<string, ContextRule[]> = {
  A: [
    // WITHIN A 5NM RADIUS
    { meaning: 'a', before: /\b(?:WI|WITH|WITHIN|AS|IS|BE|BY|HAVE|IN)\s$/, after: /^\s(?!AND|OR|CL)\w/ },
    // SHALL FILE A PLAN
    { meaning: 'a', before: /\b(?:SHALL|MUST|WILL|SHOULD)\s\w+\s$/, after: /^\s[A-Z]{4}/ },
    // A CIRCLE
    { meaning: 'a', after: /^\s(?:CIRCLE|RADIUS|STRAIGHT|HEADING|MINIMUM|LINE (?:JOINING|BTN))/ },
  ],
  ACT: [
    // BIRD ACT
    { meaning: 'activity', before: /\b(?:BIRD|WILDLIFE|UAS?|MIL|PJE|GLD|ACFT|CRANE|TRG|\w+ING)\s$/ },
    // ACT WILL TAKE PLACE
    { meaning: 'activity', after: /^\s(?:WILL|OF|ARE|IS)\b/ },
  ],
  // AIP AD 2.14
  AD: [{ meaning: 'AD', after: NUMBER_AFTER }],
  // CLR BAR LGT
  CLR: [{ meaning: 'clearance', after: /^\s(?:BAR|DELIVERY)\b/ }],
  // AS FLW
  FLW: [{ meaning: 'follows', before: /\bAS\s$/ }],
  // AIP GEN 3.1
  GEN: [{ meaning: 'GEN', after: NUMBER_AFTER }],
  // RWY END ID LGT
  ID: [{ meaning: 'identifier', before: /\bEND\s$/ }],
  // LGT ACFT
  LGT: [{ meaning: 'light', after: /^\s(?:ACFT|SYS|GUN|INTST|POLE)/ }],
  // 14 MAY, MAY 14
  MAY: [
    { meaning: 'May', before: NUMBER_BEFORE, after: /^(?!\s(?:BE|NOT)\b)/ },
    { meaning: 'May', after: NUMBER_AFTER },
  ],
  // CONDITIONS ARE MET
  MET: [{ meaning: 'met', before: /\b(?:ARE|IS|BE|NOT)\s$/ }],
  // 30 MIN
  MIN: [{ meaning: 'minutes', before: NUMBER_BEFORE, after: /^(?!\s(?:CLIMB|ALT))/ }],
  // NAV ILS RWY 04
  NAV: [{ meaning: 'navaid', after: /^\s(?:ILS|LOC|VOR|DME|NDB|TACAN)/ }],
  // CTC AD OPR
  OPR: [{ meaning: 'operator', before: /\b(?:AD|AP|BASE|THE|CTC)\s$/, after: /^(?!\sH(?:OU)?R)/ }],
  // REP POINT
  REP: [{ meaning: 'reporting', after: /^\s(?:POINT|OFFICE)/ }],
  // ATS SKED
  SKED: [{ meaning: 'schedule', before: /\b(?:ATS|AFIS|RFFS|TWR|OPR|OPS)\s$/ }],
  // TEMPO DANGER AREA, but TEMPO CLSD
  TEMPO: [{ meaning: 'temporary', after: /^\s(?:\w+\s)?(?:AREA|AIRSPACE|OBST|CRANE|RESTRICTION)/ }],
};

export const CONTEXT_RULES: ReadonlyMap<string, ContextRule[]> = new Map(Object.entries(RULES_BY_WORD));
