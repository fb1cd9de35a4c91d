import type { Person } from '../../domain/records';
import type { PracticeScope } from '../../domain/scheduling';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import { selectEvents } from './events';
import { selectPacks } from './packs';
import {
  selectPeopleCards,
  selectScopeItemIds,
  selectScopeSummary,
} from './scopes';
import { selectTags } from './tags';

export type GroupKind = 'people' | 'packs';

export interface PracticeGroup {
  key: string;
  scope: PracticeScope;
  /** Undefined for the group of all people. */
  title?: string;
  cardCount: number;
  dueCount: number;
}

export const selectDuePeople = createSelector(
  [
    selectPeopleCards,
    (state: AppState) => state.people,
    (state: AppState) => state.now,
  ],
  (cards, people, now): readonly Person[] =>
    cards
      .filter(card => card.dueAt <= now)
      .map(card => people.get(card.itemId)!),
);

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Visits only the people who are due, where a summary per group would visit everyone. */
const selectGroupDueCounts = createSelector([selectDuePeople], duePeople => {
  const byTag = new Map<string, number>();
  const byEvent = new Map<string, number>();
  duePeople.forEach(({ tags, eventId }) => {
    tags.forEach(tag => incrementCount(byTag, tag));
    if (eventId) {
      incrementCount(byEvent, eventId);
    }
  });
  return { all: duePeople.length, byTag, byEvent };
});

/** Drops empty groups and moves those with due cards first, keeping their order. */
function buildGroups(
  state: AppState,
  candidates: readonly Omit<PracticeGroup, 'cardCount'>[],
): PracticeGroup[] {
  const groups = candidates
    .map(group => ({
      ...group,
      cardCount: selectScopeItemIds(state, group.scope).length,
    }))
    .filter(({ cardCount }) => cardCount > 0);
  return [
    ...groups.filter(({ dueCount }) => dueCount > 0),
    ...groups.filter(({ dueCount }) => dueCount === 0),
  ];
}

const selectPeopleGroups = createSelector(
  [(state: AppState) => state, selectGroupDueCounts],
  (state, dueCounts) =>
    buildGroups(state, [
      { key: 'people', scope: { type: 'people' }, dueCount: dueCounts.all },
      ...selectTags(state).map(tag => ({
        key: `tag:${tag}`,
        scope: { type: 'tag', tag } as const,
        title: tag,
        dueCount: dueCounts.byTag.get(tag) ?? 0,
      })),
      ...selectEvents(state).map(({ id, name }) => ({
        key: id,
        scope: { type: 'event', eventId: id } as const,
        title: name,
        dueCount: dueCounts.byEvent.get(id) ?? 0,
      })),
    ]),
);

const selectPackGroups = createSelector([(state: AppState) => state], state =>
  buildGroups(
    state,
    selectPacks(state).map(({ id, title }) => {
      const scope = { type: 'pack', packId: id } as const;
      const { dueCount } = selectScopeSummary(state, scope);
      return { key: id, scope, title, dueCount };
    }),
  ),
);

/** The `people` kind starts with all people, followed by tags and events. */
export function selectPracticeGroups(
  state: AppState,
  kind: GroupKind,
): readonly PracticeGroup[] {
  return kind === 'people'
    ? selectPeopleGroups(state)
    : selectPackGroups(state);
}
