import { takeRightWhile } from 'es-toolkit';

import { tokenizeSchedule } from './tokenizeSchedule';

interface ScheduleSources {
  /** The source's structured `schedule` field. */
  scheduleField?: string | null;
  itemD?: string | null;
  body: string;
  isUsNotice: boolean;
}

const MAX_BODY_SCHEDULE_LENGTH = 300;

const WHITESPACE = /\s+/g;
/** Examples: `1300-2100`, `SR-SS`. */
const TIME_RANGE = /\b(?:\d{4}|S[RS]) ?- ?(?:\d{4}|S[RS])\b/;
/** Example: `-2100 2703011300-2704012100EST`, in which the validity is optional. */
const FINAL_TIME = /(-(?:\d{4}|S[RS]))\.?(?:\s+\d{10}-\w{4,13})?\s*$/;
/** Examples: `DLY`, `MON`, `SR`. Without one of them, `1000-2000` can be a range of stands or heights. */
const DAY_OR_SUN_WORD = /\b(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN|SR|SS)\b/;
/** Example: `SAT` in `TO 25 SAT 0800-1200`. */
const SCHEDULE_START = /\b(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN|S[RS]\b|\d{4}-)/;
/** Examples: `CLSD EXC MEDEVAC`, `CLSD. CTC OPS`. */
const SECOND_STATEMENT = /\bEXC|[A-Z]\.\s/;
/** Examples: `TWR OPN`, `AD OPERATING HOURS`, `HR OF SER`. */
const OPENING_HOURS = /\b(?:OPN|OPEN|HOURS|(?:OPR|OPS|SER|SVC) HRS?|HRS? OF)\b/;

/** True when the times of a NOTAM can be those in which a facility is open, so that it matters outside them too. */
export function hasOpeningHoursWording(text: string): boolean {
  return OPENING_HOURS.test(text);
}

function normalizeText(text: string | null | undefined): string | null {
  return text?.replace(WHITESPACE, ' ').trim() || null;
}

/** A US notice ends with its schedule: `RWY 07/25 CLSD MON-FRI 0315-0945`. */
function findBodySchedule(body: string): string | null {
  if (!FINAL_TIME.test(body.slice(-MAX_BODY_SCHEDULE_LENGTH))) return null;
  const words = body.replace(FINAL_TIME, '$1').split(WHITESPACE);
  const finalWords = takeRightWhile(words, (word) => tokenizeSchedule(word) !== null);
  const subject = words.slice(0, words.length - finalWords.length).join(' ');
  const ending = finalWords.join(' ');

  // Other times, dates and `EXC DLY 1200-1300` mean that the final times do not govern the whole notice.
  const hasQualifier = tokenizeSchedule(ending)?.some(({ kind }) => kind === 'except' || kind === 'month');
  if (hasQualifier || TIME_RANGE.test(subject) || !DAY_OR_SUN_WORD.test(ending)) return null;
  return ending.slice(ending.search(SCHEDULE_START));
}

/** The schedule as published, or null when the NOTAM is active throughout its validity. */
export function findScheduleText({ scheduleField, itemD, body, isUsNotice }: ScheduleSources): string | null {
  // The source puts its own reading before the published text: `Daily:1518-2241~DLY SR-SS`.
  const fieldText = normalizeText(scheduleField?.slice(scheduleField.indexOf('~') + 1));
  const declaredText = normalizeText(itemD) ?? fieldText;
  // The body takes precedence, because the field of a US notice can hold the weekdays without the hours.
  const bodyText = isUsNotice ? findBodySchedule(body) : null;
  if (bodyText === null) return declaredText;
  const canGovernOnlyPart = hasOpeningHoursWording(body) || SECOND_STATEMENT.test(body);
  return declaredText === null && canGovernOnlyPart ? null : bodyText;
}
