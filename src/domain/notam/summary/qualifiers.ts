import { convertPhrase } from '@/domain/notam/plainLanguage';
import { createPhrasePattern } from '@/domain/notam/words/phrases';
import { splitWords } from '@/domain/text/splitWords';

import { getFirstSentence } from './notice';

/** How the words after a state such as `CLSD` narrow it. */
export interface Qualifiers {
  isPartial: boolean;
  /** Follows the state in a summary: ` to jet aircraft`, `, with exceptions`, or empty. */
  suffix: string;
}

const MAX_QUALIFIER_DISTANCE = 400;
const MAX_TRAFFIC_LENGTH = 28;

/** Names a part of a surface or of a navaid's coverage. */
const EXTENTS = [
  /(?:BTN|BTWN|BETWEEN) (?!\d{4}\b|\d{4}[A-Z]{1,3}\b(?<!M|FT)|S[RS]\b)/, // BTN TWY A AND B, not BTN 0800
  /(?:FM|FROM) (?:THE )?(?:TWY|TAXIWAY|THR|RWY|INT|APN|APRON|STAND|RDL|RADIAL)/, // FM TWY A TO THR 27
  // W 900FT, EAST OF
  /(?:\d+FT )?(?:[NS]?[EW]|[NS]|(?:NORTH|SOUTH|EAST|WEST)\w*) (?:OF\b|END\b|\d+ ?(?:FT|M)\b)/,
  /(?:FIRST|FST|LAST) \d/, // FIRST 300M
  /(?:\w+ERN )?(?:PORTIONS?|PART|HALF|SECTION)\b/, // NORTHERN PART
  /(?:BEYOND|BEHIND|ABEAM|BLW|BELOW|ABV|ABOVE|PARTLY|PARTIALLY)\b/, // BEYOND 20NM
];
export const EXTENT = new RegExp(`\\b(?:${EXTENTS.map(({ source }) => source).join('|')})`);

