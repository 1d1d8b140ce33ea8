import { uniq } from 'es-toolkit';

import type { Headline, Notice } from './notice';
import { readQualifiers } from './qualifiers';

interface ProcedureType {
  /** Matches the name of each procedure. */
  namePattern?: RegExp;
  /** Follows a single name. */
  noun?: string;
  /** Used without a single name. */
  subject: string;
}

const PROCEDURE_TYPES: Readonly<Record<string, ProcedureType>> = {
  // . ILS OR LOC RWY 4, AMDT 2
  IAP: {
    namePattern: /(?<=\. ?)[A-Z][^.,]{3,36}(?=,? (?:AMDT|ORIG))/g,
    noun: 'approach',
    subject: 'Some instrument approaches',
  },
  // HARBR TWO DEPARTURE
  SID: {
    namePattern: /(?<=\. ?)[A-Z][A-Z ]{5,24}(?= DEPARTURE ?[.(,])/g,
    noun: 'departure',
    subject: 'Some departures',
  },
  // HARBR TWO ARRIVAL
  STAR: {
    namePattern: /(?<=\. ?)[A-Z][A-Z ]{5,24}(?= ARR(?:IVAL)? ?[.(,])/g,
    noun: 'arrival',
    subject: 'Some arrivals',
  },
  ODP: { subject: 'Take-off minimums or obstacle departure' },
  SPECIAL: { subject: 'Special instrument procedure' },
  VFP: { subject: 'Visual flight procedure' },
  DVA: { subject: 'Diverse vector area' },
};

/** The keyword, then the airport's name, city and state. Example: `IAP LAKE MUNI, LAKE CITY, MN.` */
const PROCEDURE_OPENING = /^(IAP|SID|STAR|ODP|SPECIAL|VFP|DVA) .{3,90}?,? [A-Z]{2}\./;
/** A military notice has no keyword. Example: `IFR TAKE-OFF MINIMUMS`. */
const MILITARY_ODP_OPENING = /^IFR TAKE-?OFF MINIMUMS(?!.*APPROACH)/;
/** Example: `ROUTE ZNY ZBW. V16, V229 `. */
const ROUTE_OPENING = /^ROUTE(?: Z[A-Z]{2})+\.? ?((?:[A-Z]{1,2}\d+R?,? ){0,3})/;
/** Examples: `PROCEDURE NA`, `...NOT AUTHORIZED`, but not `PROCEDURE NA FOR ARRIVALS`. */
const NOT_AUTHORIZED =
  /\. ?(?:(?:DEPARTURE )?PROC(?:EDURES?)? (?:NA|NOT AUTHORIZED)|NOT AUTHORIZED)\b(?! FOR)/;

function describeProcedures(text: string, { namePattern, noun, subject }: ProcedureType): string {
  const [name, otherName] = namePattern ? uniq(text.match(namePattern) ?? []) : [];
  return name && !otherName ? `${name.replace('RWY', 'runway').replace(' OR ', ' or ')} ${noun}` : subject;
}

/** `airwayList` ends with a comma when the text names more airways than a summary can. */
function describeAirways(airwayList: string): string {
  const names = airwayList.trim();
  if (!names || names.endsWith(',')) return 'Airways';
  return `${names.includes(',') ? 'Airways' : 'Airway'} ${names}`;
}

function describeChange(text: string): string {
  const match = NOT_AUTHORIZED.exec(text);
  return match ? `not authorised${readQualifiers(text, match.index + match[0].length).suffix}` : 'amended';
}

/** Summarizes an FDC notice about a procedure, an airway or a chart. */
export function summarizeUsProcedure({ text, opening }: Notice): Headline | null {
  if (opening.startsWith('CHART CORRECT')) return { summary: 'Chart correction', severity: 'information' };
  const airwayList = ROUTE_OPENING.exec(opening)?.[1];
  if (airwayList !== undefined) {
    return { summary: `${describeAirways(airwayList)} amended`, severity: 'caution' };
  }
  const keyword = MILITARY_ODP_OPENING.test(opening) ? 'ODP' : PROCEDURE_OPENING.exec(opening)?.[1];
  const type = PROCEDURE_TYPES[keyword ?? ''];
  return type
    ? { summary: `${describeProcedures(text, type)} ${describeChange(text)}`, severity: 'caution' }
    : null;
}
