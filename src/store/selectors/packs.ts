import type { Pack, PackItem } from '../../domain/records';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import { selectScopeItemIds } from './scopes';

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
    (state: AppState, packId: string) =>
      selectScopeItemIds(state, { type: 'pack', packId }),
  ],
  (packItems, itemIds): readonly PackItem[] =>
    itemIds
      .flatMap(id => packItems.get(id) ?? [])
      .sort((first, second) => first.position - second.position),
);
