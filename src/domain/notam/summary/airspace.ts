import { startCase, uniq } from 'es-toolkit';

import { Q_CODE_SUBJECTS } from '@/domain/notam/qCodeSubjects';
import { createPhraseFinder, createPhrasePattern } from '@/domain/notam/words/phrases';

import { describeCeiling, findActivity } from './activities';
import type { Headline, Notice } from './notice';

const findAreaType = createPhraseFinder({
  'Prohibited area': ['PROHIBITED AREA', 'PROHIBITED AREAS'],
  'Restricted area': ['RESTRICTED AREA', 'RESTRICTED AREAS', 'RESTRICTED AIRSPACE'],
  'Temporary restricted area': [
    'TEMPO RESTRICTED AREA',
    'TEMPORARY RESTRICTED AREA',
    'TEMPORARY RESTRICTED AREAS',
  ],
  'Danger area': ['DANGER AREA', 'DANGER AREAS', 'DANGEROUS AREA', 'DNG AREA', 'DANGER ZONE'],
  'Temporary danger area': ['TEMPO DANGER AREA', 'TEMPORARY DANGER AREA'],
  'Segregated area': ['SEGREGATED AREA', 'SEGREGATED AIRSPACE'],
  'Reserved area': ['RESERVED AREA', 'RESERVED AIRSPACE'],
  'Altitude reservation': ['ALT RESERVATION', 'ALTITUDE RESERVATION', 'ALTRV'],
  'Military operating area': ['MOA'],
  'Warning area': ['WARNING AREA'],
  'Firing area': ['FIRING AREA'],
});

const US_AREA_TYPES: Readonly<Record<string, string>> = {
  P: 'Prohibited area',
  R: 'Restricted area',
  W: 'Warning area',
  A: 'Alert area',
};
const NO_ENTRY_SUBJECT_CODES = ['RP', 'RR', 'RT'];
/** Example: `Temporary restricted area`. */
const NO_ENTRY_AREA_TYPE = /prohibited|restricted/i;
/** Example: `Temporary danger area`. */
const DANGER_AREA_TYPE = /danger/i;

/** Example: `AIRSPACE R2510A ACT`. */
const US_AREA = /^AIRSPACE ([PRWA])-?\d/;
/** Examples: `EGD201A`, `LF-R 45`, `R-2510`, `TRA12`. */
const AREA_DESIGNATOR =
  /\b(?:[A-Z]{2}-[DRP] |(?:[A-Z]{2}-?)?(?:[DRPW]|T[RS]A?)-?)\d{1,4}[A-Z]{0,2}\d?\b(?![/.]\d)/g;
const INACTIVE = createPhrasePattern([
  'DEACTIVATED',
  'DE-ACTIVATED',
  'NOT ACT',
  'NOT ACTIVE',
  'NOT ACTIVATED',
  'INACTIVE',
  'WITHDRAWN',
]);
const ACTIVE = createPhrasePattern(['ACT', 'ACTIVE', 'ACTIVATED', 'ESTABLISHED', 'INSTALLED']);
const CHANGED = createPhrasePattern(['CHANGED', 'CHG', 'MODIFIED', 'AMENDED']);
/** Example: `AIRSPACE CLSD WI`. */
const AIRSPACE_CLOSURE = /\b(?:AIRSPACE|FIR)(?: \(?[A-Z]{4}\)?)?(?: IS)? (?:CLSD|CLOSED)\b/;
/** Example: `AIRSPACE RENO, NV..TEMPORARY FLIGHT RESTRICTIONS`. */
const FLIGHT_RESTRICTION = /TEMPORARY FLIGHT RESTRICTION|SPECIAL SECURITY INSTRUCTIONS/;
/** Example: `AIRSPACE RENO, NV..`. */
const RESTRICTION_CITY = /AIRSPACE ([A-Z ]{3,24}?)(?: AFB)?, [A-Z ]+\.\./;
/** Cites the regulation of a flight restriction. Example: `AIRSPACE SEE FDC 7/1234 ZNY 91.141`. */
const RESTRICTION_POINTER = /^AIRSPACE SEE (FDC \d\/\d+) .*\b(?:91\.1[34]\d|99\.7|TFR)/;
/** Examples: `FORBIDDEN TO ALL UNMANNED ACFT`, `INSTRUCTIONS FOR UNMANNED AIRCRAFT`. */
const DRONE_RESTRICTION = /(?:FORBIDDEN TO|INSTRUCTIONS FOR) (?:ALL )?UNMANNED|UAS FLIGHT RESTRICTION/;
/** Example: `OVERFLYING PROHIBITED`. */
const FLIGHT_PROHIBITION = /^(?:OVERFL\w+|ALL FLIGHTS?|FLIGHTS?|FLT) (?:IS |ARE )?(?:PROHIBITED|FORBIDDEN)/;

