import { Q_CODE_CONDITIONS } from './qCodeConditions';
import { Q_CODE_SUBJECT_GROUPS, Q_CODE_SUBJECTS } from './qCodeSubjects';

/** Stands for a subject or a condition that only the text gives. */
const PLAIN_LANGUAGE_CODE = 'XX';

/** `MR` for `QMRLC`. */
export function getSubjectCode(qCode: string | null): string {
  return qCode?.slice(1, 3) ?? PLAIN_LANGUAGE_CODE;
}

/** `LC` for `QMRLC`. */
export function getConditionCode(qCode: string | null): string {
  return qCode?.slice(3, 5) ?? PLAIN_LANGUAGE_CODE;
}

function describeSubjectCode(subjectCode: string): string | null {
  return Q_CODE_SUBJECTS[subjectCode] ?? Q_CODE_SUBJECT_GROUPS[subjectCode.charAt(0)] ?? null;
}

/** `Runway, closed` for `QMRLC`. Null when the code has no known subject, as in `QXXXX`. */
export function describeQCode(qCode: string | null): string | null {
  const subject = describeSubjectCode(getSubjectCode(qCode));
  const condition = Q_CODE_CONDITIONS[getConditionCode(qCode)];
  return subject && condition ? `${subject}, ${condition}` : subject;
}
