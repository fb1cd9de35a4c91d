import type { Pack, PackItem } from '../../domain/records';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

/** Every pack, newest first. */
export const selectPacks = createSelector(
  [(state: AppState) => state.packs],
  (packs): readonly Pack[] =>
    [...packs.values()].sort((first, second) =>
      first.createdAt + first.id < second.createdAt + second.id ? 1 : -1,
    ),
);

/** The items of `packId`, in the order in which they were added. */
export const selectPackItems = createSelector(
  [
    (state: AppState) => state.packItems,
    (_: AppState, packId: string) => packId,
  ],
  (packItems, packId): readonly PackItem[] =>
    [...packItems.values()]
      .filter(item => item.packId === packId)
      .sort((first, second) => first.position - second.position),
);
