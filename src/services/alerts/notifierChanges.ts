import { type AlertNotification, isAlertIdentifier } from '@/domain/alert/alertNotification';
import type { AlertPlan } from '@/domain/alert/planAlerts';
import type { NotificationTarget, Notifier } from '@/ports/notifier';

type NotifierChange =
  { type: 'cancel'; identifier: string } | { type: 'post' | 'schedule'; notification: AlertNotification };

interface FailedChange {
  change: NotifierChange;
  error: unknown;
}

/** Cancellations come first, so the pending count never exceeds the system's limit. */
export function getNotifierChanges(
  plan: AlertPlan,
  pendingIdentifiers: ReadonlySet<string>,
): NotifierChange[] {
  const plannedIdentifiers = new Set(plan.futureNotifications.map(({ identifier }) => identifier));
  const obsoleteIdentifiers = [...pendingIdentifiers].filter(
    (identifier) => isAlertIdentifier(identifier) && !plannedIdentifiers.has(identifier),
  );
  const missingNotifications = plan.futureNotifications.filter(
    ({ identifier }) => !pendingIdentifiers.has(identifier),
  );
  return [
    ...obsoleteIdentifiers.map((identifier): NotifierChange => ({ type: 'cancel', identifier })),
    ...plan.dueNotifications.map((notification): NotifierChange => ({ type: 'post', notification })),
    ...missingNotifications.map((notification): NotifierChange => ({ type: 'schedule', notification })),
  ];
}

function getTarget({ location, notamKeys }: AlertNotification): NotificationTarget {
  const [notamKey] = notamKeys;
  return notamKey && notamKeys.length === 1
    ? { type: 'notam', notamKey }
    : { type: 'notams', location, notamKeys };
}

function applyChange(notifier: Notifier, change: NotifierChange): Promise<unknown> {
  if (change.type === 'cancel') return notifier.cancel(change.identifier);
  const { identifier, fireAt, title, body } = change.notification;
  const options = { identifier, target: getTarget(change.notification) };
  return change.type === 'post'
    ? notifier.post(title, body, options)
    : notifier.schedule(fireAt, title, body, options);
}

/** Applies `changes` in order. A failure does not stop the others. */
export async function applyNotifierChanges(
  notifier: Notifier,
  changes: NotifierChange[],
): Promise<FailedChange[]> {
  const failures: FailedChange[] = [];
  for (const change of changes) {
    await applyChange(notifier, change).catch((error: unknown) => failures.push({ change, error }));
  }
  return failures;
}
