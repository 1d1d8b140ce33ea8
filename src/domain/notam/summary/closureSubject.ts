import { findAllMatches } from '@/domain/notam/findAllMatches';
import { createPhrasePattern } from '@/domain/notam/words/phrases';
import { splitWords } from '@/domain/text/splitWords';

import { EXTENT } from './qualifiers';
import { findRunways, RUNWAY_LIST } from './runways';

export type ClosureKind = 'aerodrome' | 'runway';

export interface ClosureSubject {
  kind: ClosureKind;
  runways: string[];
  isPartial: boolean;
  /** The subject is a list such as `RWY 09/27 AND TWY A`. */
  hasOtherFacility: boolean;
}

/** Makes the closure a circumstance of something else. Example: `CRANE OPR ONLY WHEN THE `. */
export const SUBORDINATING_PREFIX =
  /\b(?:(?:WHEN|WHENEVER|WHILE|WHILST|IF|UNLESS)(?: \w+){0,2}|(?:DUE|DUE TO|DURING|WITH|BFR)(?: THE)?) $/;
/** Makes the runway the position of something else. Examples: `HOLDING BAY AT `, `BTN TWY A AND `. */
const POSITION_PREFIX =
  /\b(?:BTN|BTWN|BETWEEN)\b(?! \d{4})|\b(?:OF|FM|FROM|TO|FOR|ON|AT|IN|ADJ|END|THR)(?: THE)? \(?$/;
/** Examples: `FIRST 300M OF `, `MIL PART OF THE `. */
const PART_PREFIX =
  /\b(?:(?:PART|PORTION|SECTION|HALF|\d+ ?(?:FT|M)) OF(?: THE)?|(?:FIRST|FST|LAST) \d+ ?(?:FT|M)) $/;
export const OTHER_FACILITY = createPhrasePattern(
  splitWords(`
    TWY TWYS TAXIWAY TAXIWAYS TXL TAXILANE APRON APN RAMP STAND STANDS EXIT BAY PAD TURN TURNING TURNAROUND
    TURNPAD HELIPAD FATO LGT LIGHT LIGHTS LIGHTING PAPI PAPIS ILS LOC GP DME VOR NDB RNP RNAV SID STAR IAP
    IAC APCH APPROACH PROC RVR SAFETY TWR
  `),
);
const INTERSECTION = createPhrasePattern(['INT', 'INTERSECTION', 'JUNCTION']);
/** Examples: `TWY A AND `, `APRON, `. */
const LIST_SEPARATOR_AT_END = /(?:,| AND) ?$/;
/** Examples: `AND TWY A`, `, APRON`, `/ATC`. */
const LIST_SEPARATOR_AT_START = /^(?:[,/]|AND |INCLUDING |INCL )/;
/** Words between a subject and its state that add no other subject. */
const FILLER = createPhrasePattern(
  splitWords(`
    IS ARE WILL SHALL BE STILL REMAIN REMAINS NOW TEMPO TEMP TEMPORARY TEMPORARILY PERM PERMANENTLY
    COMPLETELY TOTALLY FULLY FULL LENGTH GRASS GRAVEL TURF PAVED UNPAVED ASPH CONC WATERLANE INTL
  `),
  'g',
);
/** Examples: `(GRASS)`, `AT LAKE AIRPORT`, `:`. */
const ASIDE = /\([^()]*\)|\b(?:OF|AT) (?:\w+ ){1,3}(?:AD|AERODROME|AIRPORT)\b|[():-]/g;
/** The runway without a designator, as the whole subject. Examples: `ALL RUNWAYS `, `LDG AND TKOF `. */
const UNNAMED_RUNWAY = /^(?:(?:ALL |BOTH |THE )?(?:RWYS?|RUNWAYS?)(?: ALL)?|LDG AND TKOF)\b/g;
/** Examples: `AD AP`, `AIRFIELD`, but not the AIP section `AD 2`. */
const AERODROME = /\b(?:AD(?: AP| HLP| SEAPLANE BASE)?|AP|AERODROM[EO]|AIRPORT|AIRFIELD|AFLD)\b(?! ?\d)/g;

/** Reads `phrase` on the assumption that `match` is its subject. Null when the words around it disagree. */
function readSubject(
  phrase: string,
  match: RegExpExecArray,
  kind: ClosureKind,
  allowsName: boolean,
): ClosureSubject | null {
  const prefix = phrase.slice(0, match.index);
  const suffix = phrase
    .slice(match.index + match[0].length)
    .replace(ASIDE, '')
    .replace(FILLER, '')
    .trim();
  const isPartBefore = PART_PREFIX.test(prefix);
  if (SUBORDINATING_PREFIX.test(prefix) || (POSITION_PREFIX.test(prefix) && !isPartBefore)) return null;
  if (OTHER_FACILITY.test(prefix) && !LIST_SEPARATOR_AT_END.test(prefix)) return null;

  const isPartAfter = suffix.search(EXTENT) === 0;
  const isList = LIST_SEPARATOR_AT_START.test(suffix);
  const isName = allowsName && !OTHER_FACILITY.test(suffix);
  if (suffix && !isPartAfter && !isList && !isName) return null;
  const subjects = isList ? phrase.slice(match.index).split(OTHER_FACILITY, 1).join() : match[0];
  return {
    kind,
    runways: kind === 'runway' ? findRunways(subjects) : [],
    isPartial: isPartBefore || isPartAfter || INTERSECTION.test(suffix),
    hasOtherFacility: OTHER_FACILITY.test(prefix) || (isList && OTHER_FACILITY.test(suffix)),
  };
}

const SUBJECT_PATTERNS: [pattern: RegExp, kind: ClosureKind][] = [
  [RUNWAY_LIST, 'runway'],
  [UNNAMED_RUNWAY, 'runway'],
  [AERODROME, 'aerodrome'],
];

/**
 * Reads the words before a closed state. Null when they name neither a runway nor the aerodrome. When the
 * Q-code gives `codedKind` as the aerodrome, unknown words are its name: `AD LAKE CITY CLSD`.
 */
export function readClosureSubject(
  phrase: string,
  codedKind: ClosureKind | undefined,
): ClosureSubject | null {
  if (codedKind && !phrase) {
    return { kind: codedKind, runways: [], isPartial: false, hasOtherFacility: false };
  }
  for (const [pattern, kind] of SUBJECT_PATTERNS) {
    for (const match of findAllMatches(phrase, pattern)) {
      const subject = readSubject(phrase, match, kind, kind === 'aerodrome' && codedKind === kind);
      if (subject) return subject;
    }
  }
  return null;
}
