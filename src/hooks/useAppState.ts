import { useContext } from 'react';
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
  return useStore(store, selector);
}
