import { v4 as createUuid } from 'uuid';
import type { CardState, Person } from '../../domain/records';
import { createCardState } from '../../domain/scheduling';
import { buildSearchKey, SEARCH_KEY_VERSION } from '../../domain/search';
import type { MutableTables } from '../../repositories/tables';

/** Keeps an item usable when its card state or its pack is quarantined. */
export function replaceMissingRecords(
  { people, packs, packItems, cardStates }: MutableTables,
  now: Date,
): void {
  function ensureCardState(itemType: CardState['itemType'], itemId: string) {
    if (!cardStates.has(itemId)) {
      cardStates.set(
        itemId,
        createCardState({ id: createUuid(), itemType, itemId }, now),
      );
    }
  }

  people.forEach(({ id }) => ensureCardState('person', id));
  packItems.forEach(({ id, packId }) => {
    ensureCardState('packItem', id);
    if (!packs.has(packId)) {
      packs.set(packId, {
        id: packId,
        title: '?',
        createdAt: now.toISOString(),
      });
    }
  });
}

/** Rebuilds search keys of another version in place, and returns those people. */
export function rebuildSearchKeys({ people }: MutableTables): Person[] {
  const changedPeople: Person[] = [];
  people.forEach(person => {
    if (person.searchKey.version !== SEARCH_KEY_VERSION) {
      person.searchKey = buildSearchKey(person);
      changedPeople.push(person);
    }
  });
  return changedPeople;
}
