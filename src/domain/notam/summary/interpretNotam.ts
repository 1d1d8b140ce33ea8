import type { Notam } from '@/domain/notam/notam';

import { summarizeActivity } from './activities';
import { summarizeArea, summarizeFlightRestriction } from './airspace';
import { categorizeNotice } from './category';
import { findClosure } from './closures';
import { summarizeFacilityState, summarizeRestriction, summarizeWork } from './facilities';
import { summarizeByExcerpt, summarizeQCode, summarizeShortText } from './fallbacks';
import { createNotice, type Headline, type Notice } from './notice';
import { summarizeObstacle } from './obstacles';
import { rateSeverity } from './severity';
import { summarizeSurfaceCondition } from './surfaceConditions';
import { summarizeDeclaredDistances, summarizeHours, summarizeTopic } from './topics';
import { prefixWithPublication, summarizeTrigger } from './triggers';
import { summarizeUsProcedure } from './usProcedures';

type Interpretation = Pick<
  Notam,
  'category' | 'summary' | 'severity' | 'closure' | 'closedRunways' | 'isChecklist' | 'isTrigger'
>;
type DecodedFields = Pick<Notam, 'qCode' | 'upperLimit' | 'messageType' | 'referencedNotamId' | 'isDecoded'>;

/** From the most specific to the most general. The first rule that applies gives the headline. */
const SUMMARY_RULES: ((notice: Notice) => Headline | null)[] = [
  summarizeTrigger,
  summarizeObstacle,
  summarizeUsProcedure,
  summarizeSurfaceCondition,
  summarizeFlightRestriction,
  summarizeArea,
  summarizeTopic,
  summarizeActivity,
  summarizeHours,
  summarizeFacilityState,
  summarizeDeclaredDistances,
  summarizeWork,
  summarizeShortText,
  summarizeRestriction,
  summarizeQCode,
];

/** Examples: `CHECKLIST YEAR=2027`, `NOTAM CHECK LIST`. */
const CHECKLIST_OPENING = /^(?:NOTAM )?CHECK ?LIST(?:$| YEAR)/;

/** Examples: `CHECKLIST`, `YEAR=2027`, `0012 0034`. */
const CHECKLIST_CONTENT = /CHECK|LIST OF|YEAR|\d{4} \d{4}/;

/** Checklists are collapsed and raise no alert, so the Q-code alone is not trusted. */
function isChecklist({ opening, subjectCode }: Notice): boolean {
  return (subjectCode === 'KK' ? CHECKLIST_CONTENT : CHECKLIST_OPENING).test(opening);
}

function createHeadline(notice: Notice): Headline {
  for (const summarize of SUMMARY_RULES) {
    const headline = summarize(notice);
    if (headline) return headline;
  }
  return summarizeByExcerpt(notice);
}

function createInterpretation(notice: Notice, { summary, severity }: Headline): Interpretation {
  const category = categorizeNotice(notice);
  return {
    category,
    summary,
    severity: severity ?? rateSeverity(notice, category),
    closure: null,
    closedRunways: [],
    isChecklist: false,
    isTrigger: notice.isTrigger,
  };
}

/** Decides what a notice means for a pilot. `body` is the result of `normalizeBody`. */
export function interpretNotam(body: string, fields: DecodedFields): Interpretation {
  const notice = createNotice(body, fields);
  // A cancellation repeats the text of its target, closures included.
  if (fields.messageType === 'cancellation') {
    return createInterpretation(notice, {
      summary: `Cancels ${fields.referencedNotamId ?? 'an earlier NOTAM'}`,
      severity: 'information',
    });
  }
  const closure = findClosure(notice);
  if (closure) {
    const { kind, closedRunways } = closure;
    const summary = notice.isTrigger ? prefixWithPublication(notice, closure.summary) : closure.summary;
    // The category follows the closure, so that a miscoded closure still passes its category's filter.
    return {
      ...createInterpretation(notice, { summary, severity: 'critical' }),
      category: kind,
      closure: kind,
      closedRunways,
    };
  }
  if (!fields.isDecoded) {
    return createInterpretation(notice, { summary: 'Not decoded: read the text', severity: 'caution' });
  }
  if (!notice.text) {
    return createInterpretation(notice, { summary: 'Text missing from the source', severity: 'caution' });
  }
  if (isChecklist(notice)) {
    return {
      ...createInterpretation(notice, { summary: 'Checklist of valid NOTAMs', severity: 'information' }),
      category: 'other',
      isChecklist: true,
    };
  }
  return createInterpretation(notice, createHeadline(notice));
}
