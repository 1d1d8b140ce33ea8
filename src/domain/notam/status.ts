import { findNextPeriod, getValidity, isScheduleUncertain } from '@/domain/schedule/activePeriods';
import type { Timestamp } from '@/domain/time/time';

import type { Notam } from './notam';

type NotamStatusKind =
  'active' | 'possiblyActive' | 'betweenPeriods' | 'future' | 'expired' | 'cancelled' | 'replaced';

export interface NotamStatus {
  kind: NotamStatusKind;
  /** The start of the next period, for `future` and `betweenPeriods`. Null after the last period. */
  nextStartAt: Timestamp | null;
  /** The end of the current period, for `active`. Null when it is permanent, estimated or unknown. */
  activeUntil: Timestamp | null;
}

function createStatus(kind: NotamStatusKind, nextStartAt: Timestamp | null = null): NotamStatus {
  return { kind, nextStartAt, activeUntil: null };
}

/** The status that lists, the detail screen, the map and filters all show. */
export function getNotamStatus(notam: Notam, now: Timestamp): NotamStatus {
  if (notam.withdrawal) return createStatus(notam.withdrawal.reason);
  // The source gives a NOTAMC a validity, although it only announces a cancellation.
  if (notam.messageType === 'cancellation') return createStatus('cancelled');

  const validity = getValidity(notam);
  if (!notam.isDecoded || validity.endAt < validity.startAt) return createStatus('possiblyActive');
  if (now >= validity.endAt) return createStatus('expired');
  if (now < validity.startAt) {
    return createStatus('future', findNextPeriod(notam, now)?.startAt ?? validity.startAt);
  }
  if (notam.hasUnreadableStart || isScheduleUncertain(notam, now)) return createStatus('possiblyActive');

  const period = findNextPeriod(notam, now);
  if (!period || period.startAt > now) return createStatus('betweenPeriods', period?.startAt);
  return { kind: 'active', nextStartAt: null, activeUntil: period.endAt === Infinity ? null : period.endAt };
}

export function isCurrentStatus({ kind }: NotamStatus): boolean {
  return kind === 'active' || kind === 'possiblyActive';
}
