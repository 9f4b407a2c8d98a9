import type { Unsubscribe } from '../services/subscription';

/** Holds a value outside React, with the interface that `useSyncExternalStore` reads. */
export function createObservableState<State>(initialState: State) {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,

    setState(nextState: State): void {
      state = nextState;
      listeners.forEach(listener => listener());
    },

    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
