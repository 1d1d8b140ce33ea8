import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/ports/device';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Applies `changes` after they are written, so a failed write rejects and leaves the state unchanged. */
  saveChanges(changes: Partial<State>): Promise<void>;
}

/** Fields that the stored value lacks take their value from `defaultState`. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storedState: Partial<State> = JSON.parse((await storage.getItem(key)) ?? '{}');
  const { setState, ...store } = createStore<State>(() => ({ ...defaultState, ...storedState }));
  const mutex = new Mutex();

  return {
    ...store,
    saveChanges: (changes) =>
      mutex.runExclusive(async () => {
        const nextState = { ...store.getState(), ...changes };
        await storage.setItem(key, JSON.stringify(nextState));
        setState(nextState);
      }),
  };
}
