import type { CardState } from '../records';

export const MAX_SESSION_SIZE = 20;
const SECONDS_PER_CARD = 10;

/** `early` is "Practise anyway": no card of the scope is due. */
export type SessionMode = 'due' | 'early';

export interface SessionPlan {
  mode: SessionMode;
  itemIds: readonly string[];
}

type CardComparator = (first: CardState, second: CardState) => number;

function compareInstants(first = '', second = ''): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const compareDueTimes: CardComparator = (first, second) =>
  compareInstants(first.dueAt, second.dueAt);

/** Within a box the least recently reviewed card is first, so repeated sessions rotate. */
const compareBoxes: CardComparator = (first, second) =>
  first.box - second.box ||
  compareInstants(first.lastReviewedAt, second.lastReviewedAt);

/**
 * Returns the item IDs of the first `MAX_SESSION_SIZE` cards in the order of
 * `compareCards`, ties in random order. It sorts only the selection, so most
 * cards cost one comparison.
 */
function pickFirstItemIds(
  cards: readonly CardState[],
  compareCards: CardComparator,
  getRandom: () => number,
): string[] {
  const selection: { card: CardState; tieBreaker: number }[] = [];
  cards.forEach(card => {
    const tieBreaker = getRandom();
    let index = selection.length;
    for (; index > 0; index -= 1) {
      const entry = selection[index - 1]!;
      const order =
        compareCards(card, entry.card) || tieBreaker - entry.tieBreaker;
      if (order >= 0) {
        break;
      }
    }
    if (index < MAX_SESSION_SIZE) {
      selection.splice(index, 0, { card, tieBreaker });
      selection.splice(MAX_SESSION_SIZE);
    }
  });
  return selection.map(({ card }) => card.itemId);
}

/** Plans the cards due at the ISO instant `now`, or the lowest boxes if none is due. */
export function planSession(
  cards: readonly CardState[],
  now: string,
  getRandom: () => number,
): SessionPlan {
  const dueCards = cards.filter(card => card.dueAt <= now);
  return dueCards.length > 0
    ? {
        mode: 'due',
        itemIds: pickFirstItemIds(dueCards, compareDueTimes, getRandom),
      }
    : {
        mode: 'early',
        itemIds: pickFirstItemIds(cards, compareBoxes, getRandom),
      };
}

export function getSessionSize(dueCount: number): number {
  return Math.min(dueCount, MAX_SESSION_SIZE);
}

export function estimateSessionMinutes(dueCount: number): number {
  const seconds = getSessionSize(dueCount) * SECONDS_PER_CARD;
  return Math.max(1, Math.round(seconds / 60));
}
