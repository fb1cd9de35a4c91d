import type { CardState } from '../../domain/records';
import {
  createBoxCounts,
  type BoxCounts,
  type PracticeScope,
} from '../../domain/scheduling';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import { createGroupIndexSelector } from '../groupIndex';
import { selectTagIndex } from './tags';

export interface ScopeSummary {
  cardCount: number;
  dueCount: number;
  boxCounts: BoxCounts;
  /** The earliest `dueAt` in the future. */
  nextDueAt?: string;
}

const selectPersonIds = createSelector(
  [(state: AppState) => state.people],
  people => people.listRecords().map(person => person.id),
);

const selectEventIndex = createGroupIndexSelector(
  state => state.people,
  person => (person.eventId ? [person.eventId] : []),
);

const selectPackIndex = createGroupIndexSelector(
  state => state.packItems,
  item => [item.packId],
);

const NO_ITEM_IDS: readonly string[] = [];

/** The result keeps its identity until people or pack items change. */
export function selectScopeItemIds(
  state: AppState,
  scope: PracticeScope,
): readonly string[] {
  switch (scope.type) {
    case 'people':
      return selectPersonIds(state);
    case 'tag':
      return selectTagIndex(state).get(scope.tag) ?? NO_ITEM_IDS;
    case 'event':
      return selectEventIndex(state).get(scope.eventId) ?? NO_ITEM_IDS;
    case 'pack':
      return selectPackIndex(state).get(scope.packId) ?? NO_ITEM_IDS;
  }
}

export const selectCards = createSelector(
  [(state: AppState) => state.cardStates],
  (cardStates): readonly CardState[] => cardStates.listRecords(),
);

/** Filtering avoids one map lookup per person, which costs more than the rest of a summary. */
export const selectPeopleCards = createSelector(
  [selectCards],
  (cards): readonly CardState[] =>
    cards.filter(card => card.itemType === 'person'),
);

/** Keyed by the result of `selectScopeItemIds`. */
const selectCardCache = createSelector(
  [(state: AppState) => state.cardStates],
  () => new WeakMap<readonly string[], readonly CardState[]>(),
);

/** The result keeps its identity until the scope's items or any card state change. */
export function selectScopeCards(
  state: AppState,
  scope: PracticeScope,
): readonly CardState[] {
  if (scope.type === 'people') {
    return selectPeopleCards(state);
  }
  const cache = selectCardCache(state);
  const itemIds = selectScopeItemIds(state, scope);
  // Launch and every commit give each item a card state.
  const cards =
    cache.get(itemIds) ?? itemIds.map(itemId => state.cardStates.get(itemId)!);
  cache.set(itemIds, cards);
  return cards;
}

function summarizeCards(
  cards: readonly CardState[],
  now: string,
): ScopeSummary {
  // Indexed by box. On Hermes, an array and a plain loop are the fastest form.
  const counts = [0, 0, 0, 0, 0, 0];
  let dueCount = 0;
  let nextDueAt: string | undefined;
  for (let index = 0; index < cards.length; index += 1) {
    const { box, dueAt } = cards[index]!;
    counts[box]! += 1;
    if (dueAt <= now) {
      dueCount += 1;
    } else if (!nextDueAt || dueAt < nextDueAt) {
      nextDueAt = dueAt;
    }
  }
  return {
    cardCount: cards.length,
    dueCount,
    boxCounts: createBoxCounts(box => counts[box]!),
    nextDueAt,
  };
}

const selectSummaryCache = createSelector(
  [(state: AppState) => state.now],
  () => new WeakMap<readonly CardState[], ScopeSummary>(),
);

/** Each scope is summarised once per change of card states or time. */
export function selectScopeSummary(
  state: AppState,
  scope: PracticeScope,
): ScopeSummary {
  const cache = selectSummaryCache(state);
  const cards = selectScopeCards(state, scope);
  const summary = cache.get(cards) ?? summarizeCards(cards, state.now);
  cache.set(cards, summary);
  return summary;
}
