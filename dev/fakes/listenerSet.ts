export interface ListenerSet<Event> {
  /** Returns the function that removes the listener. */
  addListener(listener: (event: Event) => void): () => void;
  emitEvent(event: Event): void;
}

export function createListenerSet<Event = void>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}
