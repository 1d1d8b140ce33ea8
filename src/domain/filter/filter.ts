import type { NotamCategory } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';

export interface Filter {
  /** Empty means every category. */
  categories: NotamCategory[];
  status: 'active' | 'future' | 'all';
  /** Keeps NOTAMs that start in the next `windowHours`. Null when there is no window or a custom one. */
  windowHours: number | null;
  windowStartAt: Timestamp | null;
  windowEndAt: Timestamp | null;
  /** With a window, also keeps NOTAMs that started before it and are still in force. */
  includeInForce: boolean;
  hideExpired: boolean;
  text: string;
}

/** Hides nothing. */
export const DEFAULT_FILTER: Filter = {
  categories: [],
  status: 'all',
  windowHours: null,
  windowStartAt: null,
  windowEndAt: null,
  includeInForce: false,
  hideExpired: false,
  text: '',
};
