import { upperFirst } from 'es-toolkit';

import { convertPhrase } from '@/domain/notam/plainLanguage';
import { Q_CODE_CONDITIONS } from '@/domain/notam/qCodeConditions';
import { Q_CODE_SUBJECTS } from '@/domain/notam/qCodeSubjects';

import { getFirstSentence, type Headline, type Notice, removeUsKeyword } from './notice';
import { findRunways } from './runways';

/** About two lines of a card's title. */
const MAX_EXCERPT_LENGTH = 60;
/** A first sentence this short is usually the name of a location, so an excerpt continues after it. */
const MAX_HEADING_LENGTH = 20;
const MAX_WORD_LENGTH = 20;

/**
 * The text can narrow what a Q-code says, to one part of the subject or to some traffic. A noun names the
 * event without claiming its extent.
 */
const CONDITION_NOUNS: Readonly<Record<string, string>> = {
  AP: 'prior permission rules',
  AS: 'outage',
  AU: 'restriction',
  AW: 'withdrawal',
  CN: 'cancellation',
  HX: 'bird activity',
  LC: 'closure',
  LP: 'restriction',
  LT: 'restriction',
};

/** Conditions that say nothing, or that issuers also use for restrictions. */
const VAGUE_CONDITION_CODES = ['XX', 'AO', 'CS'];
/** Subjects that are specific only with one of `SPECIFIC_CONDITION_CODES`. */
const GENERAL_SUBJECT_CODES = ['FA', 'AF', 'OA', 'OE', 'MA', 'CA'];
const SPECIFIC_CONDITION_CODES = ['AH', 'AP', 'CF', 'HG', 'HW', 'HX'];

/** Subjects that belong to one runway. Examples: `IC`, `LP`, `PI`. */
const RUNWAY_SUBJECT_CODE = /^(?:I.|L[ACEFHIJKPTVZ]|P[IOMU]|M[DHRT])$/;
/** Examples: `REF AIP AD 2.12`, `AMEND PUBLICATIONS`. */
const REFERENCE = /^(?:REF|AIP|AIRAC|AMD|AMEND PUB|(?:AD|ENR|GEN) ?\d\.)/;
const FINAL_STOP = /\.$/;
/** Examples: ` of the`, `,`. */
const DANGLING_END = /(?:[ .,:;(-]|\b(?:a|and|at|by|for|from|in|of|on|or|the|to|with))+$/;

/** The first sentence in plain language, with an ellipsis when anything is omitted. */
export function createExcerpt(text: string, maxLength: number): string {
  const opening = text.slice(0, maxLength + MAX_WORD_LENGTH);
  const firstSentence = getFirstSentence(opening);
  const sentence =
    firstSentence.length > MAX_HEADING_LENGTH ? firstSentence : opening.replace(FINAL_STOP, '');
  const plainText = convertPhrase(sentence);
  if (plainText.length <= maxLength) return text.length > sentence.length + 1 ? `${plainText}…` : plainText;
  const spaceIndex = plainText.lastIndexOf(' ', maxLength);
  return `${plainText.slice(0, spaceIndex > 0 ? spaceIndex : maxLength).replace(DANGLING_END, '')}…`;
}

export function summarizeByExcerpt({ text }: Notice): Headline {
  return { summary: upperFirst(createExcerpt(removeUsKeyword(text), MAX_EXCERPT_LENGTH)) || text };
}

/** A text of one short sentence is its own best summary. */
export function summarizeShortText(notice: Notice): Headline | null {
  if (notice.text.length > MAX_EXCERPT_LENGTH || REFERENCE.test(notice.text)) return null;
  const headline = summarizeByExcerpt(notice);
  return headline.summary.endsWith('…') || SPECIFIC_CONDITION_CODES.includes(notice.conditionCode)
    ? null
    : headline;
}

function describeCondition({ subjectCode, conditionCode }: Notice): string | undefined {
  const isVague = GENERAL_SUBJECT_CODES.includes(subjectCode)
    ? !SPECIFIC_CONDITION_CODES.includes(conditionCode)
    : VAGUE_CONDITION_CODES.includes(conditionCode);
  return isVague ? undefined : (CONDITION_NOUNS[conditionCode] ?? Q_CODE_CONDITIONS[conditionCode]);
}

/** Example: `Instrument approach changed, runway 27`. Null when an excerpt of the text says more. */
export function summarizeQCode(notice: Notice): Headline | null {
  const { wholeText, subjectCode } = notice;
  const subject = Q_CODE_SUBJECTS[subjectCode];
  const condition =
    describeCondition(notice) ?? (REFERENCE.test(notice.text) ? 'information amended' : undefined);
  if (!subject || !condition) return null;
  const [runway, otherRunway] = RUNWAY_SUBJECT_CODE.test(subjectCode) ? findRunways(wholeText) : [];
  if (!runway || otherRunway) return { summary: `${subject} ${condition}` };
  return {
    summary:
      subjectCode === 'MR' ? `Runway ${runway} ${condition}` : `${subject} ${condition}, runway ${runway}`,
  };
}