function findType({ firstSentence, subjectCode }: Notice): string | undefined {
  const usType = US_AREA_TYPES[US_AREA.exec(firstSentence)?.[1] ?? ''];
  const isRestriction = subjectCode.startsWith('R');
  if (usType || !(isRestriction || subjectCode === 'XX' || subjectCode.startsWith('W'))) return usType;
  const codedType = isRestriction && subjectCode !== 'RO' ? Q_CODE_SUBJECTS[subjectCode] : undefined;
  return findAreaType(firstSentence)?.label ?? codedType;
}

/** An area counts as not active only when the Q-code does not contradict the text. */
function findAreaState({ firstSentence, conditionCode }: Notice): 'active' | 'not active' | 'changed' | null {
  if (INACTIVE.test(firstSentence)) return conditionCode === 'CA' ? 'changed' : 'not active';
  if (ACTIVE.test(firstSentence)) return 'active';
  if (conditionCode === 'CH' || CHANGED.test(firstSentence)) return 'changed';
  return conditionCode === 'CA' ? 'active' : null;
}

function formatAreas(type: string, designators: string[]): string {
  if (designators.length <= 1) return [type, ...designators].join(' ');
  return designators.length === 2 ? `${type}s ${designators.join(' and ')}` : `${type}s`;
}

/** Examples: `Danger area EGD201A active`, `Airspace reservation for drone activity`. */
export function summarizeArea(notice: Notice): Headline | null {
  const type = findType(notice);
  if (!type) return null;
  const designators = uniq(notice.firstSentence.match(AREA_DESIGNATOR) ?? []);
  const subject = formatAreas(type, designators);
  const state = findAreaState(notice);
  const summary = state ? `${subject} ${state}` : subject;
  if (state === 'not active') return { summary, severity: 'information' };
  if (state === 'changed' && notice.conditionCode !== 'CA') return { summary, severity: 'caution' };
  const isNoEntry =
    NO_ENTRY_AREA_TYPE.test(type) ||
    (NO_ENTRY_SUBJECT_CODES.includes(notice.subjectCode) && !DANGER_AREA_TYPE.test(type));
  // In a restricted area, the text can name an activity in order to ban it.
  const activity =
    isNoEntry || designators.length > 0 || type === 'Firing area'
      ? undefined
      : findActivity(notice.firstSentence)?.label;
  return {
    summary: activity ? `${subject} for ${activity}` : summary,
    severity: isNoEntry ? 'critical' : 'caution',
  };
}

function describeUsRestriction(opening: string): string {
  if (!opening.includes('TEMPORARY')) return 'Security flight restriction';
  const city = RESTRICTION_CITY.exec(opening)?.[1];
  return city ? `Temporary flight restriction, ${startCase(city)}` : 'Temporary flight restriction';
}

/** Restrictions that are worded as a ban instead of as a named area. */
export function summarizeFlightRestriction(notice: Notice): Headline | null {
  const { opening, firstSentence, subjectCode, conditionCode, upperLimit } = notice;
  const pointer = RESTRICTION_POINTER.exec(opening)?.[1];
  if (pointer) return { summary: `Flight restriction, see ${pointer}`, severity: 'critical' };
  if (DRONE_RESTRICTION.test(opening)) return { summary: 'Drone flights restricted', severity: 'caution' };
  if (FLIGHT_RESTRICTION.test(opening)) {
    return { summary: describeUsRestriction(opening), severity: 'critical' };
  }
  if (AIRSPACE_CLOSURE.test(firstSentence)) {
    return { summary: `Airspace closure${describeCeiling(upperLimit)}`, severity: 'critical' };
  }
  if (opening.startsWith('SECURITY..')) return { summary: 'Security warning', severity: 'caution' };
  const isProhibition =
    subjectCode + conditionCode === 'ROLP' ||
    (subjectCode.startsWith('R') && FLIGHT_PROHIBITION.test(opening));
  return isProhibition && !findAreaType(firstSentence)
    ? { summary: 'Overflight prohibited', severity: 'critical' }
    : null;
}
