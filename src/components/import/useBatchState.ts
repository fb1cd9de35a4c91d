import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { BatchState, DraftBatch } from '../../usecases/import/DraftBatch';

/** Re-renders only when the result of `selector` changes at its top level. */
export function useBatchState<Value>(
  batch: DraftBatch,
  selector: (state: BatchState) => Value,
): Value {
  return useStore(batch.store, useShallow(selector));
}
