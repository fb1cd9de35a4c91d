import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast?: Toast;
  /** The mounted hosts. The last one, which is topmost, shows the toast. */
  hostIds: string[];
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Returns a function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

function createToastStore() {
  return createStore<ToastState>((set, get) => ({
    hostIds: [],
    showToast: toast => set({ toast }),
    hideToast: () => set({ toast: undefined }),
    registerHost(hostId) {
      set({ hostIds: [...get().hostIds, hostId] });
      return () => set({ hostIds: get().hostIds.filter(id => id !== hostId) });
    },
  }));
}

const ToastContext = createContext(createToastStore());

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastState<Value>(
  selector: (state: ToastState) => Value,
): Value {
  return useStore(useContext(ToastContext), selector);
}

export function useShowToast(): (toast: Toast) => void {
  return useToastState(state => state.showToast);
}
