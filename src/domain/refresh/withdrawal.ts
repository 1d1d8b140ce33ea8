import type { Notam, Withdrawal } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';

/** The fields that decide whether a NOTAM is listed, withdrawn or dropped. */
export type NotamHeader = Pick<
  Notam,
  | 'key'
  | 'duplicateKey'
  | 'notamId'
  | 'issuer'
  | 'messageType'
  | 'referencedNotamId'
  | 'effectiveEnd'
  | 'isEstimatedEnd'
  | 'isDecoded'
  | 'withdrawal'
>;

/** An index of one complete response for one location. */
export interface Listing {
  keys: Set<string>;
  /** The NOTAMR or NOTAMC that names a NOTAM, by the issuer and number of that NOTAM. */
  successorsByTarget: Map<string, NotamHeader>;
}

/** Infinity for a permanent, estimated or unreliable end: such a NOTAM is in force until it is withdrawn. */
export function getExpiryTime({ effectiveEnd, isEstimatedEnd, isDecoded }: NotamHeader): Timestamp {
  return effectiveEnd === null || isEstimatedEnd || !isDecoded ? Infinity : effectiveEnd;
}

/** True for a NOTAM that is in force or has yet to start. */
export function isLiveNotam(notam: NotamHeader, now: Timestamp): boolean {
  return notam.messageType !== 'cancellation' && notam.withdrawal === null && now < getExpiryTime(notam);
}

/** Numbers are unique only within one issuer. */
function getTargetKey(issuer: string, notamId: string): string {
  return `${issuer}|${notamId}`;
}

export function createListing(listedNotams: readonly NotamHeader[]): Listing {
  const successorsByTarget = new Map<string, NotamHeader>();
  for (const notam of listedNotams) {
    if (notam.referencedNotamId !== null && notam.referencedNotamId !== notam.notamId) {
      successorsByTarget.set(getTargetKey(notam.issuer, notam.referencedNotamId), notam);
    }
  }
  return { keys: new Set(listedNotams.map(({ key }) => key)), successorsByTarget };
}

/** The withdrawal of `notam` according to `listing`. Returns `notam.withdrawal` itself when it is unchanged. */
export function resolveWithdrawal(notam: NotamHeader, listing: Listing, now: Timestamp): Withdrawal | null {
  const { withdrawal } = notam;
  const successor = listing.successorsByTarget.get(getTargetKey(notam.issuer, notam.notamId));
  if (successor) {
    if (withdrawal?.byNotamId === successor.notamId) return withdrawal;
    return {
      reason: successor.messageType === 'cancellation' ? 'cancelled' : 'replaced',
      withdrawnAt: withdrawal?.withdrawnAt ?? now,
      byNotamId: successor.notamId,
    };
  }
  if (listing.keys.has(notam.key)) return null;
  // A NOTAM that goes missing after its fixed end has expired, which is no withdrawal.
  return isLiveNotam(notam, now) ? { reason: 'cancelled', withdrawnAt: now, byNotamId: null } : withdrawal;
}
