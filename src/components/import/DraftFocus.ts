import type { FlashListRef } from '@shopify/flash-list';
import { createRef } from 'react';
import { createStore } from 'zustand/vanilla';
import { clamp } from '../../domain/geometry';
import type { DraftTextField } from '../../usecases/import/drafts';
import { isDraftId, type DraftListItem } from './draftListItems';

interface FocusState {
  /** The row that holds the cursor. */
  focusedId?: number;
  /** Waits here until the row is mounted, since the list is virtualised. */
  request?: { id: number; field: DraftTextField };
}

/** Moves the cursor between the rows of a review and keeps its row in view. */
export class DraftFocus {
  readonly store = createStore<FocusState>(() => ({}));
  readonly listRef = createRef<FlashListRef<DraftListItem>>();
  private viewportHeight = Infinity;

  constructor(private readonly getItems: () => readonly DraftListItem[]) {}

  requestFocus(id: number, field: DraftTextField = 'name'): void {
    this.store.setState({ request: { id, field } });
  }

  markFocused(id: number): void {
    this.store.setState({ focusedId: id });
  }

  markBlurred(id: number): void {
    if (this.store.getState().focusedId === id) {
      this.store.setState({ focusedId: undefined });
    }
  }

  setViewportHeight(height: number): void {
    const hasShrunk = height < this.viewportHeight;
    this.viewportHeight = height;
    if (hasShrunk) {
      this.scrollToActiveRow();
    }
  }

  /** Returns the row `offset` rows after the row `id` in the list. */
  findAdjacentId(id: number, offset: 1 | -1): number | undefined {
    const ids = this.getItems().filter(isDraftId);
    return ids[ids.indexOf(id) + offset];
  }

  /** Shows the row that has or awaits the cursor, by the shortest scroll. */
  scrollToActiveRow(): void {
    const { request, focusedId } = this.store.getState();
    const id = request?.id ?? focusedId;
    const list = this.listRef.current;
    const index = this.getItems().findIndex(item => item === id);
    const layout = index >= 0 ? list?.getLayout(index) : undefined;
    if (!list || !layout) {
      return;
    }
    const top = list.getFirstItemOffset() + layout.y;
    const bottom = top + layout.height;
    const offset = list.getAbsoluteLastScrollOffset();
    // A row taller than the list shows its top, where the name is.
    const targetOffset = clamp(offset, bottom - this.viewportHeight, top);
    if (targetOffset !== offset) {
      list.scrollToIndex({ index, viewOffset: targetOffset - top });
    }
  }
}
