import { compact, partition } from 'es-toolkit';

import type { BriefingItem, RouteBriefing } from '@/domain/briefing/briefing';
import { sortBySeverity } from '@/domain/list/groupItems';
import type { Notam } from '@/domain/notam/notam';
import { formatInteger } from '@/domain/text/formatCount';
import type { Timestamp } from '@/domain/time/time';

export const CHANGE_KINDS = ['new', 'replaced', 'cancelled'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface Change {
  /** The current NOTAM, or the withdrawn one when the route lists no successor. */
  item: BriefingItem;
  /** The NOTAM that `item` replaces. */
  previous?: Notam;
}

export type RouteChanges = Record<ChangeKind, Change[]>;

function isReplacement(notam: Notam, previous: Notam): boolean {
  return (
    notam.referencedNotamId === previous.notamId &&
    notam.location === previous.location &&
    notam.issuer === previous.issuer
  );
}

function pairWithSuccessor(withdrawnItem: BriefingItem, items: BriefingItem[]): Change {
  const previousCopies = [withdrawnItem.notam, ...withdrawnItem.copies];
  const replacesAnyCopy = (notam: Notam): boolean =>
    previousCopies.some((copy) => isReplacement(notam, copy));
  const successor = items.find(({ notam, copies }) => replacesAnyCopy(notam) || copies.some(replacesAnyCopy));
  return successor ? { item: successor, previous: withdrawnItem.notam } : { item: withdrawnItem };
}

/** The changes since the route was last viewed, most severe first. The route's filter and flight hide none. */
export function findRouteChanges(
  { items, withdrawnItems }: Pick<RouteBriefing, 'items' | 'withdrawnItems'>,
  now: Timestamp,
): RouteChanges {
  const [replacedItems, cancelledItems] = partition(
    sortBySeverity(withdrawnItems, now),
    ({ notam }) => notam.withdrawal?.reason === 'replaced',
  );
  const replaced = replacedItems.map((item) => pairWithSuccessor(item, items));
  const successors = new Set(replaced.map(({ item }) => item));
  const newItems = items.filter((item) => item.isNew && !successors.has(item));

  return {
    new: sortBySeverity(newItems, now).map((item) => ({ item })),
    replaced,
    cancelled: cancelledItems.map((item) => ({ item })),
  };
}

/** Example: `3 new · 1 cancelled`. Null when nothing changed. */
export function describeRouteChanges(changes: RouteChanges): string | null {
  const phrases = CHANGE_KINDS.map(
    (kind) => changes[kind].length > 0 && `${formatInteger(changes[kind].length)} ${kind}`,
  );
  return compact(phrases).join(' · ') || null;
}