/** Ends the part of a sentence that qualifies the state. Examples: `DUE`, `, `, the next subject. */
const QUALIFIER_END = /\b(?:DUE|EXC|EXCEPT|AVBL|RMK|REF|BECAUSE|FOR INFO)\b|[,:(]|^ (?:TWY|RWY)/;
/** Example: `TO JET ACFT`. */
const TRAFFIC_PHRASE = /^(?:TO|FOR|AS) /;
/** Example: `LDG`, as in `RWY 09 CLSD LDG`. */
const BARE_MOVEMENT = /^(?=LDG|TKOF)/;
/** Examples: ` FROM 02 NOV`, ` DLY`, ` 0800-`. */
const TIME_PHRASE = / (?:(?:FM|FROM|ON|BTN) \d|(?:DLY|DAILY|UNTIL|TIL|UFN)\b|\d{4}-).*/;
const TRAFFIC_WORD = createPhrasePattern(
  splitWords(`
    ACFT AIRCRAFT TFC TRAFFIC FLT FLTS FLIGHT FLIGHTS OPS OPERATIONS LDG LANDING LANDINGS TKOF TAKEOFF
    TAKE-OFF ARR ARRIVALS DEP DEPARTURES IFR VFR HEL HELICOPTERS WING CODE CAT NGT NIGHT TRAINING TAX TAXI
    TAXIING PRKG PARKING ALTN ALTERNATE DIVERSION DIVERSIONS JET JETS MIL CIV GA
  `),
);
/** Makes the phrase a reason: `FOR ACFT RECOVERY`, `TO ALLOW REPAIRS`. */
const PURPOSE_WORD = createPhrasePattern(
  splitWords(`
    ALLOW ENABLE FACILITATE PERFORM CONDUCT MAINT MAINTENANCE WIP WORK WORKS REPAIR REPAIRS CONST
    CONSTRUCTION INSPECTION CHECK EXER REMOVAL RECOVERY
  `),
);
/** Words that leave no traffic out, when a traffic phrase has no others. */
const ALL_TRAFFIC_WORDS = createPhrasePattern(
  splitWords(`
    TO FOR ALL ANY AND OF USE TYPE TYPES AIR GROUND ACFT AIRCRAFT TFC TRAFFIC FLT FLIGHT FLIGHTS OPS
    OPERATION OPERATIONS
  `),
  'g',
);
/** Examples: `LDG AND TKOF`, `IFR/VFR`. */
const BOTH_MOVEMENTS = /(?:(?:LDG|LANDING|TKOF|TAKE.?OFF|ARR|DEP|[IV]FR)S?(?: AND | OR |\/)?){2}/;
/** Example: `WINGSPAN MORE THAN 118FT`. */
const WINGSPAN_LIMIT = /WINGSPANS? (?:MORE THAN|GREATER THAN|OVER|ABV) ([\d.]+ ?(?:FT|M))$/;
const NIGHT = createPhrasePattern(['AT NIGHT', 'AT NGT', 'SS-SR', 'HN']);
/** Examples: `0800-1600`, `08:00 TO 16:00`. */
export const TIME_RANGE = /\b\d\d:?\d\d[ZL]? ?(?:-|TO|AND) ?\d\d:?\d\d/;
const CONDITION = createPhrasePattern([
  'WHEN',
  'WHILE',
  'IF',
  'DURING',
  'DRG',
  'OUTSIDE',
  'IN CASE',
  'EVERY',
  'DAILY',
  'DLY',
]);
/** Examples: `EXC`, `EXEMPTED`. */
const EXCEPTION = /\b(?:EXC|EXCP|EXCEPT\w*|EXCLUDING|EXEMPT\w*|UNLESS|NOT AFFECTED|MAY BE AUTH|ONLY THE)\b/;
/** Examples: `AVBL 30MIN PPR`, `AVBL FOR EMERG`. */
const AVAILABILITY_ON_NOTICE =
  /(?<!NOT )\b(?:AVBL|AVAILABLE)\b[^.]{0,40}(?:PPR|\bPN\b|PRIOR|NOTICE|EMERG|MIN\b)/;
/** Example: ` DUE TO WIP`. */
const LEADING_REASON = /^ DUE[A-Z ]*/;
/** Examples: ` EXC TAX`, ` EXC XNG AT TWY B`, but not ` EXC TAX AND HEL`. */
const GROUND_EXCEPTION = /^ EXC (TAX|XNG)(?:$| AT | BTN )/;

function describeTraffic(qualifier: string): string {
  const phrase = qualifier.replace(BARE_MOVEMENT, 'FOR ').replace(TIME_PHRASE, '');
  const isTraffic =
    TRAFFIC_PHRASE.test(phrase) &&
    (phrase.startsWith('TO') || TRAFFIC_WORD.test(phrase)) &&
    !PURPOSE_WORD.test(phrase);
  if (!isTraffic || phrase.replace(BOTH_MOVEMENTS, '').replace(ALL_TRAFFIC_WORDS, '').trim() === '') {
    return '';
  }
  const wingspan = WINGSPAN_LIMIT.exec(phrase)?.[1];
  const traffic = convertPhrase(wingspan ? `TO WINGSPANS OVER ${wingspan}` : phrase);
  return traffic.length <= MAX_TRAFFIC_LENGTH ? ` ${traffic}` : ' to some traffic';
}

function describeTimes(phrase: string): string {
  if (NIGHT.test(phrase)) return ' at night';
  return TIME_RANGE.test(phrase) || CONDITION.test(phrase) ? ' at times' : '';
}

function describeExceptions(text: string): string {
  const groundMovement = GROUND_EXCEPTION.exec(text)?.[1];
  if (groundMovement) return ` except for ${convertPhrase(groundMovement)}`;
  const hasException = EXCEPTION.test(text) || AVAILABILITY_ON_NOTICE.test(text.replace(LEADING_REASON, ''));
  return hasException ? ', with exceptions' : '';
}

/** Reads the text that follows a state, which ends at `stateEndIndex`. */
export function readQualifiers(text: string, stateEndIndex: number): Qualifiers {
  const followingText = text.slice(stateEndIndex, stateEndIndex + MAX_QUALIFIER_DISTANCE);
  if (followingText.length <= 1) return { isPartial: false, suffix: '' };
  const phrase = getFirstSentence(followingText).split(QUALIFIER_END, 1).join().trim();
  const traffic = describeTraffic(phrase);
  return {
    isPartial: !traffic && EXTENT.test(phrase),
    suffix: (traffic || describeTimes(phrase)) + describeExceptions(followingText),
  };
}
