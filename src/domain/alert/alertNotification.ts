import { sortBy } from 'es-toolkit';

import type { LocationId } from '@/domain/location/location';
import { hashText } from '@/domain/notam/hashText';
import { SEVERITY_RANK } from '@/domain/notam/notam';
import { formatUtcDateTime } from '@/domain/time/formatTime';
import type { Timestamp } from '@/domain/time/time';

import { type AlertRule, getRuleTarget } from './alertRule';
import { type AlertSubject, getAlertTime } from './scheduledAlert';

const IDENTIFIER_PREFIX = 'alert:';
const MAX_LISTED_SUMMARY_COUNT = 3;

/** The alerts of one rule that are due together. */
export interface AlertNotification {
  /** Changes whenever another field changes, so equal identifiers mean equal notifications. */
  identifier: string;
  alertRuleId: string;
  fireAt: Timestamp;
  title: string;
  body: string;
  location: LocationId;
  /** Most severe first. */
  notamKeys: string[];
}

export function isAlertIdentifier(identifier: string): boolean {
  return identifier.startsWith(IDENTIFIER_PREFIX);
}

/** Uses absolute times, because a notification can be read hours after its delivery. */
function formatContent(
  code: string,
  subjects: AlertSubject[],
  firstStartLabel: string,
): { title: string; body: string } {
  const [first, ...others] = subjects;
  if (!first) throw new RangeError(`subjects is empty for location ${code}`);
  if (others.length === 0) {
    return { title: `${code}: ${first.summary}`, body: `${first.notamId} takes effect ${firstStartLabel}.` };
  }
  const summaries = subjects.slice(0, MAX_LISTED_SUMMARY_COUNT).map(({ summary }) => summary);
  const remainingCount = subjects.length - summaries.length;
  return {
    title: `${code}: ${subjects.length} NOTAMs from ${firstStartLabel}`,
    body: [...summaries, ...(remainingCount > 0 ? [`${remainingCount} more`] : [])].join(' · '),
  };
}

export function createAlertNotification(rule: AlertRule, subjects: AlertSubject[]): AlertNotification {
  const sortedSubjects = sortBy(subjects, [
    ({ severity }) => SEVERITY_RANK[severity],
    'effectiveStart',
    'notamKey',
  ]);
  const notamKeys = sortedSubjects.map(({ notamKey }) => notamKey);
  const firstStartAt = Math.min(...subjects.map(({ effectiveStart }) => effectiveStart));
  const fireAt = getAlertTime(firstStartAt, rule.leadHours);
  const { title, body } = formatContent(
    rule.targetId,
    sortedSubjects,
    formatUtcDateTime(firstStartAt, fireAt),
  );
  const contentHash = hashText(JSON.stringify([rule.targetType, title, body, notamKeys]));
  return {
    identifier: `${IDENTIFIER_PREFIX}${rule.id}:${fireAt}:${contentHash}`,
    alertRuleId: rule.id,
    fireAt,
    title,
    body,
    location: getRuleTarget(rule),
    notamKeys,
  };
}
