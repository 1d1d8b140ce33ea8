import { groupBy, partition, sortBy } from 'es-toolkit';

import type { BriefingItem } from '@/domain/briefing/briefing';
import type { Timestamp } from '@/domain/time/time';

import { type AlertNotification, createAlertNotification } from './alertNotification';
import type { AlertRule } from './alertRule';
import {
  type AlertSubject,
  createAlertSubject,
  getAlertTime,
  isAlertable,
  type ScheduledAlert,
} from './scheduledAlert';

/** iOS keeps at most 64 pending notifications. */
export const MAX_PENDING_NOTIFICATION_COUNT = 60;

export interface RuleNotams {
  rule: AlertRule;
  /** Null when the location's NOTAMs are unknown. The rule then keeps its stored alerts. */
  items: BriefingItem[] | null;
}

export interface AlertPlanInput {
  rules: RuleNotams[];
  /** `AlertPlan.alerts` of the previous run. */
  storedAlerts: ScheduledAlert[];
  pendingIdentifiers: ReadonlySet<string>;
  isPermissionGranted: boolean;
  now: Timestamp;
}

export interface AlertPlan {
  /** The state to store when the notifications have been posted and scheduled. */
  alerts: ScheduledAlert[];
  dueNotifications: AlertNotification[];
  /** Every notification that should be pending, soonest first. */
  futureNotifications: AlertNotification[];
}

/**
 * The system reports no deliveries, so one is inferred from a due notification that is no longer pending. Without
 * the permission the system can have discarded it, and a repeated alert is safer than a lost one.
 */
function inferDelivery(alert: ScheduledAlert, input: AlertPlanInput): ScheduledAlert {
  const { localNotificationId, fireAt } = alert;
  const hasFired =
    localNotificationId !== null && fireAt <= input.now && !input.pendingIdentifiers.has(localNotificationId);
  return { ...alert, isDelivered: alert.isDelivered || (hasFired && input.isPermissionGranted) };
}

function deriveRuleAlerts(
  { rule, items }: RuleNotams,
  previousAlerts: ScheduledAlert[],
  now: Timestamp,
): ScheduledAlert[] {
  function createAlert(subject: AlertSubject, previous: ScheduledAlert | undefined): ScheduledAlert {
    const fireAt = getAlertTime(subject.effectiveStart, rule.leadHours);
    // A changed start needs a new alert. A changed lead time needs one only if its time is still ahead.
    const isDelivered =
      previous?.isDelivered === true &&
      previous.effectiveStart === subject.effectiveStart &&
      (previous.fireAt === fireAt || fireAt <= now);
    return { ...subject, alertRuleId: rule.id, fireAt, localNotificationId: null, isDelivered };
  }

  if (items === null) return previousAlerts.map((previous) => createAlert(previous, previous));

  const previousByKey = new Map(previousAlerts.map((previous) => [previous.notamKey, previous]));
  const listedAlerts = items
    .filter(({ notam }) => isAlertable(notam, now))
    .map(({ notam, copies }) => {
      const previous = [notam, ...copies].map(({ key }) => previousByKey.get(key)).find(Boolean);
      return createAlert(createAlertSubject(notam), previous);
    });

  // The source can omit a NOTAM and list it again, which must not repeat a delivered alert.
  const listedKeys = new Set(listedAlerts.map(({ notamKey }) => notamKey));
  const unlistedAlerts = previousAlerts.filter(
    ({ isDelivered, notamKey }) => isDelivered && !listedKeys.has(notamKey),
  );
  return [...listedAlerts, ...unlistedAlerts];
}

function groupIntoNotifications(
  rule: AlertRule,
  alerts: ScheduledAlert[],
  now: Timestamp,
): AlertNotification[] {
  const undelivered = alerts.filter(
    ({ alertRuleId, isDelivered }) => alertRuleId === rule.id && !isDelivered,
  );
  const groups = Object.values(groupBy(undelivered, ({ fireAt }) => Math.max(fireAt, now)));
  return groups.map((group) => createAlertNotification(rule, group));
}

function recordNotifications(
  alerts: ScheduledAlert[],
  notifications: AlertNotification[],
  now: Timestamp,
): ScheduledAlert[] {
  const identifiersByAlert = new Map<string, string>(
    notifications.flatMap(({ alertRuleId, notamKeys, identifier }) =>
      notamKeys.map((notamKey) => [`${alertRuleId} ${notamKey}`, identifier] as const),
    ),
  );
  return alerts.map((alert) => {
    const localNotificationId = identifiersByAlert.get(`${alert.alertRuleId} ${alert.notamKey}`);
    if (localNotificationId === undefined) return alert;
    return alert.fireAt <= now ? { ...alert, isDelivered: true } : { ...alert, localNotificationId };
  });
}

/** Computes the alerts and notifications that should exist. Without the permission, no alert is marked as sent. */
export function planAlerts(input: AlertPlanInput): AlertPlan {
  const { rules, storedAlerts, isPermissionGranted, now } = input;
  const previousAlertsByRuleId = groupBy(
    storedAlerts
      .filter(({ effectiveStart }) => effectiveStart > now)
      .map((alert) => inferDelivery(alert, input)),
    ({ alertRuleId }) => alertRuleId,
  );
  const alerts = rules.flatMap((entry) =>
    deriveRuleAlerts(entry, previousAlertsByRuleId[entry.rule.id] ?? [], now),
  );

  const notifications = rules.flatMap(({ rule }) =>
    rule.enabled ? groupIntoNotifications(rule, alerts, now) : [],
  );
  const [dueNotifications, laterNotifications] = partition(notifications, ({ fireAt }) => fireAt <= now);
  const futureNotifications = sortBy(laterNotifications, ['fireAt']).slice(0, MAX_PENDING_NOTIFICATION_COUNT);

  if (!isPermissionGranted) {
    // What is pending stays, so it still arrives if the user grants the permission without opening the app.
    const stillPending = futureNotifications.filter(({ identifier }) =>
      input.pendingIdentifiers.has(identifier),
    );
    return { alerts, dueNotifications: [], futureNotifications: stillPending };
  }
  return {
    alerts: recordNotifications(alerts, [...dueNotifications, ...futureNotifications], now),
    dueNotifications,
    futureNotifications,
  };
}
