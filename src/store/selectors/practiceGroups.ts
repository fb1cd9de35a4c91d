import type { PracticeScope } from '../../domain/scheduling';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import { selectEvents } from './events';
import { selectScopeSummary, type ScopeSummary } from './scopes';
import { selectTags } from './tags';

export type GroupKind = 'people' | 'packs';

export interface PracticeGroup {
  key: string;
  scope: PracticeScope;
  /** Undefined for the group of all people. */
  title?: string;
  summary: ScopeSummary;
}

type GroupIdentity = Omit<PracticeGroup, 'summary'>;

/** Drops empty groups and moves those with due cards first, keeping their order. */
function buildGroups(
  state: AppState,
  identities: readonly GroupIdentity[],
): PracticeGroup[] {
  const groups = identities
    .map(group => ({
      ...group,
      summary: selectScopeSummary(state, group.scope),
    }))
    .filter(({ summary }) => summary.cardCount > 0);
  return [
    ...groups.filter(({ summary }) => summary.dueCount > 0),
    ...groups.filter(({ summary }) => summary.dueCount === 0),
  ];
}

const selectPeopleGroups = createSelector([(state: AppState) => state], state =>
  buildGroups(state, [
    { key: 'people', scope: { type: 'people' } },
    ...selectTags(state).map((tag): GroupIdentity => ({
      key: `tag:${tag}`,
      scope: { type: 'tag', tag },
      title: tag,
    })),
    ...selectEvents(state).map(({ id, name }): GroupIdentity => ({
      key: id,
      scope: { type: 'event', eventId: id },
      title: name,
    })),
  ]),
);

const selectPackGroups = createSelector([(state: AppState) => state], state =>
  buildGroups(
    state,
    [...state.packs.values()]
      .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1))
      .map(({ id, title }) => ({
        key: id,
        scope: { type: 'pack', packId: id },
        title,
      })),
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
