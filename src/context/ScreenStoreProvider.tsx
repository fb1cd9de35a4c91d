import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore } from 'zustand/vanilla';
import { StoreContext, useAppContext } from './AppContextProvider';

/**
 * Gives a screen a copy of the store that follows it only while the screen is
 * focused, so that a write runs no selector of a hidden screen.
 */
export function ScreenStoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { store } = useAppContext();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  useFocusEffect(
    useCallback(() => {
      screenStore.setState(store.getState(), true);
      return store.subscribe(state => screenStore.setState(state, true));
    }, [screenStore, store]),
  );
  return <StoreContext value={screenStore}>{children}</StoreContext>;
}
