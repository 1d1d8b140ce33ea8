import { uniq, upperFirst } from 'es-toolkit';

import { findAllMatches } from '@/domain/notam/findAllMatches';
import type { Notam } from '@/domain/notam/notam';
import { createPhrasePattern } from '@/domain/notam/words/phrases';

import {
  type ClosureKind,
  type ClosureSubject,
  OTHER_FACILITY,
  readClosureSubject,
  SUBORDINATING_PREFIX,
} from './closureSubject';
import type { Notice } from './notice';
import { readQualifiers, TIME_RANGE } from './qualifiers';
import { findRunways, formatRunways } from './runways';
import { CLOSED_PHRASES, findState, UNUSABLE_PHRASES } from './states';

export interface Closure extends Pick<Notam, 'summary' | 'closedRunways'> {
  kind: ClosureKind;
}

interface ClosureStatement extends ClosureSubject {
  /** Examples: `closed`, `partly closed, with exceptions`. */
  state: string;
}

const FULLY_CLOSED = 'closed';
const MAX_SUBJECT_LENGTH = 160;

const CLOSED_CONDITION_CODE = 'LC';
const CLOSURE_KINDS_BY_SUBJECT: Readonly<Record<string, ClosureKind>> = { FA: 'aerodrome', MR: 'runway' };

const CLOSING_STATE = createPhrasePattern(
  [...CLOSED_PHRASES, ...UNUSABLE_PHRASES, 'SUSPENDED', 'PROHIBITED'],
  'g',
);
/** Examples: `. `, `; `, ` - RWY`, `2) `, but not the dash of `09 - 27`. */
const CLAUSE_BOUNDARY = /[.;] |\.(?=[A-Z])| - ?(?=RWY|AD )|\b\d\) ?/;
/** A whole runway or the aerodrome at the start of the text. Examples: `RWY 09/27 `, `AD IS `. */
const BARE_SUBJECT = /^(?:(?:RWY|RUNWAY) ?[\w/]+|AD|AERODROME|AIRPORT) (?:IS )?/;
/** Examples: ` AS ALTN`, ` FOR DIVERSIONS`. */
const AS_ALTERNATE = /^ (?:AS|FOR) (?:\w+ ){0,3}(?:ALTN|ALTERNATE|DIVERSION)/;
/** Examples: `CLOSURE OF THE RUNWAY`, `RWY 09/27 CLOSURE`. The subject is the first or the second group. */
const CLOSURE_NOUN =
  /\bCLOSURES? OF (?:THE )?(RWY|RUNWAY|AD\b|AERODROME)|\b(RWY|RUNWAY|AD|AERODROME|AIRFIELD)(?: ?\d[\w/]*)? CLOSURE/;

/** `ILS RWY 09 U/S` closes nothing, so a state other than closed needs the Q-code or a bare subject. */
function isClosingState(
  text: string,
  stateMatch: RegExpExecArray,
  codedKind: ClosureKind | undefined,
): boolean {
  if (CLOSED_PHRASES.includes(stateMatch[0]) || codedKind) return true;
  if (!UNUSABLE_PHRASES.includes(stateMatch[0])) return false;
  const endIndex = stateMatch.index + stateMatch[0].length;
  return BARE_SUBJECT.exec(text)?.[0].length === stateMatch.index && !AS_ALTERNATE.test(text.slice(endIndex));
}

/** False only when `isClosingState` rejects every state in `text`, which saves the search for them. */
function canHaveClosingState(text: string, codedKind: ClosureKind | undefined): boolean {
  return (
    codedKind !== undefined ||
    BARE_SUBJECT.test(text) ||
    CLOSED_PHRASES.some((phrase) => text.includes(phrase))
  );
}

function findStatements(text: string, codedKind: ClosureKind | undefined): ClosureStatement[] {
  if (!canHaveClosingState(text, codedKind)) return [];
  const statements: ClosureStatement[] = [];
  let previousEndIndex = 0;
  for (const stateMatch of findAllMatches(text, CLOSING_STATE)) {
    const precedingText = text.slice(
      Math.max(previousEndIndex, stateMatch.index - MAX_SUBJECT_LENGTH),
      stateMatch.index,
    );
    previousEndIndex = stateMatch.index + stateMatch[0].length;
    if (!isClosingState(text, stateMatch, codedKind)) continue;
    const subjectPhrase = precedingText.split(CLAUSE_BOUNDARY).at(-1) ?? '';
    const subject = readClosureSubject(subjectPhrase, codedKind);
    if (!subject) continue;
    const { isPartial, suffix } = readQualifiers(text, previousEndIndex);
    const extent = isPartial || subject.isPartial ? 'partly closed' : FULLY_CLOSED;
    statements.push({
      ...subject,
      state: extent + (suffix || (TIME_RANGE.test(subjectPhrase) ? ' at times' : '')),
    });
  }
  return statements;
}

function getRunwaysInState(statements: ClosureStatement[], state: string): string[] {
  return uniq(statements.flatMap((statement) => (statement.state === state ? statement.runways : [])));
}

function describeStatements(statements: ClosureStatement[]): Closure | null {
  const main =
    statements.find(({ kind }) => kind === 'aerodrome') ??
    statements.find(({ state }) => state === FULLY_CLOSED) ??
    statements[0];
  if (!main) return null;
  const runways = main.kind === 'runway' ? getRunwaysInState(statements, main.state) : [];
  const subject = main.kind === 'runway' ? formatRunways(runways) : main.kind;
  const hasOtherRunway = statements.some((statement) =>
    statement.runways.some((runway) => !runways.includes(runway)),
  );
  return {
    summary: `${upperFirst(subject)} ${main.state}${hasOtherRunway || main.hasOtherFacility ? ', and more' : ''}`,
    kind: main.kind,
    // In a list with a taxiway, a runway can be the position of the closure instead of its subject.
    closedRunways: getRunwaysInState(
      statements.filter(({ hasOtherFacility }) => !hasOtherFacility),
      FULLY_CLOSED,
    ),
  };
}

function findMentionedKind(text: string): ClosureKind | undefined {
  const match = text.includes('CLOSURE') ? CLOSURE_NOUN.exec(text) : null;
  if (!match || SUBORDINATING_PREFIX.test(text.slice(0, match.index))) return undefined;
  return (match[1] ?? match[2])?.startsWith('R') ? 'runway' : 'aerodrome';
}

/** The Q-code or a noun indicates a closure, and the text neither states it nor is about another facility. */
function describeUnconfirmedClosure(
  { wholeText, firstSentence, isTrigger }: Notice,
  codedKind: ClosureKind | undefined,
): Closure | null {
  const scannedText = isTrigger ? wholeText : firstSentence;
  const kind = codedKind ?? findMentionedKind(scannedText);
  if (!kind || OTHER_FACILITY.test(firstSentence.slice(0, findState(firstSentence)?.startIndex ?? 0))) {
    return null;
  }
  const runways = findRunways(scannedText);
  const subject = kind === 'runway' && runways.length === 1 ? formatRunways(runways) : kind;
  return { summary: `Possible ${subject} closure`, kind, closedRunways: [] };
}

/** Finds aerodrome and runway closures anywhere in the text, whatever the Q-code says. */
export function findClosure(notice: Notice): Closure | null {
  const codedKind =
    notice.conditionCode === CLOSED_CONDITION_CODE ? CLOSURE_KINDS_BY_SUBJECT[notice.subjectCode] : undefined;
  return (
    describeStatements(findStatements(notice.wholeText, codedKind)) ??
    describeUnconfirmedClosure(notice, codedKind)
  );
}
