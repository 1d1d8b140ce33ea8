import { uniq, upperFirst } from 'es-toolkit';

import { createPhrasePattern } from '@/domain/notam/words/phrases';

import type { Headline, Notice } from './notice';
import { findRunways, formatRunways } from './runways';

/** The most hazardous first. */
const CONTAMINANTS: [label: string, pattern: RegExp][] = [
  ['ice', createPhrasePattern(['ICE'])],
  ['slush', createPhrasePattern(['SLUSH'])],
  ['snow', createPhrasePattern(['SN', 'SNOW'])],
  ['standing water', createPhrasePattern(['WATER'])],
  ['frost', createPhrasePattern(['FROST'])],
  ['wet', createPhrasePattern(['WET'])],
];

const SURFACES: Readonly<Record<string, string>> = { TWY: 'taxiway', APRON: 'apron' };

/** The US, Canadian and ICAO report formats. Examples: `RWY 04 FICON`, `RSC 04`, `SNOWTAM 0012`. */
const CONDITION_REPORT = /\bFICON\b|\bRSC \d\d|\bSNOWTAM \d/;
/** One code for each third of the runway. Example: `5/5/3`. */
const CONDITION_CODES = /\b[0-6]\/[0-6]\/[0-6]\b/g;

/** Example: `Runway 04 condition 3/3/2, snow`. */
export function summarizeSurfaceCondition({ text, opening }: Notice): Headline | null {
  if (!CONDITION_REPORT.test(opening)) return null;
  const otherSurface = SURFACES[opening.split(' ', 1).join()];
  const [codes, otherCodes] = uniq(text.match(CONDITION_CODES) ?? []);
  const contaminant = CONTAMINANTS.find(([, pattern]) => pattern.test(text))?.[0];
  const subject = `${upperFirst(otherSurface ?? formatRunways(opening.startsWith('RWY') ? findRunways(opening).slice(0, 1) : []))} condition`;
  // Only a US report covers a single surface, so only there does the contaminant belong to the subject.
  const details = [otherCodes ? undefined : codes, opening.includes('FICON') ? contaminant : undefined]
    .filter(Boolean)
    .join(', ');
  return {
    summary: details ? `${subject}: ${details}` : `${subject} report`,
    severity: otherSurface && contaminant === 'wet' ? 'information' : 'caution',
  };
}
