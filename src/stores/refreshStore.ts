import { Mutex } from 'async-mutex';
import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FetchFailure } from '@/domain/location/location';

/** The source spaces its requests and cannot reorder them, so it gets one running and one waiting call. */
const MAX_CONCURRENT_FETCH_COUNT = 2;

interface RefreshState {
  /** Codes that are waiting or in flight. */
  pendingCodes: ReadonlySet<string>;
  /** Every code that was enqueued since the queue was last empty. */
  batchCodes: ReadonlySet<string>;
}

type FetchOutcome = Promise<FetchFailure | null>;

export interface RefreshStore extends Omit<StoreApi<RefreshState>, 'setState'> {
  /** Enqueues `runFetch`, or returns the outcome of the pending fetch of `code`. */
  enqueueFetch(code: string, runFetch: () => FetchOutcome): FetchOutcome;
  /** Moves those of `codes` that are waiting to the front of the queue, in the given order. */
  prioritizeCodes(codes: readonly string[]): void;
  /** Held from reading a location's NOTAMs until their changes are written, and by whatever deletes NOTAMs. */
  cacheMutex: Mutex;
}

export function createRefreshStore(): RefreshStore {
  const { setState, ...store } = createStore<RefreshState>(() => ({
    pendingCodes: new Set(),
    batchCodes: new Set(),
  }));
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_FETCH_COUNT });
  const outcomesByCode = new Map<string, FetchOutcome>();
  const waitingCodes = new Set<string>();
  let highestPriority = 0;

  function publishState(): void {
    const pendingCodes = new Set(outcomesByCode.keys());
    const earlierCodes = pendingCodes.size > 0 ? store.getState().batchCodes : [];
    setState({ pendingCodes, batchCodes: new Set([...earlierCodes, ...pendingCodes]) });
  }

  return {
    ...store,
    cacheMutex: new Mutex(),
    enqueueFetch(code, runFetch) {
      const pendingOutcome = outcomesByCode.get(code);
      if (pendingOutcome) return pendingOutcome;

      const startFetch = (): FetchOutcome => {
        waitingCodes.delete(code);
        return runFetch();
      };
      waitingCodes.add(code);
      const outcome = queue.add(startFetch, { id: code, throwOnTimeout: true }).finally(() => {
        outcomesByCode.delete(code);
        publishState();
      });
      outcomesByCode.set(code, outcome);
      publishState();
      return outcome;
    },
    prioritizeCodes(codes) {
      highestPriority++;
      for (const code of codes) {
        if (waitingCodes.has(code)) queue.setPriority(code, highestPriority);
      }
    },
  };
}
