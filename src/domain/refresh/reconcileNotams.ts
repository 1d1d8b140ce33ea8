import { MS_PER_DAY, type Timestamp } from '@/domain/time/time';

import { getExpiryTime, type Listing, type NotamHeader, resolveWithdrawal } from './withdrawal';

const EXPIRED_RETENTION_MS = MS_PER_DAY;
/** Withdrawn NOTAMs are kept for "changes since last view". */
const WITHDRAWN_RETENTION_MS = 30 * MS_PER_DAY;

/** What the history of responses says about a NOTAM, as opposed to its own record. */
export interface NotamState extends Pick<NotamHeader, 'key' | 'withdrawal'> {
  firstSeenAt: Timestamp;
}

export type StoredHeader = NotamHeader & NotamState;

interface ReconciliationInput {
  storedHeaders: readonly StoredHeader[];
  /** The listed NOTAMs whose record is new or differs from the stored one. */
  changedHeaders: readonly NotamHeader[];
  listing: Listing;
  now: Timestamp;
}

export interface Reconciliation {
  /** The state of each NOTAM to keep whose record or state has changed. */
  changedStates: NotamState[];
  droppedKeys: string[];
}

function isPastRetention(notam: NotamHeader, { withdrawal }: NotamState, now: Timestamp): boolean {
  return (
    now - getExpiryTime(notam) > EXPIRED_RETENTION_MS ||
    (withdrawal !== null && now - withdrawal.withdrawnAt > WITHDRAWN_RETENTION_MS)
  );
}

function resolveState(
  notam: NotamHeader,
  stored: StoredHeader | undefined,
  { listing, now }: ReconciliationInput,
): NotamState {
  const withdrawal = resolveWithdrawal({ ...notam, withdrawal: stored?.withdrawal ?? null }, listing, now);
  // The user can have read a reappearing NOTAM as cancelled, and an amended one with other times or text.
  const hasReappeared = Boolean(stored?.withdrawal) && withdrawal === null;
  const isKnown = stored?.duplicateKey === notam.duplicateKey && !hasReappeared;
  return { key: notam.key, withdrawal, firstSeenAt: isKnown ? stored.firstSeenAt : now };
}

/** Computes the changes that bring one location's stored NOTAMs in line with a complete response. */
export function reconcileNotams(input: ReconciliationInput): Reconciliation {
  const { storedHeaders, changedHeaders, listing, now } = input;
  const storedByKey = new Map(storedHeaders.map((header) => [header.key, header]));
  const latestByKey = new Map([...storedHeaders, ...changedHeaders].map((header) => [header.key, header]));
  const changedStates: NotamState[] = [];
  const droppedKeys: string[] = [];

  for (const notam of latestByKey.values()) {
    const stored = storedByKey.get(notam.key);
    const state = resolveState(notam, stored, input);
    const isEndedCancellation = notam.messageType === 'cancellation' && !listing.keys.has(notam.key);
    if (isEndedCancellation || isPastRetention(notam, state, now)) droppedKeys.push(notam.key);
    else if (notam !== stored || state.withdrawal !== stored.withdrawal) changedStates.push(state);
  }
  return { changedStates, droppedKeys };
}
