import { useContext, useMemo } from 'react';
import { lruMemoize } from 'reselect';
import { useStore } from 'zustand';
import { StoreContext } from '../context/AppContextProvider';
import type { AppState } from '../store/appStore';

/** `selector` must return the same reference while its inputs are unchanged. */
export function useAppState<Value>(
  selector: (state: AppState) => Value,
): Value {
  const store = useContext(StoreContext);
  if (!store) {
    throw new Error('useAppState requires an AppContextProvider.');
  }
  // Screens hold different states, and would evict each other's result from a
  // shared selector's cache on every render.
  const memoizedSelector = useMemo(() => lruMemoize(selector), [selector]);
  return useStore(store, memoizedSelector);
}
