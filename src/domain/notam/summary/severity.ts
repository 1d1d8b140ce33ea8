import type { NotamCategory, Severity } from '@/domain/notam/notam';
import { createPhrasePattern } from '@/domain/notam/words/phrases';

import type { Notice } from './notice';
import { findState } from './states';

/** Parking, markings, paperwork and ground equipment. */
const MINOR_SUBJECT_CODES = new Set('FB FC FD FL FW LB MK MM MP OB OL SB'.split(' '));
/** Conditions that do not restrict anything by themselves, so the text decides. */
const NEUTRAL_CONDITION_CODES = new Set('AF AK AO CC CD CN CS HG HV TT XX'.split(' '));

const MINOR_SUBJECT = createPhrasePattern(['SIGN', 'SIGNS', 'MARKING', 'MARKINGS', 'WINDCONE', 'ABN']);
const RESTRICTIVE_WORD = createPhrasePattern(
  'CAUTION CTN HAZARD DANGER WARNING RISK PROHIBITED FORBIDDEN RESTRICTED RESTRICTION RESTRICTIONS LTD LIMITED REDUCED DOWNGRADED RAISED MINIMA MINIMUMS OCA CLOSURE CLOSURES PPR PRIOR ONLY NOT NO MUST SHALL WIP SLIPPERY DLA DELAY DELAYS FREQ'.split(
    ' ',
  ),
);

/** Rates a notice that is neither a closure nor an airspace restriction, which are critical. */
export function rateSeverity(notice: Notice, category: NotamCategory): Severity {
  const { wholeText, firstSentence, subjectCode, conditionCode, isTrigger } = notice;
  const isMinor =
    MINOR_SUBJECT_CODES.has(subjectCode) ||
    MINOR_SUBJECT.test(firstSentence.slice(0, findState(firstSentence)?.startIndex ?? 0));
  if (isMinor && !isTrigger) return 'information';
  if (!NEUTRAL_CONDITION_CODES.has(conditionCode)) return 'caution';
  if (conditionCode === 'XX' && (category === 'runway' || category === 'navaid')) return 'caution';
  return findState(wholeText) || RESTRICTIVE_WORD.test(wholeText) ? 'caution' : 'information';
}
