import type { NotamCategory, Severity } from '@/domain/notam/notam';
import { createPhrasePattern } from '@/domain/notam/words/phrases';
import { splitWords } from '@/domain/text/splitWords';

import type { Notice } from './notice';
import { findState } from './states';

/** Parking, markings, paperwork and ground equipment. */
const MINOR_SUBJECT_CODES = new Set(splitWords('FB FC FD FL FW LB MK MP OB OL SB'));
/** Conditions that do not restrict anything by themselves, so the text decides. */
const NEUTRAL_CONDITION_CODES = new Set(splitWords('AF AK AO CC CD CN CS HG HV TT XX'));

const MINOR_SUBJECT = createPhrasePattern(['SIGN', 'SIGNS', 'MARKING', 'MARKINGS', 'WINDCONE', 'ABN']);
const RESTRICTIVE_WORD = createPhrasePattern(
  splitWords(`
    CAUTION CTN HAZARD DANGER WARNING RISK PROHIBITED FORBIDDEN RESTRICTED RESTRICTION RESTRICTIONS LTD
    LIMITED REDUCED DOWNGRADED RAISED MINIMA MINIMUMS OCA CLOSURE CLOSURES PPR PRIOR ONLY NOT NO MUST SHALL
    WIP SLIPPERY DLA DELAY DELAYS FREQ
  `),
);

/** The subject ends where the state starts. */
function hasMinorSubject(sentence: string): boolean {
  const subjectIndex = sentence.search(MINOR_SUBJECT);
  return subjectIndex >= 0 && subjectIndex < (findState(sentence)?.startIndex ?? Infinity);
}

/** Rates a notice that is neither a closure nor an airspace restriction, which are critical. */
export function rateSeverity(notice: Notice, category: NotamCategory): Severity {
  const { wholeText, firstSentence, subjectCode, conditionCode, isTrigger } = notice;
  const isMinor = MINOR_SUBJECT_CODES.has(subjectCode) || hasMinorSubject(firstSentence);
  if (isMinor && !isTrigger) return 'information';
  if (!NEUTRAL_CONDITION_CODES.has(conditionCode)) return 'caution';
  if (conditionCode === 'XX' && (category === 'runway' || category === 'navaid')) return 'caution';
  return findState(wholeText) || RESTRICTIVE_WORD.test(wholeText) ? 'caution' : 'information';
}
