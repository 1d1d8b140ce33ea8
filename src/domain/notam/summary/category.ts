import type { NotamCategory } from '@/domain/notam/notam';
import { createPhraseFinder } from '@/domain/notam/words/phrases';

import { findActivity } from './activities';
import type { Notice } from './notice';

/** A whole subject code takes precedence over its first letter. Null leaves the decision to the text. */
const CATEGORIES_BY_SUBJECT: Readonly<Record<string, NotamCategory | null>> = {
  A: 'airspace',
  C: 'other',
  F: 'aerodrome',
  GA: 'navaid',
  GW: 'navaid',
  I: 'navaid',
  L: 'runway',
  LB: 'aerodrome',
  LD: 'aerodrome',
  LG: 'aerodrome',
  LU: 'aerodrome',
  LW: 'aerodrome',
  LX: 'taxiway',
  LY: 'taxiway',
  M: 'runway',
  MA: null,
  MB: null,
  MG: 'taxiway',
  MK: 'aerodrome',
  MM: null,
  MN: 'aerodrome',
  MO: 'taxiway',
  MP: 'aerodrome',
  MX: 'taxiway',
  MY: 'taxiway',
  N: 'navaid',
  O: 'other',
  OB: 'obstacle',
  OL: 'obstacle',
  P: 'other',
  R: 'airspace',
  S: 'other',
  SA: 'aerodrome',
  SF: 'aerodrome',
  ST: 'aerodrome',
  W: 'airspace',
};

/** Example: `RWY` in `RWY 09/27 CLSD`. */
const FIRST_WORD = /^\S*/;

const CATEGORIES_BY_US_KEYWORD = new Map<string, NotamCategory>([
  ['AD', 'aerodrome'],
  ['APRON', 'aerodrome'],
  ['RWY', 'runway'],
  ['TWY', 'taxiway'],
  ['NAV', 'navaid'],
  ['AIRSPACE', 'airspace'],
  ['ROUTE', 'airspace'],
  ['SECURITY', 'airspace'],
  ['OBST', 'obstacle'],
  ...['CHART', 'COM', 'IAP', 'ODP', 'SID', 'SPECIAL', 'STAR', 'SVC', 'VFP'].map(
    (keyword) => [keyword, 'other'] as const,
  ),
]);

const findCategoryWord = createPhraseFinder({
  runway: ['RWY', 'RWYS', 'RUNWAY', 'THR', 'PAPI', 'RSC', 'SNOWTAM'],
  taxiway: ['TWY', 'TWYS', 'TAXIWAY', 'TAXIWAYS', 'TXL', 'TAXILANE'],
  navaid: ['ILS', 'LOC', 'LOCALIZER', 'VOR', 'DVOR', 'DME', 'NDB', 'TACAN', 'VORTAC', 'GPS', 'GNSS'],
  airspace: [
    'AIRSPACE',
    'RESTRICTED AREA',
    'DANGER AREA',
    'PROHIBITED AREA',
    'MOA',
    'TMA',
    'AWY',
    'TEMPORARY FLIGHT',
  ],
  obstacle: ['OBST', 'OBSTACLE', 'OBSTACLES', 'CRANE', 'CRANES', 'MAST', 'WIND TURBINE'],
  aerodrome: [
    'AD',
    'AERODROME',
    'AIRPORT',
    'AIRFIELD',
    'APRON',
    'APN',
    'RAMP',
    'STAND',
    'STANDS',
    'FUEL',
    'HELIPAD',
    'RFFS',
    'ARFF',
  ],
  other: ['PROCEDURE', 'PROCEDURES', 'MINIMUMS'],
});

/** By the Q-code, then the US keyword, then the first telling word of the text. */
export function categorizeNotice({ opening, subjectCode }: Notice): NotamCategory {
  const tableKey = subjectCode in CATEGORIES_BY_SUBJECT ? subjectCode : subjectCode.charAt(0);
  const defaultCategory = subjectCode.startsWith('M') ? 'aerodrome' : 'other';
  return (
    CATEGORIES_BY_SUBJECT[tableKey] ??
    CATEGORIES_BY_US_KEYWORD.get(FIRST_WORD.exec(opening)?.[0] ?? '') ??
    findCategoryWord(opening)?.label ??
    (findActivity(opening) ? 'airspace' : defaultCategory)
  );
}
