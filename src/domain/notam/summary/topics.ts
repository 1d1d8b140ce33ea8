import { upperFirst } from 'es-toolkit';

import { createPhrasePattern } from '@/domain/notam/words/phrases';

import { describeFacility } from './facilitySubject';
import type { Headline, Notice } from './notice';
import { TIME_RANGE } from './qualifiers';
import { findRunways, formatRunways } from './runways';
import { findState } from './states';

interface Topic {
  summary: string;
  /** Each must match the first sentence. */
  patterns: RegExp[];
}

function createTopic(summary: string, ...phraseGroups: string[][]): Topic {
  return { summary, patterns: phraseGroups.map((phrases) => createPhrasePattern(phrases)) };
}

/** Hazards that are worded freely and often have no specific Q-code. */
const TOPICS = [
  createTopic(
    'GNSS may be unreliable',
    ['GPS', 'GNSS'],
    [
      'JAMMING',
      'SPOOFING',
      'INTERFERENCE',
      'INTERFERENCES',
      'MAY NOT BE AVBL',
      'SIGNAL LOSS',
      'FAILURES',
      'DISRUPTION',
      'DISRUPTIONS',
      'INTERRUPTION',
      'INTERRUPTIONS',
      'MISSING',
      'LOSS OF',
    ],
  ),
  createTopic('ADS-B services may be unavailable', ['ADS-B'], ['MAY NOT BE AVBL']),
  createTopic('Security warning', ['HAZARDOUS SITUATION', 'CONFLICT ZONE', 'ANTI-AVIATION']),
  createTopic(
    'Bird activity',
    ['BIRD', 'BIRDS'],
    [
      'ACT',
      'ACTIVITY',
      'ACTIVITIES',
      'CONCENTRATION',
      'CONCENTRATIONS',
      'MIGRATION',
      'HAZARD',
      'PRESENCE',
      'FLOCKS',
    ],
  ),
];

/** Examples: `HR OF SER`, `OPR HOURS`, but not `OUTSIDE AD OPR HR`. */
const HOURS_OF_SERVICE = /\b(?:H(?:OU)?RS? OF (?:SER|OP)|OP[RS] H(?:OU)?R)(?<!(?:OUTSIDE|DURING).*)/;
/** Examples: `DECLARED DIST`, `TORA 2100M`. */
const DECLARED_DISTANCES = /\bDECLARED DIST|\bTORA\b/;

export function summarizeTopic({ firstSentence }: Notice): Headline | null {
  const topic = TOPICS.find(({ patterns }) => patterns.every((pattern) => pattern.test(firstSentence)));
  return topic ? { summary: topic.summary, severity: 'caution' } : null;
}

/** A timetable lists closed days, which are not the state of the facility. */
export function summarizeHours({ opening, firstSentence }: Notice): Headline | null {
  const hoursIndex = firstSentence.search(HOURS_OF_SERVICE);
  if (hoursIndex < 0 || !TIME_RANGE.test(opening) || findState(firstSentence.slice(0, hoursIndex))) {
    return null;
  }
  const subject =
    hoursIndex === 0 ? 'operating' : describeFacility(firstSentence.slice(0, hoursIndex))?.description;
  return subject ? { summary: `${upperFirst(subject)} hours changed`, severity: 'caution' } : null;
}

export function summarizeDeclaredDistances({ firstSentence }: Notice): Headline | null {
  if (!DECLARED_DISTANCES.test(firstSentence)) return null;
  const runways = findRunways(firstSentence);
  const subject = runways.length === 1 ? ` for ${formatRunways(runways)}` : '';
  return { summary: `Declared distances changed${subject}`, severity: 'caution' };
}
