import { startCase, upperFirst } from 'es-toolkit';

import type { AltitudeLimit } from '@/domain/notam/notam';
import { Q_CODE_SUBJECTS } from '@/domain/notam/qCodeSubjects';
import { createPhraseFinder, createPhrasePattern } from '@/domain/notam/words/phrases';

import type { Headline, Notice } from './notice';

export const findActivity = createPhraseFinder({
  'drone activity': [
    'UAS',
    'SUAS',
    'UA',
    'UAV',
    'UAVS',
    'RPA',
    'RPAS',
    'DRONE',
    'DRONES',
    'UNMANNED ACFT',
    'UNMANNED AIRCRAFT',
    'UNMANNED AERIAL',
    'REMOTELY PILOTED',
  ],
  parachuting: ['PJE', 'PARACHUTE', 'PARACHUTING', 'SKYDIVING', 'PARADROP'],
  paragliding: ['PARAGLIDING', 'PARAGLIDER', 'PARAGLIDERS', 'PARA-GLD'],
  'hang gliding': ['HANG GLIDING', 'HANG GLIDER', 'HANG GLIDERS', 'HANG-GLD'],
  'glider flying': ['GLD', 'GLIDER', 'GLIDERS', 'GLIDING'],
  aerobatics: ['AEROBATIC', 'AEROBATICS', 'ACROBATIC'],
  'air display': ['AIR DISPLAY', 'AIRSHOW', 'AIR SHOW', 'FLYING DISPLAY', 'FLYPAST'],
  fireworks: ['FIREWORK', 'FIREWORKS', 'PYROTECHNIC', 'PYROTECHNICS'],
  lasers: ['LASER', 'LASERS'],
  searchlights: ['SEARCHLIGHT', 'SEARCHLIGHTS'],
  'model rockets': ['MODEL ROCKET', 'AMATEUR ROCKET'],
  'rocket activity': ['ROCKET', 'ROCKETS'],
  'live firing': ['FRNG', 'FIRING', 'GUNFIRING', 'GUNNERY', 'LIVE FIRE', 'ARTILLERY'],
  blasting: ['BLASTING'],
  'tethered balloon': ['CAPTIVE BALLOON', 'TETHERED BALLOON', 'MOORED BALLOON'],
  'hot air balloons': ['HOT AIR BALLOON', 'HOT AIR BALLOONS'],
  'balloon activity': ['BALLOON', 'BALLOONS', 'RADIOSONDE'],
  'kite flying': ['KITE', 'KITES'],
  'model flying': ['MODEL ACFT', 'MODEL AIRCRAFT', 'MODEL FLYING'],
  'military exercise': ['MIL EXER', 'MILITARY EXERCISE', 'MILITARY EXERCISES', 'MIL EXERCISE'],
  'training flights': ['TRAINING FLIGHT', 'TRAINING FLIGHTS', 'TRG FLT', 'AERIAL TRAINING'],
  'aerial survey': ['AERIAL SURVEY', 'AERIAL PHOTOGRAPHY', 'SURVEY FLT'],
  'calibration flights': ['CALIBRATION', 'FLTCK', 'FLIGHT INSPECTION'],
  'volcanic activity': ['VOLCANO', 'VOLCANIC'],
});

/** Below this, a flight level is the Q-line's rounding of a height, not a published limit. */
const MIN_PUBLISHED_FLIGHT_LEVEL_FEET = 4500;

/** Follows a coordinate. Example: `0003000W (WINDSOR)`. */
const SITE_NAME = /\d[EW] \(([A-Z]{3}[A-Z ]{1,17})[,)]/;
const NOT_TAKING_PLACE = createPhrasePattern([
  'CNL',
  'CANCELLED',
  'CANCELED',
  'SUSPENDED',
  'WITHDRAWN',
  'PROHIBITED',
  'FORBIDDEN',
  'DEACTIVATED',
  'CLSD',
  'CLOSED',
  'NOT AVBL',
  'NOT AUTHORIZED',
  'U/S',
  'UNSERVICEABLE',
  'OUT OF SERVICE',
]);

/** Example: ` up to 400 ft AGL`. Empty without a published upper limit. */
export function describeCeiling(limit: AltitudeLimit | null): string {
  const minimumFeet = limit?.datum === 'FL' ? MIN_PUBLISHED_FLIGHT_LEVEL_FEET : 1;
  return limit && (limit.feet ?? 0) >= minimumFeet ? ` up to ${limit.label}` : '';
}

/** Summarizes a navigation warning. Example: `Parachuting up to FL140`. */
export function summarizeActivity({
  firstSentence,
  subjectCode,
  conditionCode,
  upperLimit,
}: Notice): Headline | null {
  if (!subjectCode.startsWith('W') && subjectCode !== 'XX') return null;
  const statement = subjectCode === 'XX' ? firstSentence.split(' DUE ', 1).join() : firstSentence;
  const activity = findActivity(statement)?.label ?? Q_CODE_SUBJECTS[subjectCode];
  if (!activity || (conditionCode !== 'LW' && NOT_TAKING_PLACE.test(firstSentence))) return null;
  const siteName = SITE_NAME.exec(firstSentence)?.[1];
  const site = siteName ? ` (${startCase(siteName)})` : '';
  return { summary: upperFirst(activity) + describeCeiling(upperLimit) + site, severity: 'caution' };
}
