import type { Notam } from '@/domain/notam/notam';
import { MS_PER_HOUR, type Timestamp } from '@/domain/time/time';

/** The NOTAM fields that an alert copies, so that it survives a cleared NOTAM cache. */
export interface AlertSubject extends Pick<Notam, 'notamId' | 'summary' | 'severity' | 'effectiveStart'> {
  notamKey: string;
}

/** One rule's alert for one NOTAM. It is stored until the NOTAM starts. */
export interface ScheduledAlert extends AlertSubject {
  alertRuleId: string;
  /** `effectiveStart` minus the rule's lead time. Can be in the past. */
  fireAt: Timestamp;
  /** The system notification that carries the alert. Null while the system holds none that it may show. */
  localNotificationId: string | null;
  isDelivered: boolean;
}

/** A NOTAM raises an alert until it starts. Checklists raise none. */
export function isAlertable(notam: Notam, now: Timestamp): boolean {
  return notam.effectiveStart > now && !notam.isChecklist;
}

export function createAlertSubject({ key, notamId, summary, severity, effectiveStart }: Notam): AlertSubject {
  return { notamKey: key, notamId, summary, severity, effectiveStart };
}

export function getAlertTime(effectiveStart: Timestamp, leadHours: number): Timestamp {
  return effectiveStart - leadHours * MS_PER_HOUR;
}
