import type { Box, CardState } from '../../domain/records';
import type { PracticeScope } from '../../domain/scheduling';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

export interface ScopeSummary {
  cardCount: number;
  dueCount: number;
  boxCounts: Record<Box, number>;
  /** The earliest `dueAt` in the future. */
  nextDueAt?: string;
}

function appendItemId(
  index: Map<string, string[]>,
  key: string,
  itemId: string,
): void {
  const itemIds = index.get(key);
  if (itemIds) {
    itemIds.push(itemId);
  } else {
    index.set(key, [itemId]);
  }
}

const selectPeopleIndex = createSelector(
  [(state: AppState) => state.people],
  people => {
    const byTag = new Map<string, string[]>();
    const byEvent = new Map<string, string[]>();
    people.forEach(({ id, tags, eventId }) => {
      tags.forEach(tag => appendItemId(byTag, tag, id));
      if (eventId) {
        appendItemId(byEvent, eventId, id);
      }
    });
    return { all: [...people.keys()], byTag, byEvent };
  },
);

const selectPackIndex = createSelector(
  [(state: AppState) => state.packItems],
  packItems => {
    const byPack = new Map<string, string[]>();
    packItems.forEach(({ id, packId }) => appendItemId(byPack, packId, id));
    return byPack;
  },
);

const NO_ITEM_IDS: readonly string[] = [];

/** The result keeps its identity until people or pack items change. */
export function selectScopeItemIds(
  state: AppState,
  scope: PracticeScope,
): readonly string[] {
  switch (scope.type) {
    case 'people':
      return selectPeopleIndex(state).all;
    case 'tag':
      return selectPeopleIndex(state).byTag.get(scope.tag) ?? NO_ITEM_IDS;
    case 'event':
      return selectPeopleIndex(state).byEvent.get(scope.eventId) ?? NO_ITEM_IDS;
    case 'pack':
      return selectPackIndex(state).get(scope.packId) ?? NO_ITEM_IDS;
  }
}

function summarizeCards(
  itemIds: readonly string[],
  cardStates: ReadonlyMap<string, CardState>,
  now: string,
): ScopeSummary {
  const summary: ScopeSummary = {
    cardCount: itemIds.length,
    dueCount: 0,
    boxCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
  };
  for (const itemId of itemIds) {
    const card = cardStates.get(itemId);
    if (!card) {
      continue;
    }
    summary.boxCounts[card.box] += 1;
    if (card.dueAt <= now) {
      summary.dueCount += 1;
    } else if (!summary.nextDueAt || card.dueAt < summary.nextDueAt) {
      summary.nextDueAt = card.dueAt;
    }
  }
  return summary;
}

const selectSummaryCache = createSelector(
  [(state: AppState) => state.cardStates, (state: AppState) => state.now],
  () => new Map<readonly string[], ScopeSummary>(),
);

/** Each scope is summarised once per change of card states or time. */
export function selectScopeSummary(
  state: AppState,
  scope: PracticeScope,
): ScopeSummary {
  const cache = selectSummaryCache(state);
  const itemIds = selectScopeItemIds(state, scope);
  const summary =
    cache.get(itemIds) ?? summarizeCards(itemIds, state.cardStates, state.now);
  cache.set(itemIds, summary);
  return summary;
}
