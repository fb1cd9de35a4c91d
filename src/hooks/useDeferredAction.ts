import { useRef } from 'react';

interface DeferredAction {
  deferAction(action: () => void): void;
  /** Runs the deferred action once. Pass it as an overlay's `onHidden`. */
  runDeferredAction(): void;
}

export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<() => void>(undefined);
  return {
    deferAction(action) {
      actionRef.current = action;
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = undefined;
      action?.();
    },
  };
}
