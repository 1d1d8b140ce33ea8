import { convertPhrase } from '@/domain/notam/plainLanguage';
import { createPhrasePattern } from '@/domain/notam/words/phrases';
import { splitWords } from '@/domain/text/splitWords';

import { EXTENT } from './qualifiers';

export interface FacilitySubject {
  /** Example: `taxiway A between A1 and A2`. */
  description: string;
  /** Precedes the state when `description` omits an extent: `partly `, `fully or partly `, or empty. */
  adverb: string;
}

const MAX_DESCRIPTION_LENGTH = 50;

/** Applied in order, to shorten a subject without changing its meaning. */
const EDITS: [pattern: RegExp, replacement: string][] = [
  [/^APRON (?=.*\b(?:RAMP|APN|APRON|TXL|PAD|HELIPAD)\b)/, ''], // APRON CARGO RAMP
  [/ \([A-Z]{2,5}\)(?! RWY)/, ''], // (PAPI), but not RNAV (GPS) RWY 09
  [/(?:[ ,:-]|\b(?:IS|ARE|WILL|BE|HAS|BEEN|TEMPO|TEMPORARY|TEMPORARILY|COMPLETELY))+$/, ''], // WILL BE
  [/^(RWY|TWY)( \S+) \1 (?=[A-Z]{3})/, '$1$2 '], // RWY 09 RWY END ID LGT
  [/(,| BTN| AND) TWY (?<=^TWY .*)/g, '$1 '], // TWY A, TWY B
  [/^TWY(?= \w{1,3}(?:,| AND \w{1,3}$))/, 'TWYS'], // TWY A, B
  [/^(?:ACFT |AIRCRAFT )?(?:PRKG |PARKING )?(STANDS?) (?:NR\b[.: ]*)?/, '$1 '], // ACFT STAND NR 7
  [/^(TWY|RWY|APRON) ALL /, 'ALL $1 '], // TWY ALL EDGE LGT
  [/,(?=[A-Z])/g, ', '], // A,B
];

const NAVAID = createPhrasePattern(splitWords('ILS LOC LLZ GP DME VOR DVOR VORDME VORTAC TACAN NDB LOCATOR'));
/** Examples: ` FREQ 113.600MHZ`, `/CH83X`, ` (CH 83X)`. */
const FREQUENCY_OR_CHANNEL = /[ ,/(]*(?:FREQ:? )?\b(?:\d{3}[.,\d]* ?[MK]HZ|\d{3}\.\d+|CH ?\d+ ?[XY])\)?/g;
/** Shows that the words are a clause, not a plain subject. */
const CLAUSE_WORD = createPhrasePattern(
  splitWords(`
    WHEN IF DUE SHALL MUST MAY CAN NOT EXC EXCEPT EXP EXPECT REF AVBL WILL IS ARE FLW FOLLOWING AMEND AMD
    READ ADD DELETE CAUTION
  `),
);
/** The state that follows is an adjective. Example: `WIP ON`, before `CLSD RWY 09`. */
const FINAL_PREPOSITION = /\b(?:ON|OF|TO|AT|BY|FM|FOR|VIA|THE|WITH|AND|OR)$/;
/** One of several, which the rest of the text names. Examples: `SID`, `TWYS`. */
const UNNAMED_MEMBER = /^(?:SID|STAR|IAP|IAC|PROC|TWY|TAXIWAY|STAND|ATS RTE|ATS ROUTE)S?(?: SEGMENTS?)?$/;
/** Examples: ` CL LGT`, ` MARKINGS`. */
const FINAL_EQUIPMENT = / (?:CL |EDGE |CENTERLINE |CENTRE LINE )?(?:LGTS?|LIGHTS?|LIGHTING|MARKINGS?)$/;
/** The position of a single sign or light. Example: ` NORTH SIDE FOR TWY G`, after `SIGN`. */
const EQUIPMENT_POSITION =
  /(?<=SIGNS?|(?:GUARD|BAR|ENTRANCE) LGT|PSN MARKINGS?) (?:\w+ SIDE|FOR|AT|BTN)\b.*?(?=(?<!LGT.*) LGT$|$)/;

function convertIfShort(subject: string, adverb: string): FacilitySubject | null {
  const description = subject.length <= MAX_DESCRIPTION_LENGTH ? convertPhrase(subject) : '';
  return description && description.length <= MAX_DESCRIPTION_LENGTH ? { description, adverb } : null;
}

/** A second surface after the extent would be lost with it, so a list is not shortened. */
function describeWithoutExtent(subject: string): FacilitySubject | null {
  const extentIndex = subject.search(EXTENT);
  if (extentIndex <= 0 || subject.includes(',', extentIndex) || subject.startsWith('PART', extentIndex)) {
    return null;
  }
  const surfaces = subject.slice(0, extentIndex).replace(/[ (]+$/, '');
  const equipment = FINAL_EQUIPMENT.exec(subject)?.[0] ?? '';
  return convertIfShort(surfaces + equipment, surfaces.includes(',') ? 'fully or partly ' : 'partly ');
}

/** Describes the words before a state. Null when they are too long or are not a plain subject. */
export function describeFacility(phrase: string): FacilitySubject | null {
  const withoutFrequencies = NAVAID.test(phrase) ? phrase.replace(FREQUENCY_OR_CHANNEL, '') : phrase;
  const subject = EDITS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    withoutFrequencies,
  ).trim();
  if (CLAUSE_WORD.test(subject) || FINAL_PREPOSITION.test(subject) || UNNAMED_MEMBER.test(subject)) {
    return null;
  }
  return (
    convertIfShort(subject, '') ??
    convertIfShort(subject.replace(EQUIPMENT_POSITION, ''), '') ??
    describeWithoutExtent(subject)
  );
}
