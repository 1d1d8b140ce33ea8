import { dropWhile } from 'es-toolkit';

import { createPhraseFinder, createPhrasePattern } from '@/domain/notam/words/phrases';
import { splitWords } from '@/domain/text/splitWords';

import { createExcerpt } from './fallbacks';
import type { Headline, Notice } from './notice';

const MAX_TOPIC_LENGTH = 50;

const findPublication = createPhraseFinder({
  'AIP supplement': ['SUP', 'SUPP', 'SUPPLEMENT'],
  'AIP amendment': ['AMDT', 'AMENDMENT'],
});

/** The words that name the publication and its dates. */
const HEADER_WORDS = new Set(
  splitWords(`
    TRIGGER NOTAM NOTAMPERM PERM AIRAC AIP EAIP E SUP SUPP SUPPLEMENT AMDT AMENDMENT IFR VFR MIL NR NO WEF
    EFFECTIVE EFF DATE VALID VALIDITY WITH EFFECT IN FORCE FM FROM TO TIL TILL UNTIL UFN EST UTC APRX AND
    JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC JANUARY FEBRUARY MARCH APRIL JUNE JULY AUGUST SEPTEMBER
    OCTOBER NOVEMBER DECEMBER
  `),
);
/** Example: `NOTAM` and `AIRAC` in `NOTAM-AIRAC`, but nothing in `29OCT26`. */
const ALPHABETIC_WORD = /\b[A-Z]+\b/g;
/** An initial capital that is not part of an acronym. Example: `R` in `Runway`. */
const INITIAL_CAPITAL = /^[A-Z](?=[a-z])/;
const NO_ENTRY_AREA = createPhrasePattern([
  'RESTRICTED AREA',
  'RESTRICTED AREAS',
  'PROHIBITED AREA',
  'PROHIBITED AREAS',
  'RESTRICTION OF FLYING',
]);

function getPublication({ opening }: Notice): string {
  return findPublication(opening)?.label ?? 'AIP change';
}

function isHeaderToken(token: string): boolean {
  return (token.match(ALPHABETIC_WORD) ?? []).every((word) => HEADER_WORDS.has(word));
}

/** Example: `AIP supplement: runway 09/27 closed`. */
export function prefixWithPublication(notice: Notice, summary: string): string {
  return `${getPublication(notice)}: ${summary.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase())}`;
}

/** A supplement can be the only announcement of a temporary area, which no chart shows. */
export function summarizeTrigger(notice: Notice): Headline | null {
  if (!notice.isTrigger) return null;
  const publication = getPublication(notice);
  const topic = createExcerpt(dropWhile(notice.text.split(' '), isHeaderToken).join(' '), MAX_TOPIC_LENGTH);
  const isNoEntry = publication === 'AIP supplement' && NO_ENTRY_AREA.test(notice.text);
  return {
    summary: topic ? `${publication}: ${topic}` : publication,
    severity: isNoEntry ? 'critical' : undefined,
  };
}
