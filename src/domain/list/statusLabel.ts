import type { Notam } from '@/domain/notam/notam';
import type { NotamStatus } from '@/domain/notam/status';
import { formatDuration, formatShortUtcDateTime } from '@/domain/time/formatTime';
import { MS_PER_MINUTE, type Timestamp } from '@/domain/time/time';

/** Rounded up, so that the last seconds before `startAt` do not read "0 min". */
function formatTimeUntil(startAt: Timestamp, now: Timestamp): string {
  return formatDuration(Math.ceil((startAt - now) / MS_PER_MINUTE) * MS_PER_MINUTE);
}

/** Examples: `In force`, `Active until 16:00Z`, `Next in 12 h 48 min`. */
export function describeStatus(notam: Notam, status: NotamStatus, now: Timestamp): string {
  switch (status.kind) {
    case 'active':
      return notam.schedule !== null && status.activeUntil !== null
        ? `Active until ${formatShortUtcDateTime(status.activeUntil, now)}`
        : 'In force';
    case 'possiblyActive':
      return 'May be active';
    case 'betweenPeriods':
      return status.nextStartAt === null
        ? 'Not active now'
        : `Next in ${formatTimeUntil(status.nextStartAt, now)}`;
    case 'future':
      return `Starts in ${formatTimeUntil(status.nextStartAt ?? notam.effectiveStart, now)}`;
    case 'expired':
      return 'Expired';
    case 'cancelled':
      return 'Cancelled';
    case 'replaced':
      return 'Replaced';
  }
}

/** A sentence on why the source stopped listing `notam`. Null while it is listed. */
export function describeWithdrawal({ withdrawal }: Notam): string | null {
  if (!withdrawal) return null;
  if (withdrawal.byNotamId === null) return 'Cancelled: the source no longer lists this NOTAM.';
  return `${withdrawal.reason === 'replaced' ? 'Replaced' : 'Cancelled'} by ${withdrawal.byNotamId}.`;
}
