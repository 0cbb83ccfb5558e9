import { useSyncExternalStore } from 'react';

/** State that a stand-in, its panel section and a test share. */
export interface Observable<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservable<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, observable.getState);
}
