import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Services } from '../services';
import type { AppStore } from '../store/appStore';
import { createAppContext, type AppContext } from '../usecases/appContext';

const UseCaseContext = createContext<AppContext | null>(null);

/** The store that components read; see `ScreenStoreProvider`. */
export const StoreContext = createContext<AppStore | null>(null);

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppContextProvider({
  services,
  children,
}: Props): ReactElement {
  const [context] = useState(() => createAppContext(services));
  return (
    <UseCaseContext value={context}>
      <StoreContext value={context.store}>{children}</StoreContext>
    </UseCaseContext>
  );
}

export function useAppContext(): AppContext {
  const context = useContext(UseCaseContext);
  if (!context) {
    throw new Error('useAppContext requires an AppContextProvider.');
  }
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}
