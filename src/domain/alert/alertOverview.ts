import { sortBy, uniqBy } from 'es-toolkit';

import type { BriefingLocation } from '@/domain/briefing/briefing';
import { getLocationStatus } from '@/domain/location/locationStatus';
import { type Notam, SEVERITY_RANK } from '@/domain/notam/notam';
import {
  formatShortUtcDateTime,
  formatUtcDateTime,
  formatUtcTime,
  formatUtcWeekday,
} from '@/domain/time/formatTime';
import { getUtcDayStart, MS_PER_DAY, type Timestamp } from '@/domain/time/time';

import type { AlertRule } from './alertRule';
import { MAX_PENDING_NOTIFICATION_COUNT } from './planAlerts';
import { getAlertTime, isAlertable, type ScheduledAlert } from './scheduledAlert';

const DAYS_PER_WEEK = 7;

export interface RuleOverview {
  rule: AlertRule;
  location: BriefingLocation;
  /** The location's stored NOTAMs. */
  notams: Notam[];
  alerts: ScheduledAlert[];
}

/** Examples: `today 20:00Z`, `Wed 11:50Z`, and `12 Mar 08:00Z` from a week ahead. */
export function formatUpcomingTime(timestamp: Timestamp, now: Timestamp): string {
  const dayCount = (getUtcDayStart(timestamp) - getUtcDayStart(now)) / MS_PER_DAY;
  if (dayCount >= DAYS_PER_WEEK) return formatUtcDateTime(timestamp, now);
  return `${dayCount === 0 ? 'today' : formatUtcWeekday(timestamp)} ${formatUtcTime(timestamp)}`;
}

/** Says "nothing coming up" only for a location whose NOTAMs are current. */
export function describeNextAlert({ rule, location, notams, alerts }: RuleOverview, now: Timestamp): string {
  if (!rule.enabled) return 'off';

  const subjects = location.fetchedAt === null ? alerts : notams.filter((notam) => isAlertable(notam, now));
  const alertTimes = subjects.map(({ effectiveStart }) => getAlertTime(effectiveStart, rule.leadHours));
  const nextAlertAt = Math.min(...alertTimes.filter((alertAt) => alertAt > now));
  if (Number.isFinite(nextAlertAt)) return `next ${formatUpcomingTime(nextAlertAt, now)}`;

  const status = getLocationStatus(location, now);
  if (location.fetchedAt === null || status === 'failed') return 'next alert unknown';
  if (status === 'stale') return `none as of ${formatShortUtcDateTime(location.fetchedAt, now)}`;
  return subjects.length > 0 ? 'no later alerts' : 'nothing coming up';
}

/** The NOTAMs that enabled rules cover and that have not started, soonest first. */
export function getUpcomingNotams(overviews: RuleOverview[], now: Timestamp): Notam[] {
  const notams = overviews.flatMap((overview) => (overview.rule.enabled ? overview.notams : []));
  const upcomingNotams = uniqBy(
    notams.filter((notam) => isAlertable(notam, now)),
    ({ key }) => key,
  );
  return sortBy(upcomingNotams, ['effectiveStart', ({ severity }) => SEVERITY_RANK[severity]]);
}

/** The time of the first alert beyond the limit on pending notifications, or null when there is none. */
export function getFirstOverflowTime(overviews: RuleOverview[], now: Timestamp): Timestamp | null {
  const alerts = overviews.flatMap((overview) => (overview.rule.enabled ? overview.alerts : []));
  const pendingIdentifiers = new Set(alerts.flatMap(({ localNotificationId }) => localNotificationId ?? []));
  if (pendingIdentifiers.size < MAX_PENDING_NOTIFICATION_COUNT) return null;

  const fireTimes = alerts
    .filter(({ localNotificationId, fireAt }) => localNotificationId === null && fireAt > now)
    .map(({ fireAt }) => fireAt);
  return fireTimes.length > 0 ? Math.min(...fireTimes) : null;
}
