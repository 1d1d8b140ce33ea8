import { maxBy, upperFirst } from 'es-toolkit';

import { findAllMatches } from '@/domain/notam/findAllMatches';
import { parseLimit } from '@/domain/notam/limits';
import { createPhraseFinder, createPhrasePattern } from '@/domain/notam/words/phrases';

import type { Headline, Notice } from './notice';
import { UNUSABLE_PHRASES } from './states';

/** Takes precedence, because a crane is often a `TOWER CRANE` or stands by a named building. */
const findCrane = createPhraseFinder({
  crane: ['CRANE', 'TOWERCRANE', 'GRUA', 'GRUE'],
  cranes: ['CRANES', 'TOWERCRANES'],
});
const findObstacleType = createPhraseFinder({
  'wind turbine': ['WIND TURBINE', 'WINDTURBINE', 'WINDMILL'],
  'wind farm': [
    'WIND FARM',
    'WINDFARM',
    'WINDPARK',
    'WIND PARK',
    'WIND TURBINE FARM',
    'WIND TURBINES',
    'WINDTURBINES',
    'WINDMILLS',
  ],
  tower: ['TOWER', 'TWR'],
  towers: ['TOWERS'],
  mast: ['MAST'],
  masts: ['MASTS'],
  antenna: ['ANTENNA', 'ANTENA'],
  pylon: ['PYLON', 'POWER LINE TOWER'],
  'power line': ['POWER LINE', 'POWER LINES', 'POWERLINE', 'TRANSMISSION LINE'],
  cable: ['CABLE', 'CABLEWAY'],
  chimney: ['CHIMNEY', 'STACK'],
  building: ['BLDG', 'BUILDING'],
  rig: ['RIG'],
  pole: ['POLE'],
  poles: ['POLES'],
  tree: ['TREE'],
  trees: ['TREES'],
  ship: ['SHIP', 'VESSEL'],
  'tethered balloon': ['BALLOON', 'AEROSTAT'],
  kite: ['KITE'],
});

/** Examples: `OBST TOWER`, `MOBILE CRANE`. */
const OBSTACLE_OPENING = /^(?:OBST|OBSTACLES?|(?:[\w']+ ){0,3}CRANES?)\b/;

/** Examples: `273FT AGL`, `83.2 M (AGL)`. */
const HEIGHT_ABOVE_GROUND = /(?<![\d.,])(\d[\d.,]{0,6}) ?(FT|M) ?\(?AGL/g;
/** Example: `1,204FT AMSL`. */
const ELEVATION = /(?<![\d.,])(\d[\d.,]{0,6}) ?(FT|M) ?\(?A?MSL/g;
/** Example: `HGT: 150FT`. */
const HEIGHT_WITHOUT_DATUM = /\b(?:HGT|HEIGHT)[ :=]{1,3}(\d[\d.,]{0,6}) ?(FT|M)\b(?! ?\(?A?MSL)/g;
/** Example: `ELEV 480FT`. */
const LABELLED_ELEVATION = /\bELEV(?:ATION)?[ :=]{1,3}(\d[\d.,]{0,6}) ?(FT|M)\b/g;
/** Example: the comma of `45,5`, but not that of `1,204`. */
const DECIMAL_COMMA = /,(?!\d{3})/;

const HEIGHT_PATTERNS: [pattern: RegExp, datum: string][] = [
  [HEIGHT_ABOVE_GROUND, 'AGL'],
  [HEIGHT_WITHOUT_DATUM, ''],
  [ELEVATION, 'AMSL'],
  [LABELLED_ELEVATION, 'AMSL'],
];

const UNLIT = createPhrasePattern(['NOT LGTD', 'NOT LIGHTED', 'NOT LIT', 'UNLGTD', 'UNLIGHTED', 'UNLIT']);
const LIGHTS = createPhrasePattern(['LGT', 'LGTS', 'LIGHT', 'LIGHTS', 'LIGHTING']);
const OUTAGE = createPhrasePattern(UNUSABLE_PHRASES);
const REMOVAL = createPhrasePattern([
  'REMOVED',
  'DISMANTLED',
  'DEMOLISHED',
  'WITHDRAWN',
  'DELETE',
  'DELETED',
  'ERASED',
]);

/** The greatest height in the most useful datum. Feet are preferred, because many texts give both units. */
function findGreatestHeight(text: string): string | undefined {
  for (const [pattern, datum] of HEIGHT_PATTERNS) {
    const matches = findAllMatches(text, pattern);
    if (matches.length === 0) continue;
    const unit = matches.some((match) => match[2] === 'FT') ? 'FT' : 'M';
    const heights = matches
      .filter((match) => match[2] === unit)
      .map(([, amount = '']) => parseLimit(`${amount.replace(DECIMAL_COMMA, '.')}${unit} ${datum}`));
    const label = maxBy(heights, (height) => height?.feet ?? 0)?.label;
    if (label) return datum ? label : `${label} high`;
  }
  return undefined;
}

/** Examples: `Crane, 273 ft AGL`, `Unlit tower, 410 ft AGL`. */
export function summarizeObstacle(notice: Notice): Headline | null {
  const { text, opening, firstSentence, subjectCode, conditionCode, upperLimit } = notice;
  const isObstacle =
    subjectCode === 'OB' || subjectCode === 'OL' || (subjectCode === 'XX' && OBSTACLE_OPENING.test(opening));
  if (!isObstacle) return null;
  const type = (findCrane(opening) ?? findObstacleType(opening))?.label ?? 'obstacle';
  if (REMOVAL.test(firstSentence)) {
    return { summary: `${upperFirst(type)} details changed`, severity: 'information' };
  }
  const isUnlit =
    subjectCode + conditionCode === 'OLAS' ||
    UNLIT.test(opening) ||
    (LIGHTS.test(firstSentence) && OUTAGE.test(firstSentence));
  const subject = isUnlit ? `Unlit ${type}` : upperFirst(type);
  const hasPublishedTop = upperLimit?.datum === 'AGL' || upperLimit?.datum === 'AMSL';
  const height = findGreatestHeight(text) ?? (hasPublishedTop ? upperLimit.label : undefined);
  // Alone, `Tower` or `Building` would not read as an obstacle.
  const subjectAlone = isUnlit || type === 'obstacle' ? subject : `Obstacle: ${type}`;
  return { summary: height ? `${subject}, ${height}` : subjectAlone, severity: 'information' };
}
