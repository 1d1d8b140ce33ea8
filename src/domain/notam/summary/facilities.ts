import { upperFirst } from 'es-toolkit';

import { createPhrasePattern } from '@/domain/notam/words/phrases';

import { describeFacility } from './facilitySubject';
import { type Headline, type Notice, removeUsKeyword } from './notice';
import { readQualifiers } from './qualifiers';
import { CLOSED_PHRASES, findState, UNUSABLE_PHRASES } from './states';

const OUTAGE = createPhrasePattern([...CLOSED_PHRASES, ...UNUSABLE_PHRASES, 'SUSPENDED']);
const RESTRICTION = createPhrasePattern([
  'LTD TO',
  'LIMITED TO',
  'RESTRICTED TO',
  'AVBL ONLY',
  'ONLY AVBL',
  'AVBL FOR ACFT UP TO',
]);
/** Example: `TWY B WIP`. */
const WORK_ON_SURFACE = /^((?:RWY|TWY|TXL|APRON)\b.*?) (?:WIP|WORK IN PROGRESS)\b/;

/** Summarizes a first sentence of the form subject, state, qualifiers: `ILS RWY 28 U/S DUE TO MAINT`. */
export function summarizeFacilityState({ text, firstSentence }: Notice): Headline | null {
  const state = findState(firstSentence);
  // After a colon, a list narrows the subject: `SID SUSPENDED: ALPHA 1A`.
  if (!state || text.charAt(state.endIndex) === ':') return null;
  const subject = describeFacility(removeUsKeyword(firstSentence.slice(0, state.startIndex)));
  if (!subject) return null;
  const { isPartial, suffix } = readQualifiers(text, state.endIndex);
  const adverb = subject.adverb || (isPartial ? 'partly ' : '');
  const remark = suffix || (OUTAGE.test(text.slice(state.endIndex)) ? ', and more' : '');
  const predicate = adverb && state.label.startsWith('not') ? `${state.label} in part` : adverb + state.label;
  return { summary: `${upperFirst(subject.description)} ${predicate}${remark}` };
}

export function summarizeRestriction({ firstSentence }: Notice): Headline | null {
  const restrictionIndex = firstSentence.search(RESTRICTION);
  if (restrictionIndex < 0) return null;
  const subject = describeFacility(removeUsKeyword(firstSentence.slice(0, restrictionIndex)));
  return subject ? { summary: `${upperFirst(subject.description)} restricted` } : null;
}

export function summarizeWork({ firstSentence }: Notice): Headline | null {
  const surface = WORK_ON_SURFACE.exec(firstSentence)?.[1];
  const subject = surface ? describeFacility(surface) : null;
  return subject ? { summary: `Works at ${subject.description}`, severity: 'caution' } : null;
}
