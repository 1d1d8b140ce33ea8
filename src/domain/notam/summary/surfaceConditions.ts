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
  ['slippery when wet', createPhrasePattern(['SLIPPERY'])],
  ['wet', createPhrasePattern(['WET'])],
];

/** The US, Canadian and ICAO report formats. Examples: `RWY 04 FICON`, `RSC 04`, `SNOWTAM 0012`. */
const CONDITION_REPORT = /\b(?:FICON\b|RSC \d\d|SNOWTAM \d)/;
/** One code for each third of the runway. Example: `5/5/3`. */
const CONDITION_CODES = /(?<= )[0-6]\/[0-6]\/[0-6]\b/g;

function describeSurface(opening: string): string {
  if (opening.startsWith('TWY')) return 'taxiway';
  if (opening.startsWith('APRON')) return 'apron';
  return formatRunways(opening.startsWith('RWY') ? findRunways(opening).slice(0, 1) : []);
}

/** Example: `Runway 04 condition: 3/3/2, snow`. */
export function summarizeSurfaceCondition({ text, opening }: Notice): Headline | null {
  if (!CONDITION_REPORT.test(opening)) return null;
  const surface = describeSurface(opening);
  const codes = uniq(text.match(CONDITION_CODES) ?? []);
  // The other formats also report on taxiways and aprons, so their contaminant may not be the runway's.
  const contaminant = opening.includes('FICON')
    ? CONTAMINANTS.find(([, pattern]) => pattern.test(text))?.[0]
    : undefined;
  const details = [codes.length === 1 && codes[0], contaminant].filter(Boolean).join(', ');
  return {
    summary: upperFirst(details ? `${surface} condition: ${details}` : `${surface} condition report`),
    severity: contaminant === 'wet' && !surface.startsWith('runway') ? 'information' : 'caution',
  };
}
