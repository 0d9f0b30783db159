import { useCallback, useSyncExternalStore } from 'react';
import type { ReadableStore } from '../services/Store';

/** Re-renders when the selected value changes. `selectValue` must return a primitive or a part of the state. */
export function useStore<State, Value>(
  store: ReadableStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => store.subscribe(listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}

export function useStoreState<State>(store: ReadableStore<State>): State {
  return useStore(store, state => state);
}
