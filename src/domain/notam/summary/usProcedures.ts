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
    namePattern: /(?<=\. ?)[A-Z][^.,]{3,36}(?=, (?:AMDT|ORIG))/g,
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
/** Example: `ROUTE ZNY ZBW. V16, V229 `. */
const ROUTE_OPENING = /^ROUTE(?: Z[A-Z]{2})+\.? ?((?:[A-Z]{1,2}\d+R?,? ){0,3})/;
/** Examples: `PROCEDURE NA`, `...NOT AUTHORIZED`. */
const NOT_AUTHORIZED = /\. ?(?:PROC(?:EDURES?)? (?:NA|NOT AUTHORIZED)|NOT AUTHORIZED)\b/;

function describeProcedures(text: string, { namePattern, noun, subject }: ProcedureType): string {
  const [name, otherName] = namePattern ? uniq(text.match(namePattern) ?? []) : [];
  return name && !otherName ? `${name.replace('RWY', 'runway').replace(' OR ', ' or ')} ${noun}` : subject;
}

function describeChange(text: string): string {
  const match = NOT_AUTHORIZED.exec(text);
  return match ? `not authorised${readQualifiers(text, match.index + match[0].length).suffix}` : 'amended';
}

/** Summarizes an FDC notice about a procedure, an airway or a chart. */
export function summarizeUsProcedure({ text, opening }: Notice): Headline | null {
  if (opening.startsWith('CHART CORRECT')) return { summary: 'Chart correction', severity: 'information' };
  const airways = ROUTE_OPENING.exec(opening)?.[1];
  if (airways !== undefined)
    return {
      summary: `Airway${airways.includes(',') ? 's' : ''} ${airways.endsWith(', ') ? '' : airways}amended`,
      severity: 'caution',
    };
  const type = PROCEDURE_TYPES[PROCEDURE_OPENING.exec(opening)?.[1] ?? ''];
  return type
    ? { summary: `${describeProcedures(text, type)} ${describeChange(text)}`, severity: 'caution' }
    : null;
}
